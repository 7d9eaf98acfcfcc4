import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'app/src') } },
  test: {
    include: ['{app,contract,dev,e2e,server}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'app/src/platform/**'],
    globalSetup: ['dev/testing/vitest/globalSetup.ts'],
    setupFiles: ['dev/testing/vitest/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker then loads the server's modules once, and not once per test file.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    // Workers also wait for PostgreSQL and for the disk.
    maxWorkers: availableParallelism() + 1,
  },
});

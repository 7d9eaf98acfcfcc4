import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'app/src') } },
  test: {
    include: ['{app,contract,dev,e2e,server}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'app/src/platform/**'],
    setupFiles: ['dev/testing/vitest/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: '100%',
  },
});

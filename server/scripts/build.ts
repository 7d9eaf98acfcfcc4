import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are compiled into the bundle.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@hayloft/')),
});

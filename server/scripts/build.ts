import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

const processEntryPoints = (await readdir('src/processes')).map((fileName) => ({
  in: `src/processes/${fileName}`,
  out: `processes/${path.parse(fileName).name}`,
}));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    { in: 'src/main.ts', out: 'main' },
    { in: 'src/admin/main.ts', out: 'admin' },
    ...processEntryPoints,
  ],
  outdir: 'dist',
  bundle: true,
  // Keeps a dynamically imported module, and the libraries that it imports, out of the start-up.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are compiled into the bundle.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@hayloft/')),
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

/** Metro names sources from the repository root, and esbuild from the output directory. */
const DEV_SOURCE = /^(\/|(\.\.\/)+)dev\/|@hayloft\/dev\/|\/react-native-web\//;

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  assert.deepEqual(devSources, [], `${sourceMapPath} includes development code`);
  console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/`);
}

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A copy of app/ in which `expo prebuild` has run. */
export const projectDirectory = process.env.PREBUILD_DIRECTORY;

export function readProjectFile(filePath) {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

/** Returns the concatenated text of the files below `directory` that end with `extension`. */
export function readSources(directory, extension) {
  return readdirSync(path.join(projectDirectory, directory), { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => readProjectFile(path.join(directory, name)))
    .join('\n');
}

export function runAutolinking(command, platform) {
  const parameters = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', parameters, { cwd: projectDirectory, encoding: 'utf8' }));
}

/** Returns the names of the local modules that have sources in `platformDirectory`. */
export function listLocalModules(platformDirectory) {
  const modulesDirectory = path.join(projectDirectory, 'modules');
  return readdirSync(modulesDirectory).filter((name) =>
    existsSync(path.join(modulesDirectory, name, platformDirectory)),
  );
}

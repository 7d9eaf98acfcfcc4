import path from 'node:path';

// This module runs from `server/src` under tsx and Vitest, and from `server/dist` in a build.
const CODE_DIRECTORY = import.meta.dirname;
const CODE_EXTENSION = path.extname(import.meta.filename);

export const DEFAULT_MODEL_DIRECTORY = path.resolve(CODE_DIRECTORY, '../models');

/** Returns the command that runs `processes/<name>` in a Node.js process of its own. */
export function getProcessCommand(name: string): [string, ...string[]] {
  const loaderArguments = CODE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];
  const scriptPath = path.join(CODE_DIRECTORY, 'processes', name + CODE_EXTENSION);
  return [process.execPath, ...loaderArguments, scriptPath];
}

import { addTestCleanup } from './cleanup';
import type { TestServer } from './testServer';

/** Marks `programs` as missing until the test ends, or until the returned function is called. */
export function uninstallPrograms({ context }: TestServer, programs: string[]): () => void {
  const { missingPrograms } = context;
  function reinstallPrograms(): void {
    context.missingPrograms = missingPrograms;
  }
  context.missingPrograms = programs;
  addTestCleanup(reinstallPrograms);
  return reinstallPrograms;
}

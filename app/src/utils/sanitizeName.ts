import { addNameSuffix, getNameError } from '@hayloft/contract/names';

/** Turns a file name from another app into a valid entry name, with `suffix` before its extension. */
export function sanitizeName(rawName: string, suffix = ''): string {
  const characters = [...rawName.normalize('NFC')].map((character) =>
    getNameError(`_${character}`) ? '_' : character,
  );
  const name = addNameSuffix({ name: characters.join(''), isFolder: false }, suffix);
  return getNameError(name) ? 'Untitled' : name;
}

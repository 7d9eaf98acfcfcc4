import { splitExtension } from '@hayloft/contract/names';

const MAX_FILE_NAME_BYTES = 255;

export function joinUri(directoryUri: string, ...names: string[]): string {
  return [directoryUri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}

/** Truncates the stem of `name`, because a phone's file system limits bytes and not characters. */
export function toLocalFileName(name: string): string {
  const { stem, extension } = splitExtension(name);
  const characters = [...stem];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('') + extension).length > MAX_FILE_NAME_BYTES)
    characters.pop();
  return characters.join('') + extension;
}

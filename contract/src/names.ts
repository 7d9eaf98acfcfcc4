import { z } from 'zod';

const MAX_NAME_LENGTH = 255;
const MAX_LOCAL_NAME_BYTES = 255;
const RESERVED_CHARACTER = /[/\\:*?"<>|]/;
/** Control characters and unpaired surrogates. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** Returns the message for the first name rule that `name` violates, or null if it is valid. */
export function getNameError(name: string): string | null {
  if (name.trim() === '') return 'Enter a name';
  if ([...name.normalize('NFC')].length > MAX_NAME_LENGTH) {
    return `A name can have at most ${MAX_NAME_LENGTH} characters`;
  }
  if (RESERVED_CHARACTER.test(name)) return 'A name can\'t contain / \\ : * ? " < > |';
  if (UNPRINTABLE_CHARACTER.test(name))
    return "A name can't contain line breaks or invisible characters";
  if (name === '.' || name === '..') return 'A name can\'t be "." or ".."';
  return null;
}

export const nameSchema = z
  .string()
  .normalize('NFC')
  .superRefine((name, context) => {
    const message = getNameError(name);
    if (message) context.addIssue({ code: 'custom', message });
  });

/** Two names clash within a folder when their keys are equal. */
export function getNameKey(name: string): string {
  return name.toLowerCase().normalize('NFC');
}

/** `extension` includes its dot, and is empty for names such as ".profile" or "Mr. Smith". */
export function splitExtension(name: string): { stem: string; extension: string } {
  const dotIndex = name.search(/\.[^.\s]{1,16}$/);
  if (dotIndex <= 0) return { stem: name, extension: '' };
  return { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) };
}

/** Inserts `suffix` before a file's extension, truncating the stem to fit MAX_NAME_LENGTH. */
export function addNameSuffix(entry: { name: string; isFolder: boolean }, suffix: string): string {
  const { stem, extension } = entry.isFolder
    ? { stem: entry.name, extension: '' }
    : splitExtension(entry.name);
  const maxStemLength = MAX_NAME_LENGTH - [...(suffix + extension)].length;
  return [...stem].slice(0, maxStemLength).join('') + suffix + extension;
}

/** Turns a name on disk into a valid one. U+FFFD stands for bytes that were not UTF-8. */
export function sanitizeName(localName: string): string {
  const characters = [...localName.normalize('NFC')].slice(0, MAX_NAME_LENGTH);
  const isInvalid = (character: string): boolean =>
    RESERVED_CHARACTER.test(character) ||
    UNPRINTABLE_CHARACTER.test(character) ||
    character === '\uFFFD';
  const name = characters.map((character) => (isInvalid(character) ? '_' : character)).join('');
  return name.trim() === '' ? '_' : name;
}

/** Truncates the stem of `name`, because a file system limits bytes and not characters. */
export function toLocalFileName(name: string, suffix = ''): string {
  const { stem, extension } = splitExtension(name);
  const characters = [...stem];
  const joinParts = (): string => characters.join('') + suffix + extension;
  const encoder = new TextEncoder();
  while (encoder.encode(joinParts()).length > MAX_LOCAL_NAME_BYTES) characters.pop();
  return joinParts();
}

export function getNameTakenMessage(name: string): string {
  return `“${name}” already exists in this folder`;
}

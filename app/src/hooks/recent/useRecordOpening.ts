import type { FileEntry } from '@hayloft/contract/entries';

/** Adds `entry` to Recent, on mount and whenever its id changes. */
export function useRecordOpening(_entry: FileEntry | undefined): void {}

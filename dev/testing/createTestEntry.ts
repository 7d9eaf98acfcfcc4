import { hash, randomUUID } from 'node:crypto';
import type { FileEntry } from '@hayloft/contract/entries';
import { getMimeType } from '@hayloft/contract/fileTypes';

/** Returns a file entry of realistic size that exists on no server. */
export function createTestEntry(name: string, overrides: Partial<FileEntry> = {}): FileEntry {
  return {
    id: randomUUID(),
    parentId: randomUUID(),
    name,
    isFolder: false,
    mime: getMimeType(name),
    sizeBytes: 1000,
    modifiedAt: '2026-01-01T00:00:00.000Z',
    ownerId: randomUUID(),
    permission: 'owner',
    labelIds: [],
    isShared: false,
    storageKey: randomUUID(),
    revision: randomUUID(),
    sha256: hash('sha256', name),
    treeVersion: null,
    ...overrides,
  };
}

import type { FileEntry } from '@hayloft/contract/entries';
import { getMimeType } from '@hayloft/contract/fileTypes';
import {
  createFolder,
  moveEntries,
  renameEntry,
  restoreEntries,
  trashEntries,
} from '@/api/entries';
import { describeEntries } from '@/utils/formatting';
import type { OperationHandlers } from '../writes/OperationHandler';

/** `entry` and `entries` are snapshots from before the operation, for lists that lack them. */
export type EntryOperation =
  | { type: 'createFolder'; folder: FileEntry & { parentId: string } }
  | { type: 'rename'; entry: FileEntry; name: string }
  | { type: 'move'; entries: FileEntry[]; destinationId: string }
  | { type: 'trash'; entries: FileEntry[] }
  | { type: 'restore'; entries: FileEntry[] };

const getIds = (entries: FileEntry[]): string[] => entries.map((entry) => entry.id);
const getParentIds = (entries: FileEntry[]): (string | null)[] =>
  entries.map((entry) => entry.parentId);

export const ENTRY_OPERATION_HANDLERS: OperationHandlers<EntryOperation> = {
  createFolder: {
    getDescription: ({ folder }) => `Create folder “${folder.name}”`,
    applyLocally({ folder }, entriesById) {
      entriesById.set(folder.id, folder);
    },
    async sendRequest({ folder: { id, parentId, name } }, { api, catalog }, idempotencyKey) {
      const folder = await createFolder(api, { id, parentId, name }, idempotencyKey);
      await catalog.applyChange({ updatedEntries: [folder] });
    },
  },

  rename: {
    getDescription: ({ entry, name }) => `Rename “${entry.name}” to “${name}”`,
    applyLocally({ entry: { id }, name }, entriesById) {
      const entry = entriesById.get(id);
      if (entry)
        entriesById.set(id, {
          ...entry,
          name,
          mime: entry.isFolder ? entry.mime : getMimeType(name),
        });
    },
    async sendRequest({ entry, name }, { api, catalog }, idempotencyKey) {
      const renamedEntry = await renameEntry(api, entry.id, name, idempotencyKey);
      await catalog.applyChange({ updatedEntries: [renamedEntry] });
    },
  },

  move: {
    getDescription: ({ entries }) => `Move ${describeEntries(entries)}`,
    applyLocally({ entries, destinationId }, entriesById) {
      for (const entry of entries) {
        entriesById.set(entry.id, {
          ...(entriesById.get(entry.id) ?? entry),
          parentId: destinationId,
        });
      }
    },
    async sendRequest({ entries, destinationId }, { api, catalog }, idempotencyKey) {
      const result = await moveEntries(
        api,
        { fileIds: getIds(entries), destinationId },
        idempotencyKey,
      );
      await catalog.applyChange({ updatedEntries: result.entries }, getParentIds(entries));
    },
  },

  trash: {
    getDescription: ({ entries }) => `Delete ${describeEntries(entries)}`,
    applyLocally({ entries }, entriesById) {
      for (const entry of entries) entriesById.delete(entry.id);
    },
    async sendRequest({ entries }, { api, catalog }, idempotencyKey) {
      await trashEntries(api, getIds(entries), idempotencyKey);
      await catalog.applyChange({ removedIds: getIds(entries) }, getParentIds(entries));
    },
  },

  restore: {
    getDescription: ({ entries }) => `Restore ${describeEntries(entries)}`,
    applyLocally({ entries }, entriesById) {
      for (const entry of entries) entriesById.set(entry.id, { ...entry });
    },
    async sendRequest({ entries }, { api, catalog }, idempotencyKey) {
      const result = await restoreEntries(api, getIds(entries), idempotencyKey);
      await catalog.applyChange({ updatedEntries: result.entries });
    },
  },
};

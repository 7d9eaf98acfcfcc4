import { splitIntoChunks } from '@hayloft/contract/arrays';
import type { FileEntry } from '@hayloft/contract/entries';
import { FOLDER_MIME_TYPE } from '@hayloft/contract/fileTypes';
import { MAX_IDS_PER_REQUEST } from '@hayloft/contract/limits';
import { getNameError, getNameKey, getNameTakenMessage } from '@hayloft/contract/names';
import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import type { Platform } from '@/platform/Platform';
import { UserFacingError } from '@/utils/errors';
import type { WriteOperation } from '../writes/operations';
import type { WriteQueue } from '../writes/WriteQueue';
import type { EntryCatalog } from './EntryCatalog';
import { getFolderListKey } from './listSources';
import { getVisibleEntries } from './visibleEntries';

/** Validates and queues writes to the entry tree. Each method resolves once its write is persisted. */
export class EntryCommands {
  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'createUuid'>,
    private readonly catalog: EntryCatalog,
    private readonly writeQueue: WriteQueue,
  ) {}

  async createFolder(parent: FileEntry, typedName: string): Promise<FileEntry> {
    const id = this.platform.createUuid();
    const folder = {
      ...parent,
      id,
      parentId: parent.id,
      name: this.validateName(typedName, { id, parentId: parent.id }),
      mime: FOLDER_MIME_TYPE,
      modifiedAt: new Date(this.platform.clock.getTime()).toISOString(),
      labelIds: [],
      isShared: false,
      treeVersion: null,
    };
    await this.writeQueue.enqueueWrite({ type: 'createFolder', folder });

    // An empty listing lets the folder open before the server knows it.
    const parentAncestors = this.catalog.getListing(getFolderListKey(parent.id))?.ancestors ?? [];
    this.catalog.setListing(getFolderListKey(id), {
      folder,
      ancestors: [...parentAncestors, { id: parent.id, name: parent.name }],
      entries: [],
      nextCursor: null,
      order: DEFAULT_SORT_ORDER,
    });
    await this.catalog.flushCache();
    return folder;
  }

  async renameEntry(entry: FileEntry, typedName: string): Promise<void> {
    const name = this.validateName(typedName, entry);
    if (name !== entry.name) await this.writeQueue.enqueueWrite({ type: 'rename', entry, name });
  }

  moveEntries(entries: FileEntry[], destinationId: string): Promise<void> {
    return this.enqueueInChunks(entries, (chunk) => ({
      type: 'move',
      entries: chunk,
      destinationId,
    }));
  }

  /** Reverts `moveEntries(entries, destinationId)`. */
  async revertMove(entries: FileEntry[], destinationId: string): Promise<void> {
    for (const parentId of new Set(entries.flatMap((entry) => entry.parentId ?? []))) {
      const movedEntries = entries
        .filter((entry) => entry.parentId === parentId)
        .map((entry) => ({ ...entry, parentId: destinationId }));
      await this.moveEntries(movedEntries, parentId);
    }
  }

  trashEntries(entries: FileEntry[]): Promise<void> {
    return this.enqueueInChunks(entries, (chunk) => ({ type: 'trash', entries: chunk }));
  }

  restoreEntries(entries: FileEntry[]): Promise<void> {
    return this.enqueueInChunks(entries, (chunk) => ({ type: 'restore', entries: chunk }));
  }

  private async enqueueInChunks(
    entries: FileEntry[],
    createOperation: (chunk: FileEntry[]) => WriteOperation,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(entries, MAX_IDS_PER_REQUEST))
      await this.writeQueue.enqueueWrite(createOperation(chunk));
  }

  /** Returns the normalized name, or throws when it is invalid or a loaded sibling has it. */
  private validateName(
    typedName: string,
    { id, parentId }: Pick<FileEntry, 'id' | 'parentId'>,
  ): string {
    const name = typedName.trim().normalize('NFC');
    const nameError = getNameError(name);
    if (nameError) throw new UserFacingError(nameError);

    const listing = parentId ? this.catalog.getListing(getFolderListKey(parentId)) : null;
    const siblings = listing
      ? getVisibleEntries(listing, this.writeQueue.getOperations(), listing.order)
      : [];
    if (
      siblings.some((sibling) => sibling.id !== id && getNameKey(sibling.name) === getNameKey(name))
    ) {
      throw new UserFacingError(getNameTakenMessage(name));
    }
    return name;
  }
}

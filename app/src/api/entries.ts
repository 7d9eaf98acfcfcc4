import { splitIntoChunks } from '@hayloft/contract/arrays';
import {
  emptyResponseSchema,
  entryBatchSchema,
  fileEntrySchema,
  folderPageSchema,
  type CreateFolderRequest,
  type EntryBatch,
  type FileEntry,
  type FolderPage,
  type FolderQuery,
  type MoveRequest,
} from '@hayloft/contract/entries';
import { MAX_IDS_PER_REQUEST } from '@hayloft/contract/limits';
import type { ApiClient } from './ApiClient';

export function fetchFolderPage(
  api: ApiClient,
  folderId: string,
  query: FolderQuery,
): Promise<FolderPage> {
  return api.request(folderPageSchema, { path: `/folders/${folderId}/entries`, query });
}

export function fetchEntry(api: ApiClient, entryId: string): Promise<FileEntry> {
  return api.request(fileEntrySchema, { path: `/files/${entryId}` });
}

/** Omits the entries that are trashed, or that the user cannot see. */
export async function fetchEntries(api: ApiClient, entryIds: string[]): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for (const fileIds of splitIntoChunks(entryIds, MAX_IDS_PER_REQUEST)) {
    const batch = await api.request(entryBatchSchema, {
      method: 'POST',
      path: '/files/lookup',
      body: { fileIds },
    });
    entries.push(...batch.entries);
  }
  return entries;
}

export function createFolder(
  api: ApiClient,
  body: CreateFolderRequest,
  idempotencyKey?: string,
): Promise<FileEntry> {
  return api.request(fileEntrySchema, { method: 'POST', path: '/folders', body, idempotencyKey });
}

export function renameEntry(
  api: ApiClient,
  entryId: string,
  name: string,
  idempotencyKey?: string,
): Promise<FileEntry> {
  return api.request(fileEntrySchema, {
    method: 'PATCH',
    path: `/files/${entryId}`,
    body: { name },
    idempotencyKey,
  });
}

export function moveEntries(
  api: ApiClient,
  body: MoveRequest,
  idempotencyKey?: string,
): Promise<EntryBatch> {
  return api.request(entryBatchSchema, {
    method: 'POST',
    path: '/files/move',
    body,
    idempotencyKey,
  });
}

export async function trashEntries(
  api: ApiClient,
  fileIds: string[],
  idempotencyKey?: string,
): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'POST',
    path: '/files/trash',
    body: { fileIds },
    idempotencyKey,
  });
}

export function restoreEntries(
  api: ApiClient,
  fileIds: string[],
  idempotencyKey?: string,
): Promise<EntryBatch> {
  return api.request(entryBatchSchema, {
    method: 'POST',
    path: '/files/restore',
    body: { fileIds },
    idempotencyKey,
  });
}

export function getContentUrl(api: ApiClient, fileId: string, revision: string): string {
  return api.getUrl(`/files/${fileId}/content?revision=${revision}`);
}

export function getThumbnailUrl(api: ApiClient, fileId: string, revision: string): string {
  return api.getUrl(`/files/${fileId}/thumbnail?revision=${revision}`);
}

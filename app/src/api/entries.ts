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

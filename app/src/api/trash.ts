import { emptyResponseSchema, type PageQuery } from '@hayloft/contract/entries';
import { trashPageSchema, type TrashPage } from '@hayloft/contract/trash';
import type { ApiClient } from './ApiClient';

export function fetchTrashPage(api: ApiClient, query: PageQuery): Promise<TrashPage> {
  return api.request(trashPageSchema, { path: '/trash', query });
}

export async function purgeEntries(api: ApiClient, fileIds: string[]): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'POST',
    path: '/trash/purge',
    body: { fileIds },
  });
}

export async function emptyTrash(api: ApiClient, trashedUntil: string): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'POST',
    path: '/trash/empty',
    body: { trashedUntil },
  });
}

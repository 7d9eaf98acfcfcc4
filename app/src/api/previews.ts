import {
  offlinePreviewSchema,
  previewSchema,
  type OfflinePreview,
} from '@hayloft/contract/previews';
import type { ApiClient } from './ApiClient';

/** Returns the signed URL under the account's own server address. */
export async function fetchPreviewUrl(
  api: ApiClient,
  fileId: string,
  revision: string,
): Promise<string> {
  const preview = await api.request(previewSchema, {
    path: `/files/${fileId}/preview`,
    query: { revision },
  });
  return api.getUrl(preview.path);
}

export function fetchOfflinePreview(
  api: ApiClient,
  fileId: string,
  revision: string,
): Promise<OfflinePreview> {
  return api.request(offlinePreviewSchema, {
    path: `/files/${fileId}/offline-preview`,
    query: { revision },
  });
}

export function getOfflinePreviewUrl(api: ApiClient, fileId: string, revision: string): string {
  return api.getUrl(`/files/${fileId}/offline-preview/content?revision=${revision}`);
}

export function getJpegUrl(api: ApiClient, fileId: string, revision: string): string {
  return api.getUrl(`/files/${fileId}/jpeg?revision=${revision}`);
}

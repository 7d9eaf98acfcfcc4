import { fileEntrySchema, type FileEntry, type PageQuery } from '@hayloft/contract/entries';
import {
  versionPageSchema,
  type RestoreVersionRequest,
  type VersionPage,
} from '@hayloft/contract/fileVersions';
import type { ApiClient } from './ApiClient';

export function fetchVersionPage(
  api: ApiClient,
  fileId: string,
  query: PageQuery,
): Promise<VersionPage> {
  return api.request(versionPageSchema, { path: `/files/${fileId}/versions`, query });
}

export function restoreVersion(
  api: ApiClient,
  fileId: string,
  body: RestoreVersionRequest,
): Promise<FileEntry> {
  return api.request(fileEntrySchema, {
    method: 'POST',
    path: `/files/${fileId}/versions/restore`,
    body,
  });
}

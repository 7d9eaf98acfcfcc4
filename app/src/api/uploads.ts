import { TUS_CONTENT_TYPE, TUS_VERSION, type UploadMetadata } from '@hayloft/contract/uploads';
import { encode as encodeBase64 } from 'js-base64';
import type { ApiClient } from './ApiClient';
import { createConnectionError } from './ApiError';

const TUS_HEADERS = { 'Tus-Resumable': TUS_VERSION };

interface ChunkRequest {
  method: 'POST' | 'PATCH';
  url: string;
  headers: Record<string, string>;
}

/** Describes the tus request for the chunk at `offset`. The first chunk also creates the upload. */
export function createChunkRequest(
  api: ApiClient,
  metadata: UploadMetadata,
  sizeBytes: number,
  offset: number,
): ChunkRequest {
  const headers = { ...api.getAuthHeaders(), ...TUS_HEADERS, 'Content-Type': TUS_CONTENT_TYPE };
  if (offset > 0) {
    return {
      method: 'PATCH',
      url: api.getUrl(`/uploads/${metadata.revision}`),
      headers: { ...headers, 'Upload-Offset': String(offset) },
    };
  }

  const pairs = Object.entries(metadata).flatMap(([key, value]) =>
    value ? `${key} ${encodeBase64(value)}` : [],
  );
  return {
    method: 'POST',
    url: api.getUrl('/uploads'),
    headers: { ...headers, 'Upload-Length': String(sizeBytes), 'Upload-Metadata': pairs.join(',') },
  };
}

/** Returns the number of bytes that the server holds for `revision`. */
export async function fetchUploadOffset(
  api: ApiClient,
  revision: string,
  signal: AbortSignal,
): Promise<number> {
  const { status, headers } = await api.sendRequest({
    method: 'HEAD',
    path: `/uploads/${revision}`,
    headers: TUS_HEADERS,
    signal,
  });
  if (status === 200 && headers['upload-offset']) return Number(headers['upload-offset']);
  // A HEAD response has no error body. After a 401, the creation request reports the cause.
  if (status === 404 || status === 401) return 0;
  throw createConnectionError('unreachable', status);
}

export async function terminateUpload(api: ApiClient, revision: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/uploads/${revision}`, headers: TUS_HEADERS });
}

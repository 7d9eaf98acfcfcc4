import {
  BATCH_CONTENT_TYPE,
  TUS_CONTENT_TYPE,
  TUS_VERSION,
  type UploadMetadata,
} from '@hayloft/contract/uploads';
import { encode as encodeBase64 } from 'js-base64';
import { z } from 'zod';
import type { ApiClient } from './ApiClient';
import { createConnectionError } from './ApiError';
import { parseResponse } from './responses';

const TUS_HEADERS = { 'Tus-Resumable': TUS_VERSION };

interface ChunkRequest {
  method: 'POST' | 'PATCH';
  url: string;
  headers: Record<string, string>;
}

/** Describes the request that creates an upload and sends its first chunk. */
export function createFirstChunkRequest(
  api: ApiClient,
  metadata: UploadMetadata,
  sizeBytes: number,
): ChunkRequest {
  return {
    method: 'POST',
    url: api.getUrl('/uploads'),
    headers: {
      ...api.getAuthHeaders(),
      ...getCreationHeaders(metadata, sizeBytes),
      'Content-Type': TUS_CONTENT_TYPE,
    },
  };
}

export function createChunkRequest(api: ApiClient, revision: string, offset: number): ChunkRequest {
  return {
    method: 'PATCH',
    url: api.getUrl(`/uploads/${revision}`),
    headers: {
      ...api.getAuthHeaders(),
      ...TUS_HEADERS,
      'Content-Type': TUS_CONTENT_TYPE,
      'Upload-Offset': String(offset),
    },
  };
}

export function createBatchRequest(api: ApiClient): ChunkRequest {
  return {
    method: 'POST',
    url: api.getUrl('/uploads/batch'),
    headers: { ...api.getAuthHeaders(), 'Content-Type': BATCH_CONTENT_TYPE },
  };
}

/** Creates an upload without sending content, and throws if the server refuses it. */
export async function createEmptyUpload(
  api: ApiClient,
  metadata: UploadMetadata,
  sizeBytes: number,
  signal: AbortSignal,
): Promise<void> {
  const headers = { ...getCreationHeaders(metadata, sizeBytes), 'Content-Type': TUS_CONTENT_TYPE };
  const response = await api.sendRequest({
    method: 'POST',
    path: '/uploads',
    headers,
    body: new ArrayBuffer(0),
    signal,
  });
  parseResponse(z.unknown(), response);
}

function getCreationHeaders(metadata: UploadMetadata, sizeBytes: number): Record<string, string> {
  const pairs = Object.entries(metadata).flatMap(([key, value]) =>
    value ? `${key} ${encodeBase64(value)}` : [],
  );
  return { ...TUS_HEADERS, 'Upload-Length': String(sizeBytes), 'Upload-Metadata': pairs.join(',') };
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

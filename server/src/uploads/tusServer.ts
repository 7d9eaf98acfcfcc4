import type { IncomingMessage } from 'node:http';
import {
  uploadMetadataSchema,
  type UploadMetadata,
  type UploadReceipt,
} from '@hayloft/contract/uploads';
import { MemoryLocker, Server } from '@tus/server';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { createErrorResponse } from '../http/errorResponse';
import { parseRequestPart } from '../http/parseRequestPart';
import { forwardAsWebRequest } from './forwardAsWebRequest';
import { HashingFileStore } from './HashingFileStore';
import { commitStagedFile, validateUpload } from './service';

type TusHandler = (userId: string, request: IncomingMessage) => Promise<Response>;

/** Carries the authenticated user into the tus hooks, which receive only the request. */
const userIdsByRequest = new WeakMap<object, string>();

export function createTusHandler(context: ServerContext): TusHandler {
  const tusServer = createTusServer(context);
  return (userId, nodeRequest) =>
    forwardAsWebRequest(nodeRequest, (request) => {
      userIdsByRequest.set(request, userId);
      return tusServer.handleWeb(request);
    });
}

function createTusServer(context: ServerContext): Server {
  const store = new HashingFileStore({ directory: context.contentStore.uploadDirectory });
  const locker = new MemoryLocker();

  /** tus has released its lock by now, and a repeated POST would truncate the file. */
  async function finishUpload(userId: string, uploadId: string): Promise<UploadReceipt> {
    const lock = locker.newLock(uploadId);
    await lock.lock(new AbortController().signal, () => {});
    try {
      const { offset, size, metadata } = await store.getUpload(uploadId);
      if (offset !== size)
        throw new RequestError('offset_conflict', `Upload has ${offset} of ${size} bytes`);
      const file = {
        path: store.getPath(uploadId),
        sha256: await store.getSha256(uploadId, size),
        sizeBytes: size,
      };
      await store.configstore.delete(uploadId);
      return await commitStagedFile(context, userId, parseMetadata(metadata), file);
    } finally {
      await lock.unlock();
    }
  }

  return new Server({
    path: '/uploads',
    datastore: store,
    locker,
    allowedOrigins: [],
    namingFunction: (request, metadata) => getUploadId(request, parseMetadata(metadata).revision),
    getFileIdFromRequest: (request, revision) =>
      revision && getUploadId(request, revision.toLowerCase()),
    // Relative to the request URL, which keeps the sub-path of a proxy.
    generateUrl: (_request, { id }) => `uploads/${id.split('_')[1]}`,

    async onUploadCreate(request, { metadata, size }) {
      if (size === undefined)
        throw new RequestError('invalid_request', 'Upload-Length is required');
      await validateUpload(context, getUserId(request), parseMetadata(metadata), size);
      return {};
    },

    async onUploadFinish(request, upload) {
      const receipt = await finishUpload(getUserId(request), upload.id);
      return {
        status_code: request.method === 'POST' ? 201 : 200,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(receipt),
      };
    },

    onResponseError(_request, error) {
      const cause = 'status_code' in error ? convertTusError(error) : error;
      const { status, body } = createErrorResponse(cause, context.logger);
      return { status_code: status, body: JSON.stringify(body) };
    },
  });
}

function getUserId(request: Request): string {
  const userId = userIdsByRequest.get(request);
  if (!userId) throw new Error('Request reached the tus server without a userId');
  return userId;
}

/** The user id is part of the file name, so no request can address another user's upload. */
function getUploadId(request: Request, revision: string): string {
  return `${getUserId(request)}_${revision}`;
}

function parseMetadata(metadata: unknown): UploadMetadata {
  return parseRequestPart('Upload-Metadata', uploadMetadataSchema, metadata ?? {});
}

function convertTusError({
  status_code: status,
  body,
}: {
  status_code: number;
  body: string;
}): RequestError {
  const message = body.trim();
  if (status === 404 || status === 410) return new RequestError('not_found', message);
  if (status === 409) return new RequestError('offset_conflict', message);
  return new RequestError(status >= 500 ? 'unavailable' : 'invalid_request', message);
}

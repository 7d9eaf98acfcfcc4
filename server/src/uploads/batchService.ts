import { hash } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import {
  batchManifestSchema,
  type BatchManifest,
  type UploadReceipt,
} from '@hayloft/contract/uploads';
import type { ServerContext } from '../context';
import { getFileEntries } from '../entries/serialization';
import { RequestError } from '../errors';
import { parseRequestPart } from '../http/parseRequestPart';
import { commitStagedUploads } from './service';

/** Commits several small files at once. `body` is one line of JSON, then the files' bytes in order. */
export async function commitBatch(
  context: ServerContext,
  userId: string,
  body: Buffer,
): Promise<UploadReceipt[]> {
  const { manifest, content } = splitBatchBody(body);
  let offset = 0;
  const uploads = manifest.map(({ metadata, sizeBytes }) => {
    const bytes = content.subarray(offset, offset + sizeBytes);
    offset += sizeBytes;
    return {
      metadata,
      sizeBytes,
      bytes,
      sha256: hash('sha256', bytes),
      path: context.contentStore.createTemporaryPath(),
    };
  });

  const writes = uploads.map(({ path, bytes }) => writeFile(path, bytes));
  try {
    await Promise.all(writes);
    await commitStagedUploads(context, userId, uploads);
  } catch (error) {
    await Promise.allSettled(writes);
    await Promise.all(uploads.map(({ path }) => rm(path, { force: true })));
    throw error;
  }

  const entries = await getFileEntries(
    context.database,
    userId,
    manifest.map(({ metadata }) => metadata.fileId),
  );
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return uploads.map(({ metadata, sha256 }) => ({
    revision: metadata.revision,
    sha256,
    entry: entriesById.get(metadata.fileId) ?? null,
  }));
}

function splitBatchBody(body: Buffer): { manifest: BatchManifest; content: Buffer } {
  const contentOffset = body.indexOf('\n') + 1;
  const manifest = parseRequestPart(
    'Manifest',
    batchManifestSchema,
    parseJsonLine(body.subarray(0, contentOffset)),
  );
  const content = body.subarray(contentOffset);
  const expectedBytes = manifest.reduce((byteCount, file) => byteCount + file.sizeBytes, 0);
  if (content.length !== expectedBytes) {
    throw new RequestError(
      'invalid_request',
      `The manifest lists ${expectedBytes} bytes, got ${content.length}`,
    );
  }
  return { manifest, content };
}

function parseJsonLine(line: Buffer): unknown {
  try {
    return JSON.parse(line.toString());
  } catch {
    throw new RequestError('invalid_request', 'The first line of the body must be a JSON manifest');
  }
}

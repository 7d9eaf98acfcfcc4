import path from 'node:path';
import { send } from '@fastify/send';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

const READ_BUFFER_BYTES = 512 * 1024;

interface FileResponse {
  filePath: string;
  mime: string;
  /** A value that changes whenever the bytes do. */
  etag: string;
  /** Makes a browser save the response under this name. */
  downloadName?: string;
}

/** Streams user content, with range and conditional requests, so that a browser cannot run it. */
export async function sendFile(reply: FastifyReply, file: FileResponse): Promise<FastifyReply> {
  const { headers, raw } = reply.request;
  const etag = `"${file.etag}"`;
  const cacheHeaders = { etag, 'cache-control': 'private, no-cache' };
  if (headers['if-none-match']?.includes(etag)) return reply.code(304).headers(cacheHeaders).send();

  // `send` knows only its own mtime-based ETag, so If-Range is resolved here.
  if (headers['if-range'] && headers['if-range'] !== etag) delete raw.headers.range;
  delete raw.headers['if-range'];

  const result = await send(raw, encodeURIComponent(path.basename(file.filePath)), {
    root: path.dirname(file.filePath),
    cacheControl: false,
    contentType: false,
    etag: false,
    lastModified: false,
    highWaterMark: READ_BUFFER_BYTES,
  });
  if (result.statusCode === 404 || result.statusCode >= 500) {
    throw new Error(`Stored file ${file.filePath} is missing or unreadable`);
  }

  reply.code(result.statusCode).headers(result.headers);
  if (result.type === 'file') {
    reply.type(file.mime).headers(cacheHeaders);
    reply.header('content-security-policy', "sandbox; default-src 'none'");
    if (file.downloadName) reply.header('content-disposition', formatAttachment(file.downloadName));
  }
  return reply.send(result.stream);
}

/** The library's default fallback keeps Latin-1 characters, which some proxies reject in a header. */
function formatAttachment(name: string): string {
  return contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') });
}

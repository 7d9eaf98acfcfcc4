import { constants, createGzip, gzipSync, type ZlibOptions } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Below about ten packets, compression saves no round trip. */
const MIN_COMPRESSED_LENGTH = 14_000;
/** About 1 ms of work, which then does not wait in the thread pool behind the fsyncs of uploads. */
const MAX_BLOCKING_LENGTH = 128_000;

const GZIP_OPTIONS: ZlibOptions = { level: constants.Z_BEST_SPEED, chunkSize: 32 * 1024 };

/** An `onSend` hook for serialized replies. User content is a stream, and keeps its byte ranges. */
export async function compressJson(
  request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
): Promise<unknown> {
  if (typeof payload !== 'string' || payload.length < MIN_COMPRESSED_LENGTH) return payload;
  if (!String(reply.getHeader('content-type')).startsWith('application/json')) return payload;
  if (!new Negotiator(request).encoding(['gzip'])) return payload;
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  if (payload.length <= MAX_BLOCKING_LENGTH) return gzipSync(payload, GZIP_OPTIONS);
  // As a stream, the first bytes are sent while the others are compressed.
  return createGzip(GZIP_OPTIONS).end(payload);
}

import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Below about ten packets, compression saves no round trip. */
const MIN_COMPRESSED_LENGTH = 14_000;

const compressWithGzip = promisify(gzip);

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
  return compressWithGzip(payload, { level: constants.Z_BEST_SPEED, chunkSize: payload.length });
}

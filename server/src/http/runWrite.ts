import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Database, Transaction } from '../database/connection';
import { runIdempotently } from '../database/idempotency';
import { RequestError } from '../errors';

const MAX_KEY_LENGTH = 128;

/** Runs `applyWrite` as the caller, in one transaction, and at most once per `Idempotency-Key`. */
export function runWrite<Response extends object>(
  database: Database,
  request: FastifyRequest,
  applyWrite: (transaction: Transaction, userId: string) => Promise<Response>,
): Promise<Response> {
  const { userId } = request.session;
  const key = request.headers['idempotency-key']?.toString();
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new RequestError(
      'invalid_request',
      `Idempotency-Key must have at most ${MAX_KEY_LENGTH} characters, got ${key.length}`,
    );
  }

  return database.transaction().execute((transaction) => {
    if (!key) return applyWrite(transaction, userId);
    const requestHash = hash('sha256', JSON.stringify([request.method, request.url, request.body]));
    return runIdempotently(transaction, { userId, key, requestHash }, () =>
      applyWrite(transaction, userId),
    );
  });
}

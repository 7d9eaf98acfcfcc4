import type { Generated } from 'kysely';
import { RequestError } from '../errors';
import type { Transaction } from './connection';

export interface IdempotencyTables {
  idempotency_keys: {
    user_id: string;
    key: string;
    request_hash: string;
    response: string | null;
    created_at: Generated<Date>;
  };
}

interface IdempotentRequest {
  userId: string;
  key: string;
  requestHash: string;
}

/**
 * Runs `applyWrite` once per user and key, and returns the stored response to a repetition.
 * A concurrent repetition waits on the primary key until the first transaction ends.
 */
export async function runIdempotently<Response>(
  transaction: Transaction,
  { userId, key, requestHash }: IdempotentRequest,
  applyWrite: () => Promise<Response>,
): Promise<Response> {
  const record = await transaction
    .insertInto('idempotency_keys')
    .values({ user_id: userId, key, request_hash: requestHash })
    // The no-op update makes `returning` yield the existing row.
    .onConflict((conflict) => conflict.columns(['user_id', 'key']).doUpdateSet({ key }))
    .returning(['request_hash', 'response'])
    .executeTakeFirstOrThrow();
  if (record.request_hash !== requestHash) {
    throw new RequestError(
      'invalid_request',
      `Idempotency-Key ${key} was used for a different request`,
    );
  }
  if (record.response !== null) return JSON.parse(record.response) as Response;

  const response = await applyWrite();
  await transaction
    .updateTable('idempotency_keys')
    .set({ response: JSON.stringify(response) })
    .where('user_id', '=', userId)
    .where('key', '=', key)
    .execute();
  return response;
}

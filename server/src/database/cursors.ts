import type { z } from 'zod';
import { RequestError } from '../errors';

/** Encodes the sort key of a page's last row as an opaque keyset cursor. */
export function encodeCursor(sortKey: object): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(cursor: string, schema: z.ZodType<SortKey>): SortKey {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RequestError('invalid_request', 'cursor must be the nextCursor of a previous page');
  }
}

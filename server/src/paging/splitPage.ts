import type { z } from 'zod';
import { encodeCursor } from '../database/cursors';

/** `rows` holds more than `limit` rows when another page follows. `keySchema` picks the cursor. */
export function splitPage<Row>(
  rows: Row[],
  limit: number,
  keySchema: z.ZodType<object>,
): { rows: Row[]; nextCursor: string | null } {
  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? encodeCursor(keySchema.parse(rows[limit - 1])) : null,
  };
}

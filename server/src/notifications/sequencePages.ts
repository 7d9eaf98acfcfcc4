import type { PageQuery } from '@hayloft/contract/entries';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../database/cursors';

const cursorSchema = z.object({ sequence: z.int() });

export interface SequenceRange {
  beforeSequence: number;
  limit: number;
}

/** Reads one page from `listRows`, which lists rows by descending `sequence`. */
export async function readSequencePage<Row extends { sequence: number }>(
  { cursor, limit }: PageQuery,
  listRows: (range: SequenceRange) => Promise<Row[]>,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const beforeSequence = cursor
    ? decodeCursor(cursor, cursorSchema).sequence
    : Number.MAX_SAFE_INTEGER;
  // One extra row shows whether another page follows.
  const rows = await listRows({ beforeSequence, limit: limit + 1 });
  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? encodeCursor(cursorSchema.parse(rows[limit - 1])) : null,
  };
}

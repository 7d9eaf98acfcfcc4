import type { PageQuery } from '@hayloft/contract/entries';
import { z } from 'zod';
import { decodeCursor } from '../database/cursors';
import { splitPage } from './splitPage';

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
  return splitPage(await listRows({ beforeSequence, limit: limit + 1 }), limit, cursorSchema);
}

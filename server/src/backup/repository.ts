import type { HashMatch } from '@hayloft/contract/backup';
import type { NotNull } from 'kysely';
import type { Database } from '../database/connection';

/** Returns one file per hash and parent folder, of all users. An ancestor can be in the trash. */
export function listFilesByHash(
  database: Database,
  hashes: string[],
): Promise<(HashMatch & { parentId: string })[]> {
  return database
    .selectFrom('entries')
    .distinctOn(['sha256', 'parent_id'])
    .select(['sha256', 'id as fileId', 'revision', 'parent_id as parentId'])
    .where('sha256', 'in', hashes)
    .where('trashed_at', 'is', null)
    .$narrowType<{ sha256: NotNull; revision: NotNull; parentId: NotNull }>()
    .execute();
}

import type { FolderContents } from '@hayloft/contract/details';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

export function getFolderContents(database: Database, folderId: string): Promise<FolderContents> {
  return database
    .withRecursive('folders(id)', (query) =>
      query
        .selectNoFrom(sql<string>`${folderId}::uuid`.as('id'))
        .unionAll(
          query
            .selectFrom('folders')
            .innerJoin('entries', 'entries.parent_id', 'folders.id')
            .select('entries.id')
            .where('is_folder', '=', true)
            .where('trashed_at', 'is', null),
        ),
    )
    .selectFrom('folders')
    .innerJoin('entries', 'entries.parent_id', 'folders.id')
    .select([
      sql<number>`count(*)`.as('fileCount'),
      sql<number>`coalesce(sum(size_bytes), 0)::bigint`.as('sizeBytes'),
    ])
    .where('is_folder', '=', false)
    .where('trashed_at', 'is', null)
    .executeTakeFirstOrThrow();
}

import type { Insertable, NotNull, Updateable } from 'kysely';
import type { Database } from '../database/connection';
import type { LinkRow, ShareTables } from '../shares/tables';

/** Ignores the links of disabled accounts. */
export function findLink(
  database: Database,
  column: 'id' | 'entry_id' | 'link_token',
  value: string,
): Promise<LinkRow | undefined> {
  return database
    .selectFrom('shares')
    .innerJoin('users', 'users.id', 'created_by')
    .selectAll('shares')
    .where(`shares.${column}`, '=', value)
    .where('disabled_at', 'is', null)
    .where('invitee_id', 'is', null)
    .$narrowType<{ link_token: NotNull; created_by: NotNull }>()
    .executeTakeFirst();
}

/** Inserts `link` with `settings` or, if its entry has a link already, applies `settings` to that. */
export function upsertLink(
  database: Database,
  link: Insertable<ShareTables['shares']>,
  settings: Updateable<ShareTables['shares']>,
): Promise<LinkRow> {
  return database
    .insertInto('shares')
    .values({ ...settings, ...link })
    .onConflict((conflict) =>
      conflict
        .column('entry_id')
        .where('invitee_id', 'is', null)
        .doUpdateSet({ ...settings, role: link.role }),
    )
    .returningAll()
    .$narrowType<{ link_token: NotNull; created_by: NotNull }>()
    .executeTakeFirstOrThrow();
}

export async function deleteLink(database: Database, entryId: string): Promise<void> {
  await database
    .deleteFrom('shares')
    .where('entry_id', '=', entryId)
    .where('invitee_id', 'is', null)
    .execute();
}

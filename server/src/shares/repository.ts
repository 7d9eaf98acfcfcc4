import type { ChangeSharesRequest, CreateSharesRequest, Person } from '@hayloft/contract/shares';
import { sql, type NotNull } from 'kysely';
import { matchAnyId, type Database } from '../database/connection';
import { PERSON_COLUMNS } from './peopleRepository';
import type { ShareRow } from './tables';

/** Lists the shares with people, oldest first, whose `column` is one of `ids`. */
export function listShareRows(
  database: Database,
  column: 'id' | 'entry_id',
  ids: string[],
): Promise<(ShareRow & Person)[]> {
  return database
    .selectFrom('shares')
    .innerJoin('users', 'users.id', 'invitee_id')
    .selectAll('shares')
    .select(PERSON_COLUMNS)
    .where(matchAnyId(`shares.${column}`, ids))
    .orderBy('shares.created_at')
    .orderBy('display_name')
    .$narrowType<{ invitee_id: NotNull }>()
    .execute();
}

/** Gives each invitee `role` on each file. The id lists must not hold duplicates. */
export async function upsertShares(
  database: Database,
  userId: string,
  { fileIds, inviteeIds, role }: CreateSharesRequest,
): Promise<ShareRow[]> {
  const { rows } = await sql<ShareRow>`
    insert into shares (entry_id, invitee_id, role, created_by)
    select entry_id, invitee_id, ${role}, ${userId}
    from unnest(${fileIds}::uuid[]) entry_id, unnest(${inviteeIds}::uuid[]) invitee_id
    on conflict (entry_id, invitee_id)
      do update set role = excluded.role, created_by = excluded.created_by
    returning *
  `.execute(database);
  return rows;
}

export async function updateOrDeleteShares(
  database: Database,
  { shareIds, role }: ChangeSharesRequest,
): Promise<void> {
  const condition = matchAnyId('id', shareIds);
  if (role) await database.updateTable('shares').set({ role }).where(condition).execute();
  else await database.deleteFrom('shares').where(condition).execute();
}

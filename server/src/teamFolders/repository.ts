import { getNameKey } from '@hayloft/contract/names';
import type { Role } from '@hayloft/contract/roles';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import type { EntryRow } from '../entries/tables';

/** `username` and `role` are null for a team folder without members. */
interface Membership {
  name: string;
  username: string | null;
  role: Role | null;
}

function selectTeamFolders(database: Database): SelectQueryBuilder<Tables, 'entries', object> {
  return database
    .selectFrom('entries')
    .where('parent_id', 'is', null)
    .where('owner_id', 'is', null);
}

export function findTeamFolder(database: Database, name: string): Promise<EntryRow | undefined> {
  return selectTeamFolders(database)
    .selectAll()
    .where('name_key', '=', getNameKey(name))
    .executeTakeFirst();
}

export function listTeamFoldersOfMember(
  database: Database,
  userId: string,
  { afterName, limit }: { afterName: string; limit: number },
): Promise<Pick<EntryRow, 'id' | 'name'>[]> {
  return selectTeamFolders(database)
    .innerJoin('shares', 'shares.entry_id', 'entries.id')
    .select(['entries.id', 'entries.name'])
    .where('shares.invitee_id', '=', userId)
    .where('entries.name', '>', afterName)
    .orderBy('entries.name')
    .limit(limit)
    .execute();
}

export function listMemberships(database: Database): Promise<Membership[]> {
  return selectTeamFolders(database)
    .leftJoin('shares', (join) =>
      join.onRef('shares.entry_id', '=', 'entries.id').on('shares.invitee_id', 'is not', null),
    )
    .leftJoin('users', 'users.id', 'shares.invitee_id')
    .select(['entries.name', 'users.username', 'shares.role'])
    .orderBy('entries.name')
    .orderBy('users.username')
    .execute();
}

export async function saveMembership(
  database: Database,
  folderId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await database
    .insertInto('shares')
    .values({ entry_id: folderId, invitee_id: userId, role })
    .onConflict((conflict) => conflict.columns(['entry_id', 'invitee_id']).doUpdateSet({ role }))
    .execute();
}

/** Returns false when the user was not a member. */
export async function deleteMembership(
  database: Database,
  folderId: string,
  userId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('shares')
    .where('entry_id', '=', folderId)
    .where('invitee_id', '=', userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

import { randomUUID } from 'node:crypto';
import { FOLDER_MIME_TYPE } from '@hayloft/contract/fileTypes';
import { getNameKey } from '@hayloft/contract/names';
import type { Role } from '@hayloft/contract/roles';
import { foldText } from '@hayloft/contract/search';
import { sql, type Insertable, type Updateable } from 'kysely';
import { buildBulkInsert } from '../database/buildBulkInsert';
import { matchAnyId, type Database } from '../database/connection';
import { RequestError } from '../errors';
import type { EntryRow, EntryTables } from './tables';

/** The attributes of an entry that are stored in other tables. */
export interface EntryAnnotation {
  labelIds: string[];
  isShared: boolean;
  sharedRole: Role | null;
}

type NameColumns = Pick<EntryRow, 'name_key' | 'search_name'>;

function deriveNameColumns(name: string): NameColumns {
  return { name_key: getNameKey(name), search_name: foldText(name) };
}

export type NewEntry = Omit<Insertable<EntryTables['entries']>, keyof NameColumns>;

/** Insert-only: an id that is taken is refused, so a client cannot overwrite an entry. */
export async function insertEntries(database: Database, entries: NewEntry[]): Promise<EntryRow[]> {
  const values = entries.map((entry) => ({ ...entry, ...deriveNameColumns(entry.name) }));
  const rows = await buildBulkInsert(database, 'entries', values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .execute();
  const insertedIds = new Set(rows.map((row) => row.id));
  const refusedEntry = entries.find((entry) => !insertedIds.has(entry.id));
  if (refusedEntry)
    throw new RequestError('id_taken', `Entry id ${refusedEntry.id} is already in use`);
  return rows;
}

interface NewFolder {
  id: string;
  parentId: string | null;
  name: string;
  ownerId?: string;
}

export function insertFolders(database: Database, folders: NewFolder[]): Promise<EntryRow[]> {
  return insertEntries(
    database,
    folders.map((folder) => ({
      id: folder.id,
      parent_id: folder.parentId,
      owner_id: folder.ownerId,
      name: folder.name,
      is_folder: true,
      mime: FOLDER_MIME_TYPE,
      tree_version: randomUUID(),
    })),
  );
}

export async function insertFolder(database: Database, folder: NewFolder): Promise<EntryRow> {
  const [row] = await insertFolders(database, [folder]);
  return row as EntryRow;
}

export function updateEntries(
  database: Database,
  entryIds: readonly string[],
  values: Omit<Updateable<EntryTables['entries']>, keyof NameColumns>,
): Promise<EntryRow[]> {
  const nameColumns = values.name === undefined ? {} : deriveNameColumns(values.name);
  return database
    .updateTable('entries')
    .set({ ...values, ...nameColumns })
    .where(matchAnyId('id', entryIds))
    .returningAll()
    .execute();
}

/** Returns the children of `parentId`, outside the trash, whose names clash with `names`. */
export function listChildrenByName(
  database: Database,
  parentId: string,
  names: string[],
): Promise<EntryRow[]> {
  return database
    .selectFrom('entries')
    .selectAll()
    .where('parent_id', '=', parentId)
    .where('name_key', '=', sql<string>`any(${names.map(getNameKey)})`)
    .where('trashed_at', 'is', null)
    .execute();
}

/** The map holds only entries that have a share, or a label of `userId`. */
export async function getAnnotations(
  database: Database,
  userId: string,
  entryIds: string[],
): Promise<Map<string, EntryAnnotation>> {
  const { rows } = await sql<EntryAnnotation & { entryId: string }>`
    select entry_id as "entryId", coalesce(label_ids, '{}') as "labelIds",
      shared.entry_id is not null as "isShared", shared_role as "sharedRole"
    from (
      select entry_id, array_agg(label_id order by labels.name) as label_ids
      from entry_labels join labels on labels.id = label_id
      where ${matchAnyId('entry_id', entryIds)} and owner_id = ${userId}
      group by entry_id
    ) labelled
    full join (
      select entry_id, max(role) filter (where invitee_id = ${userId}) as shared_role
      from shares where ${matchAnyId('entry_id', entryIds)}
      group by entry_id
    ) shared using (entry_id)
  `.execute(database);
  return new Map(rows.map((row) => [row.entryId, row]));
}

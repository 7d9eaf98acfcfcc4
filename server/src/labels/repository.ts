import type { CreateLabelRequest, Label, LabelFields } from '@hayloft/contract/labels';
import { getNameKey } from '@hayloft/contract/names';
import { sql } from 'kysely';
import { matchAnyId, type Database, type Transaction } from '../database/connection';
import { matchVisibleEntries } from '../paging/visibilityRepository';
import type { LabelRow } from './tables';

/** Serializes the writes to one user's labels until the transaction ends. */
export async function lockLabels(transaction: Transaction, ownerId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`labels/${ownerId}`}, 0))`.execute(
    transaction,
  );
}

export function findLabel(
  database: Database,
  ownerId: string,
  labelId: string,
): Promise<LabelRow | undefined> {
  return database
    .selectFrom('labels')
    .selectAll()
    .where('id', '=', labelId)
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
}

export function listLabelRows(database: Database, ownerId: string): Promise<LabelRow[]> {
  return database.selectFrom('labels').selectAll().where('owner_id', '=', ownerId).execute();
}

/** Returns all labels of the owner by name or, given `labelId`, only that one. */
export function listCountedLabels(
  database: Database,
  ownerId: string,
  labelId?: string,
): Promise<Label[]> {
  const query = database
    .selectFrom('labels')
    .leftJoin('entry_labels', 'entry_labels.label_id', 'labels.id')
    .leftJoin('entries', 'entries.id', 'entry_labels.entry_id')
    .select(({ fn }) => [
      'labels.id',
      'labels.owner_id as ownerId',
      'labels.name',
      'labels.color',
      fn.count<number>('entries.id').filterWhere(matchVisibleEntries(ownerId)).as('entryCount'),
    ])
    .where('labels.owner_id', '=', ownerId)
    .groupBy('labels.id')
    .orderBy('labels.name');
  return (labelId ? query.where('labels.id', '=', labelId) : query).execute();
}

/** Returns false when `label.id` is taken. */
export async function insertLabel(
  database: Database,
  ownerId: string,
  { id, name, color }: CreateLabelRequest,
): Promise<boolean> {
  const row = await database
    .insertInto('labels')
    .values({ id, name, color, owner_id: ownerId, name_key: getNameKey(name) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateLabelRow(
  database: Database,
  labelId: string,
  { name, color }: LabelFields,
): Promise<void> {
  await database
    .updateTable('labels')
    .set({ name, color, name_key: getNameKey(name) })
    .where('id', '=', labelId)
    .execute();
}

/** The foreign key removes the label from every entry. */
export async function deleteLabelRow(database: Database, labelId: string): Promise<void> {
  await database.deleteFrom('labels').where('id', '=', labelId).execute();
}

export async function insertEntryLabels(
  database: Database,
  labelId: string,
  entryIds: string[],
): Promise<void> {
  await database
    .insertInto('entry_labels')
    .values(entryIds.map((entryId) => ({ entry_id: entryId, label_id: labelId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteEntryLabels(
  database: Database,
  labelId: string,
  entryIds: string[],
): Promise<void> {
  await database
    .deleteFrom('entry_labels')
    .where('label_id', '=', labelId)
    .where(matchAnyId('entry_id', entryIds))
    .execute();
}

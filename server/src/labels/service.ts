import {
  getLabelNameTakenMessage,
  MAX_LABEL_COUNT,
  type CreateLabelRequest,
  type Label,
  type LabelFields,
  type LabellingRequest,
  type LabellingResult,
} from '@hayloft/contract/labels';
import { getNameKey } from '@hayloft/contract/names';
import type { Database, Transaction } from '../database/connection';
import { requireRoleOnAll } from '../entries/access';
import { serializeEntries } from '../entries/serialization';
import { RequestError } from '../errors';
import {
  deleteEntryLabels,
  deleteLabelRow,
  findLabel,
  insertEntryLabels,
  insertLabel,
  listCountedLabels,
  listLabelRows,
  lockLabels,
  updateLabelRow,
} from './repository';
import type { LabelRow } from './tables';

export async function listLabels(database: Database, userId: string): Promise<{ labels: Label[] }> {
  return { labels: await listCountedLabels(database, userId) };
}

export async function createLabel(
  transaction: Transaction,
  userId: string,
  request: CreateLabelRequest,
): Promise<Label> {
  await lockLabels(transaction, userId);
  const labels = await listLabelRows(transaction, userId);
  if (labels.length >= MAX_LABEL_COUNT) {
    throw new RequestError('limit_exceeded', `You can have at most ${MAX_LABEL_COUNT} labels`);
  }
  requireAvailableName(labels, request);
  if (!(await insertLabel(transaction, userId, request))) {
    throw new RequestError('id_taken', `Label id ${request.id} is already in use`);
  }
  return { ...request, ownerId: userId, entryCount: 0 };
}

export async function updateLabel(
  transaction: Transaction,
  userId: string,
  labelId: string,
  changes: Partial<LabelFields>,
): Promise<Label> {
  const label = { ...(await lockOwnLabel(transaction, userId, labelId)), ...changes };
  requireAvailableName(await listLabelRows(transaction, userId), label);
  await updateLabelRow(transaction, labelId, label);
  return getLabel(transaction, userId, labelId);
}

export async function deleteLabel(
  transaction: Transaction,
  userId: string,
  labelId: string,
): Promise<void> {
  await lockOwnLabel(transaction, userId, labelId);
  await deleteLabelRow(transaction, labelId);
}

/** A label is private, so labelling needs only the viewer role and does not change the tree. */
export async function labelEntries(
  transaction: Transaction,
  userId: string,
  labelId: string,
  { fileIds, isLabelled }: LabellingRequest,
): Promise<LabellingResult> {
  await lockOwnLabel(transaction, userId, labelId);
  const accesses = await requireRoleOnAll(transaction, userId, fileIds, 'viewer');
  if (isLabelled) await insertEntryLabels(transaction, labelId, fileIds);
  else await deleteEntryLabels(transaction, labelId, fileIds);
  return {
    label: await getLabel(transaction, userId, labelId),
    entries: await serializeEntries(transaction, userId, accesses),
  };
}

async function lockOwnLabel(
  transaction: Transaction,
  userId: string,
  labelId: string,
): Promise<LabelRow> {
  await lockLabels(transaction, userId);
  const label = await findLabel(transaction, userId, labelId);
  if (!label) throw createLabelNotFoundError();
  return label;
}

async function getLabel(database: Database, userId: string, labelId: string): Promise<Label> {
  const [label] = await listCountedLabels(database, userId, labelId);
  if (!label) throw createLabelNotFoundError();
  return label;
}

function requireAvailableName(labels: LabelRow[], { id, name }: Pick<Label, 'id' | 'name'>): void {
  if (labels.some((label) => label.id !== id && label.name_key === getNameKey(name))) {
    throw new RequestError('name_taken', getLabelNameTakenMessage(name));
  }
}

function createLabelNotFoundError(): RequestError {
  return new RequestError('not_found', 'This label no longer exists');
}

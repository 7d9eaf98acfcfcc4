import {
  MOVE_INTO_SELF_MESSAGE,
  type EntryBatch,
  type MoveRequest,
} from '@hayloft/contract/entries';
import { FORBIDDEN_MESSAGE } from '@hayloft/contract/errors';
import type { Transaction } from '../database/connection';
import { RequestError } from '../errors';
import { requireFolderRole, requireRoleOnAll, type Access } from './access';
import { recordTreeChange } from './changes';
import {
  copySubtreeToTrash,
  deleteSubtreeShares,
  detachTrashedDescendants,
} from './moveRepository';
import { updateEntries } from './repository';
import { getFileEntries } from './serialization';
import { getSubtreeHeight, lockRoots } from './treeRepository';
import { requireAvailableNames, requireDepthWithinLimit, requireParentId } from './treeRules';

/** Moves all of `fileIds`, or none. */
export async function moveEntries(
  transaction: Transaction,
  userId: string,
  { fileIds, destinationId }: MoveRequest,
): Promise<EntryBatch> {
  await lockRoots(transaction, [...fileIds, destinationId]);
  const sources = await requireRoleOnAll(transaction, userId, fileIds, 'editor');
  const previousParentIds = sources.map((source) => requireParentId(source.entry));
  if (sources.some((source) => source.visibleAncestors.length === 0)) {
    throw new RequestError('forbidden', FORBIDDEN_MESSAGE);
  }
  await requireRoleOnAll(transaction, userId, previousParentIds, 'editor');
  const destination = await requireFolderRole(transaction, userId, destinationId, 'editor');
  await requireValidDestination(transaction, sources, destination);

  for (const source of sources) {
    if (source.rootId !== destination.rootId) await releaseFromRoot(transaction, userId, source);
  }
  const entries = await updateEntries(transaction, fileIds, { parent_id: destinationId });
  await recordTreeChange(transaction, { type: 'moved', userId, entries, previousParentIds });
  return { entries: await getFileEntries(transaction, userId, fileIds) };
}

async function requireValidDestination(
  transaction: Transaction,
  sources: Access[],
  destination: Access,
): Promise<void> {
  const destinationPath = new Set([...destination.ancestorIds, destination.entry.id]);
  if (sources.some((source) => destinationPath.has(source.entry.id))) {
    throw new RequestError('invalid_move', MOVE_INTO_SELF_MESSAGE);
  }

  const deepenedFolderIds = sources
    .filter((source) => source.entry.is_folder && source.ancestorIds.length < destinationPath.size)
    .map((source) => source.entry.id);
  if (deepenedFolderIds.length > 0) {
    requireDepthWithinLimit(destination, await getSubtreeHeight(transaction, deepenedFolderIds));
  }

  await requireAvailableNames(
    transaction,
    destination.entry.id,
    sources.map((source) => source.entry),
  );
}

/** Prepares `source` for leaving its root, whose owner keeps the trash and loses no content. */
async function releaseFromRoot(
  transaction: Transaction,
  userId: string,
  { entry, rootId, ownerId }: Access,
): Promise<void> {
  await detachTrashedDescendants(transaction, entry.id, rootId);
  if (ownerId === userId) return;
  await copySubtreeToTrash(transaction, { entryId: entry.id, rootId, userId });
  await deleteSubtreeShares(transaction, entry.id);
}

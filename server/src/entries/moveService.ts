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

/** Moves all of `fileIds`, or none. With `name`, a single entry has that name in the destination. */
export async function moveEntries(
  transaction: Transaction,
  userId: string,
  { fileIds, destinationId }: MoveRequest,
  name?: string,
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
  const movedEntries = sources.map(({ entry }) => ({ id: entry.id, name: name ?? entry.name }));
  await requireAvailableNames(transaction, destinationId, movedEntries);

  // Innermost first, so that the copy of a nested source is detached before its folder leaves.
  sources.sort((left, right) => right.ancestorIds.length - left.ancestorIds.length);
  for (const source of sources) {
    if (source.rootId !== destination.rootId)
      await releaseFromRoot(transaction, userId, source, destination);
  }
  const entries = await updateEntries(transaction, fileIds, { parent_id: destinationId, name });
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
}

/** Prepares `source` for leaving its root, whose owner keeps the trash and loses no content. */
async function releaseFromRoot(
  transaction: Transaction,
  userId: string,
  { entry, rootId, ownerId }: Access,
  destination: Access,
): Promise<void> {
  const isOwnRoot = ownerId === userId;
  await detachTrashedDescendants(transaction, entry.id, rootId);
  if (!isOwnRoot) await copySubtreeToTrash(transaction, { entryId: entry.id, rootId, userId });
  // Only an owner of the destination decides who has access below it.
  if (!isOwnRoot || destination.role !== 'owner') await deleteSubtreeShares(transaction, entry.id);
}

import { getNameKey } from '@hayloft/contract/names';
import { getParentPath } from '@/utils/paths';
import { filterOperations, type OperationOfType, type SyncOperation } from '../SyncOperation';
import type { PlanIndex } from './PlanIndex';

type TrashOperation = OperationOfType<'trashRemote'>;

/** Keeps each directory in which anything remains, and trashes any other folder as a whole. */
export function resolveDirectoryDeletions(
  { localByKey, remoteByKey, lockedKeys }: PlanIndex,
  operations: SyncOperation[],
): SyncOperation[] {
  const localDeletions = filterOperations(operations, 'deleteLocal');
  const remoteDeletions = filterOperations(operations, 'trashRemote');
  return [
    ...operations.filter(({ type }) => type !== 'deleteLocal' && type !== 'trashRemote'),
    ...omitNonEmptyDirectories(localDeletions, localByKey, lockedKeys),
    ...mergeIntoFolders(omitNonEmptyDirectories(remoteDeletions, remoteByKey, lockedKeys)),
  ];
}

function omitNonEmptyDirectories<Deletion extends SyncOperation>(
  deletions: Deletion[],
  entriesByKey: Map<string, unknown>,
  lockedKeys: Set<string>,
): Deletion[] {
  if (deletions.length === 0) return [];
  const deletionsByKey = new Map(
    deletions.map((deletion) => [getNameKey(deletion.path), deletion]),
  );
  const remainingKeys = [...entriesByKey.keys(), ...lockedKeys].filter(
    (key) => !deletionsByKey.has(key),
  );

  // Iterating a Set also visits the values that are added meanwhile.
  const ancestorKeys = new Set(remainingKeys.map(getParentPath));
  for (const key of ancestorKeys) {
    deletionsByKey.delete(key);
    ancestorKeys.add(getParentPath(key));
  }
  return [...deletionsByKey.values()];
}

/** A deleted folder becomes one item in the trash, from which it is restored with its contents. */
function mergeIntoFolders(deletions: TrashOperation[]): TrashOperation[] {
  const deletionsByPath = new Map(deletions.map((deletion) => [deletion.remote.path, deletion]));
  function findOutermost(deletion: TrashOperation): TrashOperation {
    const parentDeletion = deletionsByPath.get(getParentPath(deletion.remote.path));
    return parentDeletion ? findOutermost(parentDeletion) : deletion;
  }

  const outermostDeletions: TrashOperation[] = [];
  for (const deletion of deletions) {
    const outermostDeletion = findOutermost(deletion);
    if (outermostDeletion === deletion) outermostDeletions.push(deletion);
    else outermostDeletion.records.push(...deletion.records);
  }
  return outermostDeletions;
}

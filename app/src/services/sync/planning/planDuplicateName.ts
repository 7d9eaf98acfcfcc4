import { getNameKey } from '@hayloft/contract/names';
import { getParentPath } from '@/utils/paths';
import { getNormalizedName, type LocalEntry } from '../syncEntries';
import type { SyncOperation } from '../SyncOperation';
import type { PlanIndex } from './PlanIndex';

const DUPLICATE_NAME_REASON =
  'Another item in this folder has the same name apart from capitals. Rename one of them.';

/** Locks the key of two local paths that the server cannot tell apart, and separates them. */
export function planDuplicateName(index: PlanIndex, duplicate: LocalEntry): SyncOperation[] {
  const key = getNameKey(duplicate.path);
  const indexedEntry = index.localByKey.get(key);
  index.lockedKeys.add(key);
  // Entries in different directories are separated together with those directories.
  if (!indexedEntry || getParentPath(indexedEntry.path) !== getParentPath(duplicate.path))
    return [];
  if (index.direction !== 'two_way') {
    return [{ type: 'skip', path: duplicate.path, reason: DUPLICATE_NAME_REASON }];
  }

  const isDuplicateSynced =
    index.baselineByKey.get(key)?.name === getNormalizedName(duplicate.path);
  const local = isDuplicateSynced ? indexedEntry : duplicate;
  return [{ type: 'renameToConflictCopy', path: local.path, local }];
}

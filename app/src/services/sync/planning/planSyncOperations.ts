import { getNameKey } from '@hayloft/contract/names';
import type { SyncDirection } from '@/database/syncTaskRepository';
import { isInAnySubtree } from '@/utils/paths';
import type { BaselineEntry, ExcludedEntry, LocalEntry, RemoteEntry } from '../syncEntries';
import type { SyncOperation } from '../SyncOperation';
import { planDuplicateName } from './planDuplicateName';
import type { PlanIndex } from './PlanIndex';
import { planMoves } from './planMoves';
import { planPath, planTypeMismatch } from './planPath';
import { resolveDirectoryDeletions } from './resolveDirectoryDeletions';

export interface PlanInput {
  localEntries: (LocalEntry | ExcludedEntry)[];
  remoteEntries: (RemoteEntry | ExcludedEntry)[];
  baselineEntries: BaselineEntry[];
  direction: SyncDirection;
}

/**
 * Compares both sides with the baseline. A path that is moved or renamed gets no other operation,
 * so the caller applies the plan, scans and plans again until nothing is left.
 */
export function planSyncOperations(input: PlanInput): SyncOperation[] {
  const { index, operations } = buildIndex(input);
  const { localByKey, remoteByKey, baselineByKey, lockedKeys } = index;

  for (const [key, local] of localByKey) {
    const remote = remoteByKey.get(key);
    if (!remote || remote.type === local.type || isInAnySubtree(key, lockedKeys)) continue;
    operations.push(planTypeMismatch(index.direction, local, remote, baselineByKey.get(key)));
    lockedKeys.add(key);
  }

  const moves = planMoves(index);

  function planUnlockedPath(key: string): void {
    if (!isInAnySubtree(key, lockedKeys)) operations.push(...planPath(index, key));
  }
  for (const key of localByKey.keys()) planUnlockedPath(key);
  for (const key of remoteByKey.keys()) if (!localByKey.has(key)) planUnlockedPath(key);
  for (const key of baselineByKey.keys()) {
    if (!localByKey.has(key) && !remoteByKey.has(key)) planUnlockedPath(key);
  }

  return [...moves, ...resolveDirectoryDeletions(index, operations)];
}

/** Indexes the entries that can be synced, and returns the operations for those that cannot. */
function buildIndex(input: PlanInput): { index: PlanIndex; operations: SyncOperation[] } {
  const operations: SyncOperation[] = [];
  const index: PlanIndex = {
    direction: input.direction,
    localByKey: new Map(),
    remoteByKey: new Map(),
    remoteById: new Map(),
    baselineByKey: new Map(),
    lockedKeys: new Set(),
  };
  function excludePath(path: string, reason: string | null): void {
    index.lockedKeys.add(getNameKey(path));
    if (reason) operations.push({ type: 'skip', path, reason });
  }

  const duplicateEntries: LocalEntry[] = [];
  for (const entry of input.localEntries) {
    const key = getNameKey(entry.path);
    if (entry.type === 'excluded') excludePath(entry.path, entry.reason);
    else if (index.localByKey.has(key)) duplicateEntries.push(entry);
    else index.localByKey.set(key, entry);
  }
  for (const entry of input.remoteEntries) {
    if (entry.type === 'excluded') {
      excludePath(entry.path, input.direction === 'upload' ? null : entry.reason);
    } else {
      index.remoteByKey.set(getNameKey(entry.path), entry);
      index.remoteById.set(entry.id, entry);
    }
  }
  for (const entry of input.baselineEntries) {
    const { pathKey, verification } = entry;
    if (verification === 'deferred') index.lockedKeys.add(pathKey);
    else if (verification !== 'unknown') index.baselineByKey.set(pathKey, entry);
  }
  for (const entry of duplicateEntries) operations.push(...planDuplicateName(index, entry));
  return { index, operations };
}

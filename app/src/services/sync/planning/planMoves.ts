import { getNameKey } from '@hayloft/contract/names';
import { getBaseName, getParentPath, isInAnySubtree, isInSubtree } from '@/utils/paths';
import { getNormalizedName, type BaselineEntry, type LocalEntry } from '../syncEntries';
import type { OperationOfType } from '../SyncOperation';
import { matchMovedFiles } from './matchMovedFiles';
import type { PlanIndex } from './PlanIndex';

type Move = OperationOfType<'moveLocal' | 'moveRemote'>;

/** Repeats the moves and renames of each side on the other, and locks the paths involved. */
export function planMoves(index: PlanIndex): Move[] {
  const { lockedKeys } = index;
  const candidates = listCandidates(index);
  const moves: Move[] = [];

  // A move to an occupied path comes last, because it can wait if the occupant moves away.
  // Otherwise it is dropped, and both paths are compared by content.
  const availableMoves = candidates.filter((move) => isTargetAvailable(index, move));
  const blockedMoves = candidates.filter((move) => !isTargetAvailable(index, move));
  for (const move of [...availableMoves, ...blockedMoves]) {
    const keys = [move.baselineKey, getNameKey(getSource(move).path), getNameKey(move.path)];
    const isPostponed = keys.some((key) => isInAnySubtree(key, lockedKeys));
    if (!isPostponed && !isTargetAvailable(index, move)) continue;
    if (!isPostponed) moves.push(move);
    for (const key of keys) lockedKeys.add(key);
  }
  return moves;
}

/** Directories come first, outermost first, because each takes its contents along. */
function listCandidates(index: PlanIndex): Move[] {
  const movedFiles = matchMovedFiles(index);
  const movedDirectories = matchMovedDirectories(index, movedFiles);
  const directoryMoves: Move[] = [];
  const fileMoves: Move[] = [];

  for (const [key, baseline] of index.baselineByKey) {
    const local = index.localByKey.get(key) ?? movedFiles.get(key) ?? movedDirectories.get(key);
    const move = local && findMove(index, baseline, local);
    if (move) (local.type === 'directory' ? directoryMoves : fileMoves).push(move);
  }
  directoryMoves.sort((left, right) => left.baselineKey.length - right.baselineKey.length);
  return [...directoryMoves, ...fileMoves];
}

/** When both sides have moved an entry, the server's path wins. */
function findMove(
  { direction, localByKey, remoteByKey, remoteById }: PlanIndex,
  { pathKey: baselineKey, name, remoteId }: BaselineEntry,
  local: LocalEntry,
): Move | null {
  const remote = remoteById.get(remoteId);
  if (remote?.type !== local.type || remote.path === local.path) return null;
  const localName = getNormalizedName(local.path);
  const remoteName = getBaseName(remote.path);
  if (localName === remoteName && getNameKey(local.path) === getNameKey(remote.path)) return null;

  if (remoteByKey.get(baselineKey) !== remote || remoteName !== name) {
    return direction === 'upload'
      ? null
      : { type: 'moveLocal', path: remote.path, local, baselineKey };
  }
  if (localByKey.get(baselineKey) !== local || localName !== name) {
    return direction === 'download'
      ? null
      : { type: 'moveRemote', path: local.path, remote, baselineKey };
  }
  return null;
}

/** A directory that is gone has moved to a new directory that holds one of its files. */
function matchMovedDirectories(
  { localByKey, remoteByKey, baselineByKey }: PlanIndex,
  movedFiles: Map<string, LocalEntry>,
): Map<string, LocalEntry> {
  const movedDirectories = new Map<string, LocalEntry>();
  for (const [fileKey, file] of movedFiles) {
    let oldKey = fileKey;
    let newKey = getNameKey(file.path);
    while (getBaseName(oldKey) === getBaseName(newKey)) {
      oldKey = getParentPath(oldKey);
      newKey = getParentPath(newKey);
      const directory = localByKey.get(newKey);
      const isNew = directory && !baselineByKey.has(newKey) && !remoteByKey.has(newKey);
      if (!isNew || oldKey === '' || localByKey.has(oldKey)) break;
      movedDirectories.set(oldKey, directory);
    }
  }
  return movedDirectories;
}

function isTargetAvailable(index: PlanIndex, move: Move): boolean {
  const sourceKey = getNameKey(getSource(move).path);
  const targetKey = getNameKey(move.path);
  if (sourceKey === targetKey) return true;
  const entriesByKey = move.type === 'moveLocal' ? index.localByKey : index.remoteByKey;
  return (
    !entriesByKey.has(targetKey) &&
    !index.baselineByKey.has(targetKey) &&
    !isInSubtree(targetKey, sourceKey)
  );
}

function getSource(move: Move): { path: string } {
  return move.type === 'moveLocal' ? move.local : move.remote;
}

import type { SyncDirection } from '@/database/syncTaskRepository';
import {
  createBaselineRecord,
  getNormalizedName,
  type BaselineEntry,
  type LocalDirectory,
  type LocalEntry,
  type LocalFile,
  type RemoteEntry,
  type RemoteFile,
} from '../syncEntries';
import type { SyncOperation } from '../SyncOperation';
import type { PlanIndex } from './PlanIndex';

const NO_ACCESS_REASON =
  'You no longer have access to this file on your server. The copy on this phone is kept.';
const TYPE_MISMATCH_REASON =
  'A file and a folder have this name, one here and one on your server. Rename one of them.';

/** Plans a path that was not moved, and that is not a file on one side and a directory on the other. */
export function planPath(index: PlanIndex, key: string): SyncOperation[] {
  const { direction } = index;
  const local = index.localByKey.get(key);
  const remote = index.remoteByKey.get(key);
  const baseline = index.baselineByKey.get(key);

  if (!local) {
    if (remote && direction !== 'upload') return [planRemoteOnlyEntry(direction, remote, baseline)];
    return baseline ? [{ type: 'deleteBaseline', path: key }] : [];
  }
  if (local.type === 'directory') {
    return remote
      ? planBaselineUpdate(local, remote, baseline)
      : planLocalOnlyDirectory(direction, local, baseline);
  }
  if (direction === 'upload') {
    // An upload task never renames a local file, so its counterpart can be at another path.
    const counterpart = (baseline && index.remoteById.get(baseline.remoteId)) ?? remote;
    return planUploadOnlyFile(local, counterpart, baseline);
  }
  return remote?.type === 'file'
    ? planFilePair(direction, local, remote, baseline)
    : planLocalOnlyFile(direction, local, baseline);
}

/** Deletes an unchanged file that a directory has replaced. Any other mismatch is a conflict. */
export function planTypeMismatch(
  direction: SyncDirection,
  local: LocalEntry,
  remote: RemoteEntry,
  baseline?: BaselineEntry,
): SyncOperation {
  const { path } = local;
  if (direction === 'upload') return { type: 'skip', path, reason: TYPE_MISMATCH_REASON };
  if (baseline && local.type === 'file' && canDiscardFile(local, baseline)) {
    return { type: 'deleteLocal', path, local, records: [baseline] };
  }
  if (direction === 'two_way' && remote.type === 'file' && remote.revision === baseline?.revision) {
    return { type: 'trashRemote', path, remote, records: [baseline] };
  }
  return { type: 'renameToConflictCopy', path, local };
}

/** The one condition under which a local file is deleted or overwritten. */
function canDiscardFile(local: LocalFile, baseline?: BaselineEntry): boolean {
  return local.sha256 === baseline?.sha256 && baseline.verification === 'confirmed';
}

function planFilePair(
  direction: SyncDirection,
  local: LocalFile,
  remote: RemoteFile,
  baseline?: BaselineEntry,
): SyncOperation[] {
  const { path } = local;
  if (local.sha256 === remote.sha256) return planBaselineUpdate(local, remote, baseline);
  if (canDiscardFile(local, baseline))
    return [{ type: 'download', path, remote, replacedFile: local }];
  if (remote.sha256 === baseline?.sha256) {
    return direction === 'two_way' ? [{ type: 'upload', path, local, replacedFile: remote }] : [];
  }
  return [
    { type: 'renameToConflictCopy', path, local },
    { type: 'download', path: remote.path, remote },
  ];
}

function planLocalOnlyFile(
  direction: SyncDirection,
  local: LocalFile,
  baseline?: BaselineEntry,
): SyncOperation[] {
  const { path } = local;
  if (local.sha256 === baseline?.sha256) {
    return canDiscardFile(local, baseline)
      ? [{ type: 'deleteLocal', path, local, records: [baseline] }]
      : [{ type: 'skip', path, reason: NO_ACCESS_REASON }];
  }
  if (direction === 'two_way') return [{ type: 'upload', path, local }];
  return baseline ? [{ type: 'deleteBaseline', path: baseline.pathKey }] : [];
}

function planUploadOnlyFile(
  local: LocalFile,
  remote?: RemoteEntry,
  baseline?: BaselineEntry,
): SyncOperation[] {
  const { path } = local;
  if (local.sha256 === baseline?.sha256) return [];
  if (remote?.type !== 'file') return [{ type: 'upload', path, local }];
  if (local.sha256 === remote.sha256) return planBaselineUpdate(local, remote, baseline);
  return remote.id === baseline?.remoteId && remote.sha256 === baseline.sha256
    ? [{ type: 'upload', path, local, replacedFile: remote }]
    : [{ type: 'uploadConflictCopy', path, local }];
}

function planLocalOnlyDirectory(
  direction: SyncDirection,
  local: LocalDirectory,
  baseline?: BaselineEntry,
): SyncOperation[] {
  const { path } = local;
  if (baseline?.revision === null) {
    return direction === 'upload'
      ? []
      : [{ type: 'deleteLocal', path, local, records: [baseline] }];
  }
  return direction === 'download' ? [] : [{ type: 'createRemoteFolder', path }];
}

function planRemoteOnlyEntry(
  direction: SyncDirection,
  remote: RemoteEntry,
  baseline?: BaselineEntry,
): SyncOperation {
  const { path } = remote;
  if (direction === 'two_way' && baseline && isRemoteUnchanged(remote, baseline)) {
    return { type: 'trashRemote', path, remote, records: [baseline] };
  }
  return remote.type === 'file'
    ? { type: 'download', path, remote }
    : { type: 'createLocalDirectory', path };
}

function planBaselineUpdate(
  { path }: LocalEntry,
  remote: RemoteEntry,
  baseline?: BaselineEntry,
): SyncOperation[] {
  if (baseline?.name === getNormalizedName(path) && isRemoteUnchanged(remote, baseline)) return [];
  return [{ type: 'saveBaseline', path, record: createBaselineRecord(path, remote) }];
}

function isRemoteUnchanged(remote: RemoteEntry, baseline: BaselineEntry): boolean {
  return remote.type === 'file'
    ? remote.revision === baseline.revision
    : remote.id === baseline.remoteId;
}

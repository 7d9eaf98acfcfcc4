import { getMimeType } from '@hayloft/contract/fileTypes';
import type { EntryLocation } from '@hayloft/contract/sync';
import { isRefusal } from '@/api/ApiError';
import { getBaseName } from '@/utils/paths';
import { toTimestamp } from '@/utils/timestamps';
import { joinUri } from '@/utils/uris';
import { requireFreeSpace } from '../../transfers/freeSpace';
import { getDownloadDirectory, type RunContext } from '../RunContext';
import {
  createBaselineRecord,
  hasSameAttributes,
  type LocalFile,
  type RemoteFile,
} from '../syncEntries';
import { StalePlanError } from './StalePlanError';

/** Reads the file in place. The server checks the hash, so it commits no file that has changed. */
export async function uploadLocalFile(
  { session, directory, baseline, cache }: RunContext,
  { local, replacedFile }: { local: LocalFile; replacedFile?: RemoteFile },
  location: EntryLocation,
  signal: AbortSignal,
): Promise<void> {
  const { createUuid } = session.platform;
  const { path, sizeBytes, sha256 } = local;
  const target = { ...location, sha256, baseRevision: replacedFile?.revision };
  // With the ids of an interrupted attempt, the upload resumes and cannot be committed twice.
  const uploadKey = JSON.stringify(target);
  const newIds = { fileId: replacedFile?.id ?? createUuid(), revision: createUuid() };
  const { fileId, revision } = await cache.reserveUploadIds(uploadKey, newIds);
  const modifiedAt = toTimestamp(local.modifiedAtMs);

  try {
    const upload = {
      sourceUri: await directory.getFileUri(path),
      sizeBytes,
      metadata: { ...target, fileId, revision, modifiedAt },
      isResumed: revision !== newIds.revision,
    };
    const receipt = await session.transferQueue.uploadFile(upload, {
      id: revision,
      origin: 'sync',
      signal,
    });
    await cache.releaseUploadIds(uploadKey);
    if (!receipt.entry) throw new StalePlanError(path);
  } catch (error) {
    if (isRefusal(error)) await cache.releaseUploadIds(uploadKey);
    throw hasSameAttributes(local, await directory.getEntry(path))
      ? error
      : new StalePlanError(path);
  }
  await baseline.saveRecords([createBaselineRecord(path, { id: fileId, revision, sha256 })]);
}

export async function downloadRemoteFile(
  { session, task, writer, baseline, cache }: RunContext,
  { remote, replacedFile }: { remote: RemoteFile; replacedFile?: LocalFile },
  localPath: string,
  signal: AbortSignal,
): Promise<void> {
  const { fileSystem } = session.platform;
  const { id: fileId, revision, sha256, sizeBytes } = remote;

  const name = getBaseName(remote.path);
  const content = { fileId, revision, sha256, sizeBytes, name, mime: getMimeType(name) };
  const destinationUri = joinUri(getDownloadDirectory(session, task.id), revision);
  await session.transferQueue.downloadFile(
    { content, destinationUri },
    { id: `${task.id}/${revision}`, origin: 'sync', signal },
  );

  try {
    const file = await writer.installFile(
      destinationUri,
      { path: localPath, sha256 },
      replacedFile,
    );
    await baseline.saveRecords([createBaselineRecord(localPath, remote)]);
    await cache.saveLocalEntries([file]);
  } catch (error) {
    // A native copy has no error code for a full disk.
    await requireFreeSpace(fileSystem, sizeBytes, 'sync');
    throw error;
  } finally {
    await fileSystem.deleteFile(destinationUri);
  }
}

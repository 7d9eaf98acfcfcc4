import { advanceCheckpoint, fetchRevisionStatuses } from '@/api/sync';
import type { BaselineRecord } from '@/database/SyncBaselineRepository';
import type { RunContext } from '../RunContext';
import type { BaselineEntry, ExcludedEntry, RemoteEntry } from '../syncEntries';
import { fetchTreeVersion } from './scanRemoteFolder';

/** Loads the baseline, and asks the server about each revision that `remoteEntries` lacks. */
export async function verifyBaseline(
  context: RunContext,
  remoteEntries: (RemoteEntry | ExcludedEntry)[],
  scannedTreeVersion: string,
): Promise<BaselineEntry[]> {
  const { session, registry, task, baseline } = context;
  const records = await baseline.listRecords();
  const revisionsById = new Map<string, string>();
  for (const entry of remoteEntries) {
    if (entry.type === 'file') revisionsById.set(entry.id, entry.revision);
  }

  const missingRevisions = records.flatMap(({ remoteId, revision }) =>
    revision && revision !== revisionsById.get(remoteId) ? revision : [],
  );
  const statuses = await fetchRevisionStatuses(session.api, missingRevisions);
  const knownCheckpoint = registry.findTask(task.id)?.checkpoint ?? task.checkpoint;
  const checkpoint = await advanceCheckpoint(session.api, task.id, knownCheckpoint);
  const isServerRestored = checkpoint < knownCheckpoint;
  const hasMissingFile = records.some(
    ({ remoteId, revision }) => revision && !revisionsById.has(remoteId),
  );
  const isScanOutdated = hasMissingFile && (await fetchTreeVersion(context)) !== scannedTreeVersion;

  function getVerification({ remoteId, revision }: BaselineRecord): BaselineEntry['verification'] {
    const status = revision && statuses.get(revision);
    if (!status) return 'confirmed';
    if (status === 'unknown' || status === 'no_access') return status;
    if (revisionsById.has(remoteId)) return 'confirmed';
    // A restore also undoes moves into the folder and out of the trash, which look like deletions.
    if (isServerRestored) return 'unknown';
    return isScanOutdated && status !== 'deleted' ? 'deferred' : 'confirmed';
  }
  const entries = records.map((record) => ({ ...record, verification: getVerification(record) }));

  // A restore is detectable only until the new checkpoint is saved, so these records go first.
  const unknownEntries = entries.filter((entry) => entry.verification === 'unknown');
  await baseline.deleteRecords(unknownEntries.map((entry) => entry.pathKey));
  await registry.saveTask(task.id, { checkpoint });
  return entries;
}

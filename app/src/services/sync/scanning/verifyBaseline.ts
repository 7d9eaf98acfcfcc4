import { fetchRevisionStatuses } from '@/api/sync';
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
  const records = await context.baseline.listRecords();
  const revisionsById = new Map<string, string>();
  for (const entry of remoteEntries) {
    if (entry.type === 'file') revisionsById.set(entry.id, entry.revision);
  }

  const missingRevisions = records.flatMap(({ remoteId, revision }) =>
    revision && revision !== revisionsById.get(remoteId) ? revision : [],
  );
  const statuses = await fetchRevisionStatuses(context.session.api, missingRevisions);
  const isServerRestored = [...statuses.values()].includes('unknown');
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
  return records.map((record) => ({ ...record, verification: getVerification(record) }));
}

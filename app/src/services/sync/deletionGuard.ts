import type { DeletionRequest } from '@/database/syncTaskRepository';
import type { RunContext } from './RunContext';
import type { BaselineEntry } from './syncEntries';
import { filterOperations, type SyncOperation } from './SyncOperation';

const MAX_UNCONFIRMED_DELETIONS = 5;

/**
 * Returns the question for the user when `operations` delete more than half of the synced files
 * and more than MAX_UNCONFIRMED_DELETIONS, unless the user has approved each of them.
 */
export async function requestDeletionApproval(
  { baseline }: RunContext,
  operations: SyncOperation[],
  baselineEntries: BaselineEntry[],
): Promise<DeletionRequest | null> {
  const localRecords = filterOperations(operations, 'deleteLocal').flatMap(
    ({ records }) => records,
  );
  const remoteRecords = filterOperations(operations, 'trashRemote').flatMap(
    ({ records }) => records,
  );
  const records = [...localRecords, ...remoteRecords];
  const totalCount = countFiles(baselineEntries);
  if (countFiles(records) <= Math.max(MAX_UNCONFIRMED_DELETIONS, totalCount / 2)) return null;

  const approvedKeys = await baseline.listApprovedDeletions();
  if (countFiles(records.filter(({ pathKey }) => !approvedKeys.has(pathKey))) === 0) return null;

  await baseline.requestDeletions(records.map(({ pathKey }) => pathKey));
  return {
    localCount: countFiles(localRecords),
    remoteCount: countFiles(remoteRecords),
    totalCount,
  };
}

function countFiles(records: { revision: string | null }[]): number {
  return records.filter((record) => record.revision !== null).length;
}

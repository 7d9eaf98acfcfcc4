import type { OfflineRecord } from '@/database/offlineRepository';
import type { Session } from '../createSession';
import { getOfflineTransferId } from './downloadCopy';
import type { OfflineTotals } from './offlineRecords';

export interface OfflineStatus {
  state: 'available' | 'downloading' | 'waitingForWifi' | 'waitingForServer' | 'failed';
  /** A whole number from 0 to 100. */
  percentage: number;
}

/** Returns null for an entry that is not offline. */
export function getEntryStatus(session: Session, entryId: string): OfflineStatus | null {
  const { offlineIndex, offlineFiles } = session;
  const { tree } = offlineIndex;
  const record = offlineIndex.getRecord(entryId);
  if (!record) return null;
  const runningIds = offlineFiles.downloader
    .listRunningIds()
    .filter((runningId) => tree.listPath(runningId).includes(record));
  return computeStatus(session, [record], tree.getSubtreeTotals(record), runningIds);
}

/** Returns the status of all offline files together. */
export function getOverallStatus(session: Session): OfflineStatus {
  const { offlineIndex, offlineFiles } = session;
  const { pinnedIds, totals } = offlineIndex.tree;
  const runningIds = offlineFiles.downloader.listRunningIds();
  return computeStatus(session, offlineIndex.listRecords(pinnedIds), totals, runningIds);
}

function computeStatus(
  session: Session,
  records: OfflineRecord[],
  totals: OfflineTotals,
  runningIds: string[],
): OfflineStatus {
  const incompleteRecords = records.filter(
    (record) => !session.offlineIndex.tree.isComplete(record),
  );
  if (incompleteRecords.length === 0) return { state: 'available', percentage: 100 };

  let doneBytes = totals.sizeBytes - totals.pendingBytes;
  for (const record of session.offlineIndex.listRecords(runningIds))
    doneBytes += getDownloadedBytes(session, record);
  const percentage = Math.min(Math.floor((100 * doneBytes) / Math.max(totals.sizeBytes, 1)), 99);
  return { state: getIncompleteState(session, incompleteRecords, totals), percentage };
}

function getIncompleteState(
  { connection, offlineFiles }: Session,
  records: OfflineRecord[],
  { pendingCount, failedCount }: OfflineTotals,
): OfflineStatus['state'] {
  if (failedCount > 0 && failedCount >= pendingCount) return 'failed';
  if (!connection.isOnline) return 'waitingForServer';
  const isAllowed = records.some(({ entry }) => offlineFiles.downloader.isNetworkAllowed(entry.id));
  return isAllowed ? 'downloading' : 'waitingForWifi';
}

/** Returns how much of a running download's share of `pendingBytes` has arrived. */
function getDownloadedBytes({ transferQueue }: Session, { entry, copy }: OfflineRecord): number {
  if (copy?.preview === 'pending') return entry.sizeBytes;
  const progress = transferQueue.progressStore.getState()[getOfflineTransferId(entry.id)];
  return Math.min(progress?.transferredBytes ?? 0, entry.sizeBytes);
}

import { useStore } from 'zustand';
import { formatCount } from '@/utils/formatting';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** Summarizes the unfinished transfers and writes, or returns null when there are none. */
export function useQueueSummary(): { text: string; hasFailures: boolean } | null {
  const { userTransfers, writeQueue } = useSession();
  const transfers = useStore(userTransfers.store, (state) => state.transfers);
  const writes = useStore(writeQueue.store, (state) => state.writes);
  const isOnline = useIsOnline();

  const failedWriteCount = writes.filter((write) => write.status !== 'pending').length;
  const failedTransferCount = transfers.filter((transfer) => transfer.status === 'failed').length;
  const pendingTransferCount = transfers.filter((transfer) => transfer.status === 'pending').length;

  if (failedWriteCount > 0)
    return { text: `${formatCount(failedWriteCount, 'change')} not saved`, hasFailures: true };
  if (failedTransferCount > 0)
    return { text: `${formatCount(failedTransferCount, 'transfer')} failed`, hasFailures: true };
  if (pendingTransferCount > 0)
    return {
      text: `${formatCount(pendingTransferCount, 'transfer')} ${isOnline ? 'in progress' : 'waiting'}`,
      hasFailures: false,
    };
  if (writes.length > 0 && !isOnline)
    return { text: `${formatCount(writes.length, 'change')} waiting`, hasFailures: false };
  return null;
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Transfer } from '@/database/transferRepository';
import type { TransferProgress } from '@/services/transfers/TransferScheduler';
import { getOperationHandler } from '@/services/writes/operations';
import type { QueuedWrite } from '@/services/writes/WriteQueue';
import { useSession } from '../useSession';

export type QueueItem = { key: string } & (
  | { type: 'heading' }
  | { type: 'write'; write: QueuedWrite; description: string }
  | { type: 'transfer'; transfer: Transfer }
  | { type: 'backgroundTransfer'; name: string }
);

/** Returns the queued writes and the transfers as one list with section headings. */
export function useQueueItems(): QueueItem[] {
  const { userTransfers, writeQueue, transferQueue } = useSession();
  const transfers = useStore(userTransfers.store, (state) => state.transfers);
  const writes = useStore(writeQueue.store, (state) => state.writes);
  const backgroundNames = useStore(transferQueue.progressStore, useShallow(selectBackgroundNames));

  const listTransferItems = (status: Transfer['status']): QueueItem[] =>
    transfers
      .filter((transfer) => transfer.status === status)
      .map((transfer) => ({ type: 'transfer', key: transfer.id, transfer }));
  const writeItems = writes.map((write): QueueItem => ({
    type: 'write',
    key: write.id,
    write,
    description: getOperationHandler(write.operation).getDescription(write.operation),
  }));
  const backgroundItems = Object.entries(backgroundNames).map(([key, name]): QueueItem => ({
    type: 'backgroundTransfer',
    key,
    name,
  }));

  return [
    ...createSection('Changes', writeItems),
    ...createSection('Failed', listTransferItems('failed')),
    ...createSection('In progress', listTransferItems('pending')),
    ...createSection('In the background', backgroundItems),
    ...createSection('Finished', listTransferItems('done').reverse()),
  ];
}

/** Omits the byte counts, so that progress does not re-render the list. */
function selectBackgroundNames(
  progressById: Record<string, TransferProgress>,
): Record<string, string> {
  const backgroundTransfers = Object.values(progressById).filter(({ origin }) => origin !== 'user');
  return Object.fromEntries(backgroundTransfers.map(({ id, name }) => [id, name]));
}

function createSection(title: string, items: QueueItem[]): QueueItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title }, ...items] : [];
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Transfer } from '@/database/transferRepository';
import type { TransferOrigin, TransferProgress } from '@/services/transfers/TransferScheduler';
import { getOperationHandler } from '@/services/writes/operations';
import type { QueuedWrite } from '@/services/writes/WriteQueue';
import { useSession } from '../useSession';

export type SectionTitle =
  'Changes' | 'Failed' | 'In progress' | 'Offline files' | 'Sync' | 'Photo backup' | 'Finished';

export type QueueItem = { key: string } & (
  | { type: 'heading'; title: SectionTitle }
  | { type: 'write'; write: QueuedWrite; description: string }
  | { type: 'transfer'; transfer: Transfer }
  | { type: 'backgroundTransfer' }
);

/** Returns the queued writes and the transfers as one list with section headings. */
export function useQueueItems(): QueueItem[] {
  const { userTransfers, writeQueue, transferQueue } = useSession();
  const transfers = useStore(userTransfers.store, (state) => state.transfers);
  const writes = useStore(writeQueue.store, (state) => state.writes);
  const originsById = useStore(transferQueue.progressStore, useShallow(selectOrigins));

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
  const listBackgroundItems = (...origins: TransferOrigin[]): QueueItem[] =>
    Object.entries(originsById)
      .filter(([, origin]) => origins.includes(origin))
      .map(([key]) => ({ type: 'backgroundTransfer', key }));

  return [
    ...createSection('Changes', writeItems),
    ...createSection('Failed', listTransferItems('failed')),
    ...createSection('In progress', listTransferItems('pending')),
    ...createSection('Offline files', listBackgroundItems('offline')),
    ...createSection('Sync', listBackgroundItems('sync')),
    ...createSection('Photo backup', listBackgroundItems('backup', 'focusedBackup')),
    ...createSection('Finished', listTransferItems('done').reverse()),
  ];
}

/** Omits the byte counts, so that progress does not re-render the list. */
function selectOrigins(
  progressById: Record<string, TransferProgress>,
): Record<string, TransferOrigin> {
  return Object.fromEntries(Object.values(progressById).map(({ id, origin }) => [id, origin]));
}

function createSection(title: SectionTitle, items: QueueItem[]): QueueItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : [];
}

import { isUnsentUpload } from '@/database/transferRepository';
import { formatCount } from '@/utils/formatting';
import type { Session } from '../createSession';

/** Returns one line for each kind of work that has not reached the server. */
export function describeUnsentWork(session: Session): string[] {
  const { folderSync, offlineIndex, photoBackup, userTransfers, writeQueue } = session;
  const uploads = userTransfers.store.getState().transfers.filter(isUnsentUpload);
  const onlyCopies = offlineIndex.listRecords().filter((record) => record.isUnknownToServer);

  const work = [
    { count: writeQueue.getOperations().length, noun: 'change', outcome: 'will be lost' },
    { count: uploads.length, noun: 'upload', outcome: 'will be cancelled' },
    {
      count: onlyCopies.length,
      noun: 'offline file',
      outcome: 'that only this phone has will be lost',
    },
    { count: photoBackup.getPendingCount(), noun: 'photo', outcome: "won't be backed up" },
    { count: folderSync.getPendingCount(), noun: 'file', outcome: "won't be synced" },
  ];
  return work
    .filter(({ count }) => count > 0)
    .map(({ count, noun, outcome }) => `${formatCount(count, noun)} ${outcome}`);
}

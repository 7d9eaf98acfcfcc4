import type { Transaction } from '../database/connection';
import { requireRoleOnAll } from '../entries/access';
import { lockRoots } from '../entries/treeRepository';
import { RequestError } from '../errors';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { purgeJob } from './jobs';
import { listOwnedRootIds, listTrashedIds, markEntriesPurged } from './repository';

/** The entries become inaccessible immediately. `purgeJob` frees their bytes. */
export async function purgeEntries(
  transaction: Transaction,
  userId: string,
  entryIds: string[],
): Promise<void> {
  await lockRoots(transaction, entryIds);
  const accesses = await requireRoleOnAll(transaction, userId, entryIds, 'owner', {
    includeTrashed: true,
  });
  for (const { entry } of accesses) {
    if (!entry.trashed_at)
      throw new RequestError('invalid_request', `“${entry.name}” is not in the trash`);
  }
  await markEntriesPurged(transaction, entryIds);
  await enqueueJobs(transaction, purgeJob, [{}]);
}

export async function emptyTrash(
  transaction: Transaction,
  userId: string,
  trashedUntil: Date,
): Promise<void> {
  const rootIds = await listOwnedRootIds(transaction, userId);
  await lockRoots(transaction, rootIds);
  await requireRoleOnAll(transaction, userId, rootIds, 'owner');
  await markEntriesPurged(transaction, await listTrashedIds(transaction, rootIds, trashedUntil));
  await enqueueJobs(transaction, purgeJob, [{}]);
}

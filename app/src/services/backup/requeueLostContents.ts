import { MAX_IDS_PER_REQUEST } from '@hayloft/contract/limits';
import { createCancelledError } from '@/api/ApiError';
import { fetchRevisionStatuses } from '@/api/sync';
import { invalidateContents, listConfirmedContents } from '@/database/backupContentRepository';
import type { SessionCore } from '../createSessionCore';

/**
 * Makes an asset pending when the server has no record of one of its revisions, as after a restore
 * from an older backup. A file that was moved or deleted on purpose keeps its record.
 */
export async function requeueLostContents(
  { api, database }: Pick<SessionCore, 'api' | 'database'>,
  signal: AbortSignal,
): Promise<void> {
  let afterSha256: string | undefined = '';
  while (afterSha256 !== undefined) {
    if (signal.aborted) throw createCancelledError();
    const contents = await listConfirmedContents(database, afterSha256, MAX_IDS_PER_REQUEST);
    const revisions = contents.map((content) => content.revision);
    const statuses = await fetchRevisionStatuses(api, revisions);
    const lostHashes = contents
      .filter((content) => statuses.get(content.revision) === 'unknown')
      .map((content) => content.sha256);
    await invalidateContents(database, lostHashes);
    afterSha256 = contents.at(-1)?.sha256;
  }
}

import type { RevisionStatus } from '@hayloft/contract/sync';
import type { Database } from '../database/connection';
import { listAccessible, type Access } from '../entries/access';
import { listVersionsByRevision } from '../uploads/repository';
import { incrementCheckpoint } from './repository';

/** Returns one status for each of `revisions`, in that order. */
export async function getRevisionStatuses(
  database: Database,
  userId: string,
  revisions: string[],
): Promise<RevisionStatus[]> {
  const rows = await listVersionsByRevision(database, revisions);
  const entryIds = new Map(rows.map((row) => [row.revision, row.entry_id]));
  const accesses = await listAccessible(database, userId, [...entryIds.values()], {
    includeTrashed: true,
    includePurged: true,
  });
  const accessesByEntryId = new Map(accesses.map((access) => [access.entry.id, access]));

  return revisions.map((revision) => {
    const entryId = entryIds.get(revision);
    return entryId ? classifyRevision(revision, accessesByEntryId.get(entryId)) : 'unknown';
  });
}

export async function advanceCheckpoint(
  database: Database,
  userId: string,
  taskId: string,
  knownCheckpoint: number,
): Promise<{ checkpoint: number }> {
  return { checkpoint: await incrementCheckpoint(database, userId, taskId, knownCheckpoint) };
}

function classifyRevision(revision: string, access: Access | undefined): RevisionStatus {
  if (!access) return 'no_access';
  if (access.isTrashed || access.isPurged) return 'deleted';
  return access.entry.revision === revision ? 'current' : 'superseded';
}

import type { EntryDetails } from '@hayloft/contract/details';
import { getUser } from '../auth/repository';
import type { Database } from '../database/connection';
import { listAccessible, requireRole, type Access } from '../entries/access';
import { getFileEntry } from '../entries/serialization';
import { getFolderContents } from './repository';

export async function getEntryDetails(
  database: Database,
  userId: string,
  entryId: string,
): Promise<EntryDetails> {
  const access = await requireRole(database, userId, entryId, 'viewer');
  return {
    entry: await getFileEntry(database, userId, entryId),
    ancestors: access.visibleAncestors,
    ownerName: await getOwnerName(database, userId, access),
    createdAt: access.entry.created_at.toISOString(),
    contents: access.entry.is_folder ? await getFolderContents(database, entryId) : null,
  };
}

/** Returns null for a team folder that the user is not a member of. */
async function getOwnerName(
  database: Database,
  userId: string,
  { ownerId, rootId }: Access,
): Promise<string | null> {
  if (ownerId !== rootId) return (await getUser(database, ownerId)).display_name;
  const [teamFolder] = await listAccessible(database, userId, [rootId]);
  return teamFolder?.entry.name ?? null;
}

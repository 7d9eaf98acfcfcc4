import type { HashLookupRequest, HashMatch } from '@hayloft/contract/backup';
import type { Database } from '../database/connection';
import { listAccessible } from '../entries/access';
import { listFilesByHash } from './repository';

export async function findHashMatches(
  database: Database,
  userId: string,
  { hashes, folderId }: HashLookupRequest,
): Promise<HashMatch[]> {
  const files = await listFilesByHash(database, hashes);
  const parentIds = files.map((file) => file.parentId);
  const parents = (await listAccessible(database, userId, parentIds)).filter(
    ({ ownerId, ancestorIds, entry }) =>
      ownerId === userId || [...ancestorIds, entry.id].some((id) => id === folderId),
  );
  const matchingParentIds = new Set(parents.map((parent) => parent.entry.id));

  const matchesByHash = new Map<string, HashMatch>();
  for (const { parentId, ...match } of files) {
    if (matchingParentIds.has(parentId)) matchesByHash.set(match.sha256, match);
  }
  return [...matchesByHash.values()];
}

import { splitIntoChunks } from '@hayloft/contract/arrays';
import { hashLookupResponseSchema, type HashMatch } from '@hayloft/contract/backup';
import { MAX_IDS_PER_REQUEST } from '@hayloft/contract/limits';
import type { ApiClient } from './ApiClient';

/** Finds the user's own files, and those below `folderId`, whose content is in `allHashes`. */
export async function fetchHashMatches(
  api: ApiClient,
  allHashes: string[],
  folderId: string,
  signal: AbortSignal,
): Promise<HashMatch[]> {
  const allMatches: HashMatch[] = [];
  for (const hashes of splitIntoChunks(allHashes, MAX_IDS_PER_REQUEST)) {
    const { matches } = await api.request(hashLookupResponseSchema, {
      method: 'POST',
      path: '/hashes/lookup',
      body: { hashes, folderId },
      signal,
    });
    allMatches.push(...matches);
  }
  return allMatches;
}

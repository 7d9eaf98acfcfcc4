import { randomUUID } from 'node:crypto';
import type { FileEntry } from '@hayloft/contract/entries';
import type { Label } from '@hayloft/contract/labels';
import { requireSuccess, type TestUser } from './TestUser';

/** Creates a label of `user`, and adds it to `entries`. */
export async function createTestLabel(
  user: TestUser,
  name: string,
  entries: FileEntry[] = [],
): Promise<Label> {
  const id = randomUUID();
  const label = requireSuccess(await user.http.post('/labels', { id, name, color: '#E5534B' }));
  if (entries.length === 0) return label;
  const request = { fileIds: entries.map((entry) => entry.id), isLabelled: true };
  return requireSuccess(await user.http.patch(`/labels/${id}/files`, request)).label;
}

export async function listTestLabels(user: TestUser): Promise<Label[]> {
  return requireSuccess(await user.http.get('/labels')).labels;
}

/** Returns the names on all pages of the entry list at `path`. */
export async function listAllNames(
  user: TestUser,
  path: string,
  query: object = {},
): Promise<string[]> {
  const names: string[] = [];
  let cursor: string | undefined;
  do {
    const page = requireSuccess(await user.http.get(path, { params: { ...query, cursor } }));
    names.push(...page.entries.map((entry: FileEntry) => entry.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

/** Creates the team folder "Team of <username>", as the admin command does. */
export async function createTestTeamFolder(owner: TestUser): Promise<FileEntry> {
  const request = { name: `Team of ${owner.username}`, username: owner.username };
  return owner.getEntry(requireSuccess(await owner.http.post('/test/team-folders', request)));
}

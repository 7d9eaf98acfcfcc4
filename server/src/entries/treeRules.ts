import { MAX_FOLDER_DEPTH } from '@hayloft/contract/limits';
import { addNameSuffix, getNameKey, getNameTakenMessage } from '@hayloft/contract/names';
import type { Database } from '../database/connection';
import { RequestError } from '../errors';
import type { Access } from './access';
import { listChildrenByName } from './repository';
import type { EntryRow } from './tables';

/** Throws `name_taken` unless all `entries` can have their names in `parentId` together. */
export async function requireAvailableNames(
  database: Database,
  parentId: string,
  entries: { id: string; name: string }[],
): Promise<void> {
  const siblings = await listChildrenByName(
    database,
    parentId,
    entries.map((entry) => entry.name),
  );
  const idsByNameKey = new Map(siblings.map((sibling) => [sibling.name_key, sibling.id]));
  for (const { id, name } of entries) {
    const existingId = idsByNameKey.get(getNameKey(name));
    if (existingId && existingId !== id)
      throw new RequestError('name_taken', getNameTakenMessage(name));
    idsByNameKey.set(getNameKey(name), id);
  }
}

/**
 * Returns `entry.name` or, if that is taken, the first of "name (1)", "name (2)", … that is not.
 * Adds the taken names that it finds to `takenKeys`, so that a later call need not query them.
 */
export async function findAvailableName(
  database: Database,
  parentId: string,
  entry: { name: string; isFolder: boolean },
  takenKeys = new Set<string>(),
): Promise<string> {
  let index = 0;
  for (let candidateCount = 1; ; candidateCount *= 4) {
    const candidates: string[] = [];
    for (; candidates.length < candidateCount; index++) {
      const candidate = index === 0 ? entry.name : addNameSuffix(entry, ` (${index})`);
      if (!takenKeys.has(getNameKey(candidate))) candidates.push(candidate);
    }
    for (const sibling of await listChildrenByName(database, parentId, candidates))
      takenKeys.add(sibling.name_key);
    const name = candidates.find((candidate) => !takenKeys.has(getNameKey(candidate)));
    if (name) return name;
  }
}

/** Returns `entries` with the names that they can all have in `parentId` together. */
export async function assignAvailableNames<Entry extends { name: string; isFolder: boolean }>(
  database: Database,
  parentId: string,
  entries: Entry[],
): Promise<Entry[]> {
  const siblings = await listChildrenByName(
    database,
    parentId,
    entries.map((entry) => entry.name),
  );
  const takenKeys = new Set(siblings.map((sibling) => sibling.name_key));
  const namedEntries: Entry[] = [];
  for (const entry of entries) {
    const name = takenKeys.has(getNameKey(entry.name))
      ? await findAvailableName(database, parentId, entry, takenKeys)
      : entry.name;
    takenKeys.add(getNameKey(name));
    namedEntries.push({ ...entry, name });
  }
  return namedEntries;
}

/** Throws unless `addedLevels` more folder levels fit below `parent`. */
export function requireDepthWithinLimit(parent: Access, addedLevels: number): void {
  if (parent.ancestorIds.length + addedLevels > MAX_FOLDER_DEPTH) {
    throw new RequestError(
      'limit_exceeded',
      `Folders can be nested at most ${MAX_FOLDER_DEPTH} levels deep`,
    );
  }
}

export function requireParentId(entry: EntryRow): string {
  if (entry.parent_id) return entry.parent_id;
  throw new RequestError('invalid_request', `“${entry.name}” can't be renamed, moved or deleted`);
}

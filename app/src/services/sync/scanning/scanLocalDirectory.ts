import { getNameError } from '@hayloft/contract/names';
import type { CachedLocalEntry } from '@/database/SyncCacheRepository';
import type { DirectoryEntry } from '@/platform/directories';
import { getBaseName, isInAnySubtree, replaceBaseName } from '@/utils/paths';
import type { RunContext } from '../RunContext';
import { hasSameAttributes, type ExcludedEntry, type LocalEntry } from '../syncEntries';
import { isTemporaryName } from '../syncNames';

/** A file modified this recently may still be growing. It is also the time resolution of FAT. */
export const STABILITY_WINDOW_MS = 2000;
const HASH_CONCURRENCY = 4;
const HASH_SAVE_INTERVAL_MS = 1000;
/** iOS replaces a file that it has offloaded to iCloud with such a placeholder. */
const ICLOUD_PLACEHOLDER = /^\.(.+)\.icloud$/;

type ScannedEntry = LocalEntry | ExcludedEntry;

export interface LocalListing {
  entries: DirectoryEntry[];
  listedAtMs: number;
  /** The entries of the previous scan. */
  cachedEntries: Map<string, CachedLocalEntry>;
}

export async function listLocalDirectory({
  session,
  writer,
  cache,
}: RunContext): Promise<LocalListing> {
  const listedAtMs = session.platform.clock.getTime();
  const entries = await writer.recoverAndListEntries();
  return { entries, listedAtMs, cachedEntries: await cache.getLocalEntriesByPath() };
}

export function isListingUnchanged({ entries, cachedEntries }: LocalListing): boolean {
  return (
    entries.length === cachedEntries.size &&
    entries.every((entry) => hasSameAttributes(entry, cachedEntries.get(entry.path)))
  );
}

/** Hashes the new and changed files of `listing`, and updates the cache to match it. */
export async function scanLocalDirectory(
  context: RunContext,
  listing: LocalListing,
): Promise<ScannedEntry[]> {
  const { entries, listedAtMs, cachedEntries } = listing;
  const nowMs = context.session.platform.clock.getTime();
  const scannedEntries: ScannedEntry[] = [];
  const unhashedFiles: DirectoryEntry[] = [];
  const excludedPaths = new Set<string>();

  for (const entry of entries) {
    const { path, modifiedAtMs } = entry;
    if (isInAnySubtree(path, excludedPaths)) continue;
    const exclusion = findExclusion(entry);
    const cachedEntry = cachedEntries.get(path);

    if (exclusion) {
      excludedPaths.add(path);
      scannedEntries.push(exclusion);
    } else if (entry.type === 'directory') {
      scannedEntries.push({ type: 'directory', path });
    } else if (cachedEntry?.sha256 && hasSameAttributes(entry, cachedEntry)) {
      scannedEntries.push({ ...entry, type: 'file', sha256: cachedEntry.sha256 });
    } else if (
      modifiedAtMs > listedAtMs - STABILITY_WINDOW_MS &&
      modifiedAtMs < nowMs + STABILITY_WINDOW_MS
    ) {
      scannedEntries.push({ type: 'excluded', path, reason: null, isPending: true });
    } else {
      unhashedFiles.push(entry);
    }
  }

  await saveListing(context, listing);
  return [...scannedEntries, ...(await hashFiles(context, unhashedFiles))];
}

function findExclusion({ path, type }: DirectoryEntry): ExcludedEntry | null {
  const name = getBaseName(path);
  if (isTemporaryName(name)) return { type: 'excluded', path, reason: null };

  const offloadedName = ICLOUD_PLACEHOLDER.exec(name)?.[1];
  if (offloadedName) {
    const reason = 'This file is only in iCloud. Download it in the Files app.';
    return { type: 'excluded', path: replaceBaseName(path, offloadedName), reason };
  }
  const reason = type === 'other' ? "Links to other files aren't synced" : getNameError(name);
  return reason ? { type: 'excluded', path, reason } : null;
}

async function saveListing(
  { cache }: RunContext,
  { entries, cachedEntries }: LocalListing,
): Promise<void> {
  const listedPaths = new Set(entries.map((entry) => entry.path));
  await cache.deleteLocalEntries(
    [...cachedEntries.keys()].filter((path) => !listedPaths.has(path)),
  );
  await cache.saveLocalEntries(
    entries
      .filter((entry) => !hasSameAttributes(entry, cachedEntries.get(entry.path)))
      .map((entry) => ({ ...entry, sha256: null })),
  );
}

/** Saves the hashes as it goes, so that a run that the system stops has still made progress. */
async function hashFiles(
  { session, writer, cache, lease }: RunContext,
  files: DirectoryEntry[],
): Promise<ScannedEntry[]> {
  const { clock } = session.platform;
  const scannedEntries: ScannedEntry[] = [];
  const unsavedFiles: CachedLocalEntry[] = [];
  let savedAtMs = clock.getTime();

  await lease.processItems(files, HASH_CONCURRENCY, async (file) => {
    try {
      const hashedFile = {
        ...file,
        type: 'file' as const,
        sha256: await writer.computeSha256(file.path),
      };
      scannedEntries.push(hashedFile);
      unsavedFiles.push(hashedFile);
    } catch {
      const reason = "This file couldn't be read";
      scannedEntries.push({ type: 'excluded', path: file.path, reason, isPending: true });
    }
    if (clock.getTime() - savedAtMs >= HASH_SAVE_INTERVAL_MS) {
      savedAtMs = clock.getTime();
      await cache.saveLocalEntries(unsavedFiles.splice(0));
    }
  });
  await cache.saveLocalEntries(unsavedFiles);
  return scannedEntries;
}

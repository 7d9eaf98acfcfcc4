import { getNameKey } from '@hayloft/contract/names';
import type { BaselineRecord } from '@/database/SyncBaselineRepository';
import type { DirectoryEntry } from '@/platform/directories';
import { getBaseName } from '@/utils/paths';

export interface LocalFile extends DirectoryEntry {
  type: 'file';
  sha256: string;
}

export interface LocalDirectory {
  type: 'directory';
  path: string;
}

export interface RemoteFile {
  type: 'file';
  path: string;
  id: string;
  revision: string;
  sha256: string;
  sizeBytes: number;
}

export interface RemoteFolder {
  type: 'directory';
  path: string;
  id: string;
  treeVersion: string;
}

/** An entry that exists but cannot be synced. Neither side changes at or below its path. */
export interface ExcludedEntry {
  type: 'excluded';
  path: string;
  /** The text for the user, or null when the entry is not worth reporting. */
  reason: string | null;
  /** True when a later run can succeed although the listing is the same. */
  isPending?: boolean;
}

export type LocalEntry = LocalFile | LocalDirectory;
export type RemoteEntry = RemoteFile | RemoteFolder;

export interface BaselineEntry extends BaselineRecord {
  /**
   * - `confirmed`: the server lists `revision`, or confirms that it was moved, replaced or deleted.
   * - `unknown`: the server has lost its record, so its state says nothing about the local file.
   * - `no_access`: the file was moved to where the user cannot see it.
   * - `deferred`: the remote folder changed during the scan, which can have missed the file.
   */
  verification: 'confirmed' | 'unknown' | 'no_access' | 'deferred';
}

/** Returns the last name of `path` as the server would store it. */
export function getNormalizedName(path: string): string {
  return getBaseName(path).normalize('NFC');
}

export function createBaselineRecord(
  localPath: string,
  { id, revision, sha256 }: { id: string; revision?: string; sha256?: string },
): BaselineRecord {
  return {
    pathKey: getNameKey(localPath),
    name: getNormalizedName(localPath),
    remoteId: id,
    revision: revision ?? null,
    sha256: sha256 ?? null,
  };
}

/** Modification times are only ever compared for equality, so a wrong clock decides nothing. */
export function hasSameAttributes(
  entry: DirectoryEntry,
  otherEntry: DirectoryEntry | null | undefined,
): boolean {
  if (entry.type !== otherEntry?.type) return false;
  if (entry.type !== 'file') return true;
  return entry.sizeBytes === otherEntry.sizeBytes && entry.modifiedAtMs === otherEntry.modifiedAtMs;
}

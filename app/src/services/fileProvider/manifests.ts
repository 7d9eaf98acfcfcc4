import type { FileEntry } from '@hayloft/contract/entries';
import type { Account } from '../auth/Account';
import { getFolderListKey, parseFolderListKey } from '../entries/listSources';
import type { TimeInterval } from '../passcode/lockRules';
import { SHARED_WITH_ME_SOURCE } from '../shares/sharedSources';
import { TEAM_FOLDER_SOURCE } from '../teamFolders/teamFolderSource';

/** Part of every manifest. The native providers treat a manifest of another version as missing. */
export const FORMAT_VERSION = 1;

/** A subset of FileEntry, so that the providers parse manifests and server responses alike. */
type ProviderEntry = Pick<
  FileEntry,
  'id' | 'name' | 'isFolder' | 'mime' | 'sizeBytes' | 'modifiedAt' | 'revision'
>;

/** A top-level folder of the provider. */
interface ProviderSection {
  /** Names the section's directory below `listings`. */
  id: string;
  name: string;
  isFolder: true;
  /** The API path that lists the section. */
  listPath: string;
}

/** `state.json` */
export interface StateManifest {
  /** Null while the lock is due. */
  unlockInterval: TimeInterval | null;
  sections: ProviderSection[];
}

/** `listings/<listing id>/index.json` */
export interface ListingManifest {
  pageNames: string[];
}

/** `listings/<listing id>/<page name>`. Pages keep the iOS extension within its memory limit. */
export interface PageManifest {
  entries: ProviderEntry[];
}

/** `offline/<first two characters of the file ids>.json` */
export interface OfflineManifest {
  /** Keyed by file id. `path` is relative to the shared directory, and not percent-encoded. */
  copies: Record<string, { revision: string; path: string }>;
}

/** The sections that are not folders of the drive. */
const LIST_SECTIONS = [
  {
    id: 'team-folders',
    name: 'Team Folders',
    listPath: '/team-folders',
    source: TEAM_FOLDER_SOURCE,
  },
  {
    id: 'shared-with-me',
    name: 'Shared with me',
    listPath: '/shared/with-me',
    source: SHARED_WITH_ME_SOURCE,
  },
];

export function listSections({ rootFolderId }: Account): ProviderSection[] {
  return [
    { id: rootFolderId, name: 'My Files', listPath: `/folders/${rootFolderId}/entries` },
    ...LIST_SECTIONS,
  ].map(({ id, name, listPath }) => ({ id, name, isFolder: true, listPath }));
}

/** Returns null for a list that the providers do not show. */
export function getListingId(listKey: string): string | null {
  const section = LIST_SECTIONS.find(({ source }) => source.key === listKey);
  return section?.id ?? parseFolderListKey(listKey);
}

export function getListKey(listingId: string): string {
  const section = LIST_SECTIONS.find(({ id }) => id === listingId);
  return section?.source.key ?? getFolderListKey(listingId);
}

export function toProviderEntry(entry: FileEntry): ProviderEntry {
  const { id, name, isFolder, mime, sizeBytes, modifiedAt, revision } = entry;
  return { id, name, isFolder, mime, sizeBytes, modifiedAt, revision };
}

export function serializeManifest(
  manifest: StateManifest | ListingManifest | PageManifest | OfflineManifest,
): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...manifest });
}

import type { FileEntry } from '@hayloft/contract/entries';
import { hasRole } from '@hayloft/contract/roles';
import type { IconName } from '@/constants/icons';
import { formatCount, getDisplayName } from '@/utils/formatting';

export interface EntryAction {
  label: string;
  /** Replaces `label` in the selection bar. */
  shortLabel?: string;
  /** Shown below `label` in a menu. */
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Disables the action while the server is unreachable. */
  requiresConnection?: boolean;
  onPress(): void;
}

/**
 * Returns the actions that apply to `entries`, which is never empty. An action calls `onComplete`
 * once its change is submitted, and not when it is cancelled or only reads.
 */
export type GetEntryActions = (entries: FileEntry[], onComplete?: () => void) => EntryAction[];

export function getSingleEntry(entries: FileEntry[]): FileEntry | undefined {
  return entries.length === 1 ? entries[0] : undefined;
}

/** Returns the subtitle of a sheet that acts on `entries`: one name, or a count. */
export function getSheetSubtitle(entries: FileEntry[]): string {
  const entry = getSingleEntry(entries);
  return entry ? getDisplayName(entry) : formatCount(entries.length, 'item');
}

/** True when the user may rename, move or delete `entry` within its folder. */
export function canOrganizeEntry(entry: FileEntry): boolean {
  return entry.parentId !== null && hasRole(entry.permission, 'editor');
}

export function canAddToFolder(folder: FileEntry | undefined): boolean {
  return folder !== undefined && hasRole(folder.permission, 'editor');
}

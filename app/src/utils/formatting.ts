import type { FileEntry } from '@hayloft/contract/entries';
import { findSuiteFormat, getFileKind } from '@hayloft/contract/fileTypes';
import { splitExtension } from '@hayloft/contract/names';
import { formatSize } from '@hayloft/contract/sizes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { FILE_KIND_APPEARANCES } from '@/constants/fileKinds';

export { formatSize };

export function formatRelativeDate(date: string | number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, date);
  if (dayCount === 0) return `Today, ${format(date, 'HH:mm')}`;
  if (dayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, nowMs) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns "1 item" or "1,284 items". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Suite files are listed without their extension. */
export function getDisplayName({ name, mime }: Pick<FileEntry, 'name' | 'mime'>): string {
  return findSuiteFormat(mime) ? splitExtension(name).stem : name;
}

/** Returns the quoted name of a single entry, or the count of several. */
export function describeEntries(entries: Pick<FileEntry, 'name' | 'mime'>[]): string {
  const [firstEntry] = entries;
  return firstEntry && entries.length === 1
    ? `“${getDisplayName(firstEntry)}”`
    : formatCount(entries.length, 'item');
}

/** Returns the line below an entry's name, such as "Sheet · 26 KB · Jan 5". */
export function formatEntryDetail(
  { isFolder, mime, sizeBytes, modifiedAt }: FileEntry,
  nowMs: number,
): string {
  const parts = [formatRelativeDate(modifiedAt, nowMs)];
  if (!isFolder) parts.unshift(formatSize(sizeBytes));
  if (findSuiteFormat(mime)) parts.unshift(FILE_KIND_APPEARANCES[getFileKind(mime)].title);
  return parts.join(' · ');
}

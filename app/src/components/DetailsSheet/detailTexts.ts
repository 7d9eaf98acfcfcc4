import type { FolderContents } from '@hayloft/contract/details';
import type { FileEntry } from '@hayloft/contract/entries';
import { findSuiteFormat, getFileKind } from '@hayloft/contract/fileTypes';
import { splitExtension } from '@hayloft/contract/names';
import { format } from 'date-fns/format';
import { FILE_KIND_APPEARANCES } from '@/constants/fileKinds';
import { formatCount, formatSize } from '@/utils/formatting';

export function formatTimestamp(timestamp: string): string {
  return format(timestamp, 'MMM d, yyyy, HH:mm');
}

/** Returns a description such as "Image (JPG)" or "Hayloft Sheet". */
export function describeType({ id, ownerId, name, mime, isFolder }: FileEntry): string {
  const { title } = FILE_KIND_APPEARANCES[getFileKind(mime)];
  if (isFolder) return id === ownerId ? 'Team folder' : title;
  if (findSuiteFormat(mime)) return `Hayloft ${title}`;
  const extension = splitExtension(name).extension.slice(1).toUpperCase();
  return extension && extension !== title ? `${title} (${extension})` : title;
}

export function describeContents({ fileCount, sizeBytes }: FolderContents): string {
  return fileCount === 0
    ? 'No files'
    : `${formatSize(sizeBytes)} in ${formatCount(fileCount, 'file')}`;
}

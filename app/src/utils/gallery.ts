import type { FileEntry } from '@hayloft/contract/entries';
import { getPreviewType } from '@hayloft/contract/fileTypes';

/** True for the files between which the viewer swipes. */
export function isGalleryEntry({ mime }: FileEntry): boolean {
  const previewType = getPreviewType(mime);
  return previewType === 'image' || previewType === 'video';
}

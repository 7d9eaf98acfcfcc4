import type { FileEntry } from '@hayloft/contract/entries';
import { hasJpegRendition } from '@hayloft/contract/fileTypes';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { getContentUrl } from '@/api/entries';
import { getJpegUrl } from '@/api/previews';
import { getRemoteContent } from '@/services/transfers/remoteContent';
import { useSession } from '../useSession';

/** Returns the sources to try in turn: the original, then a JPEG if the phone may lack the codec. */
export function useImageSources(entry: FileEntry): ImageSource[] {
  const { api } = useSession();
  const { fileId, revision, mime } = getRemoteContent(entry);
  return useMemo(() => {
    const urls = [getContentUrl(api, fileId, revision)];
    if (hasJpegRendition(mime)) urls.push(getJpegUrl(api, fileId, revision));
    return urls.map((uri) => ({ uri, headers: api.getAuthHeaders() }));
  }, [api, fileId, revision, mime]);
}

import type { FileEntry } from '@hayloft/contract/entries';
import { hasJpegRendition } from '@hayloft/contract/fileTypes';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { getContentUrl } from '@/api/entries';
import { getJpegUrl } from '@/api/previews';
import { getRemoteContent } from '@/services/transfers/remoteContent';
import { useOfflineCopy } from '../offline/useOfflineCopy';
import { useSession } from '../useSession';

/** Returns the sources to try in turn: the original, then a JPEG if the phone may lack the codec. */
export function useImageSources(entry: FileEntry): ImageSource[] {
  const { api } = useSession();
  const copy = useOfflineCopy(entry);
  const { fileId, revision, mime } = getRemoteContent(entry);
  return useMemo(() => {
    function createSource(localUri: string | null | undefined, url: string): ImageSource {
      return localUri ? { uri: localUri } : { uri: url, headers: api.getAuthHeaders() };
    }
    const original = createSource(copy?.localPath, getContentUrl(api, fileId, revision));
    const jpeg = createSource(copy?.previewPath, getJpegUrl(api, fileId, revision));
    return hasJpegRendition(mime) ? [original, jpeg] : [original];
  }, [api, copy, fileId, revision, mime]);
}

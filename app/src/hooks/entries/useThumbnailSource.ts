import type { FileEntry } from '@hayloft/contract/entries';
import { getPreviewType, hasThumbnail } from '@hayloft/contract/fileTypes';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { getThumbnailUrl } from '@/api/entries';
import { useOfflineCopy } from '../offline/useOfflineCopy';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';
import { useVideoThumbnail } from '../viewer/useVideoThumbnail';

export function useThumbnailSource(entry: FileEntry): ImageSource | null {
  const { api } = useSession();
  const { id, revision, mime } = entry;
  const localUri = useLocalThumbnailUri(entry);
  return useMemo(() => {
    if (localUri) return { uri: localUri };
    if (!revision || !hasThumbnail(mime)) return null;
    return {
      uri: getThumbnailUrl(api, id, revision),
      headers: api.getAuthHeaders(),
      cacheKey: `thumbnail-${revision}`,
    };
  }, [api, id, revision, mime, localUri]);
}

function useLocalThumbnailUri(entry: FileEntry): string | null {
  const copy = useOfflineCopy(entry);
  const isOnline = useIsOnline();
  const previewType = copy && getPreviewType(entry.mime);
  const videoThumbnailUri = useVideoThumbnail(
    copy && previewType === 'video' ? copy.localPath : null,
  );
  // Decoding a whole photo is slower than loading its thumbnail, so only an offline phone does it.
  if (copy && previewType === 'image' && !isOnline) return copy.previewPath ?? copy.localPath;
  return videoThumbnailUri;
}

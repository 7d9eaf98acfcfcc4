import type { FileEntry } from '@hayloft/contract/entries';
import { hasThumbnail } from '@hayloft/contract/fileTypes';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { getThumbnailUrl } from '@/api/entries';
import { useSession } from '../useSession';

export function useThumbnailSource({ id, revision, mime }: FileEntry): ImageSource | null {
  const { api } = useSession();
  return useMemo(() => {
    if (!revision || !hasThumbnail(mime)) return null;
    return {
      uri: getThumbnailUrl(api, id, revision),
      headers: api.getAuthHeaders(),
      cacheKey: `thumbnail-${revision}`,
    };
  }, [api, id, revision, mime]);
}

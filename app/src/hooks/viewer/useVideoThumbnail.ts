import { useEffect, useState } from 'react';
import { useSession } from '../useSession';

/** Returns the thumbnail of a video on the phone, or null until it exists. */
export function useVideoThumbnail(videoUri: string | null): string | null {
  const { videoThumbnailCache } = useSession();
  const [result, setResult] = useState<{ videoUri: string; thumbnailUri: string | null }>();

  useEffect(() => {
    if (!videoUri) return undefined;
    let isCurrent = true;
    void videoThumbnailCache.getThumbnailUri(videoUri).then((thumbnailUri) => {
      if (isCurrent) setResult({ videoUri, thumbnailUri });
    });
    return () => {
      isCurrent = false;
    };
  }, [videoThumbnailCache, videoUri]);

  return result?.videoUri === videoUri ? result.thumbnailUri : null;
}

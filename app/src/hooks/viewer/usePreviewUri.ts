import type { FileEntry } from '@hayloft/contract/entries';
import { useCallback, useState } from 'react';
import { fetchPreviewUrl } from '@/api/previews';
import { getRemoteContent } from '@/services/transfers/remoteContent';
import { useRequest } from '../useRequest';
import { useSession } from '../useSession';

/** Returns the page or the media stream of `entry`. Once set, `uri` never changes. */
export function usePreviewUri(entry: FileEntry): { uri: string | undefined; error: unknown } {
  const { api } = useSession();
  const { fileId, revision } = getRemoteContent(entry);
  const request = useRequest(
    useCallback(() => fetchPreviewUrl(api, fileId, revision), [api, fileId, revision]),
  );

  // Another URI for the same content would restart playback, or lose the scroll position.
  const availableUri = request.data;
  const [uri, setUri] = useState(availableUri);
  if (!uri && availableUri) setUri(availableUri);
  return { uri, error: uri ? null : request.error };
}

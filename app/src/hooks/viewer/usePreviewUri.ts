import type { FileEntry } from '@hayloft/contract/entries';
import { getPreviewType } from '@hayloft/contract/fileTypes';
import { useCallback, useState } from 'react';
import { fetchPreviewUrl } from '@/api/previews';
import { getRemoteContent } from '@/services/transfers/remoteContent';
import { useOfflineCopy } from '../offline/useOfflineCopy';
import { useRequest } from '../useRequest';
import { useRetainedError } from '../useRetainedError';
import { useSession } from '../useSession';

/** Returns the offline copy's URI, or else a signed URL. Once set, `uri` never changes. */
export function usePreviewUri(entry: FileEntry): { uri: string | undefined; error: unknown } {
  const { api } = useSession();
  const { fileId, revision } = getRemoteContent(entry);
  const copy = useOfflineCopy(entry);
  const localUri = getPreviewType(entry.mime) === 'page' ? copy?.previewPath : copy?.localPath;
  const request = useRequest(
    useCallback(
      async () => localUri ?? fetchPreviewUrl(api, fileId, revision),
      [localUri, api, fileId, revision],
    ),
  );

  // Another URI for the same content would restart playback, or lose the scroll position.
  const availableUri = localUri ?? request.data;
  const [uri, setUri] = useState(availableUri);
  if (!uri && availableUri) setUri(availableUri);
  const { error } = useRetainedError(request.error);
  return { uri, error: uri ? null : error };
}

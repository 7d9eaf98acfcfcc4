import type { VersionPage } from '@hayloft/contract/fileVersions';
import { useCallback } from 'react';
import { fetchVersionPage } from '@/api/fileVersions';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

const PAGE_SIZE = 20;

export function useVersionPage(
  fileId: string,
  cursor: string | undefined,
): RequestState<VersionPage> {
  const { api } = useSession();
  return useRequest(
    useCallback(
      () => fetchVersionPage(api, fileId, { cursor, limit: PAGE_SIZE }),
      [api, fileId, cursor],
    ),
  );
}

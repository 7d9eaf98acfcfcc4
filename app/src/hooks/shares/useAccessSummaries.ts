import type { FileEntry } from '@hayloft/contract/entries';
import { useCallback } from 'react';
import { summarizeAccess, type AccessSummary } from '@/services/shares/accessSummaries';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

export function useAccessSummaries(entries: FileEntry[]): RequestState<AccessSummary[]> {
  const { shareService } = useSession();
  return useRequest(
    useCallback(
      async () => summarizeAccess(await shareService.listShares(entries.map(({ id }) => id))),
      [shareService, entries],
    ),
  );
}

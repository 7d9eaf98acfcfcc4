import type { Link, LinkSettings, LinkStatus } from '@hayloft/contract/links';
import { useCallback, useState } from 'react';
import { fetchLinkStatus } from '@/api/links';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

interface LinkState extends RequestState<LinkStatus> {
  /** Null `settings` turn the link off. */
  setLink(settings: LinkSettings | null): Promise<void>;
}

export function useLink(entryId: string): LinkState {
  const { api, shareService } = useSession();
  const request = useRequest(useCallback(() => fetchLinkStatus(api, entryId), [api, entryId]));
  const status = request.data;
  // The result of a write applies until the next response replaces `baseStatus`.
  const [saved, setSaved] = useState<{ link: Link | null; baseStatus?: LinkStatus }>();

  return {
    ...request,
    data: status && saved?.baseStatus === status ? { ...status, link: saved.link } : status,
    async setLink(settings) {
      setSaved({ link: await shareService.setLink(entryId, settings), baseStatus: status });
    },
  };
}

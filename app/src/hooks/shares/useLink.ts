import type { Link, LinkSettings } from '@hayloft/contract/links';
import { useCallback, useState } from 'react';
import { fetchLink } from '@/api/links';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

interface LinkState extends RequestState<Link | null> {
  /** Null `settings` turn the link off. */
  setLink(settings: LinkSettings | null): Promise<void>;
}

export function useLink(entryId: string): LinkState {
  const { api, shareService } = useSession();
  const request = useRequest(useCallback(() => fetchLink(api, entryId), [api, entryId]));
  const [savedLink, setSavedLink] = useState<Link | null>();
  return {
    ...request,
    data: savedLink === undefined ? request.data : savedLink,
    setLink: async (settings) => setSavedLink(await shareService.setLink(entryId, settings)),
  };
}

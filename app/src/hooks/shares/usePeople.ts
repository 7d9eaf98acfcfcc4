import type { Person } from '@hayloft/contract/shares';
import debounce from 'lodash.debounce';
import { useCallback, useEffect, useState } from 'react';
import { fetchRecentInvitees, searchPeople } from '@/api/shares';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

const SEARCH_DELAY_MS = 150;

export function useRecentInvitees(): RequestState<Person[]> {
  const { api } = useSession();
  return useRequest(useCallback(() => fetchRecentInvitees(api), [api]));
}

/** `query` must not be empty. */
export function usePeopleSearch(query: string): RequestState<Person[]> {
  const { api } = useSession();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const applyQuery = debounce(setDebouncedQuery, SEARCH_DELAY_MS);
    applyQuery(query);
    return applyQuery.cancel;
  }, [query]);
  return useRequest(useCallback(() => searchPeople(api, debouncedQuery), [api, debouncedQuery]));
}

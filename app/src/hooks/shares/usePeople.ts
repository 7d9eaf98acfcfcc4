import type { Person } from '@hayloft/contract/shares';
import { useCallback } from 'react';
import { fetchRecentInvitees, searchPeople } from '@/api/shares';
import { useDebouncedValue } from '../useDebouncedValue';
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
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  return useRequest(useCallback(() => searchPeople(api, debouncedQuery), [api, debouncedQuery]));
}

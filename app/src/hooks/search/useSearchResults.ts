import type { SearchCriteria } from '@hayloft/contract/search';
import { useMemo, useState } from 'react';
import { useEntryList, type EntryListState } from '../entries/useEntryList';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** Keeps the previous matches until those for new `criteria` arrive. Memoize `criteria`. */
export function useSearchResults(criteria: SearchCriteria): EntryListState {
  const { entrySearch } = useSession();
  const isOnline = useIsOnline();
  const source = useMemo(
    () => entrySearch.createSearchSource(criteria, isOnline),
    [entrySearch, criteria, isOnline],
  );
  const list = useEntryList(source);

  const [previousEntries, setPreviousEntries] = useState(list.entries);
  if (list.entries && list.entries !== previousEntries) setPreviousEntries(list.entries);
  const isAwaitingFirstPage = !list.entries && !list.error;
  return isAwaitingFirstPage && previousEntries?.length
    ? { ...list, entries: previousEntries }
    : list;
}

import { useMemo } from 'react';
import { useEntryList, type EntryListState } from '../entries/useEntryList';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** Lists the entries that carry a label. An entry leaves the list as soon as it loses the label. */
export function useLabelledEntries(labelId: string): EntryListState {
  const { entrySearch } = useSession();
  const isOnline = useIsOnline();
  const source = useMemo(
    () => entrySearch.createLabelSource(labelId, isOnline),
    [entrySearch, labelId, isOnline],
  );
  const list = useEntryList(source);
  const entries = useMemo(
    () => list.entries?.filter((entry) => entry.labelIds.includes(labelId)) ?? null,
    [list.entries, labelId],
  );
  return { ...list, entries };
}

import { useMemo, useState, type ReactElement } from 'react';
import { EntryBrowser } from '@/components/EntryBrowser';
import type { StatusMessageProps } from '@/components/StatusMessage';
import { useLocationDetail } from '@/hooks/search/useLocationDetail';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { hasCriteria } from '@/services/search/EntrySearch';
import { FilterBar, type FilterValues } from './FilterBar';
import { SearchHeader } from './SearchHeader';

const SEARCH_DELAY_MS = 200;

const PROMPT: StatusMessageProps = {
  icon: 'search-outline',
  title: 'Search your drive',
  message: 'Type part of a name or words from a document, or choose a filter.',
};

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<FilterValues>({});
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const criteria = useMemo(
    () => ({ query, type: filters.type, labelId: filters.labelId, ...filters.period?.range }),
    [query, filters],
  );
  const list = useSearchResults(criteria);
  const getDetail = useLocationDetail();

  const hasFilters = Object.values(filters).some(Boolean);
  const noMatches: StatusMessageProps = {
    icon: 'search-outline',
    title: 'No matches',
    message: hasFilters
      ? 'Try other words, or fewer filters.'
      : 'Check the spelling, or try fewer words.',
    action: hasFilters ? { label: 'Clear filters', onPress: () => setFilters({}) } : undefined,
  };

  return (
    <EntryBrowser
      list={list}
      scrollResetKey={criteria}
      getDetail={getDetail}
      offlineMessage="Searching only the files you have browsed."
      header={<SearchHeader text={text} isSearching={list.isLoading} onChange={setText} />}
      emptyState={hasCriteria(criteria) ? noMatches : PROMPT}
    >
      <FilterBar filters={filters} onChange={(changes) => setFilters({ ...filters, ...changes })} />
    </EntryBrowser>
  );
}

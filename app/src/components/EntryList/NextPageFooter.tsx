import type { ReactElement } from 'react';
import type { EntryListState } from '@/hooks/entries/useEntryList';
import { Button } from '../Button';
import { LoadingIndicator } from '../StatusMessage';

export function NextPageFooter({ list }: { list: EntryListState }): ReactElement | null {
  if (!list.hasMore) return null;
  return list.isLoading ? (
    <LoadingIndicator />
  ) : (
    <Button variant="text" label="Load more" onPress={list.loadNextPage} />
  );
}

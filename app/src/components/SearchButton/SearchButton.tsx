import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { IconButton } from '../IconButton';

export function SearchButton(): ReactElement {
  const { pushScreen } = useAppNavigation();
  return <IconButton icon="search-outline" label="Search" onPress={() => pushScreen('Search')} />;
}

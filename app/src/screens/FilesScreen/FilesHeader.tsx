import type { ReactElement, ReactNode } from 'react';
import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { NotificationButton } from '@/components/NotificationButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function FilesHeader({ addButton }: { addButton?: ReactNode }): ReactElement {
  const { pushScreen } = useAppNavigation();
  return (
    <TabHeader title="Files">
      <IconButton icon="search-outline" label="Search" onPress={() => pushScreen('Search')} />
      <NotificationButton />
      {addButton}
    </TabHeader>
  );
}

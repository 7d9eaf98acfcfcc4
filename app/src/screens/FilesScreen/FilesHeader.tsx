import type { ReactElement, ReactNode } from 'react';
import { TabHeader } from '@/components/Header';
import { NotificationButton } from '@/components/NotificationButton';
import { SearchButton } from '@/components/SearchButton';

export function FilesHeader({ addButton }: { addButton?: ReactNode }): ReactElement {
  return (
    <TabHeader title="Files">
      <SearchButton />
      <NotificationButton />
      {addButton}
    </TabHeader>
  );
}

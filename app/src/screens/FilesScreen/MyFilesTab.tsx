import type { ReactElement } from 'react';
import { AddButton } from '@/components/AddButton';
import { FolderBrowser } from '@/components/FolderBrowser';
import { TabHeader } from '@/components/Header';
import { useFolderList } from '@/hooks/entries/useFolderList';
import { useSession } from '@/hooks/useSession';

export function MyFilesTab({ subTabBar }: { subTabBar: ReactElement }): ReactElement {
  const { rootFolderId } = useSession().account;
  const list = useFolderList(rootFolderId);
  return (
    <FolderBrowser
      folderId={rootFolderId}
      list={list}
      header={
        <TabHeader title="Files">
          <AddButton folder={list.folder} />
        </TabHeader>
      }
    >
      {subTabBar}
    </FolderBrowser>
  );
}

import type { ReactElement } from 'react';
import { AddButton } from '@/components/AddButton';
import { FolderBrowser } from '@/components/FolderBrowser';
import { useFolderList } from '@/hooks/entries/useFolderList';
import { useSession } from '@/hooks/useSession';
import { FilesHeader } from './FilesHeader';

export function MyFilesTab({ subTabBar }: { subTabBar: ReactElement }): ReactElement {
  const { rootFolderId } = useSession().account;
  const list = useFolderList(rootFolderId);
  return (
    <FolderBrowser
      folderId={rootFolderId}
      list={list}
      header={<FilesHeader addButton={<AddButton folder={list.folder} />} />}
    >
      {subTabBar}
    </FolderBrowser>
  );
}

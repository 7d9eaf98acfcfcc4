import type { ReactElement } from 'react';
import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { SubTabBar } from '@/components/SubTabBar';
import { useSubTab } from '@/hooks/useSubTab';
import { MyFilesTab } from './MyFilesTab';

const SUB_TABS = [
  { value: 'myFiles', label: 'My Files' },
  { value: 'teamFolders', label: 'Team Folders' },
  { value: 'labels', label: 'Labels' },
] as const;

export function FilesScreen(): ReactElement {
  const [subTab, selectSubTab] = useSubTab('Files', SUB_TABS);
  const subTabBar = <SubTabBar options={SUB_TABS} value={subTab} onChange={selectSubTab} />;
  if (subTab === 'myFiles') return <MyFilesTab subTabBar={subTabBar} />;
  return (
    <Screen>
      <TabHeader title="Files" />
      {subTabBar}
      <StatusMessage icon="folder-open-outline" title="Not available in this version" />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { SubTabBar } from '@/components/SubTabBar';
import { useLabelRevalidation } from '@/hooks/labels/useLabels';
import { useSubTab } from '@/hooks/useSubTab';
import { LabelsTab } from './LabelsTab';
import { MyFilesTab } from './MyFilesTab';
import { TeamFoldersTab } from './TeamFoldersTab';

const SUB_TABS = [
  { value: 'myFiles', label: 'My Files' },
  { value: 'teamFolders', label: 'Team Folders' },
  { value: 'labels', label: 'Labels' },
] as const;

const SUB_TAB_COMPONENTS = { myFiles: MyFilesTab, teamFolders: TeamFoldersTab, labels: LabelsTab };

export function FilesScreen(): ReactElement {
  const [subTab, selectSubTab] = useSubTab('Files', SUB_TABS);
  // This screen stays mounted, so it keeps the label chips of every list current.
  useLabelRevalidation();
  const SubTab = SUB_TAB_COMPONENTS[subTab];
  return (
    <SubTab subTabBar={<SubTabBar options={SUB_TABS} value={subTab} onChange={selectSubTab} />} />
  );
}

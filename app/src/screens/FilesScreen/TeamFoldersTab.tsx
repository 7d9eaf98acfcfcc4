import type { ReactElement } from 'react';
import { EntryBrowser } from '@/components/EntryBrowser';
import { ROLE_LABELS } from '@/constants/roleLabels';
import { useEntryList } from '@/hooks/entries/useEntryList';
import { TEAM_FOLDER_SOURCE } from '@/services/teamFolders/teamFolderSource';
import { FilesHeader } from './FilesHeader';

export function TeamFoldersTab({ subTabBar }: { subTabBar: ReactElement }): ReactElement {
  const list = useEntryList(TEAM_FOLDER_SOURCE);
  return (
    <EntryBrowser
      list={list}
      header={<FilesHeader />}
      getDetail={(folder) => `Your role: ${ROLE_LABELS[folder.permission]}`}
      emptyState={{
        icon: 'people-outline',
        title: 'No team folders',
        message:
          'A team folder belongs to a group. Ask whoever runs your server to add you to one.',
      }}
    >
      {subTabBar}
    </EntryBrowser>
  );
}

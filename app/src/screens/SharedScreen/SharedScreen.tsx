import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { EntryBrowser } from '@/components/EntryBrowser';
import { TabHeader } from '@/components/Header';
import { NotificationButton } from '@/components/NotificationButton';
import { SubTabBar } from '@/components/SubTabBar';
import { ROLE_LABELS } from '@/constants/roleLabels';
import { useEntryList } from '@/hooks/entries/useEntryList';
import { useDependencies } from '@/hooks/useDependencies';
import { useSubTab } from '@/hooks/useSubTab';
import { SHARED_BY_ME_SOURCE, SHARED_WITH_ME_SOURCE } from '@/services/shares/sharedSources';
import { formatRelativeDate } from '@/utils/formatting';

const SUB_TABS = [
  { value: 'withMe', label: 'Shared with me' },
  { value: 'byMe', label: 'Shared by me' },
] as const;

const LISTS = {
  withMe: {
    source: SHARED_WITH_ME_SOURCE,
    emptyState: {
      icon: 'people-outline',
      title: 'Nothing shared with you yet',
      message: 'Files and folders that people on your server share with you appear here.',
    },
  },
  byMe: {
    source: SHARED_BY_ME_SOURCE,
    emptyState: {
      icon: 'person-add-outline',
      title: "You haven't shared anything",
      message: 'Choose Share on a file or folder to invite someone or create a link.',
    },
  },
} as const;

export function SharedScreen(): ReactElement {
  const { clock } = useDependencies().platform;
  const [subTab, selectSubTab] = useSubTab('Shared', SUB_TABS);
  const { source, emptyState } = LISTS[subTab];
  const list = useEntryList(source);

  const getDetailWithRole = (entry: FileEntry): string =>
    `${ROLE_LABELS[entry.permission]} · ${formatRelativeDate(entry.modifiedAt, clock.getTime())}`;

  return (
    <EntryBrowser
      key={subTab}
      list={list}
      emptyState={emptyState}
      getDetail={subTab === 'withMe' ? getDetailWithRole : undefined}
      header={
        <TabHeader title="Shared">
          <NotificationButton />
        </TabHeader>
      }
    >
      <SubTabBar options={SUB_TABS} value={subTab} onChange={selectSubTab} />
    </EntryBrowser>
  );
}

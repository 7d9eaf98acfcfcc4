import type { ReactElement } from 'react';
import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { SubTabBar } from '@/components/SubTabBar';
import { useSubTab } from '@/hooks/useSubTab';

const SUB_TABS = [
  { value: 'withMe', label: 'Shared with me' },
  { value: 'byMe', label: 'Shared by me' },
] as const;

export function SharedScreen(): ReactElement {
  const [subTab, selectSubTab] = useSubTab('Shared', SUB_TABS);
  return (
    <Screen>
      <TabHeader title="Shared" />
      <SubTabBar options={SUB_TABS} value={subTab} onChange={selectSubTab} />
      <StatusMessage icon="people-outline" title="Not available in this version" />
    </Screen>
  );
}

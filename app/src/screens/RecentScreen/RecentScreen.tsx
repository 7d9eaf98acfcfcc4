import type { ReactElement } from 'react';
import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';

export function RecentScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Recent" />
      <StatusMessage icon="time-outline" title="Not available in this version" />
    </Screen>
  );
}

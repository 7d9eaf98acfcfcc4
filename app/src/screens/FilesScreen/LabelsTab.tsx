import type { ReactElement } from 'react';
import { LabelList, NewLabelButton } from '@/components/LabelList';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { FilesHeader } from './FilesHeader';

export function LabelsTab({ subTabBar }: { subTabBar: ReactElement }): ReactElement {
  const { pushScreen } = useAppNavigation();
  return (
    <Screen>
      <FilesHeader addButton={<NewLabelButton />} />
      {subTabBar}
      <LabelList onSelect={(label) => pushScreen('Label', { labelId: label.id })} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ActionsButton } from '@/components/ActionsButton';
import { EntryBrowser } from '@/components/EntryBrowser';
import { StackHeader } from '@/components/Header';
import { useLabelledEntries } from '@/hooks/labels/useLabelledEntries';
import { useLabelMenu } from '@/hooks/labels/useLabelMenu';
import { useLabels } from '@/hooks/labels/useLabels';
import { useLocationDetail } from '@/hooks/search/useLocationDetail';
import { useCloseOnRemoval } from '@/hooks/useCloseOnRemoval';
import type { ScreenProps } from '@/navigation/routes';

export function LabelScreen({ route }: ScreenProps<'Label'>): ReactElement {
  const { labelId } = route.params;
  const label = useLabels().find(({ id }) => id === labelId);
  const list = useLabelledEntries(labelId);
  const getDetail = useLocationDetail();
  const showMenu = useLabelMenu();
  useCloseOnRemoval(label !== undefined);

  return (
    <EntryBrowser
      list={list}
      getDetail={getDetail}
      offlineMessage="Showing only the files you have browsed."
      header={
        <StackHeader title={label?.name}>
          {label && <ActionsButton name={label.name} onPress={() => showMenu(label)} />}
        </StackHeader>
      }
      emptyState={{
        icon: 'pricetag-outline',
        title: 'Nothing has this label',
        message: "Choose Label in a file's menu to add it here.",
      }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { MultiSelect } from '@/hooks/entries/useMultiSelect';
import type { GetEntryActions } from '@/hooks/entryActions/EntryAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { formatNumber } from '@/utils/formatting';
import { MenuSheet } from '../MenuSheet';
import { PillBar, PillBarItem } from '../PillBar';

const MAX_BAR_ITEMS = 5;
/** With overflow, the bar holds these leading actions, the destructive action and More. */
const LEADING_ACTION_COUNT = 3;

interface SelectionBarProps {
  selection: MultiSelect;
  getActions: GetEntryActions;
}

export function SelectionBar({ selection, getActions }: SelectionBarProps): ReactElement {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const isOnline = useIsOnline();

  useEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    const tabNavigation = navigation.getParent();
    tabNavigation?.setOptions({ tabBarStyle: { display: 'none' } });
    return () => tabNavigation?.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  const actions = getActions(selection.selectedEntries, selection.clearSelection);
  const barActions = actions.filter(
    (action, index) =>
      actions.length <= MAX_BAR_ITEMS || index < LEADING_ACTION_COUNT || action.isDestructive,
  );
  const overflowActions = actions.filter((action) => !barActions.includes(action));

  function showOverflowActions(): void {
    openOverlay(
      <MenuSheet
        title={`${formatNumber(selection.selectedEntries.length)} selected`}
        actions={overflowActions}
      />,
    );
  }

  return (
    <PillBar role="toolbar">
      {barActions.map((action) => (
        <PillBarItem
          key={action.label}
          role="button"
          {...action}
          isDisabled={action.requiresConnection && !isOnline}
        />
      ))}
      {overflowActions.length > 0 && (
        <PillBarItem
          role="button"
          label="More"
          icon="ellipsis-horizontal"
          onPress={showOverflowActions}
        />
      )}
    </PillBar>
  );
}

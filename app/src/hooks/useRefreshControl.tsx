import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncAction } from './useAsyncAction';
import { useAppTheme } from './useThemedStyles';

/** Returns the `refreshControl` of a list. `refreshData` reports its own failures. */
export function useRefreshControl(
  refreshData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useAppTheme();
  const { runAction, isPending } = useAsyncAction(refreshData);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PillBar, PillBarItem } from '@/components/PillBar';
import type { IconName } from '@/constants/icons';
import { FULL_SCREEN_ROUTES, type TabName } from './routes';

const TAB_ICONS: Record<TabName, IconName> = {
  Files: 'folder-open-outline',
  Shared: 'people-outline',
  Recent: 'time-outline',
  Backup: 'cloud-upload-outline',
  Settings: 'settings-outline',
};

export function MainTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement | null {
  const focusedTab = state.routes[state.index];
  if (!focusedTab) return null;
  if (FULL_SCREEN_ROUTES.includes(getFocusedRouteNameFromRoute(focusedTab) ?? '')) return null;
  const focusedKey = focusedTab.key;
  // Only SelectionBar sets tabBarStyle, to take this bar's position.
  if (descriptors[focusedKey]?.options.tabBarStyle) return null;

  function selectTab({ key, name }: { key: string; name: string }): void {
    // The focused tab's stack listens for this event, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== focusedKey) navigation.navigate(name);
  }

  return (
    <PillBar role="tablist">
      {state.routes.map((route) => (
        <PillBarItem
          key={route.key}
          role="tab"
          label={route.name}
          icon={TAB_ICONS[route.name as TabName]}
          isSelected={route.key === focusedKey}
          onPress={() => selectTab(route)}
        />
      ))}
    </PillBar>
  );
}

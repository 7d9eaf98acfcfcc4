import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { PillBar, PillBarItem } from '@/components/PillBar';
import type { IconName } from '@/constants/icons';
import type { TabName } from './routes';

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
  const focusedKey = state.routes[state.index]?.key ?? '';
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

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BackupScreen } from '@/screens/BackupScreen';
import { FilesScreen } from '@/screens/FilesScreen';
import { RecentScreen } from '@/screens/RecentScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SharedScreen } from '@/screens/SharedScreen';
import { MainTabBar } from './MainTabBar';
import type { TabName } from './routes';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Files">{() => <TabStack homeScreen={FilesScreen} />}</Tabs.Screen>
      <Tabs.Screen name="Shared">{() => <TabStack homeScreen={SharedScreen} />}</Tabs.Screen>
      <Tabs.Screen name="Recent">{() => <TabStack homeScreen={RecentScreen} />}</Tabs.Screen>
      <Tabs.Screen name="Backup">{() => <TabStack homeScreen={BackupScreen} />}</Tabs.Screen>
      <Tabs.Screen name="Settings">{() => <TabStack homeScreen={SettingsScreen} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}

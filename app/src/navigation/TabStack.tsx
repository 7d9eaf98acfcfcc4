import { LOCK_SCREENS } from './groups/lock';
import { BACKUP_SCREENS } from './groups/backup';
import { SYNC_SCREENS } from './groups/sync';
import { OFFLINE_SCREENS } from './groups/offline';
import { SHARING_SCREENS } from './groups/sharing';
import { ENGINES_SCREENS } from './groups/engines';
import { VIEWER_SCREENS } from './groups/viewer';
import { ORGANIZE_SCREENS } from './groups/organize';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { FolderScreen } from '@/screens/FolderScreen';
import { TransfersScreen } from '@/screens/TransfersScreen';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREENS = {
  ...ORGANIZE_SCREENS,
  ...VIEWER_SCREENS,
  ...ENGINES_SCREENS,
  ...SHARING_SCREENS,
  ...OFFLINE_SCREENS,
  ...SYNC_SCREENS,
  ...BACKUP_SCREENS,
  ...LOCK_SCREENS,
};

export function TabStack({ homeScreen }: { homeScreen: ComponentType }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={homeScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="Transfers" component={TransfersScreen} />
      {Object.entries(SCREENS).map(([name, screen]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParamList}
          component={screen as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}

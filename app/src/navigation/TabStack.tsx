import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { FolderScreen } from '@/screens/FolderScreen';
import { TransfersScreen } from '@/screens/TransfersScreen';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function TabStack({ homeScreen }: { homeScreen: ComponentType }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={homeScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="Transfers" component={TransfersScreen} />
    </Stack.Navigator>
  );
}

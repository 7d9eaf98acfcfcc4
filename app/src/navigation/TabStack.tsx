import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { AddSyncTaskScreen } from '@/screens/AddSyncTaskScreen';
import { BackupFailuresScreen } from '@/screens/BackupFailuresScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { DevicesScreen } from '@/screens/DevicesScreen';
import { FocusedBackupScreen } from '@/screens/FocusedBackupScreen';
import { FolderScreen } from '@/screens/FolderScreen';
import { LabelScreen } from '@/screens/LabelScreen';
import { LabelManagerScreen } from '@/screens/LabelManagerScreen';
import { NotificationsScreen } from '@/screens/NotificationsScreen';
import { OfflineFilesScreen } from '@/screens/OfflineFilesScreen';
import { PasscodeScreen } from '@/screens/PasscodeScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { ServerAddressScreen } from '@/screens/ServerAddressScreen';
import { SyncTaskScreen } from '@/screens/SyncTaskScreen';
import { TranscriptionScreen } from '@/screens/TranscriptionScreen';
import { TransfersScreen } from '@/screens/TransfersScreen';
import { TrashScreen } from '@/screens/TrashScreen';
import { ViewerScreen } from '@/screens/ViewerScreen';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function TabStack({ homeScreen }: { homeScreen: ComponentType }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={homeScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="Viewer" component={ViewerScreen} />
      <Stack.Screen name="Transcription" component={TranscriptionScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Label" component={LabelScreen} />
      <Stack.Screen name="LabelManager" component={LabelManagerScreen} />
      <Stack.Screen name="Trash" component={TrashScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Transfers" component={TransfersScreen} />
      <Stack.Screen name="FocusedBackup" component={FocusedBackupScreen} />
      <Stack.Screen name="BackupFailures" component={BackupFailuresScreen} />
      <Stack.Screen name="AddSyncTask" component={AddSyncTaskScreen} />
      <Stack.Screen name="SyncTask" component={SyncTaskScreen} />
      <Stack.Screen name="OfflineFiles" component={OfflineFilesScreen} />
      <Stack.Screen name="Passcode" component={PasscodeScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
    </Stack.Navigator>
  );
}

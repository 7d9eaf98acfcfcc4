import type { FileEntry } from '@hayloft/contract/entries';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Files' | 'Shared' | 'Recent' | 'Backup' | 'Settings';

export interface ViewerParams {
  fileId: string;
  /** The folder through whose photos and videos the user swipes. */
  folderId?: string;
  /** The photos and videos to swipe through, in a list that is not a folder. */
  galleryIds?: string[];
  /** Set when a notification of a comment opened the file. The comments then open on arrival. */
  commentNotificationId?: string;
}

/** The screens that `pushScreen` can open. Each tab has its own stack of them. */
export type StackParamList = {
  Home: undefined;
  /** `name` is the title until the folder has loaded. */
  Folder: { folderId: string; name: string };
  Viewer: ViewerParams;
  Transcription: { recording: FileEntry };
  Search: undefined;
  Label: { labelId: string };
  LabelManager: undefined;
  Trash: undefined;
  Notifications: undefined;
  Transfers: undefined;
  FocusedBackup: undefined;
  BackupFailures: undefined;
  AddSyncTask: undefined;
  SyncTask: { taskId: string };
  OfflineFiles: undefined;
  Passcode: { action: 'turnOn' | 'change' | 'turnOff' };
  Devices: undefined;
  ChangePassword: undefined;
  ServerAddress: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** The screens that hide the tab bar. */
export const FULL_SCREEN_ROUTES: string[] = [
  'Viewer',
  'Transcription',
  'FocusedBackup',
  'Passcode',
  'AddSyncTask',
  'ChangePassword',
  'ServerAddress',
] satisfies (keyof StackParamList)[];

import type { LockParamList } from './groups/lock';
import type { BackupParamList } from './groups/backup';
import type { SyncParamList } from './groups/sync';
import type { OfflineParamList } from './groups/offline';
import type { SharingParamList } from './groups/sharing';
import type { EnginesParamList } from './groups/engines';
import type { ViewerParamList } from './groups/viewer';
import type { OrganizeParamList } from './groups/organize';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Files' | 'Shared' | 'Recent' | 'Backup' | 'Settings';

/** The screens that `pushScreen` can open. Each tab has its own stack of them. */
export type StackParamList = LockParamList &
  BackupParamList &
  SyncParamList &
  OfflineParamList &
  SharingParamList &
  EnginesParamList &
  ViewerParamList &
  OrganizeParamList & {
    Home: undefined;
    /** `name` is the title until the folder has loaded. */
    Folder: { folderId: string; name: string };
    Transfers: undefined;
  };

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** The screens that hide the tab bar. */
export const FULL_SCREEN_ROUTES = ['Viewer', 'Transcription', 'FocusedBackup', 'Passcode'];

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Files' | 'Shared' | 'Recent' | 'Backup' | 'Settings';

/** The screens that `pushScreen` can open. Each tab has its own stack of them. */
export type StackParamList = {
  Home: undefined;
  /** `name` is the title until the folder has loaded. */
  Folder: { folderId: string; name: string };
  Transfers: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

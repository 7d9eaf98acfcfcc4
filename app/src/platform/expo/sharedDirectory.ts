import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const APP_GROUP_ID = 'group.app.hayloft.drive';

export function getSharedDirectory(): string {
  // The Android provider runs in the app's own process.
  if (Platform.OS === 'android') return Paths.document.uri;
  const container = Paths.appleSharedContainers[APP_GROUP_ID];
  if (!container) throw new Error(`The app's entitlements lack the App Group ${APP_GROUP_ID}`);
  return container.uri;
}

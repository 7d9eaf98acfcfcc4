import { createBackupAdapters } from './groups/backup';
import { createSyncAdapters } from './groups/sync';
import { createLockAdapters } from './groups/lock';
import { createOfflineAdapters } from './groups/offline';
import { createSharingAdapters } from './groups/sharing';
import { createViewerAdapters } from './groups/viewer';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { selectionAsync } from 'expo-haptics';
import { systemClock } from '../clock';
import type { Platform } from '../Platform';
import { documentPicker } from './documentPicker';
import { fileExporter } from './fileExporter';
import { fileSystem } from './fileSystem';
import { fileTransport } from './fileTransport';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { sqlite } from './sqlite';

export function createExpoPlatform(): Platform {
  return {
    allowsHttp: __DEV__,
    deviceName: modelName ?? 'Phone',
    createUuid: randomUUID,
    clock: systemClock,
    lifecycle,
    network,
    haptics: { playSelectionTick: () => void selectionAsync() },
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    secureStorage,
    keyValueStorage,
    sqlite,
    fileSystem,
    fileTransport,
    documentPicker,
    fileExporter,
    ...createViewerAdapters(),
    ...createSharingAdapters(),
    ...createOfflineAdapters(),
    ...createLockAdapters(),
    ...createSyncAdapters(),
    ...createBackupAdapters(),
  };
}

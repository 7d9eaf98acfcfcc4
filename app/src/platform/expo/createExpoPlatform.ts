import { setStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { selectionAsync } from 'expo-haptics';
import { systemClock } from '../clock';
import type { Platform } from '../Platform';
import { appSwitcher } from './appSwitcher';
import { audioPlayback } from './audioPlayback';
import { biometrics } from './biometrics';
import { datePicker } from './datePicker';
import { deepLinks } from './deepLinks';
import { directoryAccess } from './directoryAccess';
import { documentPicker } from './documentPicker';
import { fileExporter } from './fileExporter';
import { fileSystem } from './fileSystem';
import { fileTransport } from './fileTransport';
import { hayloftProvider } from './hayloftProvider';
import { imageCache } from './imageCache';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { PageView } from './PageView';
import { photoLibrary } from './photoLibrary';
import { secureStorage } from './secureStorage';
import { getSharedDirectory } from './sharedDirectory';
import { shareDialog } from './shareDialog';
import { shareInbox } from './shareInbox';
import { sqlite } from './sqlite';
import { createSystemNotifications } from './systemNotifications';
import { VideoPlayerView } from './VideoPlayerView';
import { videoThumbnails } from './videoThumbnails';
import { wakeLock } from './wakeLock';
import { openWebSocket } from './webSocket';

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
    sharedDirectory: getSharedDirectory(),
    directoryAccess,
    photoLibrary,
    wakeLock,
    mediaViews: { PageView, VideoPlayerView },
    audioPlayback,
    videoThumbnails,
    imageCache,
    datePicker,
    shareDialog,
    openWebSocket,
    systemNotifications: createSystemNotifications(),
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    biometrics,
    appSwitcher,
    deepLinks,
    fileProvider: hayloftProvider,
    shareInbox,
  };
}

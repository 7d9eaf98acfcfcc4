import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../wakeLock';

const TAG = 'hayloft-wake-lock';

export const wakeLock: WakeLock = {
  acquireLock: () => activateKeepAwakeAsync(TAG),
  releaseLock: () => deactivateKeepAwake(TAG),
};

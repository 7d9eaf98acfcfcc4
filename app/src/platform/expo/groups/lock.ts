import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { LockPlatform } from '../../groups/lock';
import { appSwitcher } from '../appSwitcher';
import { biometrics } from '../biometrics';
import { deepLinks } from '../deepLinks';
import { hayloftProvider } from '../hayloftProvider';
import { getSharedDirectory } from '../sharedDirectory';
import { shareInbox } from '../shareInbox';

export function createLockAdapters(): LockPlatform {
  return {
    sharedDirectory: getSharedDirectory(),
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    biometrics,
    appSwitcher,
    deepLinks,
    fileProvider: hayloftProvider,
    shareInbox,
  };
}

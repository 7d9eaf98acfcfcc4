import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { Emitter } from '@/utils/Emitter';
import { FakeAppSwitcher } from '../FakeAppSwitcher';
import { FakeBiometrics } from '../FakeBiometrics';
import { FakeFileProvider } from '../FakeFileProvider';
import { FakeShareInbox } from '../FakeShareInbox';
import type { BaseFakes } from './BaseFakes';

export function createLockFakes({ fileSystem }: BaseFakes) {
  const deepLinks = new Emitter<string>();
  return {
    sharedDirectory: `${fileSystem.documentDirectory}shared/`,
    hashText: async (text: string) => bytesToHex(sha256(text)),
    biometrics: new FakeBiometrics(),
    appSwitcher: new FakeAppSwitcher(),
    deepLinks,
    fileProvider: new FakeFileProvider(fileSystem),
    shareInbox: new FakeShareInbox(fileSystem, deepLinks),
  };
}

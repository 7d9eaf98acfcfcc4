import type { Unsubscribe } from './device';
import type { PickedFile } from './files';

export interface ProviderCredentials {
  serverUrl: string;
  token: string;
}

/** The app's side of the Android DocumentsProvider and the iOS File Provider extension. */
export interface FileProvider {
  /** A reader in another process sees the old or the new text. The directory must exist. */
  writeTextAtomically(uri: string, text: string): Promise<void>;
  /** Stores `credentials` in the Keychain or Keystore, where the provider reads them. */
  saveCredentials(credentials: ProviderCredentials): Promise<void>;
  deleteCredentials(): Promise<void>;
  /** Deletes the files that the provider copied or downloaded for the system. */
  evictCopies(): Promise<void>;
  /** Makes the system query the provider again for its roots and its open folders. */
  signalChange(): Promise<void>;
}

/** The URLs with which other apps and the app's extensions open the running app. */
export interface DeepLinks {
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Holds what another app last shared to this one, until `clearShare`. */
export interface ShareInbox {
  hasShare(): boolean;
  /** Returns no files for shared text or links. */
  readFiles(): Promise<PickedFile[]>;
  /** Also deletes the files that `readFiles` returned. */
  clearShare(): void;
}

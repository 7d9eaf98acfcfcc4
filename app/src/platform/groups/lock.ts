import type { AppSwitcher, Biometrics } from '../security';
import type { DeepLinks, FileProvider, ShareInbox } from '../systemIntegration';

export interface LockPlatform {
  /** The file provider can read only below this directory. Never persist a URI below it. */
  sharedDirectory: string;
  /** Returns the hexadecimal SHA-256 digest of `text`. */
  hashText(text: string): Promise<string>;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  deepLinks: DeepLinks;
  fileProvider: FileProvider;
  shareInbox: ShareInbox;
}

import type { Platform } from '@/platform/Platform';
import { getAccountKey, type AccountIdentity } from '../auth/Account';
import type { LockTiming } from './lockRules';

export interface SecurityPrefs extends LockTiming {
  passcodeHash: string;
  salt: string;
  /** Lets the keypad submit on the last digit. */
  passcodeLength: number;
  usesBiometrics: boolean;
  failedAttemptCount: number;
  /** Epoch milliseconds, or null while input is accepted. */
  blockedUntilMs: number | null;
}

type StoragePlatform = Pick<Platform, 'secureStorage'>;

/** Returns null when the account has no passcode. */
export async function readSecurityPrefs(
  { secureStorage }: StoragePlatform,
  account: AccountIdentity,
): Promise<SecurityPrefs | null> {
  const text = await secureStorage.getItem(getStorageKey(account));
  return text === null ? null : (JSON.parse(text) as SecurityPrefs);
}

export function writeSecurityPrefs(
  { secureStorage }: StoragePlatform,
  account: AccountIdentity,
  prefs: SecurityPrefs,
): Promise<void> {
  return secureStorage.setItem(getStorageKey(account), JSON.stringify(prefs));
}

export function deletePasscode(
  { secureStorage }: StoragePlatform,
  account: AccountIdentity,
): Promise<void> {
  return secureStorage.removeItem(getStorageKey(account));
}

function getStorageKey(account: AccountIdentity): string {
  return `v1.securityPrefs.${getAccountKey(account)}`;
}

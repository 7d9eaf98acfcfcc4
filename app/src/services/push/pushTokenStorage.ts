import type { JsonStorage } from '@/database/JsonStorage';
import type { Account } from '../auth/Account';

/** `Account.pushToken` has a key in the account's storage, so it outlasts an expired sign-in. */
const STORAGE_KEY = 'push/token';

export async function readPushToken(storage: JsonStorage): Promise<Account['pushToken']> {
  return (await storage.getValue<string>(STORAGE_KEY)) ?? undefined;
}

export function savePushToken(
  storage: JsonStorage,
  pushToken: Account['pushToken'],
): Promise<void> {
  return pushToken ? storage.setValue(STORAGE_KEY, pushToken) : storage.removeValues([STORAGE_KEY]);
}

import type { ServerStatus, UserProfile } from '@hayloft/contract/auth';

export interface Server extends ServerStatus {
  serverUrl: string;
}

export interface Account extends Server, UserProfile {
  /** The result of `PushService.register`. Absent while the phone is not registered. */
  pushToken?: string;
}

export type AccountIdentity = Pick<Account, 'serverId' | 'id'>;

/** Scopes an account's data. Independent of `serverUrl`, so it survives a change of address. */
export function getAccountKey({ serverId, id }: AccountIdentity): string {
  return `${serverId}_${id}`;
}

export function isSameAccount(left: AccountIdentity, right: AccountIdentity): boolean {
  return getAccountKey(left) === getAccountKey(right);
}

/** The inverse of `getAccountKey`. Returns null for any other text. */
export function parseAccountKey(accountKey: string): AccountIdentity | null {
  const [, serverId, id] = /^([\da-f-]{36})_([\da-f-]{36})$/.exec(accountKey) ?? [];
  return serverId && id ? { serverId, id } : null;
}

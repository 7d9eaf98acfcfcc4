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

import type { ServerStatus, UserProfile } from '@hayloft/contract/auth';

export interface Server extends ServerStatus {
  serverUrl: string;
}

export type Account = Server & UserProfile;

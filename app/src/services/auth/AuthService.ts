import { isSupportedVersion } from '@hayloft/contract/version';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ApiClient } from '@/api/ApiClient';
import { fetchServerStatus, requestToken, revokeToken } from '@/api/auth';
import type { JsonStorage } from '@/database/JsonStorage';
import type { Platform } from '@/platform/Platform';
import { getUserMessage, logError, UserFacingError } from '@/utils/errors';
import type { Session } from '../createSession';
import type { SessionRequest } from '../createSessionCore';
import { Lifetime } from '../Lifetime';
import type { Account, Server } from './Account';
import { deleteAccountStorage } from './accountStorage';
import { parseServerAddress } from './serverAddress';

const TOKEN_KEY = 'v1.sessionToken';
const ACCOUNT_KEY = 'account';

export interface AuthState {
  session: Session | null;
  /** Set when the server ended the session. The account's data waits for its next sign-in. */
  expiry: { account: Account; message: string } | null;
}

export class AuthService {
  readonly store = createStore<AuthState>(() => ({ session: null, expiry: null }));
  /** A session must be fully closed before the next one opens the same database. */
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly platform: Platform,
    private readonly deviceStorage: JsonStorage,
    private readonly createSession: (request: SessionRequest) => Promise<Session>,
  ) {}

  /** Opens the stored session without waiting for the server. */
  restoreSession(): Promise<void> {
    return this.runExclusively(async () => {
      const account = await this.deviceStorage.getValue<Account>(ACCOUNT_KEY);
      if (!account) return;
      const token = await this.platform.secureStorage.getItem(TOKEN_KEY);
      if (token) await this.openSession(account, token);
      else this.store.setState({ expiry: { account, message: 'Sign in again to continue.' } });
    });
  }

  /** Checks that a supported drive server answers at `typedAddress`. */
  async connectToServer(typedAddress: string): Promise<Server> {
    const serverUrl = parseServerAddress(typedAddress, this.platform.allowsHttp);
    const status = await fetchServerStatus(this.createClient(serverUrl));
    requireSupportedVersion(status.serverVersion);
    return { ...status, serverUrl };
  }

  async signIn(typedAddress: string, username: string, password: string): Promise<void> {
    const server = await this.connectToServer(typedAddress);
    const {
      token,
      serverVersion,
      account: profile,
    } = await requestToken(this.createClient(server.serverUrl), {
      username,
      password,
      deviceName: this.platform.deviceName,
    });
    requireSupportedVersion(serverVersion);

    const account: Account = { ...server, ...profile, serverVersion };
    await this.runExclusively(async () => {
      await this.store.getState().session?.lifetime.dispose();
      // In this order, a crash cannot pair one server's token with another server's address.
      await this.platform.secureStorage.removeItem(TOKEN_KEY);
      await this.deviceStorage.setValue(ACCOUNT_KEY, account);
      await this.platform.secureStorage.setItem(TOKEN_KEY, token);
      await this.openSession(account, token);
    });
  }

  /** Revokes the token if the server answers, and removes the account's data from the phone. */
  signOut(): Promise<void> {
    return this.runExclusively(async () => {
      const { session } = this.store.getState();
      if (!session) return;
      await session.lifetime.dispose();
      await this.platform.secureStorage.removeItem(TOKEN_KEY);
      await deleteAccountStorage(this.platform, session.account);
      await this.deviceStorage.removeValues([ACCOUNT_KEY]);
      this.store.setState({ session: null, expiry: null });
      void Promise.allSettled([
        revokeToken(this.createClient(session.account.serverUrl, session.token)),
      ]);
    });
  }

  private async openSession(account: Account, token: string): Promise<void> {
    const lifetime = new Lifetime();
    const onSessionError = (error: unknown): void => {
      if (!lifetime.signal.aborted) this.expireSession(account, lifetime, error).catch(logError);
    };
    try {
      const session = await this.createSession({ account, token, lifetime, onSessionError });
      this.store.setState({ session, expiry: null });
    } catch (error) {
      await lifetime.dispose();
      throw error;
    }
  }

  private expireSession(account: Account, lifetime: Lifetime, error: unknown): Promise<void> {
    lifetime.abortSignal();
    return this.runExclusively(async () => {
      this.store.setState({ session: null, expiry: { account, message: getUserMessage(error) } });
      await this.platform.secureStorage.removeItem(TOKEN_KEY);
      await lifetime.dispose();
    });
  }

  private createClient(serverUrl: string, token?: string): ApiClient {
    return new ApiClient({ serverUrl, token, clock: this.platform.clock });
  }
}

function requireSupportedVersion(serverVersion: string): void {
  if (!isSupportedVersion(serverVersion))
    throw new UserFacingError('Server version too old (requires 3.5 or later)');
}

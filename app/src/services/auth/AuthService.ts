import { isSupportedVersion } from '@hayloft/contract/version';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ApiClient } from '@/api/ApiClient';
import { fetchRemovalStatus, fetchServerStatus, requestToken } from '@/api/auth';
import type { JsonStorage } from '@/database/JsonStorage';
import type { Unsubscribe } from '@/platform/device';
import type { Platform } from '@/platform/Platform';
import { getUserMessage, hasErrorCode, logError, UserFacingError } from '@/utils/errors';
import type { Session } from '../createSession';
import type { SessionRequest } from '../createSessionCore';
import { deleteProviderData } from '../fileProvider/providerStorage';
import { Lifetime } from '../Lifetime';
import { subscribeToRunTriggers } from '../runTriggers';
import type { Account, Server } from './Account';
import { InactiveAccounts } from './InactiveAccounts';
import { parseServerAddress } from './serverAddress';
import { StoredSignIn } from './StoredSignIn';
import { requestRevocation, retryRevocations } from './tokenRevocation';

export interface AuthState {
  session: Session | null;
  /**
   * Set when the server ended the session. The data of `account` waits for its next sign-in.
   * `account` is null when the device was removed, and the data with it.
   */
  expiry: { account: Account | null; message: string } | null;
}

const REMOVAL_EXPIRY = { account: null, message: 'This phone was removed from your account.' };

export class AuthService {
  readonly store = createStore<AuthState>(() => ({ session: null, expiry: null }));
  private readonly storedSignIn: StoredSignIn;
  private readonly inactiveAccounts: InactiveAccounts;
  /** A session must be fully closed before the next one opens the same database. */
  private readonly runExclusively = pLimit(1);
  /** Set while no session is open. */
  private unsubscribeFromLifecycle: Unsubscribe | null = null;

  constructor(
    private readonly platform: Platform,
    deviceStorage: JsonStorage,
    private readonly createSession: (request: SessionRequest) => Promise<Session>,
  ) {
    this.storedSignIn = new StoredSignIn(platform, deviceStorage);
    this.inactiveAccounts = new InactiveAccounts(platform, this.storedSignIn, this.runExclusively);
  }

  /** Opens the stored session without waiting for the server. */
  async restoreSession(): Promise<void> {
    retryRevocations(this.platform).catch(logError);
    this.subscribeToLifecycle();
    await this.runExclusively(async () => {
      await this.storedSignIn.finishErasure();
      const account = await this.storedSignIn.readAccount();
      if (!account) return;
      const token = await this.storedSignIn.readToken();
      if (token) await this.openSession(account, token);
      else await this.requestSignIn(account);
    });
    this.checkDeviceRemoval().catch(logError);
  }

  /** Checks that a supported drive server answers at `typedAddress`. */
  async connectToServer(typedAddress: string): Promise<Server> {
    const serverUrl = parseServerAddress(typedAddress, this.platform.allowsHttp);
    const status = await fetchServerStatus(this.createClient(serverUrl));
    requireSupportedVersion(status.serverVersion);
    return { ...status, serverUrl };
  }

  async signIn(typedAddress: string, username: string, password: string): Promise<void> {
    await this.signInToServer(await this.connectToServer(typedAddress), username, password);
  }

  /** Checks that the server at `typedAddress` is the one that the user is signed in to. */
  async connectToCurrentServer(typedAddress: string): Promise<Server> {
    const server = await this.connectToServer(typedAddress);
    if (server.serverId === this.store.getState().session?.account.serverId) return server;
    throw new UserFacingError(
      'A different server answers at this address. To use it, sign out first.',
    );
  }

  /** Signs in again at the address that `connectToCurrentServer` returned. All data stays. */
  async changeServerAddress(server: Server, password: string): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    await this.signInToServer(server, session.account.username, password);
    this.revokeToken(server.serverUrl, session.token);
  }

  /** Stops all running work, revokes the token, and removes the account's data from the app. */
  signOut(): Promise<void> {
    return this.runExclusively(async () => {
      const { session } = this.store.getState();
      if (!session) return;
      await this.storedSignIn.startErasure(session.account);
      await session.lifetime.dispose();
      this.store.setState({ session: null, expiry: null });
      this.subscribeToLifecycle();
      this.revokeToken(session.account.serverUrl, session.token);
      await this.storedSignIn.finishErasure();
    });
  }

  /** Erases each expired or inactive account whose owner has removed this phone since its expiry. */
  async checkDeviceRemoval(): Promise<void> {
    await Promise.all([
      this.eraseExpiredAccountIfRemoved(),
      this.inactiveAccounts.eraseRemovedAccounts(),
    ]);
  }

  private async eraseExpiredAccountIfRemoved(): Promise<void> {
    const account = this.store.getState().expiry?.account;
    const tokenHash = account && (await this.storedSignIn.readExpiredTokenHash());
    if (!account || !tokenHash) return;
    if (!(await fetchRemovalStatus(this.createClient(account.serverUrl), tokenHash))) return;

    await this.runExclusively(async () => {
      // The user can have signed in during the request.
      if (this.store.getState().expiry?.account !== account) return;
      this.store.setState({ expiry: REMOVAL_EXPIRY });
      await this.storedSignIn.startErasure(account);
      await this.storedSignIn.finishErasure();
    });
  }

  private async signInToServer(server: Server, username: string, password: string): Promise<void> {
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
      const { session } = this.store.getState();
      await session?.lifetime.dispose();
      try {
        await this.storedSignIn.saveSignIn(account, token);
        await this.openSession(account, token);
      } catch (error) {
        if (session) await this.requestSignIn(account);
        throw error;
      }
    });
  }

  /** Keeps the data of `account`, and withdraws its drive from the system file browser. */
  private async requestSignIn(account: Account): Promise<void> {
    const expiry = { account, message: 'Sign in again to continue.' };
    this.store.setState({ session: null, expiry });
    await deleteProviderData(this.platform).catch(logError);
  }

  private async openSession(account: Account, token: string): Promise<void> {
    const lifetime = new Lifetime();
    const onSessionError = (error: unknown): void => {
      if (!lifetime.signal.aborted)
        this.expireSession({ account, token, lifetime }, error).catch(logError);
    };
    try {
      const session = await this.createSession({ account, token, lifetime, onSessionError });
      this.unsubscribeFromLifecycle?.();
      this.unsubscribeFromLifecycle = null;
      subscribeToRunTriggers(session, () => void this.checkDeviceRemoval().catch(logError));
      this.store.setState({ session, expiry: null });
    } catch (error) {
      await lifetime.dispose();
      throw error;
    }
  }

  private expireSession(
    { account, token, lifetime }: Omit<SessionRequest, 'onSessionError'>,
    error: unknown,
  ): Promise<void> {
    const isDeviceRemoved = hasErrorCode(error, 'device_removed');
    const expiry = isDeviceRemoved ? REMOVAL_EXPIRY : { account, message: getUserMessage(error) };
    lifetime.abortSignal();
    return this.runExclusively(async () => {
      // A sign-out or a new sign-in that was already running has ended the session.
      if (this.store.getState().session?.lifetime !== lifetime) return;
      this.store.setState({ session: null, expiry });
      this.subscribeToLifecycle();
      if (isDeviceRemoved) await this.storedSignIn.startErasure(account);
      await lifetime.dispose();
      if (isDeviceRemoved) await this.storedSignIn.finishErasure();
      else await this.storedSignIn.expireToken(token);
    });
  }

  private subscribeToLifecycle(): void {
    this.unsubscribeFromLifecycle ??= this.platform.lifecycle.subscribe((state) => {
      if (state !== 'active') return;
      // An erasure in the background task leaves the image cache for the next time on screen.
      this.runExclusively(() => this.storedSignIn.finishErasure()).catch(logError);
      this.checkDeviceRemoval().catch(logError);
    });
  }

  private revokeToken(serverUrl: string, token: string): void {
    requestRevocation(this.platform, { serverUrl, token }).catch(logError);
  }

  private createClient(serverUrl: string): ApiClient {
    return new ApiClient({ serverUrl, clock: this.platform.clock });
  }
}

function requireSupportedVersion(serverVersion: string): void {
  if (!isSupportedVersion(serverVersion))
    throw new UserFacingError('Server version too old (requires 3.5 or later)');
}

import type { LimitFunction } from 'p-limit';
import { ApiClient } from '@/api/ApiClient';
import { logUnexpectedError } from '@/api/ApiError';
import { fetchRemovalStatus } from '@/api/auth';
import type { Platform } from '@/platform/Platform';
import { isSameAccount, type AccountIdentity } from './Account';
import { deleteAccountStorage } from './accountStorage';
import type { StoredSignIn } from './StoredSignIn';

/**
 * The accounts whose session expired before another account signed in on this phone. They keep
 * their data, because an offline file is the last copy when its server has been lost.
 */
export class InactiveAccounts {
  constructor(
    private readonly platform: Platform,
    private readonly storedSignIn: StoredSignIn,
    /** Excludes a sign-in, which can make one of the accounts active. */
    private readonly runExclusively: LimitFunction,
  ) {}

  /** Erases each account, with its unsent work, whose owner has removed this phone. */
  async eraseRemovedAccounts(): Promise<void> {
    const accounts = await this.storedSignIn.listInactiveAccounts();
    await Promise.all(
      accounts.map((account) => this.eraseIfRemoved(account).catch(logUnexpectedError)),
    );
  }

  private async eraseIfRemoved(account: AccountIdentity): Promise<void> {
    const signIn = await this.storedSignIn.readExpiredSignIn(account);
    if (!signIn?.tokenHash) return;
    const api = new ApiClient({ serverUrl: signIn.serverUrl, clock: this.platform.clock });
    if (!(await fetchRemovalStatus(api, signIn.tokenHash))) return;

    await this.runExclusively(async () => {
      // The account can have signed in during the request.
      const inactiveAccounts = await this.storedSignIn.listInactiveAccounts();
      if (!inactiveAccounts.some((other) => isSameAccount(other, account))) return;
      // Directory grants stay, because the current account can sync the same directories.
      await deleteAccountStorage(this.platform, account);
    });
  }
}

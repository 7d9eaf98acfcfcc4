import type { JsonStorage } from '@/database/JsonStorage';
import type { Platform } from '@/platform/Platform';
import { logError } from '@/utils/errors';
import { deleteProviderData } from '../fileProvider/providerStorage';
import { deletePasscode } from '../passcode/passcodeStorage';
import { getAccountKey, type Account } from './Account';
import { deleteAccountStorage } from './accountStorage';

const TOKEN_KEY = 'v1.sessionToken';
const ACCOUNT_KEY = 'account';
/** Holds the account whose data is being erased, so that the next launch can finish the job. */
const ERASURE_KEY = 'accountToErase';
/** Lets a phone that the server signed out ask whether it was removed afterwards. */
const EXPIRED_TOKEN_HASH_KEY = 'expiredTokenHash';

/** The account and the token that this phone keeps between launches. */
export class StoredSignIn {
  /** Replaces the value of ERASURE_KEY when a full phone cannot store it. */
  private accountToErase: Account | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly deviceStorage: JsonStorage,
  ) {}

  readAccount(): Promise<Account | null> {
    return this.deviceStorage.getValue<Account>(ACCOUNT_KEY);
  }

  readToken(): Promise<string | null> {
    return this.platform.secureStorage.getItem(TOKEN_KEY);
  }

  readExpiredTokenHash(): Promise<string | null> {
    return this.deviceStorage.getValue<string>(EXPIRED_TOKEN_HASH_KEY);
  }

  /** The storage of an expired account stays, with its unsent work, for its next sign-in. */
  async saveSignIn(account: Account, token: string): Promise<void> {
    await this.finishErasure();
    const previousAccount = await this.readAccount();
    if (previousAccount && getAccountKey(previousAccount) !== getAccountKey(account))
      await this.deleteDeviceWideData(previousAccount);

    // In this order, a crash cannot pair one server's token with another server's address.
    await this.platform.secureStorage.removeItem(TOKEN_KEY);
    await this.deviceStorage.setValue(ACCOUNT_KEY, account);
    await this.deviceStorage.removeValues([ERASURE_KEY, EXPIRED_TOKEN_HASH_KEY]);
    await this.platform.secureStorage.setItem(TOKEN_KEY, token);
  }

  /** Replaces the stored `token` with its hash, which is not a credential. */
  async expireToken(token: string): Promise<void> {
    await this.deleteToken();
    await this.deviceStorage.setValue(EXPIRED_TOKEN_HASH_KEY, await this.platform.hashText(token));
  }

  /** From here on the account cannot be restored, even if the app ends before `finishErasure`. */
  async startErasure(account: Account): Promise<void> {
    this.accountToErase = account;
    await this.deviceStorage.setValue(ERASURE_KEY, account).catch(logError);
  }

  /** Deletes all data of the account given to `startErasure`, whose session must be disposed. */
  async finishErasure(): Promise<void> {
    const account =
      this.accountToErase ?? (await this.deviceStorage.getValue<Account>(ERASURE_KEY));
    if (!account) return;
    await this.deleteToken();
    await this.deviceStorage.removeValues([ACCOUNT_KEY, EXPIRED_TOKEN_HASH_KEY]);
    await deleteAccountStorage(this.platform, account);
    if (await this.deleteDeviceWideData(account))
      await this.deviceStorage.removeValues([ERASURE_KEY]);
    this.accountToErase = null;
  }

  /** Also withdraws the drive from the system file browser, which has a copy of the token. */
  private async deleteToken(): Promise<void> {
    await deleteProviderData(this.platform);
    await this.platform.secureStorage.removeItem(TOKEN_KEY);
  }

  /** Returns false when the image cache was not cleared, as when the app is not on screen. */
  private async deleteDeviceWideData(account: Account): Promise<boolean> {
    await this.platform.systemNotifications.cancelAllNotifications().catch(logError);
    await deletePasscode(this.platform, account);
    return this.platform.imageCache.clearImages().catch(() => false);
  }
}

import type { JsonStorage } from '@/database/JsonStorage';
import type { Platform } from '@/platform/Platform';
import { logError } from '@/utils/errors';
import { deleteProviderData } from '../fileProvider/providerStorage';
import { deletePasscode } from '../passcode/passcodeStorage';
import { isSameAccount, type Account, type AccountIdentity } from './Account';
import {
  createJsonStorage,
  deleteAccountStorage,
  listStoredAccounts,
  releaseDirectoryGrants,
} from './accountStorage';

const TOKEN_KEY = 'v1.sessionToken';
const ACCOUNT_KEY = 'account';
/** Holds the account whose data is being erased, so that the next launch can finish the job. */
const ERASURE_KEY = 'accountToErase';
/** Lets a phone that the server signed out ask whether it was removed afterwards. */
const EXPIRED_TOKEN_HASH_KEY = 'expiredTokenHash';
/** Holds an ExpiredSignIn in the storage of an inactive account. */
const EXPIRED_SIGN_IN_KEY = 'expiredSignIn';

interface ExpiredSignIn {
  serverUrl: string;
  /** Null when the token was lost before it expired. */
  tokenHash: string | null;
}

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

  /** Returns the accounts that have data on this phone, although another has signed in since. */
  async listInactiveAccounts(): Promise<AccountIdentity[]> {
    const currentAccount = await this.readAccount();
    const accounts = await listStoredAccounts(this.platform);
    return accounts.filter((account) => !currentAccount || !isSameAccount(account, currentAccount));
  }

  readExpiredSignIn(inactiveAccount: AccountIdentity): Promise<ExpiredSignIn | null> {
    return createJsonStorage(this.platform, inactiveAccount).getValue(EXPIRED_SIGN_IN_KEY);
  }

  /** A different previous account becomes inactive. */
  async saveSignIn(account: Account, token: string): Promise<void> {
    await this.finishErasure();
    const previousAccount = await this.readAccount();
    if (previousAccount && !isSameAccount(previousAccount, account))
      await this.deactivateAccount(previousAccount);

    // In this order, a crash cannot pair one server's token with another server's address.
    await this.platform.secureStorage.removeItem(TOKEN_KEY);
    await this.deviceStorage.setValue(ACCOUNT_KEY, account);
    await this.deviceStorage.removeValues([ERASURE_KEY, EXPIRED_TOKEN_HASH_KEY]);
    await this.platform.secureStorage.setItem(TOKEN_KEY, token);
  }

  /** Replaces the stored `token` with its hash, which is not a credential. */
  async expireToken(token: string): Promise<void> {
    const tokenHash = await this.platform.hashText(token);
    // In this order, a crash cannot leave the phone with neither. A full phone still deletes `token`.
    await this.deviceStorage.setValue(EXPIRED_TOKEN_HASH_KEY, tokenHash).catch(logError);
    await this.deleteToken();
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
    await releaseDirectoryGrants(this.platform, account).catch(logError);
    await deleteAccountStorage(this.platform, account);
    if (await this.deleteDeviceWideData(account))
      await this.deviceStorage.removeValues([ERASURE_KEY]);
    this.accountToErase = null;
  }

  private async deactivateAccount(account: Account): Promise<void> {
    await createJsonStorage(this.platform, account).setValue(EXPIRED_SIGN_IN_KEY, {
      serverUrl: account.serverUrl,
      tokenHash: await this.readExpiredTokenHash(),
    } satisfies ExpiredSignIn);
    await this.deleteDeviceWideData(account);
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

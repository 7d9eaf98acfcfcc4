import { JsonStorage } from '@/database/JsonStorage';
import { migrateDatabase } from '@/database/migrate';
import { listSyncTasks } from '@/database/syncTaskRepository';
import type { Platform } from '@/platform/Platform';
import type { SqlDatabase } from '@/platform/storage';
import { logError } from '@/utils/errors';
import { joinUri } from '@/utils/uris';
import type { Lifetime } from '../Lifetime';
import { getAccountKey, parseAccountKey, type AccountIdentity } from './Account';

const ACCOUNTS_DIRECTORY_NAME = 'accounts';

export interface AccountDirectories {
  /** Below the document directory, and excluded from the phone's cloud backup. */
  documents: string;
  /** Files that wait for their upload. */
  uploads: string;
  /** Offline copies. The system file browser can read them, and the cloud backup skips them. */
  offline: string;
  /** Below the cache directory. */
  cache: string;
  downloads: string;
  /** Emptied at the start of each session. */
  staging: string;
}

export interface AccountStorage {
  storage: JsonStorage;
  database: SqlDatabase;
  directories: AccountDirectories;
}

/** The storage closes when `lifetime` is disposed. */
export async function openAccountStorage(
  platform: Platform,
  account: AccountIdentity,
  lifetime: Lifetime,
): Promise<AccountStorage> {
  const { fileSystem } = platform;
  const directories = getDirectories(platform, account);
  await fileSystem.createDirectory(directories.uploads);
  await fileSystem.excludeFromBackup(directories.documents);
  await fileSystem.createDirectory(directories.offline);
  await fileSystem.excludeFromBackup(directories.offline);
  await fileSystem.deleteDirectory(directories.staging);
  // The app must launch on a full phone, and `createStagingUri` repeats this step.
  await fileSystem.createDirectory(directories.staging).catch(logError);

  const database = await platform.sqlite.openDatabase(getDatabaseName(account));
  lifetime.addCleanup(() => database.close());
  await migrateDatabase(database);
  const storage = createJsonStorage(platform, account);
  lifetime.addCleanup(() => storage.close());
  return { storage, database, directories };
}

export function createJsonStorage(platform: Platform, account: AccountIdentity): JsonStorage {
  return new JsonStorage(platform.keyValueStorage, getAccountKey(account));
}

/** Returns the accounts whose storage was opened, and is not completely deleted. */
export async function listStoredAccounts({ fileSystem }: Platform): Promise<AccountIdentity[]> {
  const directoryUri = joinUri(fileSystem.documentDirectory, ACCOUNTS_DIRECTORY_NAME);
  return (await fileSystem.listNames(directoryUri)).flatMap((name) => parseAccountKey(name) ?? []);
}

/** Safe to repeat. The account's database must be closed. */
export async function deleteAccountStorage(
  platform: Platform,
  account: AccountIdentity,
): Promise<void> {
  const { fileSystem, sqlite } = platform;
  const { offline, uploads, cache, documents } = getDirectories(platform, account);
  for (const directoryUri of [offline, uploads, cache])
    await fileSystem.deleteDirectory(directoryUri);
  // deleteDatabase throws for a missing database, and opening one creates it.
  const database = await sqlite.openDatabase(getDatabaseName(account));
  await database.close();
  await sqlite.deleteDatabase(getDatabaseName(account));
  const storage = createJsonStorage(platform, account);
  await storage.removeValues(await storage.listKeys());
  // Last, so that `listStoredAccounts` still finds an account whose deletion was interrupted.
  await fileSystem.deleteDirectory(documents);
}

/** Ends the app's access to the directories that `account` syncs. Its database must be closed. */
export async function releaseDirectoryGrants(
  { directoryAccess, sqlite }: Platform,
  account: AccountIdentity,
): Promise<void> {
  const database = await sqlite.openDatabase(getDatabaseName(account));
  // In a repeated erasure, the database is new and has no tables.
  const tasks = await listSyncTasks(database).catch(() => []);
  await database.close();
  for (const task of tasks) await directoryAccess.releaseDirectory(task.localScope).catch(logError);
}

function getDatabaseName(account: AccountIdentity): string {
  return `${getAccountKey(account)}.db`;
}

function getDirectories(
  { fileSystem, sharedDirectory }: Platform,
  account: AccountIdentity,
): AccountDirectories {
  const accountKey = getAccountKey(account);
  const documents = joinUri(fileSystem.documentDirectory, ACCOUNTS_DIRECTORY_NAME, accountKey);
  const cache = joinUri(fileSystem.cacheDirectory, ACCOUNTS_DIRECTORY_NAME, accountKey);
  return {
    documents,
    uploads: joinUri(documents, 'uploads'),
    offline: joinUri(sharedDirectory, 'offline', accountKey),
    cache,
    downloads: joinUri(cache, 'downloads'),
    staging: joinUri(cache, 'staging'),
  };
}

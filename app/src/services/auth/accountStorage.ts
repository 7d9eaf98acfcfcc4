import { JsonStorage } from '@/database/JsonStorage';
import { migrateDatabase } from '@/database/migrate';
import type { Platform } from '@/platform/Platform';
import type { SqlDatabase } from '@/platform/storage';
import { joinUri } from '@/utils/uris';
import type { Account } from './Account';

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

export async function openAccountStorage(
  platform: Platform,
  account: Account,
): Promise<AccountStorage> {
  const { fileSystem } = platform;
  const directories = getDirectories(platform, account);
  await fileSystem.createDirectory(directories.uploads);
  await fileSystem.excludeFromBackup(directories.documents);
  await fileSystem.createDirectory(directories.offline);
  await fileSystem.excludeFromBackup(directories.offline);
  await fileSystem.deleteDirectory(directories.staging);
  await fileSystem.createDirectory(directories.staging);

  const database = await platform.sqlite.openDatabase(getDatabaseName(account));
  await migrateDatabase(database);
  return {
    storage: new JsonStorage(platform.keyValueStorage, getScope(account)),
    database,
    directories,
  };
}

/** Safe to repeat. The account's database must be closed. */
export async function deleteAccountStorage(platform: Platform, account: Account): Promise<void> {
  const storage = new JsonStorage(platform.keyValueStorage, getScope(account));
  await storage.removeValues(await storage.listKeys());
  const { offline, documents, cache } = getDirectories(platform, account);
  await platform.fileSystem.deleteDirectory(offline);
  await platform.fileSystem.deleteDirectory(documents);
  await platform.fileSystem.deleteDirectory(cache);
  // deleteDatabase throws for a missing database, and opening one creates it.
  await (await platform.sqlite.openDatabase(getDatabaseName(account))).close();
  await platform.sqlite.deleteDatabase(getDatabaseName(account));
}

/** Independent of `serverUrl`, so that the data survives a change of address. */
function getScope({ serverId, id }: Account): string {
  return `${serverId}_${id}`;
}

function getDatabaseName(account: Account): string {
  return `${getScope(account)}.db`;
}

function getDirectories(
  { fileSystem, sharedDirectory }: Platform,
  account: Account,
): AccountDirectories {
  const documents = joinUri(fileSystem.documentDirectory, 'accounts', getScope(account));
  const cache = joinUri(fileSystem.cacheDirectory, 'accounts', getScope(account));
  return {
    documents,
    uploads: joinUri(documents, 'uploads'),
    offline: joinUri(sharedDirectory, 'offline', getScope(account)),
    cache,
    downloads: joinUri(cache, 'downloads'),
    staging: joinUri(cache, 'staging'),
  };
}

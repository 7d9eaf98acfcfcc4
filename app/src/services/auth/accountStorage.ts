import { JsonStorage } from '@/database/JsonStorage';
import { migrateDatabase } from '@/database/migrate';
import { listSyncTasks } from '@/database/syncTaskRepository';
import type { Platform } from '@/platform/Platform';
import type { SqlDatabase } from '@/platform/storage';
import { logError } from '@/utils/errors';
import { joinUri } from '@/utils/uris';
import type { Lifetime } from '../Lifetime';
import { getAccountKey, type Account } from './Account';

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
  account: Account,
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
  const storage = new JsonStorage(platform.keyValueStorage, getAccountKey(account));
  lifetime.addCleanup(() => storage.close());
  return { storage, database, directories };
}

/** Safe to repeat. The account's database must be closed. */
export async function deleteAccountStorage(platform: Platform, account: Account): Promise<void> {
  const storage = new JsonStorage(platform.keyValueStorage, getAccountKey(account));
  await storage.removeValues(await storage.listKeys());
  const { offline, documents, cache } = getDirectories(platform, account);
  await platform.fileSystem.deleteDirectory(offline);
  await platform.fileSystem.deleteDirectory(documents);
  await platform.fileSystem.deleteDirectory(cache);
  // deleteDatabase throws for a missing database, and opening one creates it.
  const database = await platform.sqlite.openDatabase(getDatabaseName(account));
  await releaseDirectoryGrants(platform, database);
  await database.close();
  await platform.sqlite.deleteDatabase(getDatabaseName(account));
}

async function releaseDirectoryGrants(
  { directoryAccess }: Platform,
  database: SqlDatabase,
): Promise<void> {
  // In a repeated erasure, the database is new and has no tables.
  const tasks = await listSyncTasks(database).catch(() => []);
  for (const task of tasks) await directoryAccess.releaseDirectory(task.localScope).catch(logError);
}

function getDatabaseName(account: Account): string {
  return `${getAccountKey(account)}.db`;
}

function getDirectories(
  { fileSystem, sharedDirectory }: Platform,
  account: Account,
): AccountDirectories {
  const documents = joinUri(fileSystem.documentDirectory, 'accounts', getAccountKey(account));
  const cache = joinUri(fileSystem.cacheDirectory, 'accounts', getAccountKey(account));
  return {
    documents,
    uploads: joinUri(documents, 'uploads'),
    offline: joinUri(sharedDirectory, 'offline', getAccountKey(account)),
    cache,
    downloads: joinUri(cache, 'downloads'),
    staging: joinUri(cache, 'staging'),
  };
}

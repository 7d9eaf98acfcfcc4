import { ApiClient } from '@/api/ApiClient';
import { isSessionError } from '@/api/ApiError';
import { fetchServerStatus } from '@/api/auth';
import { MetadataCache } from '@/database/MetadataCache';
import type { Platform } from '@/platform/Platform';
import { createFolderPrefsStore, type FolderPrefsStore } from '@/stores/folderPrefsStore';
import { persistStore } from '@/stores/persistence';
import type { ToastStore } from '@/stores/toastStore';
import { Emitter } from '@/utils/Emitter';
import type { Account } from './auth/Account';
import { openAccountStorage, type AccountStorage } from './auth/accountStorage';
import { BackgroundWork } from './BackgroundWork';
import { CommentCatalog } from './comments/CommentCatalog';
import { ConnectionMonitor } from './ConnectionMonitor';
import { EntryCatalog } from './entries/EntryCatalog';
import { EntryCommands } from './entries/EntryCommands';
import { ListLoader } from './entries/ListLoader';
import { LabelCatalog } from './labels/LabelCatalog';
import type { Lifetime } from './Lifetime';
import { OfflineIndex } from './offline/OfflineIndex';
import { listRetainedKeys } from './offline/retainedListings';
import { readPushToken } from './push/pushTokenStorage';
import { TransferQueue } from './transfers/TransferQueue';
import { WriteQueue } from './writes/WriteQueue';

export interface SessionRequest {
  account: Account;
  token: string;
  lifetime: Lifetime;
  onSessionError(error: unknown): void;
}

/** The storage, the connection and the queues of a signed-in account, which every feature uses. */
export interface SessionCore extends AccountStorage {
  platform: Platform;
  account: Account;
  token: string;
  lifetime: Lifetime;
  api: ApiClient;
  connection: ConnectionMonitor;
  metadataCache: MetadataCache;
  offlineIndex: OfflineIndex;
  catalog: EntryCatalog;
  commentCatalog: CommentCatalog;
  labelCatalog: LabelCatalog;
  listLoader: ListLoader;
  folderPrefsStore: FolderPrefsStore;
  writeQueue: WriteQueue;
  entryCommands: EntryCommands;
  transferQueue: TransferQueue;
  /**
   * Emits when the server reports a change, with the ids of the folders to reload now, if any.
   * Events can be missed.
   */
  remoteChanges: Emitter<string[]>;
  backgroundWork: BackgroundWork;
}

export async function createSessionCore(
  platform: Platform,
  toastStore: ToastStore,
  { account, token, lifetime, onSessionError }: SessionRequest,
): Promise<SessionCore> {
  // A toast can name one of the account's files.
  lifetime.addCleanup(() => toastStore.setState({ toast: null }));
  const { storage, database, directories } = await openAccountStorage(platform, account, lifetime);

  const clientOptions = {
    serverUrl: account.serverUrl,
    clock: platform.clock,
    signal: lifetime.signal,
  };
  const probeClient = new ApiClient(clientOptions);
  const connection = new ConnectionMonitor(platform, lifetime, () =>
    fetchServerStatus(probeClient),
  );
  const api = new ApiClient({
    ...clientOptions,
    token,
    onSettled(error, request) {
      if (isSessionError(error)) onSessionError(error);
      return connection.reportOutcome(error, request);
    },
  });
  await connection.start();

  const offlineIndex = new OfflineIndex(database, platform.fileSystem, directories.offline);
  lifetime.addCleanup(() => offlineIndex.waitUntilIdle());

  const metadataCache = new MetadataCache(storage, () =>
    listRetainedKeys({ account, offlineIndex, writeQueue }),
  );
  const catalog = new EntryCatalog(metadataCache, platform.clock);
  lifetime.addCleanup(() => catalog.flushCache());

  const commentCatalog = new CommentCatalog({ api, metadataCache, platform });
  const labelCatalog = new LabelCatalog({ api, storage, catalog });
  await labelCatalog.restoreLabels();

  const writeQueue: WriteQueue = new WriteQueue({
    platform,
    storage,
    connection,
    toastStore,
    lifetime,
    context: { api, catalog, labelCatalog, commentCatalog },
  });
  await writeQueue.start();
  const backgroundWork = new BackgroundWork();
  backgroundWork.addJob(() => writeQueue.sendWrites());

  return {
    platform,
    account: { ...account, pushToken: await readPushToken(storage) },
    token,
    lifetime,
    storage,
    database,
    directories,
    api,
    connection,
    metadataCache,
    offlineIndex,
    catalog,
    labelCatalog,
    commentCatalog,
    writeQueue,
    remoteChanges: new Emitter(),
    backgroundWork,
    listLoader: new ListLoader(api, catalog, writeQueue, platform.clock),
    folderPrefsStore: await persistStore(createFolderPrefsStore(), storage, 'folderPrefs'),
    entryCommands: new EntryCommands(platform, catalog, writeQueue),
    transferQueue: new TransferQueue({
      platform,
      api,
      stagingDirectory: directories.staging,
      connection,
      catalog,
      writeQueue,
      lifetime,
      onSessionError,
    }),
  };
}

import { createOfflinePrefsStore } from '@/stores/offlinePrefsStore';
import { persistStore } from '@/stores/persistence';
import { PhotoBackup } from './backup/PhotoBackup';
import type { SessionCore } from './createSessionCore';
import { ContentPublisher } from './fileProvider/ContentPublisher';
import { LockStatePublisher } from './fileProvider/LockStatePublisher';
import { IncomingShares } from './incomingShares/IncomingShares';
import { LabelCommands } from './labels/LabelCommands';
import { OfflineFiles } from './offline/OfflineFiles';
import { OfflineSearch } from './offline/OfflineSearch';
import { PasscodeLock } from './passcode/PasscodeLock';
import { VideoThumbnailCache } from './previews/VideoThumbnailCache';
import { startPushServices, type PushServices } from './push/startPushServices';
import { RecentFiles } from './recent/RecentFiles';
import { EntrySearch } from './search/EntrySearch';
import { ShareService } from './shares/ShareService';
import { FolderSync } from './sync/FolderSync';
import { UserTransfers } from './transfers/UserTransfers';
import { TrashCatalog } from './trash/TrashCatalog';

/** All services of a signed-in account. They stop when `lifetime` is disposed. */
export interface Session extends SessionCore, PushServices {
  userTransfers: UserTransfers;
  incomingShares: IncomingShares;
  offlineFiles: OfflineFiles;
  offlineSearch: OfflineSearch;
  entrySearch: EntrySearch;
  labelCommands: LabelCommands;
  recentFiles: RecentFiles;
  trashCatalog: TrashCatalog;
  videoThumbnailCache: VideoThumbnailCache;
  shareService: ShareService;
  folderSync: FolderSync;
  photoBackup: PhotoBackup;
  passcodeLock: PasscodeLock;
  contentPublisher: ContentPublisher;
  lockStatePublisher: LockStatePublisher;
}

/** Reads only the phone's storage, and waits for no request. */
export async function createSession(core: SessionCore): Promise<Session> {
  const userTransfers = await startService(new UserTransfers(core));
  const passcodeLock = new PasscodeLock(core.platform, core.account);
  await passcodeLock.start(core.lifetime);
  const offlinePrefs = await persistStore(createOfflinePrefsStore(), core.storage, 'offlinePrefs');
  const offlineSearch = new OfflineSearch(core);

  return {
    ...core,
    ...(await startPushServices(core)),
    userTransfers,
    incomingShares: new IncomingShares({ ...core, userTransfers }),
    offlineFiles: await startService(new OfflineFiles(core, offlinePrefs)),
    offlineSearch,
    entrySearch: new EntrySearch({ ...core, offlineSearch }),
    labelCommands: new LabelCommands(core),
    recentFiles: await startService(new RecentFiles(core)),
    trashCatalog: new TrashCatalog(core),
    videoThumbnailCache: new VideoThumbnailCache(core),
    shareService: new ShareService(core),
    folderSync: await startService(new FolderSync(core)),
    photoBackup: await startService(new PhotoBackup(core)),
    passcodeLock,
    contentPublisher: await startService(new ContentPublisher(core)),
    lockStatePublisher: await startService(new LockStatePublisher(core, passcodeLock)),
  };
}

async function startService<Service extends { start(): unknown }>(
  service: Service,
): Promise<Service> {
  await service.start();
  return service;
}

import { countAssets, requeueFailedAssets } from '@/database/backupAssetRepository';
import type { BackupStores } from '@/stores/backupStores';
import type { SessionCore } from '../createSessionCore';
import { AssetUploader } from './AssetUploader';
import { BackupDestination } from './BackupDestination';
import { ProgressReporter } from './ProgressReporter';
import { requeueLostContents } from './requeueLostContents';
import { scanLibrary } from './scanLibrary';

const MINUTE_MS = 60_000;
/** A first backup can take days, and a photo taken meanwhile must not wait for its end. */
const RESCAN_INTERVAL_MS = 5 * MINUTE_MS;
const FAILURE_RETRY_INTERVAL_MS = 60 * MINUTE_MS;
const VERIFICATION_INTERVAL_MS = 24 * 60 * MINUTE_MS;
const MAX_SCAN_ATTEMPTS = 3;

interface RunOptions {
  destFolderId: string;
  signal: AbortSignal;
  canUpload(): boolean;
}

/** One pass of photo backup. It can be stopped at any instant, because each step is persisted. */
export class BackupRun {
  constructor(
    private readonly session: SessionCore,
    private readonly stores: BackupStores,
    private readonly options: RunOptions,
  ) {}

  async runSteps(): Promise<void> {
    const { api, database, platform } = this.session;
    const { configStore, stateStore } = this.stores;
    const { destFolderId, signal, canUpload } = this.options;

    // The scan needs no network, so the pending count is correct while uploads wait.
    const isScanComplete = await this.scanSelection();
    if (!canUpload()) return;

    stateStore.setState({ activity: 'checking' });
    const destination = new BackupDestination(api, destFolderId, configStore.getState().byYear);
    const destPath = await destination.fetchWritablePath();
    // A change of settings aborts the run, so `destPath` can belong to the previous destination.
    if (signal.aborted) return;
    configStore.setState({ destPath });

    const origin = configStore.getState().focused ? 'focusedBackup' : 'backup';
    const progress = new ProgressReporter(platform.clock, this.stores);
    const uploader = new AssetUploader(this.session, progress, { destination, origin, signal });
    const failedBeforeMs = platform.clock.getTime() - FAILURE_RETRY_INTERVAL_MS;
    // New assets go first, so that neither a check nor a lasting failure can delay them.
    await this.uploadPendingAssets(uploader);
    await this.verifyContentsIfDue();
    await requeueFailedAssets(database, { failedBeforeMs });
    await this.refreshCounts();
    await this.uploadPendingAssets(uploader);

    const { pending, failed } = stateStore.getState().counts;
    if (isScanComplete && pending + failed === 0)
      configStore.setState({ lastSuccessAtMs: platform.clock.getTime() });
  }

  /** Returns false when the library changed during every attempt. */
  private async scanSelection(): Promise<boolean> {
    const { includesVideos } = this.stores.configStore.getState();
    const selection = { albumIds: await this.resolveAlbumIds(), includesVideos };
    let isComplete = false;
    for (let attemptIndex = 0; attemptIndex < MAX_SCAN_ATTEMPTS && !isComplete; attemptIndex++)
      isComplete = await scanLibrary(this.session, selection, this.options.signal);
    await this.refreshCounts();
    return isComplete;
  }

  /** Limited access has no albums: the user's selection in the system's picker replaces them. */
  private async resolveAlbumIds(): Promise<string[] | null> {
    const { configStore, stateStore } = this.stores;
    const { albumIds } = configStore.getState();
    if (albumIds === null || stateStore.getState().permission === 'limited') {
      stateStore.setState({ missingAlbumCount: 0 });
      return null;
    }
    const albums = await this.session.platform.photoLibrary.listAlbums();
    const existingIds = albumIds.filter((id) => albums.some((album) => album.id === id));
    stateStore.setState({ missingAlbumCount: albumIds.length - existingIds.length });
    return existingIds;
  }

  private async uploadPendingAssets(uploader: AssetUploader): Promise<void> {
    while ((await uploader.uploadBatches(RESCAN_INTERVAL_MS)) === 'timedOut')
      await this.scanSelection();
    this.stores.stateStore.setState({ activity: 'checking' });
  }

  private async verifyContentsIfDue(): Promise<void> {
    const { configStore } = this.stores;
    const nowMs = this.session.platform.clock.getTime();
    // The absolute difference keeps the check running after the clock is set back.
    const elapsedMs = Math.abs(nowMs - configStore.getState().lastVerifiedAtMs);
    if (elapsedMs < VERIFICATION_INTERVAL_MS) return;
    await requeueLostContents(this.session, this.options.signal);
    configStore.setState({ lastVerifiedAtMs: nowMs });
  }

  private async refreshCounts(): Promise<void> {
    this.stores.stateStore.setState({ counts: await countAssets(this.session.database) });
  }
}

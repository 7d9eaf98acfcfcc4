import { isConnectionError } from '@/api/ApiError';
import { countAssets, requeueFailedAssets } from '@/database/backupAssetRepository';
import { canReadLibrary } from '@/platform/photoLibrary';
import {
  createBackupConfigStore,
  createBackupStateStore,
  type BackupSettings,
} from '@/stores/backupStores';
import { persistStore } from '@/stores/persistence';
import { getUserMessage, logError } from '@/utils/errors';
import { AutomaticRunner } from '../AutomaticRunner';
import type { SessionCore } from '../createSessionCore';
import { BackupRun } from './BackupRun';
import { getBackupStatus, getWaitReason, isInProgress, type BackupStatus } from './backupStatus';
import { LibraryWatcher } from './LibraryWatcher';

/** Holds the settings and the state of photo backup, and decides when a BackupRun starts and stops. */
export class PhotoBackup {
  readonly configStore = createBackupConfigStore();
  readonly stateStore = createBackupStateStore();
  private readonly runner: AutomaticRunner;
  private readonly watcher: LibraryWatcher;
  private isWakeLockHeld = false;

  constructor(private readonly session: SessionCore) {
    this.runner = new AutomaticRunner(session, (signal) => this.runBackup(signal));
    this.watcher = new LibraryWatcher(session.platform, () => this.runner.requestRun());
  }

  async start(): Promise<void> {
    const { storage, database, lifetime } = this.session;
    await persistStore(this.configStore, storage, 'backupConfig');
    // The app can have been killed with the focused backup screen open.
    if (this.configStore.getState().focused) this.configStore.setState({ focused: false });
    this.stateStore.setState({ counts: await countAssets(database) });
    // The rest of the app works without the photo library.
    await this.refreshPermission().catch(logError);

    this.subscribeToChanges();
    lifetime.addCleanup(() => this.watcher.dispose());
    lifetime.addCleanup(() => this.updateWakeLock());
    this.runner.start();
  }

  getStatus(): BackupStatus {
    const connection = this.session.connection.store.getState();
    return getBackupStatus(this.configStore.getState(), this.stateStore.getState(), connection);
  }

  /** Returns the number of selected assets that are not on the server, failed ones included. */
  getPendingCount(): number {
    const { pending, failed } = this.stateStore.getState().counts;
    return pending + failed;
  }

  async requestPermission(): Promise<void> {
    const permission = await this.session.platform.photoLibrary.requestPermission();
    this.stateStore.setState({ permission });
    this.runner.requestRun();
  }

  async extendLimitedAccess(): Promise<void> {
    await this.session.platform.photoLibrary.openLimitedAccessPicker();
    this.runner.requestRun();
  }

  /** Takes effect at once. An interrupted upload resumes from the server's offset. */
  updateSettings(settings: Partial<BackupSettings>): void {
    this.configStore.setState(settings);
    this.restartRun();
  }

  /** Starts a run that retries every failure and makes the otherwise daily check of revisions. */
  startFullRun(): Promise<void> {
    this.configStore.setState({ lastVerifiedAtMs: 0 });
    return this.retryFailedAssets();
  }

  /** Retries one failed asset, or all of them. */
  async retryFailedAssets(assetId?: string): Promise<void> {
    await requeueFailedAssets(this.session.database, { assetId });
    this.stateStore.setState({ counts: await countAssets(this.session.database) });
    this.runner.requestRun();
  }

  /** Resolves when the run has ended. `stateStore` holds the cause of a failure. */
  async runNow(): Promise<void> {
    await Promise.allSettled([this.runner.runUntilIdle()]);
  }

  private subscribeToChanges(): void {
    const { connection, writeQueue, platform, lifetime } = this.session;
    for (const store of [this.configStore, this.stateStore, connection.store])
      store.subscribe(() => this.updateWakeLock());
    lifetime.addCleanup(platform.lifecycle.subscribe(() => this.updateWakeLock()));

    connection.store.subscribe(() => {
      const isUsingNetwork = ['checking', 'uploading'].includes(
        this.stateStore.getState().activity,
      );
      if (isUsingNetwork && !this.canUpload()) this.restartRun();
    });

    // `pending` is the status while the destination's creation waits in the write queue.
    writeQueue.store.subscribe(() => {
      if (this.getStatus() === 'pending' && this.canUpload()) this.runner.requestRun();
    });
  }

  private canUpload(): boolean {
    const { connection, writeQueue } = this.session;
    const config = this.configStore.getState();
    const isDestinationPending = writeQueue.isCreationPending(config.destFolderId ?? '');
    return !isDestinationPending && getWaitReason(config, connection.store.getState()) === null;
  }

  private restartRun(): void {
    this.runner.cancelRun();
    this.runner.requestRun();
  }

  private async refreshPermission(): Promise<void> {
    const permission = await this.session.platform.photoLibrary.getPermission();
    this.stateStore.setState({ permission });
  }

  private async runBackup(signal: AbortSignal): Promise<void> {
    await this.refreshPermission();
    const { permission } = this.stateStore.getState();
    const { destFolderId } = this.configStore.getState();
    if (destFolderId === null || !canReadLibrary(permission)) return;

    this.watcher.startWatching();
    this.stateStore.setState({ activity: 'scanning', errorMessage: null });
    try {
      const canUpload = (): boolean => this.canUpload();
      await new BackupRun(this.session, this, { destFolderId, signal, canUpload }).runSteps();
    } catch (error) {
      const isOutage = isConnectionError(error) && !this.session.connection.isOnline;
      if (!signal.aborted && !isOutage)
        this.stateStore.setState({ errorMessage: getUserMessage(error) });
      throw error;
    } finally {
      this.stateStore.setState({ activity: 'idle', currentAsset: null, remainingMs: null });
    }
  }

  private updateWakeLock(): void {
    const { platform, lifetime } = this.session;
    const isFocused = this.configStore.getState().focused && !lifetime.signal.aborted;
    // Android sets the lock on the activity's window, which it can destroy in the background.
    const isVisible = platform.lifecycle.getState() !== 'background';
    const needsLock = isFocused && isVisible && isInProgress(this.getStatus());
    if (needsLock === this.isWakeLockHeld) return;
    this.isWakeLockHeld = needsLock;
    (needsLock ? platform.wakeLock.acquireLock() : platform.wakeLock.releaseLock()).catch(logError);
  }
}

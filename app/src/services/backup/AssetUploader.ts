import pLimit from 'p-limit';
import { createCancelledError, isSessionError } from '@/api/ApiError';
import { listPendingAssets, markAssetFailed } from '@/database/backupAssetRepository';
import type { PhotoAsset } from '@/platform/photoLibrary';
import type { BackupStores } from '@/stores/backupStores';
import { getUserMessage, UserFacingError } from '@/utils/errors';
import { joinUri } from '@/utils/uris';
import type { SessionCore } from '../createSessionCore';
import type { BackupDestination } from './BackupDestination';
import { stageAssets, type StagedAsset } from './stageAssets';
import { TimeEstimator } from './TimeEstimator';
import { UploadBatch } from './UploadBatch';

const BATCH_SIZE = 24;
/** Enough to fill the transfer queue's slots, with the next uploads ready behind them. */
const MAX_SUBMITTED_ASSETS = 8;
/** Stops a run in which every upload fails, as on a full server. The other assets stay pending. */
const MAX_CONSECUTIVE_FAILURES = 48;
const STAGING_FAILURE_MESSAGE =
  "Couldn't get the original. This phone may be out of space, or unable to download it from the cloud.";

/** Stages and uploads pending assets in batches, and reports the progress. Serves one run. */
export class AssetUploader {
  private readonly estimator: TimeEstimator;
  private consecutiveFailureCount = 0;

  constructor(
    private readonly session: SessionCore,
    private readonly stores: BackupStores,
    private readonly destination: BackupDestination,
    private readonly signal: AbortSignal,
  ) {
    this.estimator = new TimeEstimator(session.platform.clock);
  }

  /** Returns false when no asset was pending. */
  async uploadNextBatch(): Promise<boolean> {
    const { database, directories, platform } = this.session;
    const assets = await listPendingAssets(database, BATCH_SIZE);
    const [firstAsset] = assets;
    if (!firstAsset) return false;

    this.stores.stateStore.setState({ activity: 'uploading', currentAsset: firstAsset });
    const directoryUri = joinUri(directories.staging, 'photos');
    try {
      await stageAssets(platform, assets, directoryUri, this.signal).then(
        (stagedAssets) => this.uploadAssets(stagedAssets),
        () => this.recordFailure(firstAsset, new UserFacingError(STAGING_FAILURE_MESSAGE)),
      );
    } finally {
      await platform.fileSystem.deleteDirectory(directoryUri);
    }
    return true;
  }

  private async uploadAssets(stagedAssets: StagedAsset[]): Promise<void> {
    const { destination, signal } = this;
    const { configStore, stateStore } = this.stores;
    const origin = configStore.getState().focused ? 'focusedBackup' : 'backup';
    const batch = new UploadBatch(this.session, { destination, origin, signal });
    await batch.findKnownContents(stagedAssets);

    const unfinishedAssets = new Set(stagedAssets.map(({ asset }) => asset));
    const runLimited = pLimit(MAX_SUBMITTED_ASSETS);
    // Every upload must settle before the caller deletes the staged files.
    const results = await Promise.allSettled(
      stagedAssets.map(async (stagedAsset) => {
        await runLimited(() => this.uploadAsset(batch, stagedAsset));
        unfinishedAssets.delete(stagedAsset.asset);
        const [currentAsset] = unfinishedAssets;
        if (currentAsset) stateStore.setState({ currentAsset });
      }),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private async uploadAsset(batch: UploadBatch, stagedAsset: StagedAsset): Promise<void> {
    if (this.signal.aborted) throw createCancelledError();
    try {
      await batch.uploadAsset(stagedAsset);
      this.consecutiveFailureCount = 0;
      this.recordSuccess(stagedAsset);
    } catch (error) {
      await this.recordFailure(stagedAsset.asset, error);
      this.destination.clearCache();
      this.consecutiveFailureCount += 1;
      if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) throw error;
    }
  }

  private recordSuccess({ capturedAt }: StagedAsset): void {
    const { configStore } = this.stores;
    if (capturedAt > (configStore.getState().lastAssetDate ?? ''))
      configStore.setState({ lastAssetDate: capturedAt });
    this.reportProgress('uploaded');
  }

  /** Throws when the run was stopped, which is not a failure of `asset`. */
  private async recordFailure(asset: PhotoAsset, error: unknown): Promise<void> {
    const { database, platform } = this.session;
    if (this.signal.aborted || isSessionError(error)) throw createCancelledError();
    await markAssetFailed(database, asset.id, getUserMessage(error), platform.clock.getTime());
    this.reportProgress('failed');
  }

  /** Adjusts the counts in memory, because a recount takes time in proportion to the library. */
  private reportProgress(status: 'uploaded' | 'failed'): void {
    this.estimator.recordCompletion();
    this.stores.stateStore.setState(({ counts }) => {
      const pending = Math.max(0, counts.pending - 1);
      return {
        counts: { ...counts, pending, [status]: counts[status] + 1 },
        remainingMs: this.estimator.estimateRemainingMs(pending),
      };
    });
  }
}

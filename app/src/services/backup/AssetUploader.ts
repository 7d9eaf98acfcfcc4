import { GIB } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import { createCancelledError, isSessionError } from '@/api/ApiError';
import {
  listPendingAssets,
  markAssetFailed,
  type PendingAsset,
} from '@/database/backupAssetRepository';
import type { PhotoAsset } from '@/platform/photoLibrary';
import { waitForAll } from '@/utils/async';
import { getUserMessage } from '@/utils/errors';
import { joinUri } from '@/utils/uris';
import type { SessionCore } from '../createSessionCore';
import type { ProgressReporter } from './ProgressReporter';
import { stageAssets, type StagedAsset } from './stageAssets';
import { UploadBatch, type UploadOptions } from './UploadBatch';

const BATCH_SIZE = 24;
/** Enough to fill the transfer queue's slots, with the next uploads ready behind them. */
const MAX_SUBMITTED_ASSETS = 8;
/** With less, only one batch is staged at a time. */
const MIN_FREE_BYTES_FOR_PREFETCH = 2 * GIB;
/** Stops a run in which every upload fails, as on a full server. The other assets stay pending. */
const MAX_CONSECUTIVE_FAILURES = 48;
const STAGING_FAILURE_MESSAGE =
  "Couldn't get the original. This phone may be out of space, or unable to download it from the cloud.";

/** Uploads pending assets in batches, and stages each batch while the previous one uploads. */
export class AssetUploader {
  private readonly stagingUri: string;
  private consecutiveFailureCount = 0;

  constructor(
    private readonly session: SessionCore,
    private readonly progress: ProgressReporter,
    private readonly options: UploadOptions,
  ) {
    this.stagingUri = joinUri(session.directories.staging, 'photos');
  }

  /** After `timeoutMs` it stages no further batch, and finishes those that are staged. */
  async uploadBatches(timeoutMs: number): Promise<'finished' | 'timedOut'> {
    const { clock, fileSystem } = this.session.platform;
    const deadlineMs = clock.getTime() + timeoutMs;
    let stagedAssets: StagedAsset[] = [];
    try {
      for (;;) {
        const hasTimedOut = clock.getTime() > deadlineMs;
        const nextAssets = hasTimedOut ? [] : await this.listNextAssets(stagedAssets);
        if (nextAssets.length + stagedAssets.length === 0)
          return hasTimedOut ? 'timedOut' : 'finished';

        this.progress.reportCurrentAsset(stagedAssets[0]?.asset ?? nextAssets[0]);
        const staging = this.stageBatch(nextAssets, stagedAssets.length > 0);
        await waitForAll<unknown>([staging, this.uploadBatch(stagedAssets)]);
        stagedAssets = await staging;
      }
    } finally {
      await fileSystem.deleteDirectory(this.stagingUri);
    }
  }

  private async listNextAssets(stagedAssets: StagedAsset[]): Promise<PendingAsset[]> {
    const { database, platform } = this.session;
    const stagedIds = new Set(stagedAssets.map(({ asset }) => asset.id));
    const freeBytes = await platform.fileSystem.getFreeBytes();
    if (stagedIds.size > 0 && freeBytes < MIN_FREE_BYTES_FOR_PREFETCH) return [];
    const assets = await listPendingAssets(database, stagedIds.size + BATCH_SIZE);
    return assets.filter((asset) => !stagedIds.has(asset.id)).slice(0, BATCH_SIZE);
  }

  private async stageBatch(assets: PendingAsset[], isPrefetch: boolean): Promise<StagedAsset[]> {
    try {
      return await stageAssets(this.session, assets, this.stagingUri, this.options.signal);
    } catch {
      // A prefetch competes for space, so its first asset gets another attempt.
      if (assets[0] && !isPrefetch) await this.recordFailure(assets[0], STAGING_FAILURE_MESSAGE);
      return [];
    }
  }

  private async uploadBatch(stagedAssets: StagedAsset[]): Promise<void> {
    const batch = new UploadBatch(this.session, this.options);
    await batch.findKnownContents(stagedAssets);

    const unfinishedAssets = new Set(stagedAssets.map(({ asset }) => asset));
    const runLimited = pLimit(MAX_SUBMITTED_ASSETS);
    await waitForAll(
      stagedAssets.map(async (stagedAsset) => {
        await runLimited(() => this.uploadAsset(batch, stagedAsset));
        await this.session.platform.fileSystem.deleteDirectory(stagedAsset.directoryUri);
        unfinishedAssets.delete(stagedAsset.asset);
        this.progress.reportCurrentAsset([...unfinishedAssets][0]);
      }),
    );
  }

  private async uploadAsset(batch: UploadBatch, stagedAsset: StagedAsset): Promise<void> {
    if (this.options.signal.aborted) throw createCancelledError();
    try {
      await batch.uploadAsset(stagedAsset);
      this.consecutiveFailureCount = 0;
      this.progress.reportSuccess(stagedAsset.capturedAt);
    } catch (error) {
      if (isSessionError(error)) throw error;
      await this.recordFailure(stagedAsset.asset, getUserMessage(error));
      this.options.destination.clearCache();
      this.consecutiveFailureCount += 1;
      if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) throw error;
    }
  }

  /** Throws when the run was stopped, which is not a failure of `asset`. */
  private async recordFailure(asset: PhotoAsset, message: string): Promise<void> {
    const { database, platform } = this.session;
    if (this.options.signal.aborted) throw createCancelledError();
    await markAssetFailed(database, asset.id, message, platform.clock.getTime());
    this.progress.reportFailure();
  }
}

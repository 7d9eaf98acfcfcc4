import { toLocalFileName } from '@hayloft/contract/names';
import type { UploadMetadata } from '@hayloft/contract/uploads';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createCancelledError } from '@/api/ApiError';
import { raceWithAbort } from '@/api/raceWithAbort';
import { terminateUpload } from '@/api/uploads';
import {
  deleteTransfer,
  isUnsentUpload,
  listTransfers,
  saveTransfer,
  type RemoteContent,
  type Transfer,
} from '@/database/transferRepository';
import type { PickedFile } from '@/platform/files';
import { getUserMessage, logError } from '@/utils/errors';
import { toTimestamp } from '@/utils/timestamps';
import { joinUri } from '@/utils/uris';
import type { SessionCore } from '../createSessionCore';
import { ProportionalThrottle, RENDER_INTERVAL_MS_PER_ITEM } from '../ProportionalThrottle';
import type { TransferOptions } from './TransferQueue';

/** A new file in `parentId` or, with the other fields, a new version of a file. */
export type UploadTarget = Pick<UploadMetadata, 'parentId'> &
  Partial<Pick<UploadMetadata, 'fileId' | 'baseRevision' | 'name'>>;

/** The persistent list of the uploads and downloads that the user started. */
export class UserTransfers {
  /** Oldest first. While a long list changes rapidly, it is updated at intervals. */
  readonly store = createStore<{ transfers: Transfer[] }>(() => ({ transfers: [] }));
  private readonly transfersById = new Map<string, Transfer>();
  private readonly storeThrottle: ProportionalThrottle;
  private readonly activeRuns = new Map<
    string,
    { controller: AbortController; completion: Promise<void> }
  >();
  private readonly limitHashing = pLimit(2);

  constructor(private readonly session: SessionCore) {
    const { clock } = session.platform;
    this.storeThrottle = new ProportionalThrottle(clock, RENDER_INTERVAL_MS_PER_ITEM, () =>
      this.store.setState({ transfers: this.getTransfers() }),
    );
  }

  async start(): Promise<void> {
    const transfers = await listTransfers(this.session.database);
    for (const transfer of transfers) this.transfersById.set(transfer.id, transfer);
    this.updateStore();
    await this.deleteOrphanedFiles().catch(logError);
    this.session.lifetime.addCleanup(() => {
      for (const { controller } of this.activeRuns.values()) controller.abort();
      return this.waitUntilIdle();
    });
    this.session.backgroundWork.addJob((signal) => this.runInBackground(signal));
    for (const transfer of transfers) {
      if (transfer.status === 'pending') this.startTransfer(transfer, true);
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([...this.activeRuns.values()].map((run) => run.completion));
    this.storeThrottle.flushCall();
  }

  /** Takes ownership of `file`, and keeps it in the document directory until the server has it. */
  async addUpload(file: PickedFile, target: UploadTarget): Promise<void> {
    const { fileSystem, createUuid } = this.session.platform;
    const id = createUuid();
    const sourceUri = this.getUploadUri(id);
    await fileSystem.moveFile(file.uri, sourceUri);

    const metadata: UploadMetadata = {
      fileId: createUuid(),
      revision: id,
      name: file.name,
      modifiedAt: toTimestamp(file.modifiedAtMs),
      ...target,
    };
    const sizeBytes = (await fileSystem.getFileSize(sourceUri)) ?? 0;
    try {
      await this.addTransfer(id, { direction: 'upload', name: metadata.name, sizeBytes, metadata });
    } catch (error) {
      // The caller can repeat the call with the same `file`.
      await fileSystem.moveFile(sourceUri, file.uri);
      throw error;
    }
  }

  /** Returns the id of the transfer, which is shared by all requests for the same content. */
  async addDownload(content: RemoteContent): Promise<string> {
    const existingTransfer = this.getTransfers().find(
      ({ request }) =>
        request.direction === 'download' &&
        request.revision === content.revision &&
        request.name === content.name,
    );
    if (!existingTransfer) {
      const id = this.session.platform.createUuid();
      await this.addTransfer(id, { direction: 'download', ...content });
      return id;
    }

    const sizeBytes = await this.session.platform.fileSystem.getFileSize(
      this.getDownloadUri(existingTransfer),
    );
    if (sizeBytes === null) await this.retryTransfer(existingTransfer);
    return existingTransfer.id;
  }

  getDownloadUri({ id, request }: Transfer): string {
    return joinUri(this.session.directories.downloads, id, toLocalFileName(request.name));
  }

  async retryTransfer(transfer: Transfer): Promise<void> {
    await this.putTransfer({ ...transfer, status: 'pending', error: null });
    this.startTransfer(transfer, true);
  }

  /** Cancels the transfer if it is pending, and deletes the app's own copy of the file. */
  async removeTransfer({ id, request, status }: Transfer): Promise<void> {
    const { api, database, directories, platform } = this.session;
    const run = this.activeRuns.get(id);
    run?.controller.abort();
    await run?.completion;

    await deleteTransfer(database, id);
    this.transfersById.delete(id);
    this.updateStore();
    if (request.direction === 'download') {
      await platform.fileSystem.deleteDirectory(joinUri(directories.downloads, id));
      return;
    }
    await platform.fileSystem.deleteFile(this.getUploadUri(id));
    // The server expires the partial upload by itself if this request fails.
    if (status !== 'done') void Promise.allSettled([terminateUpload(api, id)]);
  }

  async removeFinishedTransfers(): Promise<void> {
    for (const transfer of this.getTransfers()) {
      if (transfer.status === 'done') await this.removeTransfer(transfer);
    }
  }

  /** The app can end between a change to an upload's file and the change to its row. */
  private async deleteOrphanedFiles(): Promise<void> {
    const { directories, platform } = this.session;
    for (const transferId of await platform.fileSystem.listNames(directories.uploads)) {
      const transfer = this.transfersById.get(transferId);
      if (!transfer || !isUnsentUpload(transfer))
        await platform.fileSystem.deleteFile(this.getUploadUri(transferId));
    }
  }

  /** The transfers run by themselves. This keeps the background task alive for them. */
  private async runInBackground(signal: AbortSignal): Promise<void> {
    if (this.session.connection.isOnline)
      await Promise.allSettled([raceWithAbort(this.waitUntilIdle(), signal)]);
  }

  private async addTransfer(id: string, request: Transfer['request']): Promise<void> {
    const transfer: Transfer = { id, request, status: 'pending', error: null };
    await this.putTransfer(transfer);
    this.startTransfer(transfer, false);
  }

  private startTransfer(transfer: Transfer, isResumed: boolean): void {
    if (this.activeRuns.has(transfer.id)) return;
    const controller = new AbortController();
    const completion = this.runTransfer(transfer, isResumed, controller.signal)
      .catch(logError)
      .finally(() => this.activeRuns.delete(transfer.id));
    this.activeRuns.set(transfer.id, { controller, completion });
  }

  private async runTransfer(
    transfer: Transfer,
    isResumed: boolean,
    signal: AbortSignal,
  ): Promise<void> {
    const { transferQueue, platform, lifetime } = this.session;
    const { id, request } = transfer;
    const options = { id, origin: 'user', signal } as const;
    const sourceUri = this.getUploadUri(id);
    try {
      if (request.direction === 'upload') {
        const sha256 = await this.computeSha256(sourceUri, signal);
        const metadata = { ...request.metadata, sha256 };
        await transferQueue.uploadFile(
          { sourceUri, sizeBytes: request.sizeBytes, metadata, isResumed },
          options,
        );
      } else {
        await this.copyOrDownload(request, this.getDownloadUri(transfer), options);
      }
    } catch (error) {
      if (signal.aborted || lifetime.signal.aborted) return;
      await this.putTransfer({ ...transfer, status: 'failed', error: getUserMessage(error) });
      return;
    }
    await this.putTransfer({ ...transfer, status: 'done', error: null });
    if (request.direction === 'upload') await platform.fileSystem.deleteFile(sourceUri);
  }

  /** A cancellation waits neither for this hash nor for those that are queued before it. */
  private computeSha256(uri: string, signal: AbortSignal): Promise<string> {
    const hashing = this.limitHashing(() => {
      if (signal.aborted) throw createCancelledError();
      return this.session.platform.fileSystem.computeSha256(uri);
    });
    return raceWithAbort(hashing, signal);
  }

  /** Other apps get a duplicate of an offline copy, so that they cannot change the copy itself. */
  private async copyOrDownload(
    content: RemoteContent,
    destinationUri: string,
    options: TransferOptions,
  ): Promise<void> {
    const { offlineIndex, transferQueue, directories, platform } = this.session;
    const copy = offlineIndex.getCopy(content.fileId);
    if (copy?.revision === content.revision) {
      await platform.fileSystem.createDirectory(joinUri(directories.downloads, options.id));
      await platform.fileSystem.copyFile(copy.localPath, destinationUri);
    } else {
      await transferQueue.downloadFile({ content, destinationUri }, options);
    }
  }

  private async putTransfer(transfer: Transfer): Promise<void> {
    await saveTransfer(this.session.database, transfer);
    this.transfersById.set(transfer.id, transfer);
    this.updateStore();
  }

  private updateStore(): void {
    this.storeThrottle.requestCall(this.transfersById.size);
  }

  private getTransfers(): Transfer[] {
    return [...this.transfersById.values()];
  }

  private getUploadUri(transferId: string): string {
    return joinUri(this.session.directories.uploads, transferId);
  }
}

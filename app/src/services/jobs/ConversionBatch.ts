import type { FileEntry } from '@hayloft/contract/entries';
import type { ConversionJob, JobStatus } from '@hayloft/contract/jobs';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { fetchEntries } from '@/api/entries';
import { fetchConversionJob, requestConversion } from '@/api/jobs';
import { getUserMessage, logError } from '@/utils/errors';
import type { SessionCore } from '../createSessionCore';
import { pollJob } from './pollJob';

export interface ConversionItem {
  source: FileEntry;
  status: JobStatus | 'idle';
  error: string | null;
  warning: string | null;
  /** Changes only when the job ends, so that Retry after a lost reply makes no second copy. */
  idempotencyKey: string;
}

/** The conversion of one file or a selection. The server finishes its jobs without the app. */
export class ConversionBatch {
  readonly store: StoreApi<{ items: ConversionItem[] }>;
  private readonly limitRequests = pLimit(1);
  /** The server converts in order, so only the oldest unfinished job is polled. */
  private readonly limitPolling = pLimit(1);

  constructor(
    private readonly session: Pick<SessionCore, 'api' | 'catalog' | 'lifetime' | 'platform'>,
    sources: FileEntry[],
  ) {
    const items = sources.map((source): ConversionItem => ({
      source,
      status: 'idle',
      error: null,
      warning: null,
      idempotencyKey: session.platform.createUuid(),
    }));
    this.store = createStore(() => ({ items }));
  }

  /** Converts the items that are idle or failed, and resolves when each is done or failed. */
  async convertRemaining(): Promise<void> {
    const items = this.store
      .getState()
      .items.filter(({ status }) => status === 'idle' || status === 'failed');
    this.updateItems(items, { status: 'queued', error: null });
    await Promise.all(items.map((item) => this.convertItem(item)));
  }

  private async convertItem(item: ConversionItem): Promise<void> {
    const { api, platform } = this.session;
    try {
      const { id: jobId } = await this.limitRequests(() =>
        requestConversion(api, item.source.id, item.idempotencyKey),
      );
      const { status, error, warning, resultFileId } = await this.limitPolling(() =>
        this.waitForJob(item, jobId),
      );
      if (resultFileId) await this.addToCatalog(resultFileId).catch(logError);
      this.updateItems([item], { status, error, warning, idempotencyKey: platform.createUuid() });
    } catch (error) {
      this.updateItems([item], { status: 'failed', error: getUserMessage(error) });
    }
  }

  private waitForJob(item: ConversionItem, jobId: string): Promise<ConversionJob> {
    const { api, platform, lifetime } = this.session;
    return pollJob({
      clock: platform.clock,
      signal: lifetime.signal,
      fetchJob: () => fetchConversionJob(api, jobId),
      onProgress: ({ status }) => this.updateItems([item], { status }),
    });
  }

  private async addToCatalog(fileId: string): Promise<void> {
    const { api, catalog } = this.session;
    await catalog.applyChange({ updatedEntries: await fetchEntries(api, [fileId]) });
  }

  private updateItems(targets: ConversionItem[], changes: Partial<ConversionItem>): void {
    const sourceIds = new Set(targets.map((item) => item.source.id));
    this.store.setState(({ items }) => ({
      items: items.map((item) => (sourceIds.has(item.source.id) ? { ...item, ...changes } : item)),
    }));
  }
}

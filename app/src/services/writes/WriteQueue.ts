import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { isConnectionError, isRefusal, isSessionError } from '@/api/ApiError';
import { JsonCollection } from '@/database/JsonCollection';
import type { JsonStorage } from '@/database/JsonStorage';
import type { Platform } from '@/platform/Platform';
import type { ToastStore } from '@/stores/toastStore';
import { getBackoffDelayMs } from '@/utils/async';
import { getUserMessage, logError } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import type { ConnectionMonitor } from '../ConnectionMonitor';
import type { Lifetime } from '../Lifetime';
import type { WriteContext } from './OperationHandler';
import { getOperationHandler, type WriteOperation } from './operations';

const MAX_SERVER_ERRORS = 3;

export interface QueuedWrite {
  /** Also the request's Idempotency-Key. */
  id: string;
  sequence: number;
  operation: WriteOperation;
  /**
   * A `failed` write met repeated server errors, and blocks the queue until it is retried or
   * discarded. A `refused` write has no effect, and stays only so the user can read `error`.
   */
  status: 'pending' | 'failed' | 'refused';
  error: string | null;
}

interface WriteQueueOptions {
  platform: Pick<Platform, 'clock' | 'createUuid'>;
  storage: JsonStorage;
  connection: ConnectionMonitor;
  toastStore: ToastStore;
  lifetime: Lifetime;
  context: WriteContext;
}

export function selectOperations(writes: QueuedWrite[]): WriteOperation[] {
  return writes.filter((write) => write.status !== 'refused').map((write) => write.operation);
}

/** Persists writes and sends them to the server, one at a time and in order. */
export class WriteQueue {
  readonly store = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));
  private readonly storedWrites: JsonCollection<QueuedWrite>;
  private readonly runExclusively = pLimit(1);
  private lastSequence = 0;
  private serverErrorCount = 0;
  private readonly retryTimer: Timer;

  constructor(private readonly options: WriteQueueOptions) {
    this.retryTimer = new Timer(options.platform.clock);
    this.storedWrites = new JsonCollection(options.storage, 'writes');
  }

  async start(): Promise<void> {
    const { connection, lifetime } = this.options;
    this.setWrites(await this.storedWrites.loadItems());
    this.lastSequence = this.getWrites().at(-1)?.sequence ?? 0;

    lifetime.addCleanup(connection.onReconnect(() => void this.sendWrites()));
    lifetime.addCleanup(() => this.runExclusively(() => this.retryTimer.cancelCallback()));
    void this.sendWrites();
  }

  /** Returns the operations that the server has neither confirmed nor refused, in order. */
  getOperations(): WriteOperation[] {
    return selectOperations(this.getWrites());
  }

  /** True while the server does not have `entryId` because a queued write creates or restores it. */
  isCreationPending(entryId: string): boolean {
    return this.getOperations().some(
      (operation) =>
        (operation.type === 'createFolder' && operation.folder.id === entryId) ||
        (operation.type === 'restore' && operation.entries.some(({ id }) => id === entryId)),
    );
  }

  /** Resolves once `operation` is persisted, and not when it is sent. */
  async enqueueWrite(operation: WriteOperation): Promise<void> {
    this.lastSequence += 1;
    await this.saveWrite({
      id: this.options.platform.createUuid(),
      sequence: this.lastSequence,
      operation,
      status: 'pending',
      error: null,
    });
    void this.sendWrites();
  }

  async retryWrite(write: QueuedWrite): Promise<void> {
    await this.saveWrite({ ...write, status: 'pending', error: null });
    void this.sendWrites();
  }

  async discardWrite(write: QueuedWrite): Promise<void> {
    await this.removeWrite(write);
    void this.sendWrites();
  }

  /** Resolves when the queue is empty or cannot continue for now. */
  sendWrites(): Promise<void> {
    return this.runExclusively(async () => {
      for (let write = this.findSendableWrite(); write; write = this.findSendableWrite())
        await this.sendWrite(write);
    }).catch(logError);
  }

  private findSendableWrite(): QueuedWrite | undefined {
    const { connection, lifetime } = this.options;
    if (!connection.isOnline || lifetime.signal.aborted || this.retryTimer.isPending)
      return undefined;
    const firstWrite = this.getWrites().find((write) => write.status !== 'refused');
    return firstWrite?.status === 'pending' ? firstWrite : undefined;
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { context } = this.options;
    try {
      await getOperationHandler(write.operation).sendRequest(write.operation, context, write.id);
    } catch (error) {
      await this.handleFailure(write, error);
      return;
    }
    this.serverErrorCount = 0;
    await context.catalog.flushCache();
    await this.removeWrite(write);
  }

  private async handleFailure(write: QueuedWrite, error: unknown): Promise<void> {
    const { connection, lifetime, toastStore } = this.options;
    const isOutage = isConnectionError(error) && !connection.isOnline;
    // The write stays pending until the connection returns or the account signs in again.
    if (isOutage || isSessionError(error) || lifetime.signal.aborted) return;

    this.serverErrorCount += 1;
    if (!isRefusal(error) && this.serverErrorCount < MAX_SERVER_ERRORS) {
      const delayMs = getBackoffDelayMs(this.serverErrorCount);
      this.retryTimer.scheduleCallback(delayMs, () => void this.sendWrites());
      return;
    }

    this.serverErrorCount = 0;
    const message = getUserMessage(error);
    await this.saveWrite({
      ...write,
      status: isRefusal(error) ? 'refused' : 'failed',
      error: message,
    });
    toastStore.setState({ toast: { message } });
  }

  private async saveWrite(write: QueuedWrite): Promise<void> {
    await this.storedWrites.saveItem(write);
    this.setWrites([...this.getWrites().filter(({ id }) => id !== write.id), write]);
  }

  private async removeWrite(write: QueuedWrite): Promise<void> {
    await this.storedWrites.removeItem(write.id);
    this.setWrites(this.getWrites().filter(({ id }) => id !== write.id));
  }

  private getWrites(): QueuedWrite[] {
    return this.store.getState().writes;
  }

  private setWrites(writes: QueuedWrite[]): void {
    this.store.setState({ writes: writes.sort((left, right) => left.sequence - right.sequence) });
  }
}

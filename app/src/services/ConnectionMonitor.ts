import { createStore } from 'zustand/vanilla';
import type { ApiRequest } from '@/api/ApiClient';
import { isConnectionError, type ApiError } from '@/api/ApiError';
import type { NetworkType, Unsubscribe } from '@/platform/device';
import type { Platform } from '@/platform/Platform';
import { getBackoffDelayMs } from '@/utils/async';
import { Emitter } from '@/utils/Emitter';
import { hasErrorCode } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import type { Lifetime } from './Lifetime';

const MAX_RETRY_DELAY_MS = 15 * 60_000;

export interface ConnectionState {
  networkType: NetworkType;
  /** False without a network, and while the server does not answer. */
  isOnline: boolean;
  /** The cause of the last failed request, while the server does not answer. */
  errorMessage: string | null;
}

/**
 * Tracks whether the server can be reached, and probes it with backoff while it cannot. A route
 * that fails while the probe succeeds, as when a proxy blocks it, leaves the app online.
 */
export class ConnectionMonitor {
  readonly store = createStore<ConnectionState>(() => ({
    networkType: 'none',
    isOnline: false,
    errorMessage: null,
  }));
  /** By route, the connection errors while online since that route's last response. */
  private readonly failureCounts = new Map<string, number>();
  private readonly retries = new Emitter<null>();
  private readonly retryTimer: Timer;
  private retryDelayMs = 0;
  private readonly probeTimer: Timer;
  private probeCount = 0;

  constructor(
    private readonly platform: Pick<Platform, 'network' | 'lifecycle' | 'clock'>,
    private readonly lifetime: Lifetime,
    /** Sends a request whose outcome does not reach `reportOutcome`. */
    private readonly sendProbe: () => Promise<unknown>,
  ) {
    this.probeTimer = new Timer(platform.clock);
    this.retryTimer = new Timer(platform.clock);
  }

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  async start(): Promise<void> {
    const { network, lifecycle } = this.platform;
    const networkType = await network.getType();
    this.store.setState({ networkType, isOnline: networkType !== 'none' });

    this.lifetime.addCleanup(network.subscribe((type) => this.handleNetworkChange(type)));
    this.lifetime.addCleanup(
      lifecycle.subscribe((state) => {
        if (state === 'active' && !this.isOnline) void this.checkConnection();
      }),
    );
    this.lifetime.addCleanup(() => this.probeTimer.cancelCallback());
    this.lifetime.addCleanup(() => this.retryTimer.cancelCallback());
  }

  /** Probes the server now, and returns whether it answered. */
  async checkConnection(): Promise<boolean> {
    try {
      await this.sendProbe();
      this.markOnline();
    } catch (error) {
      if (isConnectionError(error)) this.markOffline(error.message);
      else if (!hasErrorCode(error, 'cancelled')) this.markOnline();
    }
    return this.isOnline;
  }

  /**
   * Calls `listener` when it should repeat a request that had a connection error: when the app is
   * online again or, if it stayed online, after a backoff.
   */
  onReconnect(listener: () => void): Unsubscribe {
    const unsubscribeFromRetries = this.retries.subscribe(() => listener());
    const unsubscribeFromStore = this.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) listener();
    });
    return () => {
      unsubscribeFromRetries();
      unsubscribeFromStore();
    };
  }

  /** Receives the error of an API request, or null. Resolves when `isOnline` accounts for it. */
  async reportOutcome(error: unknown, { method = 'GET', path }: ApiRequest): Promise<void> {
    if (hasErrorCode(error, 'cancelled') || this.lifetime.signal.aborted) return;
    const route = `${method} ${path}`;
    if (isConnectionError(error)) return this.handleFailure(route, error);
    this.failureCounts.delete(route);
    this.markOnline();
  }

  private async handleFailure(route: string, { message, status }: ApiError): Promise<void> {
    if (!this.isOnline) return this.markOffline(message);
    const failureCount = (this.failureCounts.get(route) ?? 0) + 1;
    this.failureCounts.set(route, failureCount);
    // No response is usually an outage, in which a probe could add a second timeout.
    if (status === 0 && failureCount === 1) this.markOffline(message);
    else if (await this.checkConnection()) this.scheduleRetry(failureCount);
  }

  private scheduleRetry(failureCount: number): void {
    if (this.lifetime.signal.aborted) return;
    const delayMs = getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS);
    // The long backoff of a blocked route must not delay the retry of another route.
    if (this.retryTimer.isPending && this.retryDelayMs <= delayMs) return;
    this.retryDelayMs = delayMs;
    this.retryTimer.scheduleCallback(delayMs, () => this.retries.emitEvent(null));
  }

  private markOnline(): void {
    if (this.isOnline || this.store.getState().networkType === 'none') return;
    this.probeCount = 0;
    this.probeTimer.cancelCallback();
    this.store.setState({ isOnline: true, errorMessage: null });
  }

  private markOffline(errorMessage: string): void {
    this.retryTimer.cancelCallback();
    this.store.setState({ isOnline: false, errorMessage });
    if (this.store.getState().networkType === 'none' || this.probeTimer.isPending) return;
    this.probeCount += 1;
    this.probeTimer.scheduleCallback(
      getBackoffDelayMs(this.probeCount),
      () => void this.checkConnection(),
    );
  }

  private handleNetworkChange(networkType: NetworkType): void {
    if (networkType === 'none') {
      this.store.setState({ networkType, isOnline: false, errorMessage: null });
      return;
    }
    this.store.setState({ networkType });
    if (!this.isOnline) void this.checkConnection();
  }
}

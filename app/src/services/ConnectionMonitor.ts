import { createStore } from 'zustand/vanilla';
import { isConnectionError } from '@/api/ApiError';
import type { NetworkType, Unsubscribe } from '@/platform/device';
import type { Platform } from '@/platform/Platform';
import { getBackoffDelayMs } from '@/utils/async';
import { hasErrorCode } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import type { Lifetime } from './Lifetime';

export interface ConnectionState {
  networkType: NetworkType;
  /** False without a network, and while the server does not answer. */
  isOnline: boolean;
  /** The cause of the last failed request, while the server does not answer. */
  errorMessage: string | null;
}

/** Tracks whether the server can be reached, and probes it with backoff while it cannot. */
export class ConnectionMonitor {
  readonly store = createStore<ConnectionState>(() => ({
    networkType: 'none',
    isOnline: false,
    errorMessage: null,
  }));
  private failureCount = 0;
  private readonly probeTimer: Timer;

  constructor(
    private readonly platform: Pick<Platform, 'network' | 'lifecycle' | 'clock'>,
    private readonly lifetime: Lifetime,
    /** Sends a request whose outcome reaches `reportOutcome`. */
    private readonly sendProbe: () => Promise<unknown>,
  ) {
    this.probeTimer = new Timer(platform.clock);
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
  }

  /** Probes the server now, and returns whether it answered. */
  async checkConnection(): Promise<boolean> {
    await Promise.allSettled([this.sendProbe()]);
    return this.isOnline;
  }

  onReconnect(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) listener();
    });
  }

  /** Receives the error of an API request, or null for a successful one. */
  reportOutcome(error: unknown): void {
    if (hasErrorCode(error, 'cancelled') || this.lifetime.signal.aborted) return;
    if (isConnectionError(error)) {
      this.store.setState({ isOnline: false, errorMessage: error.message });
      this.scheduleProbe();
    } else if (!this.isOnline && this.store.getState().networkType !== 'none') {
      this.failureCount = 0;
      this.store.setState({ isOnline: true, errorMessage: null });
    }
  }

  private handleNetworkChange(networkType: NetworkType): void {
    if (networkType === 'none') {
      this.store.setState({ networkType, isOnline: false, errorMessage: null });
      return;
    }
    this.store.setState({ networkType });
    if (!this.isOnline) void this.checkConnection();
  }

  private scheduleProbe(): void {
    if (this.probeTimer.isPending || this.store.getState().networkType === 'none') return;
    this.failureCount += 1;
    this.probeTimer.scheduleCallback(getBackoffDelayMs(this.failureCount), () => {
      if (!this.isOnline) void this.checkConnection();
    });
  }
}

import { createStore } from 'zustand/vanilla';
import type { ApiRequest } from '@/api/ApiClient';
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
  /** Keyed by route, so that a successful probe does not reset the backoff of a blocked route. */
  private readonly failureCounts = new Map<string, number>();
  /**
   * A route that has taken the app offline again. Until the next probe, the success of another
   * route does not reconnect, because each reconnection would repeat both requests at once.
   */
  private blockedRoute: string | null = null;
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
    this.blockedRoute = null;
    await Promise.allSettled([this.sendProbe()]);
    return this.isOnline;
  }

  onReconnect(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) listener();
    });
  }

  /** Receives the error of an API request, or null for a successful one. */
  reportOutcome(error: unknown, { method = 'GET', path }: ApiRequest): void {
    if (hasErrorCode(error, 'cancelled') || this.lifetime.signal.aborted) return;
    const route = `${method} ${path}`;
    if (isConnectionError(error)) this.handleFailure(route, error.message);
    else this.handleResponse(route);
  }

  private handleResponse(route: string): void {
    this.failureCounts.delete(route);
    if (route === this.blockedRoute) this.blockedRoute = null;
    if (!this.isOnline && !this.blockedRoute && this.store.getState().networkType !== 'none')
      this.store.setState({ isOnline: true, errorMessage: null });
  }

  private handleFailure(route: string, errorMessage: string): void {
    const { isOnline: wasOnline, networkType } = this.store.getState();
    this.store.setState({ isOnline: false, errorMessage });
    if (networkType === 'none' || (!wasOnline && this.probeTimer.isPending)) return;

    const failureCount = (this.failureCounts.get(route) ?? 0) + 1;
    this.failureCounts.set(route, failureCount);
    if (wasOnline && failureCount > 1) this.blockedRoute = route;
    this.probeTimer.scheduleCallback(getBackoffDelayMs(failureCount), () => {
      if (!this.isOnline) void this.checkConnection();
    });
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

import {
  HEARTBEAT_INTERVAL_MS,
  SESSION_ENDED_CLOSE_CODE,
  socketEventSchema,
  type SocketEvent,
} from '@hayloft/contract/events';
import type { ClientSocket } from '@/platform/webSocket';
import { API_TIMEOUT_MS } from '@/api/ApiClient';
import { getBackoffDelayMs } from '@/utils/async';
import { Emitter } from '@/utils/Emitter';
import { Timer } from '@/utils/Timer';
import type { SessionCore } from '../createSessionCore';

const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + API_TIMEOUT_MS;

/** Holds the WebSocket to the server's `/events`, and reconnects with backoff. */
export class EventSocket extends Emitter<SocketEvent | { type: 'session_ended' }> {
  private socket: ClientSocket | null = null;
  private failureCount = 0;
  /** Holds the idle timeout of `socket` or, without a socket, the next connection attempt. */
  private readonly timer: Timer;

  constructor(
    private readonly session: Pick<SessionCore, 'platform' | 'api' | 'connection' | 'lifetime'>,
  ) {
    super();
    this.timer = new Timer(session.platform.clock);
  }

  start(): void {
    const { platform, connection, lifetime } = this.session;
    lifetime.addCleanup(() => this.closeSocket());
    // A socket can disconnect without a close event when the network changes or the app is suspended.
    lifetime.addCleanup(
      connection.store.subscribe((state, previousState) => {
        const hasReconnected = state.isOnline && !previousState.isOnline;
        if (hasReconnected || state.networkType !== previousState.networkType) this.openSocket();
      }),
    );
    lifetime.addCleanup(
      platform.lifecycle.subscribe((state) => {
        if (state === 'active') this.openSocket();
      }),
    );
    this.openSocket();
  }

  private openSocket(): void {
    const { platform, api, connection, lifetime } = this.session;
    this.closeSocket();
    if (lifetime.signal.aborted || connection.store.getState().networkType === 'none') return;

    const url = api.getUrl('/events').replace(/^http/, 'ws');
    const socket = platform.openWebSocket(url, api.getAuthHeaders());
    this.socket = socket;
    this.timer.scheduleCallback(API_TIMEOUT_MS, () => this.scheduleReconnect());
    socket.addEventListener('message', ({ data }) => {
      if (socket === this.socket) this.handleMessage(String(data));
      // Android ignores `close` while a socket is connecting, so an abandoned one can still open.
      else socket.close();
    });
    socket.addEventListener('error', () => {
      if (socket === this.socket) this.scheduleReconnect();
    });
    socket.addEventListener('close', ({ code }) => {
      if (socket !== this.socket) return;
      this.scheduleReconnect();
      if (code === SESSION_ENDED_CLOSE_CODE) this.emitEvent({ type: 'session_ended' });
    });
  }

  private handleMessage(message: string): void {
    this.failureCount = 0;
    this.timer.scheduleCallback(IDLE_TIMEOUT_MS, () => this.scheduleReconnect());
    const event = parseEvent(message);
    if (event) this.emitEvent(event);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.failureCount += 1;
    this.timer.scheduleCallback(getBackoffDelayMs(this.failureCount), () => this.openSocket());
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    this.timer.cancelCallback();
    socket?.close();
  }
}

/** Returns null for a message that this version does not understand. */
function parseEvent(message: string): SocketEvent | null {
  try {
    return socketEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

import pg from 'pg';
import type { Logger } from 'pino';
import { EVENT_CHANNEL, type ServerEvent } from './publish';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 30_000;

interface ChannelListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onEvent(event: ServerEvent): void;
  /** Called when listening resumes. The events published since the interruption are lost. */
  onReconnect(): void;
}

/** Holds one PostgreSQL connection that listens on EVENT_CHANNEL, and replaces it when it fails. */
export class ChannelListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly options: ChannelListenerOptions) {}

  async startListening(): Promise<void> {
    const { databaseUrl, logger, onEvent } = this.options;
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: EVENT_CHANNEL,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as ServerEvent));
    client.on('error', (error) => {
      logger.warn(`PostgreSQL event connection failed: ${error.message}`);
      if (client === this.client) this.scheduleReconnect();
    });
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  async stopListening(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped || !this.client) return;
    void this.client.end();
    this.client = undefined;
    this.reconnectTimer = setTimeout(() => {
      this.startListening().then(this.options.onReconnect, () => this.scheduleReconnect());
    }, RECONNECT_DELAY_MS);
  }
}

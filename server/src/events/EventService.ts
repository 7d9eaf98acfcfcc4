import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, SESSION_ENDED_CLOSE_CODE } from '@hayloft/contract/events';
import { authenticateSessionId, type Session } from '../auth/service';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { listNotificationsByIds } from '../notifications/repository';
import { serializeNotification } from '../notifications/serialization';
import { listAudience } from '../shares/audienceRepository';
import { ChannelListener } from './ChannelListener';
import type { ServerEvent } from './publish';
import { sendToConnections, SocketRegistry, type Connection } from './SocketRegistry';

/** A bulk upload makes a client reload an open folder at most this often. */
const FOLDER_EVENT_INTERVAL_MS = 1000;

/** Delivers each published event to the sockets of the users who may see it. */
export class EventService {
  private readonly registry = new SocketRegistry();
  private readonly listener: ChannelListener;
  private readonly changedFolderIds = new Set<string>();
  private folderTimer: NodeJS.Timeout | undefined;
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: ServerContext) {
    this.listener = new ChannelListener({
      databaseUrl: context.config.databaseUrl,
      logger: context.logger,
      onEvent: (event) => this.runDelivery(this.deliverEvent(event)),
      onReconnect: () => this.runDelivery(this.announceReady(this.registry.listConnections())),
    });
  }

  async start(): Promise<void> {
    await this.listener.startListening();
    this.heartbeatTimer = setInterval(() => this.registry.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    await this.listener.stopListening();
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.folderTimer);
    this.terminateSockets();
  }

  addSocket(session: Session, socket: WebSocket): void {
    this.runDelivery(this.announceReady([this.registry.addSocket(session, socket)]));
  }

  /** Checks the sessions first, because a `sessions_ended` event may have been missed. */
  private async announceReady(connections: Connection[]): Promise<void> {
    await this.closeEndedSessions(connections);
    sendToConnections(connections, { type: 'ready' });
  }

  private async closeEndedSessions(connections: Connection[]): Promise<void> {
    for (const { session, socket } of connections) {
      await authenticateSessionId(this.context.database, session.id).catch((error: unknown) => {
        if (!(error instanceof RequestError)) throw error;
        socket.close(SESSION_ENDED_CLOSE_CODE);
      });
    }
  }

  private async deliverEvent(event: ServerEvent): Promise<void> {
    if (this.registry.isEmpty) return;
    switch (event.type) {
      case 'sessions_ended':
        return this.closeEndedSessions(this.registry.listConnections([event.userId]));
      case 'shares_changed':
      case 'notifications_changed':
        return this.registry.sendEvent(event.ids, { type: event.type });
      case 'notifications_added':
        return this.deliverNotifications(event.ids);
      case 'comments_changed':
        return this.deliverCommentChange(event.fileId);
      case 'folders_changed':
        for (const folderId of event.ids) this.changedFolderIds.add(folderId);
        if (!this.folderTimer) await this.deliverFolderChanges();
    }
  }

  private async deliverNotifications(notificationIds: string[]): Promise<void> {
    for (const row of await listNotificationsByIds(this.context.database, notificationIds)) {
      // The transaction that has just committed chose the recipients of a comment by their access.
      const notification = serializeNotification(row, { hasAccess: true });
      this.registry.sendEvent([row.recipient_id], { type: 'notification_added', notification });
    }
  }

  private async deliverCommentChange(fileId: string): Promise<void> {
    const audience = await listAudience(this.context.database, [fileId]);
    const userIds = audience.map(({ userId }) => userId);
    this.registry.sendEvent(userIds, { type: 'comments_changed', fileId });
  }

  private async deliverFolderChanges(): Promise<void> {
    const folderIds = [...this.changedFolderIds];
    this.changedFolderIds.clear();
    this.folderTimer = undefined;
    if (folderIds.length === 0) return;

    this.folderTimer = setTimeout(
      () => this.runDelivery(this.deliverFolderChanges()),
      FOLDER_EVENT_INTERVAL_MS,
    );
    for (const { userId, entryIds } of await listAudience(this.context.database, folderIds)) {
      this.registry.sendEvent([userId], { type: 'folders_changed', folderIds: entryIds });
    }
  }

  /** A failed delivery drops all sockets, so that their clients reconnect and catch up. */
  private runDelivery(delivery: Promise<void>): void {
    delivery.catch((error: unknown) => {
      this.context.logger.warn({ err: error }, 'Event delivery failed');
      this.terminateSockets();
    });
  }

  private terminateSockets(): void {
    for (const { socket } of this.registry.listConnections()) socket.terminate();
  }
}

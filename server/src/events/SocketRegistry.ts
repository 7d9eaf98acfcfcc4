import type { WebSocket } from '@fastify/websocket';
import type { SocketEvent } from '@hayloft/contract/events';
import type { Session } from '../auth/service';

export interface Connection {
  session: Session;
  socket: WebSocket;
  isAwaitingPong: boolean;
}

/** The open event sockets of this process. */
export class SocketRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  get isEmpty(): boolean {
    return this.connectionsByUserId.size === 0;
  }

  addSocket(session: Session, socket: WebSocket): Connection {
    const connection = { session, socket, isAwaitingPong: false };
    const connections = this.connectionsByUserId.get(session.userId) ?? new Set();
    this.connectionsByUserId.set(session.userId, connections.add(connection));
    socket.on('pong', () => {
      connection.isAwaitingPong = false;
    });
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByUserId.delete(session.userId);
    });
    return connection;
  }

  listConnections(userIds = [...this.connectionsByUserId.keys()]): Connection[] {
    return userIds.flatMap((userId) => [...(this.connectionsByUserId.get(userId) ?? [])]);
  }

  sendEvent(userIds: string[], event: SocketEvent): void {
    sendToConnections(this.listConnections(userIds), event);
  }

  /** Drops the sockets that ignored the previous ping, and pings the others. */
  sendHeartbeats(): void {
    const connections = this.listConnections();
    // The WebSocket API of a client does not report pings, so it gets a message as well.
    sendToConnections(connections, { type: 'heartbeat' });
    for (const connection of connections) {
      if (connection.isAwaitingPong) connection.socket.terminate();
      else connection.socket.ping();
      connection.isAwaitingPong = true;
    }
  }
}

export function sendToConnections(connections: Connection[], event: SocketEvent): void {
  const message = JSON.stringify(event);
  for (const { socket } of connections) socket.send(message);
}

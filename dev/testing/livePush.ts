import type { SocketEvent } from '@hayloft/contract/events';
import { WebSocket } from 'ws';
import type { Platform } from '@/platform/Platform';
import type { TestUser } from './TestUser';
import { waitUntil } from './waitUntil';

export interface TestSocket {
  socket: WebSocket;
  /** The events received so far, starting with `ready`. */
  events: SocketEvent[];
}

/** Gives the sessions that start after this call a real WebSocket and the real PushService. */
export function enableLivePush(platform: Platform): void {
  platform.openWebSocket = (url, headers) => new WebSocket(url, { headers });
  platform.pushService = undefined;
}

export async function openTestSocket({ serverUrl, token }: TestUser): Promise<TestSocket> {
  const socket = new WebSocket(`${serverUrl}/events`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const events: SocketEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message)) as SocketEvent));
  await waitUntil(() => events.length > 0);
  return { socket, events };
}

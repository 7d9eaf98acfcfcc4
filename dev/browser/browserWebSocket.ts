import type { OpenWebSocket } from '@/platform/webSocket';

/** A browser cannot set headers on a WebSocket, so the token travels as the subprotocol. */
export const openBrowserWebSocket: OpenWebSocket = (url, headers) =>
  new WebSocket(url, headers.Authorization?.replace('Bearer ', ''));

import type { ClientSocket, OpenWebSocket } from '../webSocket';

/** React Native's constructor takes request headers, which the DOM typings lack. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => ClientSocket;

export const openWebSocket: OpenWebSocket = (url, headers) =>
  new (WebSocket as NativeWebSocket)(url, undefined, { headers });

/** The part of the WebSocket API that React Native, browsers and the `ws` package share. */
export interface ClientSocket {
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code: number }) => void): void;
  addEventListener(type: 'error', listener: () => void): void;
  close(): void;
}

export type OpenWebSocket = (url: string, headers: Record<string, string>) => ClientSocket;

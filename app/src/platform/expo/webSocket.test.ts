import NativeWebSocketModule from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { openWebSocket } from './webSocket';

it("passes the headers through React Native's WebSocket to the native module", () => {
  globalThis.WebSocket = NativeWebSocket;
  const headers = { Authorization: 'Bearer token' };
  openWebSocket('wss://drive.test/events', headers);
  expect(NativeWebSocketModule.connect.mock.lastCall).toContainEqual({ headers });
});

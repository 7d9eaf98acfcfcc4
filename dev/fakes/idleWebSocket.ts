import type { OpenWebSocket } from '@/platform/webSocket';

/** Never connects, so that no server event triggers work that a test did not ask for. */
export const openIdleWebSocket: OpenWebSocket = () => ({ addEventListener() {}, close() {} });

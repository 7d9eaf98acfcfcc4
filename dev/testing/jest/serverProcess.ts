import { startTestServer } from '../testServer';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());
process.send?.(server.url);

import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { findFreePort } from '@hayloft/dev/testing/findFreePort';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';

/** Lets one server lose PostgreSQL as in a restart, while other tests keep using it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const port = await findFreePort();
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });

  async function acceptConnections() {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  function dropConnections() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  await acceptConnections();
  addTestCleanup(dropConnections);
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    acceptConnections,
    dropConnections,
  };
}

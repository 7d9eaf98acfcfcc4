import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { listenOnLoopback, type LoopbackServer } from '../testing/loopback';

export interface StandInServer extends LoopbackServer {
  settings: { serverVersion: string; rejectsTokens: boolean };
}

/** A minimal drive server: any login succeeds, with a settable version and a 401 switch. */
export async function startStandInServer(serverVersion: string): Promise<StandInServer> {
  const settings = { serverVersion, rejectsTokens: false };
  const serverId = randomUUID();
  const account = {
    id: randomUUID(),
    username: 'guest',
    displayName: 'Guest',
    rootFolderId: randomUUID(),
  };

  function getResponse(url: string | undefined): [status: number, body: object] {
    if (url === '/status') return [200, { serverId, serverVersion: settings.serverVersion }];
    if (url === '/auth/login')
      return [200, { token: randomUUID(), serverVersion: settings.serverVersion, account }];
    if (settings.rejectsTokens)
      return [401, { code: 'unauthenticated', message: 'Your session has ended. Sign in again.' }];
    return [404, { code: 'not_found', message: 'The stand-in server has no files' }];
  }

  const server = createServer((request, response) => {
    const [status, body] = getResponse(request.url);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  return { ...(await listenOnLoopback(server)), settings };
}

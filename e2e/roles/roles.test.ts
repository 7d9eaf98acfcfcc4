import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { TestUser } from '@hayloft/dev/testing/TestUser';
import { expect, it } from 'vitest';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { CONTENT_ROUTES } from './contentRoutes';
import { createDrive, SECRET } from './createDrive';
import { ENTRY_ROUTES } from './entryRoutes';
import { CALLERS, POLICIES, type Outcome } from './policies';
import type { RouteRequest } from './RouteCase';
import { SHARING_ROUTES } from './sharingRoutes';

const ROUTES = { ...ACCOUNT_ROUTES, ...ENTRY_ROUTES, ...SHARING_ROUTES, ...CONTENT_ROUTES };

const registeredRoutes = new Set<string>();
const server = await setUpTestServer({
  jobQueues: [],
  async extendHttpServer(httpServer) {
    httpServer.addHook('onRoute', ({ method: methods, url }) => {
      for (const method of [methods].flat()) {
        // Fastify derives a HEAD route from each GET route, with the same hooks and handler.
        const isDerived = method === 'HEAD' && registeredRoutes.has(`GET ${url}`);
        if (!isDerived && !url.startsWith('/test/')) registeredRoutes.add(`${method} ${url}`);
      }
    });
  },
});
const drive = await createDrive(server);

async function getOutcome(
  route: string,
  caller: TestUser,
  request: RouteRequest,
): Promise<Outcome> {
  const { parameter = '', query, body, headers, expectedText = '', sendRequest } = request;
  const [method, url] = route.replace(/:\w+/, parameter).split(' ');
  const { status, data } = await (sendRequest?.(caller) ??
    caller.http.request({ method, url, params: query, data: body, headers }));

  const text = JSON.stringify(data);
  if (status < 300) return text.includes(expectedText) ? 'ok' : 'omitted';
  return text.includes(SECRET) ? 'leaked' : status;
}

function indexByCaller(outcomes: Outcome[]) {
  return Object.fromEntries(CALLERS.map((caller, index) => [caller, outcomes[index]]));
}

it('has a row for every route', () => {
  expect(Object.keys(ROUTES).sort()).toEqual([...registeredRoutes].sort());
});

it.each(Object.entries(ROUTES))(
  '%s admits the expected callers',
  async (route, [policy, prepareRequest]) => {
    const outcomes = [];
    for (const [index, user] of drive.users.entries()) {
      const request = (await prepareRequest?.(drive, user)) ?? {};
      const caller = CALLERS[index] === 'anonymous' ? new TestUser(server.url, '', user) : user;
      outcomes.push(await getOutcome(route, caller, request));
    }

    expect(indexByCaller(outcomes)).toEqual(indexByCaller(POLICIES[policy]));
  },
);

import { signInTestUser, TEST_PASSWORD, type TestUser } from '@hayloft/dev/testing/TestUser';
import type { RouteTable } from './RouteCase';

/** Ends a second session, because later cases need the caller's own. */
async function signOut(caller: TestUser) {
  const user = caller.token ? await signInTestUser(caller.serverUrl, caller.username) : caller;
  return user.http.post('/auth/logout', {});
}

async function createSessionId({ serverUrl, username }: TestUser) {
  const { sessions } = (await (await signInTestUser(serverUrl, username)).http.get('/sessions'))
    .data;
  return sessions.find((session) => session.isCurrent).id;
}

export const ACCOUNT_ROUTES: RouteTable = {
  'GET /status': ['public'],
  'GET /health': ['public'],
  'GET /openapi.json': ['public'],
  'POST /auth/login': [
    'public',
    (_drive, { username }) => ({ body: { username, password: TEST_PASSWORD } }),
  ],
  'POST /auth/removal-status': ['public', () => ({ body: { tokenHash: '0'.repeat(64) } })],
  'POST /auth/logout': ['signedIn', () => ({ sendRequest: signOut })],
  'POST /account/password': [
    'signedIn',
    () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD } }),
  ],
  'GET /account/storage': ['signedIn'],
  'GET /sessions': [
    'listedForOwner',
    async ({ owner }) => ({ expectedText: await createSessionId(owner) }),
  ],
  'DELETE /sessions/:id': [
    'private',
    async ({ owner }) => ({ parameter: await createSessionId(owner) }),
  ],
};

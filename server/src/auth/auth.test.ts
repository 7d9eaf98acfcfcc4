import { MAX_PASSWORD_ATTEMPTS } from '@hayloft/contract/limits';
import { SERVER_VERSION } from '@hayloft/contract/version';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

function sendLogin(user, overrides = {}) {
  return user.http.post('/auth/login', {
    username: user.username,
    password: TEST_PASSWORD,
    ...overrides,
  });
}

it('accepts a username in any letter case, with surrounding spaces', async () => {
  const user = await createTestUser(server);

  const response = await sendLogin(user, { username: ` ${user.username.toUpperCase()} ` });

  expect(response.data).toMatchObject({ account: { id: user.id } });
});

it('returns the server version with the token', async () => {
  const response = await sendLogin(await createTestUser(server));

  expect(response.data).toMatchObject({ token: expect.any(String), serverVersion: SERVER_VERSION });
});

it.each([{ password: 'wrong' }, { username: 'unknown' }])(
  'answers %j with one generic error',
  async (overrides) => {
    const response = await sendLogin(await createTestUser(server), overrides);

    expect(response).toMatchObject({
      status: 401,
      data: { code: 'invalid_credentials', message: 'Wrong username or password' },
    });
  },
);

it('checks at most 10 of many parallel wrong passwords', async () => {
  const user = await createTestUser(server);

  const responses = await Promise.all(
    Array.from({ length: 14 }, () => sendLogin(user, { password: 'wrong' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
});

it('does not count successful sign-ins against the limit', async () => {
  const user = await createTestUser(server);
  for (let index = 0; index < MAX_PASSWORD_ATTEMPTS; index += 1) await sendLogin(user);

  expect((await sendLogin(user)).status).toBe(200);
});

it('rejects a token after sign-out', async () => {
  const user = await createTestUser(server);

  await user.http.post('/auth/logout', {});

  expect((await user.http.get(`/files/${user.rootFolderId}`)).status).toBe(401);
});

it('rejects a token that was unused for more than 180 days', async () => {
  const user = await createTestUser(server);

  await server.context.pool.query(
    "update sessions set last_used_at = now() - interval '181 days' where user_id = $1",
    [user.id],
  );

  expect((await user.http.get(`/files/${user.rootFolderId}`)).status).toBe(401);
});

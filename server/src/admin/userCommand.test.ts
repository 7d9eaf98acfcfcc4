import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { runAdminCommand } from '@hayloft/dev/testing/runAdminCommand';
import { createTestUser, signInTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();

it('creates an account that can sign in', async () => {
  await runAdminCommand(
    server,
    ['user', 'add', 'Alice', '--password-stdin'],
    `${TEST_PASSWORD}\r\n`,
  );

  expect((await signInTestUser(server.url, 'alice')).username).toBe('alice');
});

it('exits with a message for a short password', async () => {
  const result = await runAdminCommand(server, ['user', 'add', 'bob', '--password-stdin'], 'short');

  expect(result).toMatchObject({ exitCode: 1, stderr: 'A password needs at least 8 characters' });
});

describe.each([['disable'], ['reset-password', '--password-stdin']])('user %s', (...command) => {
  let user;

  beforeEach(async () => {
    user = await createTestUser(server);
    await runAdminCommand(server, ['user', ...command, user.username], 'new password');
  });

  it('ends the sessions of the user', async () => {
    expect((await user.http.get('/sessions')).status).toBe(401);
  });

  it('makes a sign-in with the previous password fail', async () => {
    await expect(signInTestUser(server.url, user.username)).rejects.toThrow('401');
  });
});

it('lists accounts', async () => {
  const user = await createTestUser(server, 'Listed User');

  const { stdout } = await runAdminCommand(server, ['user', 'list']);

  expect(stdout.split('\n')).toContain(`${user.username}\tactive\tListed User`);
});

it('removes a listed device', async () => {
  const user = await createTestUser(server);
  const [deviceId] = (
    await runAdminCommand(server, ['device', 'list', user.username])
  ).stdout.split('\t');

  await runAdminCommand(server, ['device', 'remove', user.username, deviceId]);

  expect((await user.http.get('/sessions')).data.code).toBe('device_removed');
});

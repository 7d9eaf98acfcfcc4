import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { runAdminCommand } from '@hayloft/dev/testing/runAdminCommand';
import { signInTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { expect, it } from 'vitest';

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

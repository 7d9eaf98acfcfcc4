import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser, signInTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function createUserWithTwoDevices() {
  const phone = await createTestUser(server);
  const tablet = await signInTestUser(server.url, phone.username);
  const { sessions } = (await phone.http.get('/sessions')).data;
  return { phone, tablet, tabletSessionId: sessions.find((session) => !session.isCurrent).id };
}

function changePassword(user, currentPassword = TEST_PASSWORD) {
  return user.http.post('/account/password', { currentPassword, newPassword: 'new password' });
}

it('counts old versions and the trash as used storage', async () => {
  const user = await createTestUser(server);
  const folder = await user.createFolder('Folder');
  const file = await user.createFile('a.bin', { parentId: folder.id, content: '123' });
  await user.replaceContent(file, '12345');
  await user.trashEntry(folder.id);

  expect((await user.http.get('/account/storage')).data.usedBytes).toBe(8);
});

describe('a password change', () => {
  it('ends only the other sessions', async () => {
    const { phone, tablet } = await createUserWithTwoDevices();

    await changePassword(phone);

    expect((await phone.http.get('/sessions')).status).toBe(200);
    expect((await tablet.http.get('/sessions')).data.code).toBe('unauthenticated');
  });

  it('invalidates the old password', async () => {
    const user = await createTestUser(server);

    await changePassword(user);

    await expect(signInTestUser(server.url, user.username)).rejects.toThrow('401');
  });

  it('requires the current password', async () => {
    const response = await changePassword(await createTestUser(server), 'wrong password');

    expect(response).toMatchObject({ status: 400, data: { code: 'wrong_password' } });
  });
});

describe('removing a device', () => {
  it('answers that device with device_removed', async () => {
    const { phone, tablet, tabletSessionId } = await createUserWithTwoDevices();

    await phone.http.delete(`/sessions/${tabletSessionId}`);

    expect(await tablet.http.get('/sessions')).toMatchObject({
      status: 401,
      data: { code: 'device_removed' },
    });
  });

  it('also reaches a device whose session a password change has ended', async () => {
    const { phone, tablet, tabletSessionId } = await createUserWithTwoDevices();
    await changePassword(phone);

    await phone.http.delete(`/sessions/${tabletSessionId}`);

    expect((await tablet.http.get('/sessions')).data.code).toBe('device_removed');
  });
});

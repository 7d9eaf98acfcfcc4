import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser, TEST_PASSWORD } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';
import { resetPasscode } from './resetPasscode';

const server = await setUpTestServer();
let user, phone;

const getLockState = () => phone.session.passcodeLock.store.getState();

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createSignedInPhone(user);
  await phone.session.passcodeLock.setPasscode('2580');
  await phone.session.passcodeLock.updateSettings({ reauthMinutes: 0 });
  await phone.relaunchApp();
});

it("removes the passcode for the account's password", async () => {
  await resetPasscode(phone.session, TEST_PASSWORD);

  expect(getLockState()).toMatchObject({ prefs: null, isLocked: false });
});

it('stays locked and signed in after a wrong password', async () => {
  await expect(resetPasscode(phone.session, 'incorrect')).rejects.toThrow('Wrong password');
  expect(getLockState().isLocked).toBe(true);
});

it('stays locked without a connection', async () => {
  phone.disconnectNetwork();

  await expect(resetPasscode(phone.session, TEST_PASSWORD)).rejects.toThrow('Server unreachable');
  expect(getLockState().isLocked).toBe(true);
});

it('unlocks, and keeps the passcode, when the same account signs in again', async () => {
  await phone.signIn(user);

  expect(getLockState()).toMatchObject({ prefs: { reauthMinutes: 0 }, isLocked: false });
});

it('removes the passcode on sign-out', async () => {
  await phone.dependencies.auth.signOut();
  await phone.signIn(user);

  expect(getLockState().prefs).toBeNull();
});

it('keeps uploading while locked', async () => {
  const file = phone.platform.documentPicker.addFile('scan.bin', 'page');
  await phone.session.userTransfers.addUpload(file, { parentId: user.rootFolderId });
  await phone.session.userTransfers.waitUntilIdle();

  expect(await user.listNames()).toEqual(['scan.bin']);
});

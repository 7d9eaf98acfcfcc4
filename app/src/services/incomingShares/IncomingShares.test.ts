import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let user, phone, shareInbox, incomingShares;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createSignedInPhone(user);
  ({ shareInbox } = phone.platform);
  ({ incomingShares } = phone.session);
});

async function uploadSharedFiles() {
  await incomingShares.uploadShare(await incomingShares.takeShare(), user.rootFolderId);
  await phone.session.userTransfers.waitUntilIdle();
}

it.each([
  ['Scan 12:30?.pdf', 'Scan 12_30_.pdf'],
  ['', 'Untitled'],
])('uploads a file named %j as %j', async (name, expectedName) => {
  shareInbox.shareFiles({ [name]: 'page' });
  await uploadSharedFiles();

  expect(await user.listNames()).toEqual([expectedName]);
});

it('returns a share only once', async () => {
  shareInbox.shareFiles({ 'a.bin': 'a' });
  const shares = await Promise.all([incomingShares.takeShare(), incomingShares.takeShare()]);

  expect(shares).toMatchObject([{ files: [{ name: 'a.bin' }] }, null]);
});

it('counts an unreadable file and keeps the others', async () => {
  const [firstFile] = shareInbox.shareFiles({ 'a.bin': 'a', 'b.bin': 'b' });
  await phone.platform.fileSystem.deleteFile(firstFile.uri);

  expect(await incomingShares.takeShare()).toMatchObject({
    files: [{ name: 'b.bin' }],
    unreadableCount: 1,
  });
});

it('refuses a share that holds no file', async () => {
  shareInbox.shareFiles({});

  await expect(incomingShares.takeShare()).rejects.toThrow('not text or links');
});

it('does not return a refused share again', async () => {
  shareInbox.shareFiles({});

  await Promise.allSettled([incomingShares.takeShare()]);

  expect(await incomingShares.takeShare()).toBeNull();
});

it('deletes its copies of a discarded share', async () => {
  shareInbox.shareFiles({ 'a.bin': 'a' });
  await incomingShares.discardShare(await incomingShares.takeShare());

  expect(await phone.platform.fileSystem.listNames(phone.session.directories.staging)).toEqual([]);
});

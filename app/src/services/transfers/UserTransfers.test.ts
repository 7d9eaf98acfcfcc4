import { hash, randomBytes } from 'node:crypto';
import { MIB } from '@hayloft/contract/limits';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, describe, expect, it } from 'vitest';
import { getRemoteContent } from './remoteContent';

const server = await setUpTestServer();
let user, phone;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createSignedInPhone(user);
});

function addUpload(name, content, parentId = user.rootFolderId) {
  return phone.session.userTransfers.addUpload(
    phone.platform.documentPicker.addFile(name, content),
    { parentId },
  );
}

async function finishTransfers() {
  await phone.session.userTransfers.waitUntilIdle();
  return phone.session.userTransfers.store.getState().transfers;
}

it('shrinks its chunks when a proxy answers 413 above 1 MiB', async () => {
  const content = randomBytes(5 * MIB);
  phone.proxy.setFaults(
    ({ bodyBytes }) =>
      bodyBytes > MIB && { status: 413, body: '<h1>Request Entity Too Large</h1>' },
  );

  await addUpload('large.bin', content);
  for (const name of ['x.txt', 'y.txt', 'z.txt']) await addUpload(name, name);
  await finishTransfers();

  expect(await user.listEntries()).toMatchObject([
    { sha256: hash('sha256', content) },
    { name: 'x.txt' },
    { name: 'y.txt' },
    { name: 'z.txt' },
  ]);
});

it('stores one file when the reply to the last chunk is lost', async () => {
  const faults = ['dropResponse'];
  phone.proxy.setFaults(({ path }) => path.startsWith('/uploads') && faults.pop());

  await addUpload('photo.bin', randomBytes(2 * MIB));

  expect(await finishTransfers()).toMatchObject([{ status: 'done' }]);
  expect(await user.listNames()).toEqual(['photo.bin']);
});

it('does not time out while a 50 KB/s link makes progress', async () => {
  const { fileTransport, clock } = phone.platform;
  const uploadFile = fileTransport.uploadFile.bind(fileTransport);
  fileTransport.uploadFile = (request) => {
    for (let byteCount = 0; byteCount < 5 * MIB; byteCount += 50_000) {
      clock.advanceTime(1000);
      request.onProgress(byteCount);
    }
    return uploadFile(request);
  };

  await addUpload('video.bin', randomBytes(5 * MIB));

  expect(await finishTransfers()).toMatchObject([{ status: 'done' }]);
});

it("resumes an upload at the server's offset after a relaunch", async () => {
  const content = randomBytes(3 * MIB);
  phone.proxy.setFaults(({ method, bodyBytes }) =>
    bodyBytes > MIB ? { status: 413, body: '' } : method === 'PATCH' && 'hang',
  );
  await addUpload('video.bin', content);
  await waitUntil(() => phone.proxy.requests.some(({ method }) => method === 'PATCH'));
  phone.proxy.clearFaults();
  phone.proxy.requests.length = 0;

  await phone.relaunchApp();
  await finishTransfers();

  expect(await user.listEntries()).toMatchObject([{ sha256: hash('sha256', content) }]);
  expect(phone.proxy.requests.filter(({ path }) => path === '/uploads')).toEqual([]);
});

it('uploads the other files when one is refused', async () => {
  await addUpload('invalid?.txt', 'a');
  await addUpload('valid.txt', 'b');

  expect(await finishTransfers()).toMatchObject([
    { status: 'failed', error: expect.stringContaining("can't contain") },
    { status: 'done' },
  ]);
});

it('waits for the queued creation of the destination folder', async () => {
  phone.disconnectNetwork();
  const folder = await phone.session.entryCommands.createFolder(
    await user.getEntry(user.rootFolderId),
    'New',
  );
  await addUpload('a.txt', 'a', folder.id);

  phone.reconnectNetwork();
  await finishTransfers();

  expect(await user.listNames(folder.id)).toEqual(['a.txt']);
});

it('does not publish a long list once for each added upload', async () => {
  const { store } = phone.session.userTransfers;
  phone.disconnectNetwork();
  let updateCount = 0;
  store.subscribe(() => (updateCount += 1));

  await Promise.all(Array.from({ length: 1000 }, (_, index) => addUpload(`${index}.txt`, 'a')));
  await waitUntil(() => store.getState().transfers.length === 1000);

  expect(updateCount).toBeLessThan(300);
});

describe('while a hash takes a long time', () => {
  beforeEach(async () => {
    phone.platform.fileSystem.computeSha256 = () => new Promise(() => {});
    await addUpload('video.bin', 'a');
  });

  it('cancels the upload', async () => {
    const { userTransfers } = phone.session;

    await userTransfers.removeTransfer(userTransfers.store.getState().transfers[0]);

    expect(await finishTransfers()).toEqual([]);
  });

  it('signs out', async () => {
    await phone.dependencies.auth.signOut();

    expect(phone.dependencies.auth.store.getState().session).toBeNull();
  });
});

it('leaves the picked file at its URI when the transfer cannot be saved', async () => {
  const file = phone.platform.documentPicker.addFile('a.txt', 'a');
  phone.session.database.runStatement = () => Promise.reject(new Error('disk is full'));

  await expect(
    phone.session.userTransfers.addUpload(file, { parentId: user.rootFolderId }),
  ).rejects.toThrow('disk is full');

  expect(await phone.platform.fileSystem.readText(file.uri)).toBe('a');
});

describe('after a relaunch', () => {
  const listStagedFiles = () =>
    phone.platform.fileSystem.listNames(phone.session.directories.uploads);

  it('deletes a staged file whose transfer was never saved', async () => {
    phone.session.database.runStatement = () => new Promise(() => {});
    void addUpload('a.txt', 'a');
    await waitUntil(async () => (await listStagedFiles()).length === 1);

    await phone.relaunchApp();

    expect(await listStagedFiles()).toEqual([]);
  });

  it('keeps the staged file of a failed upload', async () => {
    await addUpload('invalid?.txt', 'a');
    const [transfer] = await finishTransfers();

    await phone.relaunchApp();

    expect(await listStagedFiles()).toEqual([transfer.id]);
  });
});

it('uploads a file whose modification time is out of range', async () => {
  const file = { ...phone.platform.documentPicker.addFile('a.txt', 'a'), modifiedAtMs: 1.7e15 };

  await phone.session.userTransfers.addUpload(file, { parentId: user.rootFolderId });

  expect(await finishTransfers()).toMatchObject([{ status: 'done' }]);
});

it('resumes a download after a relaunch without repeating its first range', async () => {
  const file = await user.createFile('video.bin', { content: randomBytes(33 * MIB) });
  const listRangeRequests = () => phone.proxy.requests.filter(({ headers }) => headers.range);
  phone.proxy.setFaults(
    ({ headers }) => headers.range && listRangeRequests().length === 2 && 'hang',
  );
  await phone.session.userTransfers.addDownload(getRemoteContent(file));
  await waitUntil(() => listRangeRequests().length === 2);

  await phone.relaunchApp();

  expect(await finishTransfers()).toMatchObject([{ status: 'done' }]);
  expect(listRangeRequests()).toHaveLength(3);
});

it('refuses a download that exceeds the free space before it requests any bytes', async () => {
  const file = await user.createFile('video.bin', { content: randomBytes(2 * MIB) });
  phone.platform.fileSystem.capacityBytes = MIB;

  await phone.session.userTransfers.addDownload(getRemoteContent(file));

  expect(await finishTransfers()).toMatchObject([{ error: 'Not enough free space on this phone' }]);
  expect(phone.proxy.requests.filter(({ headers }) => headers.range)).toEqual([]);
});

it('downloads into the space that automatic downloads leave free', async () => {
  const file = await user.createFile('a.txt');
  phone.platform.fileSystem.capacityBytes = MIB;

  await phone.session.userTransfers.addDownload(getRemoteContent(file));

  expect(await finishTransfers()).toMatchObject([{ status: 'done' }]);
});

it('downloads a file again when its bytes do not match the hash', async () => {
  const file = await user.createFile('a.txt', { content: 'original' });
  const faults = [{ status: 200, body: '<html>Accept our terms</html>' }];
  phone.proxy.setFaults(({ path }) => path.includes('/content') && faults.pop());

  await phone.session.userTransfers.addDownload(getRemoteContent(file));

  const [transfer] = await finishTransfers();
  expect(
    await phone.platform.fileSystem.computeSha256(
      phone.session.userTransfers.getDownloadUri(transfer),
    ),
  ).toBe(file.sha256);
});

it.each([
  ['an empty file', 'empty.txt', ''],
  ['a name of 255 multi-byte characters', `${'写'.repeat(251)}.txt`, 'a'],
])('downloads %s', async (_description, name, content) => {
  await phone.session.userTransfers.addDownload(
    getRemoteContent(await user.createFile(name, { content })),
  );

  expect(await finishTransfers()).toMatchObject([{ status: 'done' }]);
});

import { hash, randomBytes, randomUUID } from 'node:crypto';
import { MIB } from '@hayloft/contract/limits';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let user, phone;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createSignedInPhone(user);
});

function uploadFile(
  name,
  { content = Buffer.from(name), parentId = user.rootFolderId, signal = undefined } = {},
) {
  const metadata = { fileId: randomUUID(), revision: randomUUID(), parentId, name };
  const sourceUri = phone.platform.fileSystem.writeTemporaryFile(content);
  return phone.session.transferQueue.uploadFile(
    { sourceUri, sizeBytes: content.length, metadata },
    { id: metadata.fileId, origin: 'user', signal },
  );
}

function listUploadRequests() {
  return phone.proxy.requests.filter(({ path }) => path.startsWith('/uploads'));
}

describe('with 30 small files', () => {
  const names = Array.from({ length: 30 }, (_, index) => `${index}.bin`);
  const uploadAllFiles = () => Promise.all(names.map((name) => uploadFile(name)));

  it('sends the 24 that wait for one of the 6 slots in one request', async () => {
    await uploadAllFiles();

    expect(listUploadRequests()).toHaveLength(6 + 1);
  });

  it('returns its own receipt to each upload', async () => {
    const receipts = await uploadAllFiles();

    expect(receipts.map(({ sha256 }) => sha256)).toEqual(names.map((name) => hash('sha256', name)));
  });

  it('fails only the file that the server refuses', async () => {
    const uploads = uploadAllFiles();

    await expect(uploadFile('invalid?.bin')).rejects.toThrow("can't contain");
    await uploads;
    expect(await user.listNames()).toEqual(names);
  });

  it('stores each file once when the reply to the batch is lost', async () => {
    phone.proxy.setFaults(({ path }) => path === '/uploads/batch' && 'dropResponse');

    await uploadAllFiles();

    expect(await user.listNames()).toEqual(names);
  });

  it('leaves out a file that is cancelled while it waits', async () => {
    const controller = new AbortController();
    const uploads = uploadAllFiles();
    const cancelledUpload = uploadFile('cancelled.bin', { signal: controller.signal });

    controller.abort();

    await expect(cancelledUpload).rejects.toMatchObject({ code: 'cancelled' });
    await uploads;
    expect(await user.listNames()).toEqual(names);
  });
});

describe('with a file of more than one chunk', () => {
  const content = randomBytes(17 * MIB);

  it('sends no content when the server refuses the destination', async () => {
    await expect(uploadFile('a.bin', { content, parentId: randomUUID() })).rejects.toMatchObject({
      code: 'not_found',
    });

    expect(listUploadRequests()).toMatchObject([{ bodyBytes: 0 }]);
  });

  it('changes to chunks when a proxy refuses the whole file', async () => {
    phone.proxy.setFaults(({ bodyBytes }) => bodyBytes > 16 * MIB && { status: 413, body: '' });

    const receipt = await uploadFile('a.bin', { content });

    expect(receipt.sha256).toBe(hash('sha256', content));
  });
});

it('finishes an upload that is interrupted more often than the failure limit, but advances', async () => {
  const content = randomBytes(MIB / 2);
  let chunkCount = 0;
  // Forces chunks of 64 KiB, and resets every second one.
  phone.proxy.setFaults(({ method, bodyBytes }) => {
    if (bodyBytes > MIB / 16) return { status: 413, body: '' };
    return method === 'PATCH' && chunkCount++ % 2 === 0 && 'reset';
  });
  phone.accelerateClock();

  const receipt = await uploadFile('a.bin', { content });

  expect(receipt.sha256).toBe(hash('sha256', content));
});

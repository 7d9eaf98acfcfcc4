import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSignedInPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getRemoteContent } from './remoteContent';

const user = await createTestUser(await setUpTestServer());
const content = getRemoteContent(await user.createFile('Lease.txt'));
let phone;

beforeEach(async () => {
  phone = await createSignedInPhone(user);
});

describe.each([
  ['user', 'continues', true],
  ['focusedBackup', 'stops', false],
  ['offline', 'stops', false],
  ['sync', 'stops', false],
  ['backup', 'stops', false],
])('with origin %s, while the app is suspended', (origin, behaviour, continuesWhenSuspended) => {
  it(`${behaviour} an upload`, async () => {
    const { fileSystem, fileTransport } = phone.platform;
    const uploadFile = vi.spyOn(fileTransport, 'uploadFile');
    const sourceUri = fileSystem.writeTemporaryFile(new Uint8Array(1));
    const metadata = {
      fileId: randomUUID(),
      revision: randomUUID(),
      parentId: user.rootFolderId,
      name: origin,
    };

    await phone.session.transferQueue.uploadFile(
      { sourceUri, sizeBytes: 1, metadata },
      { id: 'upload', origin },
    );

    expect(uploadFile.mock.calls).toMatchObject([[{ continuesWhenSuspended }]]);
  });

  it(`${behaviour} a download`, async () => {
    const downloadFile = vi.spyOn(phone.platform.fileTransport, 'downloadFile');

    await phone.session.transferQueue.downloadFile(
      { content, destinationUri: 'file:///cache/Lease.txt' },
      { id: 'download', origin },
    );

    expect(downloadFile.mock.calls).toMatchObject([[{ continuesWhenSuspended }]]);
  });
});

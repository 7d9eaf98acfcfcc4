import { hash, randomBytes, randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { TUS_CONTENT_TYPE, TUS_VERSION } from '@hayloft/contract/uploads';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

const server = await setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

/** The first commit starts at once, so all of `targets` wait and form one group. */
async function commitAsGroup(...targets) {
  const results = [{}, ...targets].map((target) => {
    const metadata = {
      fileId: randomUUID(),
      revision: randomUUID(),
      parentId: user.rootFolderId,
      name: 'a.bin',
      ...target,
    };
    const upload = { metadata, storageKey: randomUUID(), sha256: hash('sha256', ''), sizeBytes: 0 };
    return server.context.commitQueue.commitUploads(user.id, [upload]).then(
      () => 'committed',
      (error) => error.code,
    );
  });
  return (await Promise.all(results)).slice(1);
}

it('fails only the refused upload of a group', async () => {
  expect(await commitAsGroup({}, { parentId: randomUUID() }, {})).toEqual([
    'committed',
    'not_found',
    'committed',
  ]);
});

it('accepts one of two versions in a group that have the same base', async () => {
  const { id: fileId, revision: baseRevision } = await user.createFile('b.bin');

  const results = await commitAsGroup({ fileId, baseRevision }, { fileId, baseRevision });

  expect(results).toEqual(['committed', 'revision_conflict']);
});

it.each([
  ['closes', (controller) => controller.abort()],
  ['stalls', () => {}],
])(
  'resumes after the received bytes when a connection %s in mid-chunk',
  async (_description, interruptRequest) => {
    const content = randomBytes(1000);
    const revision = randomUUID();
    const body = new PassThrough();
    const controller = new AbortController();
    const headers = { 'Tus-Resumable': TUS_VERSION, 'Content-Type': TUS_CONTENT_TYPE };
    const url = `/uploads/${revision}`;
    await user.sendUpload({ revision, content: '', sizeBytes: content.length });
    user.http
      .patch(url, body, { headers: { ...headers, 'Upload-Offset': 0 }, signal: controller.signal })
      .catch(() => {});
    onTestFinished(() => controller.abort());
    body.write(content.subarray(0, 400));
    const uploadPath = `${server.context.contentStore.uploadDirectory}/${user.id}_${revision}`;
    await waitUntil(async () => (await stat(uploadPath)).size === 400);

    interruptRequest(controller);
    const response = await user.http.patch(url, content.subarray(400), {
      headers: { ...headers, 'Upload-Offset': 400 },
    });

    expect(response.data.sha256).toBe(hash('sha256', content));
  },
);

import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { BATCH_CONTENT_TYPE } from '@hayloft/contract/uploads';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function countStoredFiles() {
  const items = await readdir(server.context.contentStore.contentDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return items.filter((item) => item.isFile()).length;
}

it('stores the content of every file, also when names clash', async () => {
  const file = fc.record({
    name: fc.constantFrom('a.bin', 'A.BIN', 'a (1).bin', 'b.bin'),
    content: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(file, { minLength: 1, maxLength: 6 }), async (files) => {
      const { receipts } = (await user.sendBatch(files)).data;

      const contents = await Promise.all(
        receipts.map(({ entry }) => user.downloadContent(entry.id)),
      );
      expect(contents).toEqual(files.map(({ content }) => content));
    }),
    { seed: 7, numRuns: 15 },
  );
});

it('keeps the content of a new version and of a new file in one batch', async () => {
  const { id: fileId, revision: baseRevision } = await user.createFile('a.bin');

  const { data } = await user.sendBatch([
    { fileId, baseRevision, content: 'replaced' },
    { content: 'created' },
  ]);

  const contents = await Promise.all(
    data.receipts.map(({ entry }) => user.downloadContent(entry.id)),
  );
  expect(contents.map(String)).toEqual(['replaced', 'created']);
});

it.each(["it's [a], {b}.bin", '写真 😀.bin', 'null'])(
  'stores the name %s unchanged',
  async (name) => {
    await user.sendBatch([{ name }]);

    expect(await user.listNames()).toEqual([name]);
  },
);

it.each(['1001-01-01T00:00:00.001Z', '9998-12-31T23:59:59.999Z'])(
  'stores the modification time %s unchanged',
  async (modifiedAt) => {
    await user.sendBatch([{ modifiedAt }]);

    expect(await user.listEntries()).toMatchObject([{ modifiedAt }]);
  },
);

it('stores nothing more when a batch is repeated', async () => {
  const files = ['a.bin', 'b.bin'].map((name) => ({
    name,
    fileId: randomUUID(),
    revision: randomUUID(),
  }));
  const { data: firstResult } = await user.sendBatch(files);
  const storedFileCount = await countStoredFiles();

  expect((await user.sendBatch(files)).data).toEqual(firstResult);
  expect(await countStoredFiles()).toBe(storedFileCount);
});

it('commits no file of a batch in which one is refused', async () => {
  const otherUser = await createTestUser(server);
  const storedFileCount = await countStoredFiles();

  const response = await user.sendBatch([
    { name: 'a.bin' },
    { name: 'b.bin', parentId: otherUser.rootFolderId },
  ]);

  expect(response.status).toBe(404);
  expect(await user.listNames()).toEqual([]);
  expect(await countStoredFiles()).toBe(storedFileCount);
});

it('rejects two versions of one file in a batch', async () => {
  const { id: fileId, revision: baseRevision } = await user.createFile('a.bin');

  const response = await user.sendBatch([
    { fileId, baseRevision },
    { fileId, baseRevision },
  ]);

  expect(response.data.message).toContain('must be unique');
});

it.each([
  ['no manifest', 'bytes'],
  ['an empty manifest', '[]\n'],
])('rejects a body with %s', async (_description, body) => {
  const response = await user.http.post('/uploads/batch', body, {
    headers: { 'Content-Type': BATCH_CONTENT_TYPE },
  });

  expect(response.data.code).toBe('invalid_request');
});

it('rejects content that is shorter than the manifest says', async () => {
  const response = await user.sendBatch([{ content: '123', sizeBytes: 4 }]);

  expect(response.data.message).toBe('The manifest lists 4 bytes, got 3');
});

import { hash, randomUUID } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let user, revision;

beforeEach(async () => {
  user = await createTestUser(server);
  revision = randomUUID();
});

function sendChunk(sender, offset, content) {
  return sender.http.patch(`/uploads/${revision}`, Buffer.from(content), {
    headers: {
      'Tus-Resumable': '1.0.0',
      'Content-Type': 'application/offset+octet-stream',
      'Upload-Offset': offset,
    },
  });
}

it('stores the chunks in order', async () => {
  await user.sendUpload({ revision, content: 'abc', sizeBytes: 6 });

  const { data } = await sendChunk(user, 3, 'def');

  expect(String(await user.downloadContent(data.entry.id))).toBe('abcdef');
});

it('answers the last chunk with a receipt for the whole content', async () => {
  await user.sendUpload({ revision, content: 'abc', sizeBytes: 6 });

  const { data } = await sendChunk(user, 3, 'def');

  expect(data).toMatchObject({ revision, sha256: hash('sha256', 'abcdef') });
});

it('does not list an incomplete upload', async () => {
  await user.sendUpload({ content: 'abc', sizeBytes: 6 });

  expect(await user.listNames()).toEqual([]);
});

it('stores an empty file', async () => {
  const file = await user.createFile('empty.txt', { content: '' });

  expect(await user.downloadContent(file.id)).toHaveLength(0);
});

it('stores one file when the creation request is repeated', async () => {
  const upload = { revision, fileId: randomUUID(), content: 'abc' };
  await user.createFile('a.txt', upload);

  await user.createFile('a.txt', upload);

  expect(await user.listNames()).toEqual(['a.txt']);
  expect(String(await user.downloadContent(upload.fileId))).toBe('abc');
});

it('gives concurrent uploads of one name distinct names', async () => {
  const files = await Promise.all([1, 2, 3].map(() => user.createFile('a.txt')));

  expect(files.map((file) => file.name).sort()).toEqual(['a (1).txt', 'a (2).txt', 'a.txt']);
});

it('hides an upload from other users', async () => {
  await user.sendUpload({ revision, content: 'abc', sizeBytes: 6 });

  expect((await sendChunk(await createTestUser(server), 3, 'def')).status).toBe(404);
});

it('refuses the commit when baseRevision was superseded during the upload', async () => {
  const file = await user.createFile('a.txt');
  await user.sendUpload({
    revision,
    fileId: file.id,
    baseRevision: file.revision,
    content: 'abc',
    sizeBytes: 6,
  });
  await user.replaceContent(file, 'newer');

  const response = await sendChunk(user, 3, 'def');

  expect(response.data.code).toBe('revision_conflict');
  expect(String(await user.downloadContent(file.id))).toBe('newer');
});

it('refuses to overwrite a file without baseRevision', async () => {
  const file = await user.createFile('a.txt');

  expect((await user.sendUpload({ fileId: file.id })).data.code).toBe('id_taken');
});

it.each([
  [{ sha256: '0'.repeat(64) }, '“upload.txt” changed or was damaged during the upload'],
  [{ name: '../a.txt' }, 'A name can\'t contain / \\ : * ? " < > |'],
  [{ revision: '../a' }, 'Upload-Metadata revision: Invalid UUID'],
  [{ sizeBytes: 101 * 1024 ** 3 }, 'A file can be at most 100 GiB'],
])('refuses an upload with %j', async (upload, expectedMessage) => {
  const response = await user.sendUpload(upload);

  expect(response.data.message).toBe(expectedMessage);
  expect(await user.listNames()).toEqual([]);
});

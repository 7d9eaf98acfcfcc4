import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
const owner = await createTestUser(server);
const otherUser = await createTestUser(server);
let folder, file;

beforeEach(async () => {
  folder = await owner.createFolder(randomUUID());
  const subFolder = await owner.createFolder('2024', folder.id);
  file = await owner.createFile('a.jpg', { parentId: subFolder.id, content: folder.name });
});

async function findMatches(user, folderId?) {
  const hashes = [file.sha256, '0'.repeat(64)];
  return (await user.http.post('/hashes/lookup', { hashes, folderId })).data.matches;
}

it('returns the file and the revision of a known hash only', async () => {
  expect(await findMatches(owner)).toEqual([
    { sha256: file.sha256, fileId: file.id, revision: file.revision },
  ]);
});

it('returns one match for content that several files hold', async () => {
  await owner.createFile('copy.jpg', { parentId: folder.id, content: folder.name });

  expect(await findMatches(owner)).toHaveLength(1);
});

it.each([
  ['a trashed file', () => owner.trashEntry(file.id)],
  ['a file below a trashed folder', () => owner.trashEntry(folder.id)],
  ['an old version', () => owner.replaceContent(file, 'edited')],
])('does not match %s', async (_description, changeFile) => {
  await changeFile();

  expect(await findMatches(owner)).toEqual([]);
});

it('does not match a file that another user shares with the caller', async () => {
  await owner.grantRole(folder.id, otherUser, 'editor');

  expect(await findMatches(otherUser)).toEqual([]);
});

it('matches a shared file below folderId', async () => {
  await owner.grantRole(folder.id, otherUser, 'editor');

  expect(await findMatches(otherUser, folder.id)).toMatchObject([{ fileId: file.id }]);
});

it('ignores a folderId on which the caller has no role', async () => {
  expect(await findMatches(otherUser, folder.id)).toEqual([]);
});

it('refuses more than 1,000 hashes, and names the limit', async () => {
  const { data } = await owner.http.post('/hashes/lookup', {
    hashes: Array(1001).fill(file.sha256),
  });

  expect(data.message).toContain('at most 1000 hashes');
});

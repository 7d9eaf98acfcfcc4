import { listAllNames } from '@hayloft/dev/testing/organization';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, folder, olderFile;

beforeEach(async () => {
  owner = await createTestUser(server);
  folder = await owner.createFolder('Documents');
  olderFile = await owner.createFile('older.bin', { parentId: folder.id });
  await owner.createFile('newer.bin', { modifiedAt: '2001-01-01T00:00:00Z' });
});

function reportOpening(user, openedAt = new Date().toISOString()) {
  return user.http.post('/recent/openings', { openings: [{ fileId: olderFile.id, openedAt }] });
}

it('pages through uploads by the time of the upload, without folders', async () => {
  expect(await listAllNames(owner, '/recent', { limit: 1 })).toEqual(['newer.bin', 'older.bin']);
});

it.each([
  ['opened', 'opened', () => reportOpening(owner)],
  ['replaced', 'changed', () => owner.replaceContent(olderFile, 'new content')],
  ['renamed', 'changed', () => owner.http.patch(`/files/${olderFile.id}`, { name: 'b.bin' })],
])('puts a file first when it is %s', async (_action, activity, sendRequest) => {
  await sendRequest();

  expect((await owner.http.get('/recent')).data.entries).toMatchObject([
    { id: olderFile.id, activity },
    { name: 'newer.bin', activity: 'uploaded' },
  ]);
});

it('keeps the later activity when an earlier opening is reported', async () => {
  await reportOpening(owner, '2020-01-01T00:00:00Z');

  expect((await owner.http.get('/recent')).data.entries[1].activity).toBe('uploaded');
});

it('treats an opening in the future as happening now', async () => {
  await reportOpening(owner, '2999-01-01T00:00:00Z');
  await owner.createFile('newest.bin');

  expect(await listAllNames(owner, '/recent')).toEqual(['newest.bin', 'older.bin', 'newer.bin']);
});

it('omits the contents of a trashed folder', async () => {
  await owner.trashEntry(folder.id);

  expect(await listAllNames(owner, '/recent')).toEqual(['newer.bin']);
});

it("ignores an opening of another user's file", async () => {
  const otherUser = await createTestUser(server);

  await reportOpening(otherUser);

  expect(await listAllNames(otherUser, '/recent')).toEqual([]);
});

it("does not show the owner's activity to an invitee", async () => {
  const invitee = await createTestUser(server);
  await owner.grantRole(folder.id, invitee, 'editor');

  expect(await listAllNames(invitee, '/recent')).toEqual([]);
});

it('omits an opened file that has left the shared folder', async () => {
  const invitee = await createTestUser(server);
  await owner.grantRole(folder.id, invitee, 'viewer');
  await reportOpening(invitee);

  await owner.http.post('/files/move', {
    fileIds: [olderFile.id],
    destinationId: owner.rootFolderId,
  });

  expect(await listAllNames(invitee, '/recent')).toEqual([]);
});

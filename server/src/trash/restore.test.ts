import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, folder, file;

beforeEach(async () => {
  owner = await createTestUser(server);
  folder = await owner.createFolder('Documents');
  file = await owner.createFile('notes.txt', { parentId: folder.id });
});

function restoreFile(user) {
  return user.http.post('/files/restore', { fileIds: [file.id] });
}

it('hides the content of a file inside a trashed folder', async () => {
  await owner.trashEntry(folder.id);

  expect((await owner.http.get(`/files/${file.id}/content`)).status).toBe(404);
});

it('refuses to trash a root', async () => {
  expect((await owner.http.post('/files/trash', { fileIds: [owner.rootFolderId] })).status).toBe(
    400,
  );
});

it('adds a suffix when the name was taken in the meantime', async () => {
  await owner.trashEntry(file.id);
  await owner.createFile('notes.txt', { parentId: folder.id });

  await restoreFile(owner);

  expect(await owner.getEntry(file.id)).toMatchObject({
    name: 'notes (1).txt',
    parentId: folder.id,
  });
});

it('restores to the root when the folder is in the trash', async () => {
  await owner.trashEntry(file.id);
  await owner.trashEntry(folder.id);

  await restoreFile(owner);

  expect(await owner.listNames()).toEqual(['notes.txt']);
});

it('lets an editor undo their own deletion', async () => {
  const editor = await createTestUser(server);
  await owner.grantRole(folder.id, editor, 'editor');
  await editor.trashEntry(file.id);

  expect((await restoreFile(editor)).status).toBe(200);
});

it('does not let an editor restore what the owner deleted', async () => {
  const editor = await createTestUser(server);
  await owner.grantRole(folder.id, editor, 'editor');
  await owner.trashEntry(file.id);

  expect((await restoreFile(editor)).status).toBe(404);
});

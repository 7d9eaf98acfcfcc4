import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, invitee, folder, file;

beforeEach(async () => {
  owner = await createTestUser(server);
  invitee = await createTestUser(server);
  folder = await owner.createFolder('Shared', (await owner.createFolder('Private')).id);
  file = await owner.createFile('notes.txt', { parentId: folder.id });
});

it.each([
  ['viewer', 'editor'],
  ['editor', 'viewer'],
])('grants the higher of %s on the folder and %s on the file', async (folderRole, fileRole) => {
  await owner.grantRole(folder.id, invitee, folderRole);
  await owner.grantRole(file.id, invitee, fileRole);

  expect(await invitee.listEntries(folder.id)).toMatchObject([{ permission: 'editor' }]);
});

it('omits the ancestors that the caller cannot see', async () => {
  await owner.grantRole(folder.id, invitee, 'viewer');

  const { data } = await invitee.http.get(`/folders/${folder.id}/entries`);

  expect(data).toMatchObject({ ancestors: [], folder: { parentId: null } });
});

import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, folder, file;

beforeEach(async () => {
  owner = await createTestUser(server, 'Owner');
  folder = await owner.createFolder('Documents');
  file = await owner.createFile('notes.bin', { parentId: folder.id, content: '12345' });
  await owner.createFile('list.bin', { content: '123' });
});

async function fetchDetails(entryId) {
  return (await owner.http.get(`/files/${entryId}/details`)).data;
}

it('names the location and the owner', async () => {
  expect(await fetchDetails(file.id)).toMatchObject({
    ancestors: [{ name: 'My Files' }, { name: 'Documents' }],
    ownerName: 'Owner',
  });
});

it('sums the current versions of the files at any depth of a folder', async () => {
  await owner.replaceContent(file, '1');

  expect((await fetchDetails(owner.rootFolderId)).contents).toEqual({ fileCount: 2, sizeBytes: 4 });
});

it('omits the files of a trashed folder from the sum', async () => {
  await owner.trashEntry(folder.id);

  expect((await fetchDetails(owner.rootFolderId)).contents).toEqual({ fileCount: 1, sizeBytes: 3 });
});

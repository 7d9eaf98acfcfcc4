import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const owner = await createTestUser(server);
const otherUser = await createTestUser(server);
let folder, file;

beforeEach(async () => {
  folder = await owner.createFolder(randomUUID());
  file = await owner.createFile('notes.txt', { parentId: folder.id });
});

describe('POST /revisions/lookup', () => {
  async function getStatuses(user, ...revisions) {
    return (await user.http.post('/revisions/lookup', { revisions })).data.statuses;
  }

  it('answers in the order of the request', async () => {
    const newFile = await owner.replaceContent(file, 'edited');

    const statuses = await getStatuses(owner, randomUUID(), newFile.revision, file.revision);

    expect(statuses).toEqual(['unknown', 'current', 'superseded']);
  });

  it('reports a file in a trashed folder as deleted', async () => {
    await owner.trashEntry(folder.id);

    expect(await getStatuses(owner, file.revision)).toEqual(['deleted']);
  });

  it('hides edits and deletions from a user without a role', async () => {
    const newFile = await owner.replaceContent(file, 'edited');
    await owner.trashEntry(file.id);

    const statuses = await getStatuses(otherUser, file.revision, newFile.revision);

    expect(statuses).toEqual(['no_access', 'no_access']);
  });
});

describe('POST /folders/get-or-create', () => {
  function getOrCreateFolder(user, name) {
    return user.http.post('/folders/get-or-create', { parentId: folder.id, name });
  }

  it('returns one folder to concurrent requests that differ in case', async () => {
    const responses = await Promise.all(
      ['Trips', 'TRIPS', 'trips'].map((name) => getOrCreateFolder(owner, name)),
    );

    const [createdFolder] = await owner.listEntries(folder.id);
    expect(responses.map((response) => response.data.id)).toEqual(Array(3).fill(createdFolder.id));
  });

  it('refuses the name of a file', async () => {
    expect((await getOrCreateFolder(owner, 'notes.txt')).data.code).toBe('name_taken');
  });

  it('hides an existing folder from a user without a role', async () => {
    await owner.createFolder('Trips', folder.id);

    expect((await getOrCreateFolder(otherUser, 'Trips')).status).toBe(404);
  });
});

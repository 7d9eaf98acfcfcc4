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

describe('POST /files/:id/relocate', () => {
  it('succeeds when both intermediate names are taken', async () => {
    const archive = await owner.createFolder('Archive', folder.id);
    await owner.createFile('notes.txt', { parentId: archive.id });
    await owner.createFile('old.txt', { parentId: folder.id });
    const location = { parentId: archive.id, name: 'old.txt' };

    await owner.http.post(`/files/${file.id}/relocate`, location);

    expect(await owner.getEntry(file.id)).toMatchObject(location);
  });

  it('changes nothing when the destination belongs to another user', async () => {
    const location = { parentId: otherUser.rootFolderId, name: 'old.txt' };

    const { status } = await owner.http.post(`/files/${file.id}/relocate`, location);

    expect(status).toBe(404);
    expect(await owner.getEntry(file.id)).toEqual(file);
  });
});

describe('POST /files/:id/trash-if-unchanged', () => {
  function trashIfUnchanged({ id, revision, treeVersion }) {
    return owner.http.post(`/files/${id}/trash-if-unchanged`, { version: revision ?? treeVersion });
  }

  it('trashes an unchanged file', async () => {
    await trashIfUnchanged(file);

    expect(await owner.listNames(folder.id)).toEqual([]);
  });

  it('refuses a file that has a newer revision', async () => {
    await owner.replaceContent(file, 'edited');

    expect((await trashIfUnchanged(file)).data.code).toBe('revision_conflict');
  });

  it('refuses a folder that has gained a file', async () => {
    const listedFolder = await owner.getEntry(folder.id);
    await owner.createFile('new.txt', { parentId: folder.id });

    expect((await trashIfUnchanged(listedFolder)).data.code).toBe('revision_conflict');
  });
});

describe('POST /sync-tasks/:id/checkpoint', () => {
  async function advanceCheckpoint(user, checkpoint) {
    return (await user.http.post(`/sync-tasks/${folder.id}/checkpoint`, { checkpoint })).data
      .checkpoint;
  }

  it("advances when it equals the phone's checkpoint", async () => {
    await advanceCheckpoint(owner, 0);

    expect(await advanceCheckpoint(owner, 1)).toBe(2);
  });

  it("does not advance while it is behind the phone's checkpoint", async () => {
    await advanceCheckpoint(owner, 0);
    await advanceCheckpoint(owner, 2);

    expect(await advanceCheckpoint(owner, 2)).toBe(1);
  });

  it('counts separately for each user', async () => {
    await advanceCheckpoint(owner, 0);
    await advanceCheckpoint(owner, 1);

    expect(await advanceCheckpoint(otherUser, 0)).toBe(1);
  });
});

import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, folder, oldFile, file;

beforeEach(async () => {
  owner = await createTestUser(server, 'Owner');
  folder = await owner.createFolder('Documents');
  oldFile = await owner.createFile('notes.bin', { parentId: folder.id, content: 'old' });
  file = await owner.replaceContent(oldFile, 'newer');
});

function restoreOldVersion(user, overrides = {}) {
  const request = { revision: oldFile.revision, baseRevision: file.revision, ...overrides };
  return user.http.post(`/files/${file.id}/versions/restore`, request);
}

function getVersions(user, params = {}) {
  return user.http.get(`/files/${file.id}/versions`, { params });
}

describe('version history', () => {
  it('lists the versions with their authors, newest first', async () => {
    expect((await getVersions(owner)).data.versions).toMatchObject([
      { revision: file.revision, sizeBytes: 5, authorName: 'Owner', isCurrent: true },
      { revision: oldFile.revision, sizeBytes: 3, authorName: 'Owner', isCurrent: false },
    ]);
  });

  it('continues at the cursor', async () => {
    const cursor = (await getVersions(owner, { limit: 1 })).data.nextCursor;

    expect((await getVersions(owner, { cursor })).data).toMatchObject({
      versions: [{ revision: oldFile.revision }],
      nextCursor: null,
    });
  });

  it('restores the content of an old version', async () => {
    await restoreOldVersion(owner);

    expect(String(await owner.downloadContent(file.id))).toBe('old');
  });

  it('keeps the version that a restore replaces', async () => {
    await restoreOldVersion(owner);

    const { data } = await owner.http.get(`/files/${file.id}/content?revision=${file.revision}`);

    expect(data).toBe('newer');
  });

  it('refuses a restore when the file has changed in the meantime', async () => {
    await owner.replaceContent(file, 'newest');

    expect((await restoreOldVersion(owner)).data.code).toBe('revision_conflict');
  });

  it("refuses to restore a revision of another user's file", async () => {
    const { revision } = await (await createTestUser(server)).createFile('secret.bin');

    expect((await restoreOldVersion(owner, { revision })).status).toBe(404);
  });

  it.each([getVersions, restoreOldVersion])(
    'answers another user with 404 in %o',
    async (sendRequest) => {
      expect((await sendRequest(await createTestUser(server))).status).toBe(404);
    },
  );

  it.each([getVersions, restoreOldVersion])(
    'answers a commenter with 403 in %o',
    async (sendRequest) => {
      const commenter = await createTestUser(server);
      await owner.grantRole(file.id, commenter, 'commenter');

      expect((await sendRequest(commenter)).status).toBe(403);
    },
  );
});

describe('details', () => {
  it('names the location and the owner', async () => {
    expect((await owner.http.get(`/files/${file.id}/details`)).data).toMatchObject({
      ancestors: [{ name: 'My Files' }, { name: 'Documents' }],
      ownerName: 'Owner',
    });
  });

  it('sums the files at any depth of a folder, without the trash', async () => {
    const trashedFolder = await owner.createFolder('Old');
    await owner.createFile('old.bin', { parentId: trashedFolder.id });
    await owner.trashEntry(trashedFolder.id);

    const { data } = await owner.http.get(`/files/${owner.rootFolderId}/details`);

    expect(data.contents).toEqual({ fileCount: 1, sizeBytes: 5 });
  });

  it('answers another user with 404', async () => {
    const otherUser = await createTestUser(server);

    expect((await otherUser.http.get(`/files/${file.id}/details`)).status).toBe(404);
  });
});

import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, oldFile, file;

beforeEach(async () => {
  owner = await createTestUser(server, 'Owner');
  oldFile = await owner.createFile('notes.bin', { content: 'old' });
  file = await owner.replaceContent(oldFile, 'newer');
});

function restoreOldVersion(overrides = {}) {
  const request = { revision: oldFile.revision, baseRevision: file.revision, ...overrides };
  return owner.http.post(`/files/${file.id}/versions/restore`, request);
}

function getVersions(params = {}) {
  return owner.http.get(`/files/${file.id}/versions`, { params });
}

it('lists the versions with their authors, newest first', async () => {
  expect((await getVersions()).data.versions).toMatchObject([
    { revision: file.revision, sizeBytes: 5, authorName: 'Owner', isCurrent: true },
    { revision: oldFile.revision, sizeBytes: 3, authorName: 'Owner', isCurrent: false },
  ]);
});

it('lists the older versions on the next page', async () => {
  const cursor = (await getVersions({ limit: 1 })).data.nextCursor;

  expect((await getVersions({ cursor })).data).toMatchObject({
    versions: [{ revision: oldFile.revision }],
    nextCursor: null,
  });
});

it('restores the content of an old version', async () => {
  await restoreOldVersion();

  expect(String(await owner.downloadContent(file.id))).toBe('old');
});

it('keeps the version that a restore replaces', async () => {
  await restoreOldVersion();

  const { data } = await owner.http.get(`/files/${file.id}/content?revision=${file.revision}`);

  expect(data).toBe('newer');
});

it('refuses a restore when the file has changed in the meantime', async () => {
  await owner.replaceContent(file, 'newest');

  expect((await restoreOldVersion()).data.code).toBe('revision_conflict');
});

it("refuses to restore a revision of another user's file", async () => {
  const { revision } = await (await createTestUser(server)).createFile('secret.bin');

  expect((await restoreOldVersion({ revision })).status).toBe(404);
});

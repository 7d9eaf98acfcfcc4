import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { putLink, shareEntry } from '@hayloft/dev/testing/sharing';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, invitee, file;

beforeEach(async () => {
  [owner, invitee] = await Promise.all([createTestUser(server), createTestUser(server)]);
  file = await owner.createFile('notes.txt');
});

async function listNames(user, path) {
  return (await user.http.get(path)).data.entries.map((entry) => entry.name);
}

describe('shares', () => {
  it('changes the role when a file is shared with the same person again', async () => {
    const share = await shareEntry(owner, file.id, invitee, 'editor');
    expect(await shareEntry(owner, file.id, invitee, 'viewer')).toEqual({
      ...share,
      role: 'viewer',
    });
    expect((await invitee.getEntry(file.id)).permission).toBe('viewer');
  });

  it('ends a signed URL when the share is removed', async () => {
    const share = await shareEntry(owner, file.id, invitee);
    const { url } = (await invitee.http.get(`/files/${file.id}/preview`)).data;
    expect((await fetch(url)).status).toBe(200);

    await owner.http.delete(`/shares/${share.id}`);
    expect((await fetch(url)).status).toBe(404);
  });

  it('shares none of a selection that holds an entry of another owner', async () => {
    const otherFile = await invitee.createFile('other.txt');
    await shareEntry(invitee, otherFile.id, owner, 'editor');
    const response = await owner.http.post('/shares', {
      fileIds: [file.id, otherFile.id],
      inviteeIds: [invitee.id],
      role: 'viewer',
    });
    expect(response.status).toBe(403);
    expect(await listNames(invitee, '/shared/with-me')).toEqual([]);
  });

  it.each([
    [
      'repeated ids',
      () => ({ fileIds: [file.id, file.id], inviteeIds: [invitee.id, invitee.id] }),
      200,
    ],
    ['the owner role', () => ({ role: 'owner' }), 400],
    ['the caller as invitee', () => ({ inviteeIds: [owner.id] }), 400],
    ['a root folder', () => ({ fileIds: [owner.rootFolderId] }), 400],
    ['an unknown invitee', () => ({ inviteeIds: [randomUUID()] }), 404],
  ])('answers a request with %s', async (_name, getOverrides, expectedStatus) => {
    const body = {
      fileIds: [file.id],
      inviteeIds: [invitee.id],
      role: 'viewer',
      ...getOverrides(),
    };
    expect((await owner.http.post('/shares', body)).status).toBe(expectedStatus);
  });

  it('names the folder through which a person has access', async () => {
    const folder = await owner.createFolder('Trip');
    const child = await owner.createFolder('Tickets', folder.id);
    await shareEntry(owner, folder.id, invitee);
    const { data } = await owner.http.post('/shares/lookup', { fileIds: [child.id] });
    expect(data.shares).toMatchObject([{ inviteeId: invitee.id, inheritedFrom: 'Trip' }]);
  });
});

describe('the Shared lists', () => {
  it('lists an entry with a share and a link once under Shared by me', async () => {
    await shareEntry(owner, file.id, invitee);
    await putLink(owner, file.id);
    expect(await listNames(owner, '/shared/by-me')).toEqual(['notes.txt']);
  });

  it('leaves out a role on a root, which is a membership', async () => {
    await owner.grantRole(owner.rootFolderId, invitee, 'editor');
    expect(await listNames(invitee, '/shared/with-me')).toEqual([]);
  });

  it('fills each page, newest first, past entries below a trashed folder', async () => {
    const trashedFolder = await owner.createFolder('Old');
    for (const name of ['a', 'b', 'hidden 1', 'hidden 2', 'c']) {
      const folder = await owner.createFolder(
        name,
        name.startsWith('hidden') ? trashedFolder.id : undefined,
      );
      await shareEntry(owner, folder.id, invitee);
    }
    await owner.trashEntry(trashedFolder.id);

    const path = '/shared/with-me?limit=2';
    const { nextCursor } = (await invitee.http.get(path)).data;
    expect(await listNames(invitee, path)).toEqual(['c', 'b']);
    expect(await listNames(invitee, `${path}&cursor=${nextCursor}`)).toEqual(['a']);
  });
});

describe('people', () => {
  it('keeps the last 10 invitees, newest first and without duplicates', async () => {
    const people = await Promise.all(
      Array.from({ length: 11 }, (_, index) => createTestUser(server, String(index))),
    );
    for (const person of [...people, people[5]]) await shareEntry(owner, file.id, person);
    const { invitees } = (await owner.http.get('/people/recent')).data;
    expect(invitees.map(({ displayName }) => Number(displayName))).toEqual([
      5, 10, 9, 8, 7, 6, 4, 3, 2, 1,
    ]);
  });

  it('finds a name whatever its case, accents and word order', async () => {
    const person = await createTestUser(server, 'Zoë Müller');
    const { data } = await owner.http.get('/people', { params: { query: 'MULL zoe' } });
    expect(data.people).toMatchObject([{ userId: person.id }]);
  });

  it('does not find the caller', async () => {
    const { data } = await owner.http.get('/people', { params: { query: owner.username } });
    expect(data.people).toEqual([]);
  });
});

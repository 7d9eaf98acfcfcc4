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

describe('sharing', () => {
  function postShares(overrides) {
    const body = { fileIds: [file.id], inviteeIds: [invitee.id], role: 'viewer', ...overrides };
    return owner.http.post('/shares', body);
  }

  it('changes the role when a file is shared with the same person again', async () => {
    const share = await shareEntry(owner, file.id, invitee, 'editor');

    const changedShare = await shareEntry(owner, file.id, invitee, 'viewer');

    expect(changedShare).toEqual({ ...share, role: 'viewer' });
    expect((await invitee.getEntry(file.id)).permission).toBe('viewer');
  });

  it('shares none of a selection that holds an entry of another owner', async () => {
    const otherFile = await invitee.createFile('other.txt');
    await shareEntry(invitee, otherFile.id, owner, 'editor');

    const response = await postShares({ fileIds: [file.id, otherFile.id] });

    expect(response.status).toBe(403);
    expect(await listNames(invitee, '/shared/with-me')).toEqual([]);
  });

  it('creates one share for repeated ids', async () => {
    await postShares({ fileIds: [file.id, file.id], inviteeIds: [invitee.id, invitee.id] });

    const { data } = await owner.http.post('/shares/lookup', { fileIds: [file.id] });
    expect(data.shares).toMatchObject([{ inviteeId: invitee.id }]);
  });

  it.each([
    ['the owner role', 400, () => ({ role: 'owner' })],
    ['the caller as invitee', 400, () => ({ inviteeIds: [owner.id] })],
    ['a root folder', 400, () => ({ fileIds: [owner.rootFolderId] })],
    ['an unknown invitee', 404, () => ({ inviteeIds: [randomUUID()] })],
  ])('refuses %s with %i', async (_description, expectedStatus, getOverrides) => {
    expect((await postShares(getOverrides())).status).toBe(expectedStatus);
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
    const folders = [
      await owner.createFolder('a'),
      await owner.createFolder('b'),
      await owner.createFolder('hidden 1', trashedFolder.id),
      await owner.createFolder('hidden 2', trashedFolder.id),
      await owner.createFolder('c'),
    ];
    for (const folder of folders) await shareEntry(owner, folder.id, invitee);
    await owner.trashEntry(trashedFolder.id);

    const path = '/shared/with-me?limit=2';
    const { nextCursor } = (await invitee.http.get(path)).data;

    expect(await listNames(invitee, path)).toEqual(['c', 'b']);
    expect(await listNames(invitee, `${path}&cursor=${nextCursor}`)).toEqual(['a']);
  });
});

describe('people', () => {
  async function listRecentInviteeIds() {
    return (await owner.http.get('/people/recent')).data.invitees.map(({ userId }) => userId);
  }

  it('lists the last 10 invitees, newest first', async () => {
    const people = await Promise.all(Array.from({ length: 10 }, () => createTestUser(server)));
    await shareEntry(owner, file.id, invitee);

    for (const person of people) await shareEntry(owner, file.id, person);

    expect(await listRecentInviteeIds()).toEqual(people.map(({ id }) => id).reverse());
  });

  it('lists a repeated invitee once, at the time of the last share', async () => {
    const otherInvitee = await createTestUser(server);
    await shareEntry(owner, file.id, invitee);
    await shareEntry(owner, file.id, otherInvitee);

    await shareEntry(owner, file.id, invitee);

    expect(await listRecentInviteeIds()).toEqual([invitee.id, otherInvitee.id]);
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

import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let user;

beforeEach(async () => {
  user = await createTestUser(server);
});

function postFolder(fields, idempotencyKey?) {
  return user.http.post(
    '/folders',
    { id: randomUUID(), parentId: user.rootFolderId, name: 'New', ...fields },
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );
}

it('refuses a name that differs from a sibling only in case and composition', async () => {
  await user.createFolder('caf\u00e9');

  expect(await postFolder({ name: 'CAFE\u0301' })).toMatchObject({
    status: 409,
    data: { code: 'name_taken' },
  });
});

it('refuses an id that is taken', async () => {
  const otherUser = await createTestUser(server);

  expect(await postFolder({ id: otherUser.rootFolderId })).toMatchObject({
    status: 409,
    data: { code: 'id_taken' },
  });
});

it('refuses a folder below depth 100', async () => {
  let parentId = user.rootFolderId;
  for (let depth = 1; depth <= 100; depth += 1)
    parentId = (await user.createFolder('level', parentId)).id;

  expect((await postFolder({ parentId })).data.message).toBe(
    'Folders can be nested at most 100 levels deep',
  );
});

it('updates the MIME type when a rename changes the extension', async () => {
  const file = await user.createFile('data.txt');

  const { data } = await user.http.patch(`/files/${file.id}`, { name: 'data.json' });

  expect(data).toMatchObject({ name: 'data.json', mime: 'application/json' });
});

it('keeps the revision of a renamed file', async () => {
  const file = await user.createFile('data.txt');

  const { data } = await user.http.patch(`/files/${file.id}`, { name: 'data.json' });

  expect(data.revision).toBe(file.revision);
});

it('allows a rename that changes only the letter case', async () => {
  const file = await user.createFile('foo.txt');

  await user.http.patch(`/files/${file.id}`, { name: 'FOO.txt' });

  expect(await user.listNames()).toEqual(['FOO.txt']);
});

it('gives concurrent requests with one Idempotency-Key the same response', async () => {
  const id = randomUUID();

  const [first, second] = await Promise.all([postFolder({ id }, 'key'), postFolder({ id }, 'key')]);

  expect(second).toMatchObject({ status: 200, data: first.data });
});

it('refuses an Idempotency-Key that was used for another request', async () => {
  await postFolder({ name: 'First' }, 'key');

  expect((await postFolder({ name: 'Second' }, 'key')).status).toBe(400);
});

describe('an upload', () => {
  let folders;

  beforeEach(async () => {
    folders = {
      parent: await user.createFolder('Parent'),
      unrelated: await user.createFolder('Unrelated'),
      root: await user.getEntry(user.rootFolderId),
    };
    await user.createFile('new.txt', { parentId: folders.parent.id });
  });

  it.each(['parent', 'root'])('changes the treeVersion of its %s', async (key) => {
    const { id, treeVersion } = folders[key];

    expect((await user.getEntry(id)).treeVersion).not.toBe(treeVersion);
  });

  it('keeps the treeVersion of an unrelated folder', async () => {
    const { id, treeVersion } = folders.unrelated;

    expect((await user.getEntry(id)).treeVersion).toBe(treeVersion);
  });
});

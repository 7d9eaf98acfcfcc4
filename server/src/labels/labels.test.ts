import { randomUUID } from 'node:crypto';
import { createTestLabel, listTestLabels } from '@hayloft/dev/testing/organization';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, folder, file, label;

beforeEach(async () => {
  owner = await createTestUser(server);
  folder = await owner.createFolder('Documents');
  file = await owner.createFile('lease.bin', { parentId: folder.id });
  label = await createTestLabel(owner, 'Home', [file]);
});

function postLabel(user, fields) {
  return user.http.post('/labels', { id: randomUUID(), name: 'Work', color: '#123456', ...fields });
}

it('accepts a name of 32 emoji', async () => {
  expect((await postLabel(owner, { name: '🏠'.repeat(32) })).status).toBe(200);
});

it.each([{ name: 'a'.repeat(33) }, { name: '  ' }, { name: 'a\0b' }, { color: 'red' }])(
  'refuses a label with %j',
  async (fields) => {
    expect((await postLabel(owner, fields)).status).toBe(400);
  },
);

it('refuses a name that differs from another only in case and surrounding spaces', async () => {
  expect((await postLabel(owner, { name: ' HOME ' })).status).toBe(409);
});

it('refuses a label past the limit', async () => {
  await server.context.pool.query(
    `insert into labels (id, owner_id, name, name_key, color)
     select gen_random_uuid(), $1, index, index, '#123456' from generate_series(2, 500) index`,
    [owner.id],
  );

  expect((await postLabel(owner, {})).data.message).toBe('You can have at most 500 labels');
});

it('changes only the fields that a request names', async () => {
  await owner.http.patch(`/labels/${label.id}`, { color: '#00aa00' });

  expect(await listTestLabels(owner)).toMatchObject([{ name: 'Home', color: '#00AA00' }]);
});

it('removes a label from a file', async () => {
  await owner.http.patch(`/labels/${label.id}/files`, { fileIds: [file.id], isLabelled: false });

  expect((await owner.getEntry(file.id)).labelIds).toEqual([]);
});

it('removes a deleted label from its files', async () => {
  await owner.http.delete(`/labels/${label.id}`);

  expect((await owner.getEntry(file.id)).labelIds).toEqual([]);
});

it('counts a file once when it is labelled again', async () => {
  await owner.http.patch(`/labels/${label.id}/files`, {
    fileIds: [file.id, file.id],
    isLabelled: true,
  });

  expect(await listTestLabels(owner)).toMatchObject([{ entryCount: 1 }]);
});

it('does not count a file inside a trashed folder', async () => {
  await owner.trashEntry(folder.id);

  expect(await listTestLabels(owner)).toMatchObject([{ entryCount: 0 }]);
});

describe('another user', () => {
  let otherUser;

  beforeEach(async () => {
    otherUser = await createTestUser(server);
  });

  it('does not see the label on a shared file', async () => {
    await owner.grantRole(file.id, otherUser, 'editor');

    expect((await otherUser.getEntry(file.id)).labelIds).toEqual([]);
  });

  it.each([
    ['rename', () => otherUser.http.patch(`/labels/${label.id}`, { name: 'Mine' })],
    ['delete', () => otherUser.http.delete(`/labels/${label.id}`)],
    ['overwrite', () => postLabel(otherUser, { id: label.id })],
    [
      'remove',
      () =>
        otherUser.http.patch(`/labels/${label.id}/files`, {
          fileIds: [file.id],
          isLabelled: false,
        }),
    ],
  ])('cannot %s the label', async (_action, sendRequest) => {
    await owner.grantRole(file.id, otherUser, 'editor');

    await sendRequest();

    expect(await listTestLabels(owner)).toEqual([label]);
  });

  it('can label a file as its viewer', async () => {
    await owner.grantRole(file.id, otherUser, 'viewer');

    expect(await createTestLabel(otherUser, 'Home', [file])).toMatchObject({ entryCount: 1 });
  });
});

import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createSharedSheet, listCommentBodies, postComment } from '@hayloft/dev/testing/sharing';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, invitee, sheet;

beforeEach(async () => {
  ({ owner, invitee, sheet } = await createSharedSheet(server));
});

it('accepts a body of 2,000 emoji', async () => {
  const body = '😀'.repeat(2000);

  await postComment(invitee, sheet.id, body);

  expect(await listCommentBodies(owner, sheet.id)).toEqual([body]);
});

it.each([
  ['only spaces', ' \n '],
  ['2,001 characters', 'x'.repeat(2001)],
  ['a null character', 'a\0b'],
])('refuses a body with %s', async (_description, body) => {
  const response = await invitee.http.post(`/files/${sheet.id}/comments`, { body });

  expect(response.status).toBe(400);
});

it('refuses a comment on a file that is not a suite file', async () => {
  const file = await owner.createFile('notes.txt');

  const response = await owner.http.post(`/files/${file.id}/comments`, { body: 'Hi' });

  expect(response.status).toBe(422);
});

it('refuses the id of an existing comment', async () => {
  const { id } = await postComment(owner, sheet.id, 'Original');

  const response = await invitee.http.post(`/files/${sheet.id}/comments`, { id, body: 'Replaced' });

  expect(response.data.code).toBe('id_taken');
  expect(await listCommentBodies(owner, sheet.id)).toEqual(['Original']);
});

it('names the author of a comment', async () => {
  await postComment(owner, sheet.id, 'Hi');

  const { data } = await invitee.http.get(`/files/${sheet.id}/comments`);

  expect(data.comments).toMatchObject([{ authorId: owner.id, authorName: 'Olga' }]);
});

it('pages comments from the newest to the oldest', async () => {
  for (const body of ['1', '2', '3']) await postComment(owner, sheet.id, body);
  const path = `/files/${sheet.id}/comments?limit=2`;

  const { data: firstPage } = await invitee.http.get(path);
  const { data: lastPage } = await invitee.http.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect(firstPage.comments).toMatchObject([{ body: '3' }, { body: '2' }]);
  expect(lastPage).toMatchObject({ comments: [{ body: '1' }], nextCursor: null });
});

it("does not let the file's owner delete another person's comment", async () => {
  const { id } = await postComment(invitee, sheet.id, 'Mine');

  expect((await owner.http.delete(`/comments/${id}`)).status).toBe(403);
});

import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import {
  createSharedSheet,
  listCommentBodies,
  listNotifications,
  postComment,
  shareEntry,
} from '@hayloft/dev/testing/sharing';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
let owner, invitee, sheet, shareId;

beforeEach(async () => {
  ({ owner, invitee, sheet, shareId } = await createSharedSheet(server));
});

describe('comments', () => {
  it.each([
    ['only spaces', ' \n ', 400],
    ['2,000 emoji', '😀'.repeat(2000), 200],
    ['2,001 characters', 'x'.repeat(2001), 400],
    ['a null character', 'a\0b', 400],
  ])('answers a body of %s', async (_name, body, expectedStatus) => {
    expect((await invitee.http.post(`/files/${sheet.id}/comments`, { body })).status).toBe(
      expectedStatus,
    );
  });

  it('refuses a comment on a file that is not a suite file', async () => {
    const file = await owner.createFile('notes.txt');
    expect((await owner.http.post(`/files/${file.id}/comments`, { body: 'Hi' })).status).toBe(422);
  });

  it('refuses the id of an existing comment', async () => {
    const { id } = await postComment(owner, sheet.id, 'Original');
    const response = await invitee.http.post(`/files/${sheet.id}/comments`, {
      id,
      body: 'Replaced',
    });
    expect(response.data.code).toBe('id_taken');
    expect(await listCommentBodies(owner, sheet.id)).toEqual(['Original']);
  });

  it('pages comments from the newest to the oldest', async () => {
    for (const body of ['1', '2', '3']) await postComment(owner, sheet.id, body);
    const path = `/files/${sheet.id}/comments?limit=2`;
    const { data: firstPage } = await invitee.http.get(path);
    const { data: lastPage } = await invitee.http.get(`${path}&cursor=${firstPage.nextCursor}`);
    expect(firstPage.comments).toMatchObject([{ body: '3', authorName: 'Olga' }, { body: '2' }]);
    expect(lastPage).toMatchObject({ comments: [{ body: '1' }], nextCursor: null });
  });

  it("does not let the file's owner delete another person's comment", async () => {
    const { id } = await postComment(invitee, sheet.id, 'Mine');
    expect((await owner.http.delete(`/comments/${id}`)).status).toBe(403);
  });
});

describe('notifications', () => {
  it('tells the others about a comment, and not its author', async () => {
    await postComment(invitee, sheet.id, 'Hi');
    expect(await listNotifications(owner)).toMatchObject([
      {
        type: 'comment_added',
        fileId: sheet.id,
        actorName: 'Ivan',
        commentBody: 'Hi',
        read: false,
      },
    ]);
    expect(await listNotifications(invitee)).toEqual([]);
  });

  it('tells a person whose access comes from a folder', async () => {
    const folder = await owner.createFolder('Plans');
    const document = await owner.createFile('Plan.hdoc', { parentId: folder.id });
    await shareEntry(owner, folder.id, invitee);
    await postComment(owner, document.id, 'Hi');
    expect(await listNotifications(invitee)).toMatchObject([{ fileId: document.id }]);
  });

  it('shows no comment and no new name after access is removed', async () => {
    await postComment(owner, sheet.id, 'Before');
    await owner.http.delete(`/shares/${shareId}`);
    await owner.http.patch(`/files/${sheet.id}`, { name: 'Secret.hsheet' });
    await postComment(owner, sheet.id, 'After');
    expect(await listNotifications(invitee)).toMatchObject([
      { type: 'permission_changed', role: null, fileName: 'Budget.hsheet' },
      { type: 'comment_added', commentBody: null, fileName: 'Budget.hsheet' },
    ]);
  });

  it('withdraws the notification of a deleted comment', async () => {
    const { id } = await postComment(invitee, sheet.id, 'Oops');
    await invitee.http.delete(`/comments/${id}`);
    expect(await listNotifications(owner)).toEqual([]);
  });

  it('reports a role only when it changes', async () => {
    for (const role of ['commenter', 'editor', 'editor'])
      await shareEntry(owner, sheet.id, invitee, role);
    expect(await listNotifications(invitee)).toMatchObject([
      { type: 'permission_changed', actorName: 'Olga', role: 'editor' },
    ]);
  });

  it('raises none for a share of a file that is not a suite file', async () => {
    await shareEntry(owner, (await owner.createFile('notes.txt')).id, invitee);
    expect(await listNotifications(invitee)).toEqual([]);
  });

  it('lets only the recipient mark a notification as read', async () => {
    for (const body of ['1', '2']) await postComment(invitee, sheet.id, body);
    const [newer, older] = await listNotifications(owner);
    await invitee.http.post('/notifications/read', { notificationIds: [newer.id] });
    await owner.http.post('/notifications/read', { notificationIds: [older.id] });
    expect((await owner.http.get('/notifications')).data).toMatchObject({
      notifications: [{ read: false }, { read: true }],
      unreadCount: 1,
    });
  });
});

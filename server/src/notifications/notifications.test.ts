import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import {
  createSharedSheet,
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

describe('a comment', () => {
  it("notifies the file's owner", async () => {
    await postComment(invitee, sheet.id, 'Hi');

    expect(await listNotifications(owner)).toMatchObject([
      { type: 'comment_added', fileId: sheet.id, actorName: 'Ivan', commentBody: 'Hi' },
    ]);
  });

  it('notifies a person whose access comes from a folder', async () => {
    const folder = await owner.createFolder('Plans');
    const document = await owner.createFile('Plan.hdoc', { parentId: folder.id });
    await owner.grantRole(folder.id, invitee, 'viewer');

    await postComment(owner, document.id, 'Hi');

    expect(await listNotifications(invitee)).toMatchObject([{ fileId: document.id }]);
  });

  it('does not notify its author', async () => {
    await postComment(invitee, sheet.id, 'Hi');

    expect(await listNotifications(invitee)).toEqual([]);
  });

  it('leaves no notification when it is deleted', async () => {
    const { id } = await postComment(invitee, sheet.id, 'Oops');

    await invitee.http.delete(`/comments/${id}`);

    expect(await listNotifications(owner)).toEqual([]);
  });
});

describe('a share', () => {
  it('notifies the invitee of a new role', async () => {
    await shareEntry(owner, sheet.id, invitee, 'editor');

    expect(await listNotifications(invitee)).toMatchObject([
      { type: 'permission_changed', fileId: sheet.id, actorName: 'Olga', role: 'editor' },
    ]);
  });

  it('raises no notification when the role stays the same', async () => {
    await shareEntry(owner, sheet.id, invitee, 'commenter');

    expect(await listNotifications(invitee)).toEqual([]);
  });

  it('raises no notification for a file that is not a suite file', async () => {
    const file = await owner.createFile('notes.txt');

    await shareEntry(owner, file.id, invitee);

    expect(await listNotifications(invitee)).toEqual([]);
  });

  it('raises no notification for a folder that holds a suite file', async () => {
    const folder = await owner.createFolder('Plans');
    await owner.createFile('Plan.hdoc', { parentId: folder.id });

    await shareEntry(owner, folder.id, invitee);

    expect(await listNotifications(invitee)).toEqual([]);
  });
});

describe('a person whose share is removed', () => {
  const removeShare = () => owner.http.delete(`/shares/${shareId}`);

  it('is notified of the removal', async () => {
    await removeShare();

    expect(await listNotifications(invitee)).toMatchObject([
      { type: 'permission_changed', role: null },
    ]);
  });

  it('is not notified of a later comment', async () => {
    await removeShare();

    await postComment(owner, sheet.id, 'Secret');

    expect(await listNotifications(invitee)).toMatchObject([{ type: 'permission_changed' }]);
  });

  it('no longer sees the text of an earlier comment', async () => {
    await postComment(owner, sheet.id, 'Secret');

    await removeShare();

    expect(await listNotifications(invitee)).toMatchObject([
      { type: 'permission_changed' },
      { type: 'comment_added', commentBody: null },
    ]);
  });

  it('does not see a later name of the file', async () => {
    await removeShare();

    await owner.http.patch(`/files/${sheet.id}`, { name: 'Secret.hsheet' });

    expect(await listNotifications(invitee)).toMatchObject([{ fileName: 'Budget.hsheet' }]);
  });
});

describe('marking a notification as read', () => {
  let notificationIds;

  beforeEach(async () => {
    await postComment(invitee, sheet.id, 'Older');
    notificationIds = (await listNotifications(owner)).map(({ id }) => id);
  });

  it('leaves the other notifications unread', async () => {
    await postComment(invitee, sheet.id, 'Newer');

    await owner.http.post('/notifications/read', { notificationIds });

    expect((await owner.http.get('/notifications')).data).toMatchObject({
      notifications: [{ read: false }, { read: true }],
      unreadCount: 1,
    });
  });

  it('has no effect when the caller is not its recipient', async () => {
    await invitee.http.post('/notifications/read', { notificationIds });

    expect(await listNotifications(owner)).toMatchObject([{ read: false }]);
  });
});

import type { Comment } from '@hayloft/contract/comments';
import type { FileEntry } from '@hayloft/contract/entries';
import type { LinkSettings } from '@hayloft/contract/links';
import type { Notification } from '@hayloft/contract/notifications';
import type { Share, ShareRole } from '@hayloft/contract/shares';
import { createTestUser, requireSuccess, type TestUser } from './TestUser';

export interface SharedSheet {
  owner: TestUser;
  invitee: TestUser;
  sheet: FileEntry;
  shareId: string;
}

/** Olga's sheet "Budget", on which Ivan is a commenter. Neither has a notification yet. */
export async function createSharedSheet(
  server: { url: string },
  content?: Buffer,
): Promise<SharedSheet> {
  const [owner, invitee] = await Promise.all([
    createTestUser(server, 'Olga'),
    createTestUser(server, 'Ivan'),
  ]);
  const sheet = await owner.createFile('Budget.hsheet', { content });
  return { owner, invitee, sheet, shareId: await owner.grantRole(sheet.id, invitee, 'commenter') };
}

export async function shareEntry(
  owner: TestUser,
  entryId: string,
  invitee: TestUser,
  role: ShareRole = 'viewer',
): Promise<Share> {
  return requireSuccess(
    await owner.http.post(`/files/${entryId}/shares`, { inviteeId: invitee.id, role }),
  );
}

/** Returns the link's URL. */
export async function putLink(
  owner: TestUser,
  entryId: string,
  settings: LinkSettings = {},
): Promise<string> {
  return requireSuccess(await owner.http.put(`/files/${entryId}/link`, settings)).url;
}

export async function postComment(
  author: TestUser,
  fileId: string,
  body: string,
): Promise<Comment> {
  return requireSuccess(await author.http.post(`/files/${fileId}/comments`, { body }));
}

export async function listCommentBodies(user: TestUser, fileId: string): Promise<string[]> {
  const { comments } = requireSuccess(await user.http.get(`/files/${fileId}/comments`));
  return comments.map((comment: Comment) => comment.body);
}

export async function listNotifications(user: TestUser): Promise<Notification[]> {
  return requireSuccess(await user.http.get('/notifications')).notifications;
}

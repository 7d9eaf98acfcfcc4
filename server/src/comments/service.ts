import type { AddCommentRequest, Comment, CommentPage } from '@hayloft/contract/comments';
import type { PageQuery } from '@hayloft/contract/entries';
import { FORBIDDEN_MESSAGE } from '@hayloft/contract/errors';
import { findSuiteFormat } from '@hayloft/contract/fileTypes';
import type { Database, Transaction } from '../database/connection';
import { readSequencePage } from '../paging/sequenceOrder';
import { requireRole } from '../entries/access';
import { lockRoots } from '../entries/treeRepository';
import { createNotFoundError, RequestError } from '../errors';
import { publishEvent } from '../events/publish';
import { listCommentRecipientIds } from '../notifications/repository';
import { raiseNotifications } from '../notifications/service';
import { listAudience } from '../shares/audienceRepository';
import {
  deleteCommentRow,
  findComment,
  insertComment,
  listCommentRows,
  type CommentRow,
} from './repository';

export async function listComments(
  database: Database,
  userId: string,
  fileId: string,
  query: PageQuery,
): Promise<CommentPage> {
  await requireRole(database, userId, fileId, 'viewer');
  const { rows, nextCursor } = await readSequencePage(query, (range) =>
    listCommentRows(database, fileId, range),
  );
  return { comments: rows.map(serializeComment), nextCursor };
}

/** Notifies everyone else who has a role on the file. */
export async function addComment(
  transaction: Transaction,
  userId: string,
  fileId: string,
  { id, body }: AddCommentRequest,
): Promise<Comment> {
  await lockRoots(transaction, [fileId]);
  const { entry } = await requireRole(transaction, userId, fileId, 'commenter');
  if (!findSuiteFormat(entry.mime)) {
    throw new RequestError(
      'unsupported_content',
      'Only Hayloft docs, sheets and slides can have comments',
    );
  }
  const row = await insertComment(transaction, { id, entry_id: fileId, author_id: userId, body });
  if (!row) throw new RequestError('id_taken', `Comment id ${id} is already in use`);

  const audience = await listAudience(transaction, [fileId]);
  await raiseNotifications(
    transaction,
    audience.map((member) => ({
      type: 'comment_added',
      recipient_id: member.userId,
      actor_id: userId,
      entry_id: fileId,
      file_name: entry.name,
      comment_id: row.id,
    })),
  );
  await publishEvent(transaction, { type: 'comments_changed', fileId });
  return serializeComment(row);
}

/** Deletes the caller's own comment, and with it the notifications about it. */
export async function deleteComment(
  transaction: Transaction,
  userId: string,
  commentId: string,
): Promise<void> {
  const comment = await findComment(transaction, commentId);
  if (!comment) throw createNotFoundError();
  await requireRole(transaction, userId, comment.entry_id, 'viewer');
  if (comment.author_id !== userId) throw new RequestError('forbidden', FORBIDDEN_MESSAGE);

  const recipientIds = await listCommentRecipientIds(transaction, commentId);
  await deleteCommentRow(transaction, commentId);
  await publishEvent(transaction, { type: 'notifications_changed', ids: recipientIds });
  await publishEvent(transaction, { type: 'comments_changed', fileId: comment.entry_id });
}

function serializeComment(row: CommentRow): Comment {
  return {
    id: row.id,
    fileId: row.entry_id,
    authorId: row.author_id,
    authorName: row.author_name,
    body: row.body,
    createdAt: row.created_at.toISOString(),
  };
}

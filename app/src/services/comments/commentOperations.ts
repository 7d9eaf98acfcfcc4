import type { Comment } from '@hayloft/contract/comments';
import { addComment, deleteComment } from '@/api/comments';
import type { OperationHandlers } from '../writes/OperationHandler';

/** `fileName` is the display name, for the description of the queued write. */
export type CommentOperation =
  | { type: 'addComment'; comment: Comment; fileName: string }
  | { type: 'deleteComment'; comment: Comment; fileName: string };

/** `comments` is ordered newest first. Applying an operation twice equals applying it once. */
export function applyCommentOperation(
  comments: Comment[],
  { type, comment }: CommentOperation,
): Comment[] {
  if (type === 'deleteComment') return comments.filter(({ id }) => id !== comment.id);
  return comments.some(({ id }) => id === comment.id) ? comments : [comment, ...comments];
}

export const COMMENT_OPERATION_HANDLERS: OperationHandlers<CommentOperation> = {
  addComment: {
    getDescription: ({ fileName, comment }) => `Comment on “${fileName}”: ${comment.body}`,
    applyLocally() {},
    async sendRequest(operation, { api, commentCatalog }, idempotencyKey) {
      const comment = await addComment(api, operation.comment, idempotencyKey);
      await commentCatalog.updateComments(comment.fileId, (comments) =>
        applyCommentOperation(comments, { ...operation, comment }),
      );
    },
  },

  deleteComment: {
    getDescription: ({ fileName }) => `Delete a comment on “${fileName}”`,
    applyLocally() {},
    async sendRequest(operation, { api, commentCatalog }, idempotencyKey) {
      await deleteComment(api, operation.comment.id, idempotencyKey);
      await commentCatalog.updateComments(operation.comment.fileId, (comments) =>
        applyCommentOperation(comments, operation),
      );
    },
  },
};

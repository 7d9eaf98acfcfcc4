import type { Comment } from '@hayloft/contract/comments';
import type { QueuedWrite } from '../writes/WriteQueue';
import { applyCommentOperation } from './commentOperations';

export interface VisibleComment extends Comment {
  /** Set until the server has confirmed the comment. */
  write?: QueuedWrite;
}

/** Applies the queued `writes` to `comments`. A refused comment stays, so its text is not lost. */
export function getVisibleComments(
  fileId: string,
  comments: Comment[],
  writes: QueuedWrite[],
): VisibleComment[] {
  let visibleComments = comments;
  for (const write of writes) {
    const { operation } = write;
    if (operation.type === 'addComment' && operation.comment.fileId === fileId) {
      const comment: VisibleComment = { ...operation.comment, write };
      visibleComments = applyCommentOperation(visibleComments, { ...operation, comment });
    } else if (operation.type === 'deleteComment' && write.status !== 'refused') {
      visibleComments = applyCommentOperation(visibleComments, operation);
    }
  }
  return visibleComments;
}

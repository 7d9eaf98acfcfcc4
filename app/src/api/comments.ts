import {
  commentPageSchema,
  commentSchema,
  type Comment,
  type CommentPage,
} from '@hayloft/contract/comments';
import { emptyResponseSchema, type PageQuery } from '@hayloft/contract/entries';
import type { ApiClient } from './ApiClient';

export function fetchComments(
  api: ApiClient,
  fileId: string,
  query: PageQuery,
): Promise<CommentPage> {
  return api.request(commentPageSchema, { path: `/files/${fileId}/comments`, query });
}

export function addComment(
  api: ApiClient,
  { id, fileId, body }: Comment,
  idempotencyKey: string,
): Promise<Comment> {
  return api.request(commentSchema, {
    method: 'POST',
    path: `/files/${fileId}/comments`,
    body: { id, body },
    idempotencyKey,
  });
}

export async function deleteComment(
  api: ApiClient,
  commentId: string,
  idempotencyKey: string,
): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'DELETE',
    path: `/comments/${commentId}`,
    idempotencyKey,
  });
}

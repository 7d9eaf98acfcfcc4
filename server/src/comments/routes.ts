import {
  addCommentRequestSchema,
  commentPageSchema,
  commentSchema,
} from '@hayloft/contract/comments';
import { emptyResponseSchema, pageQuerySchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { addComment, deleteComment, listComments } from './service';

export const registerCommentRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/files/:id/comments',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: commentPageSchema },
      },
    },
    ({ session, params, query }) => listComments(database, session.userId, params.id, query),
  );

  server.post(
    '/files/:id/comments',
    {
      schema: {
        params: idParamsSchema,
        body: addCommentRequestSchema,
        response: { 200: commentSchema },
      },
    },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        addComment(transaction, userId, request.params.id, request.body),
      ),
  );

  server.delete(
    '/comments/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await deleteComment(transaction, userId, request.params.id);
        return {};
      }),
  );
};

import { emptyResponseSchema } from '@hayloft/contract/entries';
import { idParamsSchema } from '@hayloft/contract/ids';
import {
  createLabelRequestSchema,
  labelFieldsSchema,
  labellingRequestSchema,
  labellingResultSchema,
  labelListSchema,
  labelSchema,
} from '@hayloft/contract/labels';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { createLabel, deleteLabel, labelEntries, listLabels, updateLabel } from './service';

export const registerLabelRoutes: RoutePlugin = async (server, { database }) => {
  server.get('/labels', { schema: { response: { 200: labelListSchema } } }, ({ session }) =>
    listLabels(database, session.userId),
  );

  server.post(
    '/labels',
    { schema: { body: createLabelRequestSchema, response: { 200: labelSchema } } },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        createLabel(transaction, userId, request.body),
      ),
  );

  server.patch(
    '/labels/:id',
    {
      schema: {
        params: idParamsSchema,
        body: labelFieldsSchema.partial(),
        response: { 200: labelSchema },
      },
    },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        updateLabel(transaction, userId, request.params.id, request.body),
      ),
  );

  server.delete(
    '/labels/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    (request) =>
      runWrite(database, request, async (transaction, userId) => {
        await deleteLabel(transaction, userId, request.params.id);
        return {};
      }),
  );

  server.patch(
    '/labels/:id/files',
    {
      schema: {
        params: idParamsSchema,
        body: labellingRequestSchema,
        response: { 200: labellingResultSchema },
      },
    },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        labelEntries(transaction, userId, request.params.id, request.body),
      ),
  );
};

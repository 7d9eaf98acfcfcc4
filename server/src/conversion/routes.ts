import { conversionJobSchema, jobRequestSchema } from '@hayloft/contract/jobs';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { startConversion } from './service';

export const registerConversionRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    '/convert',
    { schema: { body: jobRequestSchema, response: { 200: conversionJobSchema } } },
    (request) =>
      runWrite(database, request, (transaction, userId) =>
        startConversion(transaction, userId, request.body.fileId),
      ),
  );
};

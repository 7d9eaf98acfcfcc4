import { BATCH_CONTENT_TYPE, batchReceiptSchema, MAX_BATCH_BYTES } from '@hayloft/contract/uploads';
import { RequestError } from '../errors';
import type { RoutePlugin } from '../http/types';
import { commitBatch } from './batchService';

export const registerBatchUploadRoutes: RoutePlugin = async (server, context) => {
  server.addContentTypeParser(BATCH_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.post(
    '/uploads/batch',
    { bodyLimit: MAX_BATCH_BYTES, schema: { response: { 200: batchReceiptSchema } } },
    async ({ session, body }) => {
      if (!Buffer.isBuffer(body))
        throw new RequestError('invalid_request', `Content-Type must be ${BATCH_CONTENT_TYPE}`);
      return { receipts: await commitBatch(context, session.userId, body) };
    },
  );
};

import { idParamsSchema } from '@hayloft/contract/ids';
import { jobSchema } from '@hayloft/contract/jobs';
import { findConversion } from '../conversion/service';
import { createNotFoundError } from '../errors';
import type { RoutePlugin } from '../http/types';
import { findTranscription } from '../transcription/service';

export const registerJobRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/jobs/:id',
    { schema: { params: idParamsSchema, response: { 200: jobSchema } } },
    async ({ session, params }) => {
      const job =
        (await findConversion(database, session.userId, params.id)) ??
        (await findTranscription(database, session.userId, params.id));
      if (!job) throw createNotFoundError();
      return job;
    },
  );
};

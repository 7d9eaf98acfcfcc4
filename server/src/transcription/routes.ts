import { idParamsSchema } from '@hayloft/contract/ids';
import {
  jobRequestSchema,
  transcriptionJobSchema,
  transcriptionStateSchema,
} from '@hayloft/contract/jobs';
import { runWrite } from '../http/runWrite';
import type { RoutePlugin } from '../http/types';
import { getTranscriptionState, inspectRecording, startTranscription } from './service';

export const registerTranscriptionRoutes: RoutePlugin = async (server, context) => {
  server.post(
    '/transcribe',
    { schema: { body: jobRequestSchema, response: { 200: transcriptionJobSchema } } },
    async (request) => {
      const recording = await inspectRecording(
        context,
        request.session.userId,
        request.body.fileId,
      );
      return runWrite(context.database, request, (transaction) =>
        startTranscription(transaction, recording),
      );
    },
  );

  server.get(
    '/files/:id/transcription',
    { schema: { params: idParamsSchema, response: { 200: transcriptionStateSchema } } },
    ({ session, params }) => getTranscriptionState(context, session.userId, params.id),
  );
};

import { hasErrorCode, RequestError } from '../errors';
import type { JobDefinition } from '../jobs/types';
import { listRenderInputs } from '../previews/repository';
import { ProgramError } from '../programs/runProgram';
import { extractText } from './extractText';
import { isContentIndexed } from './repository';
import { indexContentText } from './service';

export const extractionJob: JobDefinition<{ fileIds: string[] }> = {
  name: 'extract_text',
  queue: 'background',
  // Users see thumbnails and previews sooner than they search for new text.
  priority: 10,
  async run(context, { fileIds }) {
    const { database, logger, shutdown } = context;
    for (const input of await listRenderInputs(database, fileIds)) {
      if (await isContentIndexed(database, input.storageKey)) continue;
      try {
        await indexContentText(database, input.storageKey, extractText(context, input));
      } catch (error) {
        if (!isUnreadableContentError(error)) throw error;
        logger.debug({ err: error }, `Content ${input.storageKey} has no readable text`);
      }
      shutdown.signal.throwIfAborted();
    }
  },
};

/** ENOENT means that the content was purged during the job. */
function isUnreadableContentError(error: unknown): boolean {
  return (
    error instanceof RequestError || error instanceof ProgramError || hasErrorCode(error, 'ENOENT')
  );
}

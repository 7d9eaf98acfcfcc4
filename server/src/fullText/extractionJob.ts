import { hasErrorCode, RequestError } from '../errors';
import { enqueueJobs } from '../jobs/enqueueJobs';
import type { FileJobPayload } from '../jobs/fileJobPayloads';
import type { JobDefinition } from '../jobs/types';
import { listRenderInputs } from '../previews/repository';
import { ProgramError } from '../programs/runProgram';
import { extractText } from './extractText';
import { isContentIndexed } from './repository';
import { indexContentText } from './service';

const RETRY_DELAY_MS = 6 * 60 * 60_000;

export const extractionJob: JobDefinition<FileJobPayload> = {
  name: 'extract_text',
  queue: 'background',
  // Users see thumbnails and previews sooner than they search for new text.
  priority: 10,
  async run(context, { fileIds }) {
    const { database, logger, shutdown } = context;
    let needsRetry = false;
    for (const input of await listRenderInputs(database, fileIds)) {
      if (await isContentIndexed(database, input.storageKey)) continue;
      try {
        await indexContentText(database, input.storageKey, extractText(context, input));
      } catch (error) {
        if (!isUnreadableContentError(error)) throw error;
        needsRetry ||= isMissingResourceError(error);
        logger.debug({ err: error }, `Content ${input.storageKey} has no readable text`);
      }
      shutdown.signal.throwIfAborted();
    }
    if (needsRetry)
      await enqueueJobs(
        database,
        extractionJob,
        [{ fileIds }],
        new Date(Date.now() + RETRY_DELAY_MS),
      );
  },
};

/** A missing program or a full disk, which can last longer than the automatic retries of a job. */
function isMissingResourceError(error: unknown): boolean {
  return hasErrorCode(error, 'unavailable') || hasErrorCode(error, 'storage_full');
}

/** ENOENT means that the content was purged during the job. */
function isUnreadableContentError(error: unknown): boolean {
  return (
    error instanceof RequestError || error instanceof ProgramError || hasErrorCode(error, 'ENOENT')
  );
}

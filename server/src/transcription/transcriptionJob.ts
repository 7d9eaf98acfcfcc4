import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { indexContentText } from '../fullText/service';
import { runUserJob, type UserJobPayload } from '../jobs/runUserJob';
import type { JobDefinition } from '../jobs/types';
import { getProcessCommand } from '../paths';
import { requireProgram } from '../programs/prerequisites';
import { ProgramError, runProgram, type Command } from '../programs/runProgram';
import { formatTranscript } from './formatTranscript';
import { UNREADABLE_AUDIO_EXIT_CODE, type RecognizedSegment } from './recognitionProtocol';
import { findTranscriptionJob, updateTranscriptionJob } from './repository';
import { findSpeechModel } from './speechModel';

/** Also covers a recording of unknown duration. */
const BASE_TIMEOUT_MS = 2 * 3600_000;
/** A large model on a small server is slower than real time. */
const TIMEOUT_MS_PER_AUDIO_SECOND = 5000;

const RECOGNIZER_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // Both return freed audio buffers to the system sooner, which lowers the peak by about 20 MB.
  MALLOC_MMAP_THRESHOLD_: '1048576',
  NODE_OPTIONS: '--max-semi-space-size=2',
};

export const transcriptionJob: JobDefinition<UserJobPayload> = {
  name: 'transcribe_audio',
  queue: 'transcription',
  run: (context, { jobId }) =>
    runUserJob(context, 'transcription_jobs', jobId, () => transcribeAudio(context, jobId)),
};

async function transcribeAudio(context: ServerContext, jobId: string): Promise<void> {
  const { database, logger } = context;
  const job = await findTranscriptionJob(database, jobId);
  if (!job) return;

  const segments: RecognizedSegment[] = [];
  let processedSeconds = 0;
  await runProgram(context, getRecognitionCommand(context, job.storage_key), {
    timeoutMs: BASE_TIMEOUT_MS + job.duration_seconds * TIMEOUT_MS_PER_AUDIO_SECOND,
    environment: RECOGNIZER_ENVIRONMENT,
    async onOutputLine(line) {
      const segment: RecognizedSegment = JSON.parse(line);
      segments.push(segment);
      processedSeconds = Math.round(segment.endSeconds);
      await updateTranscriptionJob(database, jobId, { processed_seconds: processedSeconds })
        // A database restart must not discard hours of recognition.
        .catch((error: Error) => logger.warn(`Cannot save progress of ${jobId}: ${error.message}`));
    },
  }).catch((error: unknown) => {
    if (!(error instanceof ProgramError)) throw error;
    logger.warn(error.message);
    throw error.exitCode === UNREADABLE_AUDIO_EXIT_CODE
      ? new RequestError('unsupported_content', "This file is damaged, or isn't a recording")
      : new RequestError('internal_error', 'Speech recognition stopped unexpectedly on the server');
  });

  const text = formatTranscript(segments);
  await updateTranscriptionJob(database, jobId, { text, duration_seconds: processedSeconds });
  await indexContentText(database, job.storage_key, text.split('\n'));
}

function getRecognitionCommand(context: ServerContext, storageKey: string): Command {
  requireProgram(context, 'ffmpeg');
  const model = findSpeechModel(context.config.speechModelDirectory);
  if (!model) {
    throw new RequestError(
      'unavailable',
      'Your server has no speech model. Ask its administrator to install one.',
    );
  }
  const inputPath = context.contentStore.getPath(storageKey);
  return [...getProcessCommand('recognizeSpeech'), inputPath, JSON.stringify(model.modelConfig)];
}

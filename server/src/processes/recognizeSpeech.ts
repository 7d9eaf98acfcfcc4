// Usage: recognizeSpeech INPUT_PATH MODEL_CONFIG_JSON
// Prints one RecognizedSegment per line, in the order of the recording.
import sherpaOnnx from 'sherpa-onnx-node';
import { decodeAudio, SAMPLE_RATE, UnreadableAudioError } from '../transcription/decodeAudio';
import {
  UNREADABLE_AUDIO_EXIT_CODE,
  type RecognizedSegment,
} from '../transcription/recognitionProtocol';
import { splitUtterances, type AudioSegment } from '../transcription/splitUtterances';

/** One utterance per thread is faster than two threads on one utterance. */
const THREAD_COUNT = 2;

const [inputPath = '', modelConfigJson = ''] = process.argv.slice(2);
const recognizer = new sherpaOnnx.OfflineRecognizer({
  modelConfig: { ...JSON.parse(modelConfigJson), numThreads: 1 },
});

async function recognizeSegment({ samples, ...times }: AudioSegment): Promise<RecognizedSegment> {
  return { ...times, text: samples && (await recognizeText(samples)) };
}

async function recognizeText(samples: Float32Array): Promise<string> {
  const stream = recognizer.createStream();
  stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
  return (await recognizer.decodeAsync(stream)).text.trim();
}

const pendingResults: Promise<RecognizedSegment>[] = [];

async function printOldestResult(): Promise<void> {
  // Unlike console.log, a write fails once the server has exited, which ends this process.
  process.stdout.write(`${JSON.stringify(await pendingResults.shift())}\n`);
}

try {
  for await (const segment of splitUtterances(decodeAudio(inputPath))) {
    pendingResults.push(recognizeSegment(segment));
    if (pendingResults.length === THREAD_COUNT) await printOldestResult();
  }
  while (pendingResults.length > 0) await printOldestResult();
} catch (error) {
  if (!(error instanceof UnreadableAudioError)) throw error;
  process.exitCode = UNREADABLE_AUDIO_EXIT_CODE;
}

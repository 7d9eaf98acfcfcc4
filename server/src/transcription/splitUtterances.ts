import sherpaOnnx from 'sherpa-onnx-node';
import { SAMPLE_RATE, WINDOW_SAMPLE_COUNT } from './decodeAudio';
import { VOICE_DETECTOR_PATH } from './speechModel';

const WINDOWS_PER_SECOND = SAMPLE_RATE / WINDOW_SAMPLE_COUNT;
/** The detector reports the start and the end of speech about this much too late. */
const DELAY_WINDOW_COUNT = countWindows(0.6);
/** An utterance outlasts shorter gaps in detection, which can hide quiet words. */
const HOLD_WINDOW_COUNT = countWindows(0.6);
/** Bounds the recognizer's time and memory for speech without a long pause. */
const MAX_UTTERANCE_WINDOW_COUNT = countWindows(16);
const PAUSE_WINDOW_COUNT = countWindows(0.4);
const SILENCE_MARKER_WINDOW_COUNT = countWindows(30);
const DETECTOR_BUFFER_SECONDS = 60;

const DETECTOR_CONFIG = {
  sampleRate: SAMPLE_RATE,
  numThreads: 1,
  sileroVad: {
    model: VOICE_DETECTOR_PATH,
    windowSize: WINDOW_SAMPLE_COUNT,
    threshold: 0.3,
    minSpeechDuration: 0.25,
    minSilenceDuration: 0.4,
    maxSpeechDuration: DETECTOR_BUFFER_SECONDS / 2,
  },
};

export interface AudioSegment {
  startSeconds: number;
  endSeconds: number;
  /** Null for a marker of the position during silence and at the end. */
  samples: Float32Array | null;
}

/** Finds the speech in a stream of windows, with constant memory. */
export async function* splitUtterances(
  input: AsyncIterable<Float32Array>,
): AsyncGenerator<AudioSegment> {
  const detector = new sherpaOnnx.Vad(DETECTOR_CONFIG, DETECTOR_BUFFER_SECONDS);
  const windows: Float32Array[] = [];
  let readWindowCount = 0;
  let silentWindowCount = Infinity;

  function takeUtterance(windowCount: number): AudioSegment {
    // Discards the detector's own copy of the audio.
    detector.clear();
    const startSeconds = (readWindowCount - windows.length) / WINDOWS_PER_SECOND;
    const samples = joinWindows(windows.splice(0, windowCount));
    return { startSeconds, endSeconds: startSeconds + samples.length / SAMPLE_RATE, samples };
  }

  for await (const window of input) {
    windows.push(window);
    readWindowCount += 1;
    detector.acceptWaveform(window);
    silentWindowCount = detector.isDetected() ? 0 : silentWindowCount + 1;

    if (silentWindowCount > HOLD_WINDOW_COUNT) {
      if (windows.length > DELAY_WINDOW_COUNT) windows.shift();
      if (readWindowCount % SILENCE_MARKER_WINDOW_COUNT === 0) yield createMarker(readWindowCount);
    } else if (silentWindowCount === HOLD_WINDOW_COUNT && windows.length > DELAY_WINDOW_COUNT) {
      yield takeUtterance(windows.length - DELAY_WINDOW_COUNT);
    } else if (windows.length >= MAX_UTTERANCE_WINDOW_COUNT && silentWindowCount === 0) {
      yield takeUtterance(findPauseIndex(windows));
    }
  }
  if (silentWindowCount < HOLD_WINDOW_COUNT) yield takeUtterance(windows.length);
  yield createMarker(readWindowCount);
}

/** Returns the middle of the quietest stretch after the first third, so that no word is cut. */
function findPauseIndex(windows: Float32Array[]): number {
  const energies = windows.map((window) => window.reduce((sum, sample) => sum + sample ** 2, 0));
  let pause = { startIndex: 0, energy: Infinity };
  const lastStartIndex = windows.length - PAUSE_WINDOW_COUNT;
  for (
    let startIndex = Math.floor(windows.length / 3);
    startIndex <= lastStartIndex;
    startIndex++
  ) {
    const stretch = energies.slice(startIndex, startIndex + PAUSE_WINDOW_COUNT);
    const energy = stretch.reduce((sum, windowEnergy) => sum + windowEnergy);
    if (energy <= pause.energy) pause = { startIndex, energy };
  }
  return pause.startIndex + Math.floor(PAUSE_WINDOW_COUNT / 2);
}

function joinWindows(windows: Float32Array[]): Float32Array {
  const samples = new Float32Array(windows.length * WINDOW_SAMPLE_COUNT);
  for (const [index, window] of windows.entries()) samples.set(window, index * WINDOW_SAMPLE_COUNT);
  return samples;
}

function createMarker(windowIndex: number): AudioSegment {
  const seconds = windowIndex / WINDOWS_PER_SECOND;
  return { startSeconds: seconds, endSeconds: seconds, samples: null };
}

function countWindows(seconds: number): number {
  return Math.round(seconds * WINDOWS_PER_SECOND);
}

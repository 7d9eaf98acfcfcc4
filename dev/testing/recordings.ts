import { execFileSync } from 'node:child_process';
import { getFixturePath } from './fixtures';

/** The first sentence of the sample recording, which ends with "the kitchen renovation", as WAV. */
export function createShortRecording(): Buffer {
  return encodeAudio(['-i', getFixturePath('audio/meeting.m4a'), '-t', '6', '-f', 'wav']);
}

/** Returns silence as WAV, at a sample rate that keeps an hour small. */
export function createSilence(durationSeconds: number): Buffer {
  const source = `anullsrc=sample_rate=100:channel_layout=mono:duration=${durationSeconds}`;
  return encodeAudio(['-f', 'lavfi', '-i', source, '-f', 'wav']);
}

/** Returns the word-level edit distance, divided by the number of words in `expectedText`. */
export function computeWordErrorRate(expectedText: string, actualText: string): number {
  const expectedWords = listWords(expectedText);
  let distances = Array.from({ length: expectedWords.length + 1 }, (_, index) => index);
  for (const [actualIndex, actualWord] of listWords(actualText).entries()) {
    const nextDistances = [actualIndex + 1];
    for (const [index, expectedWord] of expectedWords.entries()) {
      const [diagonal = 0, above = 0] = distances.slice(index, index + 2);
      const left = nextDistances[index] ?? 0;
      nextDistances.push(
        Math.min(diagonal + Number(expectedWord !== actualWord), above + 1, left + 1),
      );
    }
    distances = nextDistances;
  }
  return (distances.at(-1) ?? 0) / expectedWords.length;
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\w']+/g) ?? [];
}

function encodeAudio(ffmpegArguments: string[]): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments, 'pipe:1']);
}

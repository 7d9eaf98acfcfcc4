import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getFfmpegInputArguments } from '../programs/ffmpeg';

export const SAMPLE_RATE = 16_000;
/** The input size of the Silero voice detector. */
export const WINDOW_SAMPLE_COUNT = 512;
const WINDOW_BYTES = WINDOW_SAMPLE_COUNT * Float32Array.BYTES_PER_ELEMENT;

export class UnreadableAudioError extends Error {}

/**
 * Streams a recording as windows of mono samples. ffmpeg inherits the priority of this process,
 * and exits on its closed pipe when this process is killed.
 */
export async function* decodeAudio(inputPath: string): AsyncGenerator<Float32Array> {
  const outputArguments = ['-vn', '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le', 'pipe:1'];
  const ffmpeg = spawn('ffmpeg', [...getFfmpegInputArguments(inputPath), ...outputArguments], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(ffmpeg, 'close');

  let bytes = Buffer.alloc(0);
  for await (const chunk of ffmpeg.stdout) {
    bytes = Buffer.concat([bytes, chunk]);
    while (bytes.length >= WINDOW_BYTES) {
      yield new Float32Array(new Uint8Array(bytes.subarray(0, WINDOW_BYTES)).buffer);
      bytes = bytes.subarray(WINDOW_BYTES);
    }
  }
  const [exitCode] = await exit;
  if (exitCode !== 0) throw new UnreadableAudioError(`ffmpeg exited with code ${exitCode}`);
}

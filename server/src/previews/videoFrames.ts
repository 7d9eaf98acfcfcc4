import type { ServerContext } from '../context';
import { createDamagedFileError } from '../office/inputErrors';
import { getFfmpegInputArguments } from '../programs/ffmpeg';
import { ProgramError, runProgram } from '../programs/runProgram';

const TIMEOUT_MS = 30_000;

/** Returns the first frame as a JPEG with a longer side of `sizePx`. ffmpeg applies the rotation. */
export async function extractVideoFrame(
  context: ServerContext,
  videoPath: string,
  sizePx: number,
): Promise<Buffer> {
  const frame = await runProgram(
    context,
    [
      'ffmpeg',
      ...getFfmpegInputArguments(videoPath),
      ...['-vf', `scale='${sizePx}*min(1,dar)':'${sizePx}/max(1,dar)'`],
      ...['-frames:v', '1', '-q:v', '4', '-f', 'mjpeg', 'pipe:1'],
    ],
    { timeoutMs: TIMEOUT_MS },
  ).catch((error: unknown) => {
    throw error instanceof ProgramError ? createDamagedFileError() : error;
  });
  if (frame.length === 0) throw createDamagedFileError();
  return frame;
}

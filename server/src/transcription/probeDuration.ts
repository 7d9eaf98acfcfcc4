import type { ServerContext } from '../context';
import { getFfmpegInputArguments } from '../programs/ffmpeg';
import { ProgramError, runProgram, type Command } from '../programs/runProgram';

const PROBE_TIMEOUT_MS = 30_000;
/** A header that claims more than 4 days is taken to be wrong. */
const MAX_PLAUSIBLE_SECONDS = 4 * 24 * 3600;

/** Returns 0 when the file does not state its duration, or is damaged. The job reports damage. */
export async function probeDurationSeconds(
  context: ServerContext,
  storageKey: string,
): Promise<number> {
  const command: Command = [
    'ffprobe',
    ...getFfmpegInputArguments(context.contentStore.getPath(storageKey)),
    ...['-show_entries', 'format=duration', '-print_format', 'csv=print_section=0'],
  ];
  try {
    const output = await runProgram(context, command, { timeoutMs: PROBE_TIMEOUT_MS });
    const seconds = Math.round(Number(output.toString()));
    return seconds > 0 && seconds <= MAX_PLAUSIBLE_SECONDS ? seconds : 0;
  } catch (error) {
    if (error instanceof ProgramError) return 0;
    throw error;
  }
}

import { writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import type { ServerContext } from '../context';
import { hasErrorCode, RequestError } from '../errors';
import { requireProgram } from './prerequisites';

/** Leaves the processor to requests first. */
const NICENESS = '10';
const INHERITED_VARIABLES = ['PATH', 'HOME', 'TMPDIR'];

export type Command = readonly [program: string, ...programArguments: string[]];

interface ProgramOptions {
  timeoutMs: number;
  environment?: Record<string, string>;
  /** Receives the standard output line by line, while the program runs. */
  onOutputLine?: (line: string) => Promise<void>;
}

/** The program exited with a non-zero code or crashed. `message` includes its standard error. */
export class ProgramError extends Error {
  constructor(
    message: string,
    readonly exitCode: number | undefined,
  ) {
    super(message);
  }
}

/**
 * Runs `command` at low CPU priority, without a shell, and returns its standard output.
 * Throws ProgramError, or a RequestError: `limit_exceeded` after `timeoutMs`, and `unavailable`
 * when the program is not installed or the server is stopping.
 */
export async function runProgram(
  context: ServerContext,
  command: Command,
  { timeoutMs, environment, onOutputLine }: ProgramOptions,
): Promise<Buffer> {
  requireProgram(context, command[0]);
  const { execa } = await import('execa');
  const { signal } = context.shutdown;
  signal.throwIfAborted();

  const inheritedVariables = INHERITED_VARIABLES.map((name) => [name, process.env[name]]);
  const subprocess = execa('nice', ['-n', NICENESS, ...command], {
    // Starts a session, which has no terminal, and whose process group can be killed as a whole.
    detached: true,
    // The server's environment holds the database password.
    extendEnv: false,
    env: { ...Object.fromEntries(inheritedVariables), LANG: 'C.UTF-8', ...environment },
    stdin: 'ignore',
    encoding: 'buffer',
    stripFinalNewline: false,
    reject: false,
  });
  lowerSessionPriority(subprocess.pid);
  const killProgram = (): void => killProcessGroup(subprocess.pid);
  let isTimedOut = false;
  const timer = setTimeout(() => {
    isTimedOut = true;
    killProgram();
  }, timeoutMs);
  signal.addEventListener('abort', killProgram);
  try {
    if (onOutputLine) {
      for await (const line of createInterface(subprocess.stdout)) await onOutputLine(line);
    }
    await subprocess;
  } catch (error) {
    killProgram();
    throw error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', killProgram);
  }

  signal.throwIfAborted();
  if (isTimedOut) {
    throw new RequestError(
      'limit_exceeded',
      `The server needed more than ${Math.round(timeoutMs / 1000)} seconds for this file, and stopped`,
    );
  }
  const result = await subprocess;
  if (result.failed) {
    const message = `${result.shortMessage}\n${Buffer.from(result.stderr).toString()}`;
    throw new ProgramError(message, result.exitCode);
  }
  return Buffer.from(result.stdout);
}

function killProcessGroup(leaderPid: number | undefined): void {
  try {
    if (leaderPid) process.kill(-leaderPid, 'SIGKILL');
  } catch (error) {
    // The group has already exited. macOS reports that as EPERM.
    if (!hasErrorCode(error, 'ESRCH') && !hasErrorCode(error, 'EPERM')) throw error;
  }
}

/** Where Linux schedules each session as one group, `nice` has no effect outside that group. */
function lowerSessionPriority(pid: number | undefined): void {
  // The file is absent on systems without autogroups, where `nice` is enough.
  writeFile(`/proc/${pid}/autogroup`, NICENESS).catch(() => {});
}

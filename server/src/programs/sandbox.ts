import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Command } from './runProgram';

/** Returns a command that runs `command` with no network, and no data but `jobDirectory`. */
export type Sandbox = (command: Command, jobDirectory: string) => Command;

const PROBE_TIMEOUT_MS = 10_000;

/** Programs, libraries, fonts and their configuration. A path that does not exist is skipped. */
const READ_ONLY_PATHS = [
  '/usr',
  '/bin',
  '/lib',
  '/lib64',
  '/etc/alternatives',
  '/etc/fonts',
  '/etc/ld.so.cache',
  '/etc/libreoffice',
  '/var/cache/fontconfig',
];

/** `runProgram` starts a new session. `--new-session` would leave the group that it kills. */
const wrapWithBubblewrap: Sandbox = (command, jobDirectory) => [
  'bwrap',
  ...['--unshare-all', '--die-with-parent'],
  ...['--cap-drop', 'ALL'],
  ...READ_ONLY_PATHS.flatMap((systemPath) => ['--ro-bind-try', systemPath, systemPath]),
  ...['--proc', '/proc'],
  ...['--dev', '/dev'],
  ...['--tmpfs', '/tmp'],
  ...['--bind', jobDirectory, jobDirectory],
  ...['--chdir', jobDirectory],
  '--',
  ...command,
];

/** Returns null where bubblewrap is not installed, or may not create namespaces. */
export async function findBubblewrapSandbox(probeDirectory: string): Promise<Sandbox | null> {
  const [program, ...programArguments] = wrapWithBubblewrap(['true'], probeDirectory);
  try {
    await promisify(execFile)(program, programArguments, { timeout: PROBE_TIMEOUT_MS });
    return wrapWithBubblewrap;
  } catch {
    return null;
  }
}

import { execaSync } from 'execa';

/** A test that needs an optional program is skipped where `command` fails, but never in CI. */
export function shouldRunWith(program: string, ...programArguments: string[]) {
  return Boolean(process.env.CI) || !execaSync(program, programArguments, { reject: false }).failed;
}

import { execa } from 'execa';

/** Tests of the admin CLI and of operations run the production build. */
export default async function buildServer(): Promise<void> {
  await execa({ preferLocal: true, cwd: 'server' })`tsx scripts/build.ts`;
}

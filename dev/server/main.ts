import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseConfig } from '@hayloft/server/config';
import type { ServerContext } from '@hayloft/server/context';
import { exitWithError } from '@hayloft/server/errors';
import { listPrerequisiteWarnings } from '@hayloft/server/programs/prerequisites';
import { startServer } from '@hayloft/server/startServer';
import { execa } from 'execa';
import { DEV_PASSWORD, DEV_USERS } from '../seed/logins';
import { seedDrive } from '../seed/seedDrive';
import { allowPreviewOrigin } from './cors';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases';
import { runWithoutSandbox } from './runWithoutSandbox';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const { values: options } = parseArgs({
  options: {
    database: { type: 'string', default: 'hayloft_dev' },
    'metro-port': { type: 'string', default: '8081' },
    'preview-port': { type: 'string', default: '8082' },
    'preview-only': { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
  },
});

async function startMetro(project: string, port: string, isLoopback: boolean): Promise<void> {
  await execa('expo', ['start', '--port', port, '--host', isLoopback ? 'localhost' : 'lan'], {
    cwd: path.join(REPOSITORY_DIRECTORY, project),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Without the model, the server still starts, and reports what is missing. */
async function prepareSpeechModel(): Promise<void> {
  await execa('npm', ['run', '--silent', 'speech-model'], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
}

async function startSeededServer(): Promise<ServerContext> {
  if (options.reset) await dropDatabase(options.database);
  const isNewDatabase = await createDatabase(options.database);
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(options.database),
    DATA_DIRECTORY: path.join(REPOSITORY_DIRECTORY, 'dev/.data', options.database),
  });
  if (isNewDatabase) await rm(config.dataDirectory, { recursive: true, force: true });

  try {
    const { context } = await startServer(config, {
      fallbackSandbox: runWithoutSandbox,
      extendHttpServer: (httpServer) => allowPreviewOrigin(httpServer, options['preview-port']),
    });
    if (isNewDatabase) await seedDrive(context);
    return context;
  } catch (error) {
    // The next start would take a partly seeded database for a complete one.
    if (isNewDatabase) await dropDatabase(options.database);
    throw error;
  }
}

async function main(): Promise<void> {
  await prepareSpeechModel();
  const context = await startSeededServer();
  const { config } = context;

  console.log(`
Server address   ${config.publicUrl}
Browser preview  http://localhost:${options['preview-port']}
Phone app        npm run ios, or npm run android
Test logins      ${Object.keys(DEV_USERS).join(', ')} (password: ${DEV_PASSWORD})
`);
  for (const warning of listPrerequisiteWarnings(context)) console.warn(`Warning: ${warning}`);
  if (context.sandbox === runWithoutSandbox)
    console.warn('Warning: bubblewrap cannot run here, so LibreOffice runs without a sandbox');

  const bundlers = [startMetro('dev', options['preview-port'], true)];
  if (!options['preview-only'])
    bundlers.push(startMetro('app', options['metro-port'], config.host === '127.0.0.1'));
  await Promise.all(bundlers);
}

await main().catch(exitWithError);

import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CONVERSION_TIMEOUT_SECONDS } from '@hayloft/contract/limits';
import which from 'which';
import type { ServerContext } from '../context';
import { hasErrorCode, RequestError } from '../errors';
import { requireProgram } from '../programs/prerequisites';
import { ProgramError, runProgram, type Command } from '../programs/runProgram';

const PROFILE_NAME = 'profile';

const PROFILE_SETTINGS = `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="DisableMacrosExecution"><value>true</value></prop>
    <prop oor:name="BlockUntrustedRefererLinks"><value>true</value></prop>
  </item>
  <item oor:path="/org.openoffice.Office.Common/Save/Document">
    <prop oor:name="GenerateThumbnail"><value>false</value></prop>
  </item>
  <item oor:path="/org.openoffice.Setup/Office">
    <prop oor:name="ooSetupInstCompleted"><value>true</value></prop>
  </item>
</oor:items>
`;

/**
 * Runs soffice in the sandbox, and returns its standard output. Each run gets its own profile in
 * `jobDirectory`, because processes that share a profile lose conversions.
 */
export async function runLibreOffice(
  context: ServerContext,
  jobDirectory: string,
  sofficeArguments: string[],
): Promise<string> {
  requireProgram(context, 'soffice');
  const profileDirectory = path.join(jobDirectory, PROFILE_NAME);
  await cp(await getProfileTemplate(context), profileDirectory, { recursive: true });
  await writeFile(path.join(profileDirectory, 'user/registrymodifications.xcu'), PROFILE_SETTINGS);
  return (await runInSandbox(context, jobDirectory, sofficeArguments)).toString();
}

/** Initializing a profile takes a third of a conversion, so it is done once per installation. */
async function getProfileTemplate(context: ServerContext): Promise<string> {
  const { contentStore, logger } = context;
  const { mtimeMs } = await stat(await which('soffice'));
  const templateDirectory = path.join(contentStore.cacheDirectory, `libreoffice-${mtimeMs}`);
  if (existsSync(templateDirectory)) return templateDirectory;

  const jobDirectory = contentStore.createTemporaryPath();
  try {
    await mkdir(jobDirectory);
    await runInSandbox(context, jobDirectory, ['--terminate_after_init']);
    await mkdir(contentStore.cacheDirectory, { recursive: true });
    await rename(path.join(jobDirectory, PROFILE_NAME), templateDirectory);
  } catch (error) {
    if (error instanceof ProgramError) {
      logger.error(error.message);
      throw new RequestError(
        'unavailable',
        "LibreOffice doesn't start on your server. Ask its administrator to check the log.",
      );
    }
    // ENOTEMPTY: a concurrent job has created the template.
    if (!hasErrorCode(error, 'ENOTEMPTY')) throw error;
  } finally {
    await rm(jobDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
  return templateDirectory;
}

async function runInSandbox(
  context: ServerContext,
  jobDirectory: string,
  sofficeArguments: string[],
): Promise<Buffer> {
  if (!context.sandbox) {
    throw new RequestError(
      'unavailable',
      "Your server can't open office files safely without bubblewrap. Ask its administrator to set it up.",
    );
  }
  const command: Command = [
    'soffice',
    `-env:UserInstallation=${pathToFileURL(path.join(jobDirectory, PROFILE_NAME)).href}`,
    ...['--headless', '--norestore', '--nolockcheck'],
    ...sofficeArguments,
  ];
  return runProgram(context, context.sandbox(command, jobDirectory), {
    timeoutMs: CONVERSION_TIMEOUT_SECONDS * 1000,
    environment: { HOME: jobDirectory, TMPDIR: jobDirectory },
  });
}

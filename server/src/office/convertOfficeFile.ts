import { constants, copyFile, lstat, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getFileKind, getMimeType } from '@hayloft/contract/fileTypes';
import { CONVERSION_TIMEOUT_SECONDS } from '@hayloft/contract/limits';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { requireProgram } from '../programs/prerequisites';
import { ProgramError, runProgram, type Command } from '../programs/runProgram';
import type { Sandbox } from '../programs/sandbox';
import { findImportFilter } from './importFilters';
import {
  createDamagedFileError,
  diagnoseUnreadableFile,
  requireSupportedSize,
} from './inputErrors';
import { createProfile } from './profile';

interface OfficeConversion {
  inputPath: string;
  /** The entry's name. Its extension selects Writer, Calc or Impress. */
  inputName: string;
  /** The value of `soffice --convert-to`, such as `pdf` or `ods:calc8`. */
  targetFilter: string;
}

interface OfficeOutput {
  /** `input.<extension>`, or one `input-<sheet name>.csv` per sheet. */
  outputPaths: [string, ...string[]];
  /** LibreOffice's standard output, which names exported sheets in their order. */
  log: string;
}

/**
 * Converts a file with LibreOffice, inside the sandbox. The output files exist until
 * `consumeOutput` settles; it can move them within the data directory with `rename`.
 * Throws `unsupported_content` for an empty, damaged or password-protected file.
 */
export async function convertOfficeFile<Result>(
  context: ServerContext,
  { inputPath, inputName, targetFilter }: OfficeConversion,
  consumeOutput: (output: OfficeOutput) => Promise<Result>,
): Promise<Result> {
  requireProgram(context, 'soffice');
  const sandbox = requireSandbox(context);
  requireSupportedSize((await stat(inputPath)).size);
  const importFilter = await findImportFilter(inputPath, getFileKind(getMimeType(inputName)));
  if (!importFilter) throw createDamagedFileError();

  const jobDirectory = context.contentStore.createTemporaryPath();
  const inputCopyPath = path.join(jobDirectory, 'input');
  const profileDirectory = path.join(jobDirectory, 'profile');
  const outputDirectory = path.join(jobDirectory, 'output');
  const command: Command = [
    'soffice',
    `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`,
    ...['--headless', '--norestore', '--nolockcheck', `--infilter=${importFilter}`],
    ...['--convert-to', targetFilter, '--outdir', outputDirectory, inputCopyPath],
  ];
  try {
    await mkdir(outputDirectory, { recursive: true });
    await copyFile(inputPath, inputCopyPath, constants.COPYFILE_FICLONE);
    await createProfile(profileDirectory);
    const log = await runProgram(context, sandbox(command, jobDirectory), {
      timeoutMs: CONVERSION_TIMEOUT_SECONDS * 1000,
      environment: { HOME: jobDirectory, TMPDIR: jobDirectory },
    });
    const [firstPath, ...otherPaths] = await listRegularFiles(outputDirectory);
    if (!firstPath) throw await diagnoseUnreadableFile(context, inputPath);
    return await consumeOutput({ outputPaths: [firstPath, ...otherPaths], log: log.toString() });
  } catch (error) {
    if (!(error instanceof ProgramError)) throw error;
    context.logger.warn(error.message);
    throw await diagnoseUnreadableFile(context, inputPath);
  } finally {
    await rm(jobDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

function requireSandbox({ sandbox }: ServerContext): Sandbox {
  if (sandbox) return sandbox;
  throw new RequestError(
    'unavailable',
    "Your server can't open office files safely without bubblewrap. Ask its administrator to set it up.",
  );
}

/** Omits symbolic links, which the server would resolve outside the sandbox. */
async function listRegularFiles(directory: string): Promise<string[]> {
  if ((await lstat(directory)).isSymbolicLink()) return [];
  const entries = await readdir(directory, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => path.join(directory, name));
}

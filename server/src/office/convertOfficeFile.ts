import { constants, copyFile, lstat, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { getFileKind, getMimeType } from '@hayloft/contract/fileTypes';
import type { ServerContext } from '../context';
import { ProgramError } from '../programs/runProgram';
import { findImportFilter } from './importFilters';
import {
  createCrashError,
  createDamagedFileError,
  diagnoseUnreadableFile,
  requireSupportedSize,
} from './inputErrors';
import { runLibreOffice } from './runLibreOffice';

/** Any other failure is a crash. Older releases exit with 0 and no output instead. */
const LOAD_FAILURE_EXIT_CODE = 1;

interface OfficeConversion {
  inputPath: string;
  /** The entry's name. Its extension selects Writer, Calc or Impress. */
  inputName: string;
  /** The value of `soffice --convert-to`, such as `pdf` or `ods:calc8`. */
  targetFilter: string;
}

/**
 * Converts a file with LibreOffice, inside the sandbox. The output file exists until
 * `consumeOutput` settles; it can move it within the data directory with `rename`.
 * Throws `unsupported_content` for an empty, damaged or password-protected file.
 */
export async function convertOfficeFile<Result>(
  context: ServerContext,
  { inputPath, inputName, targetFilter }: OfficeConversion,
  consumeOutput: (outputPath: string) => Promise<Result>,
): Promise<Result> {
  requireSupportedSize((await stat(inputPath)).size);
  const importFilter = await findImportFilter(inputPath, getFileKind(getMimeType(inputName)));
  if (!importFilter) throw createDamagedFileError();

  const jobDirectory = context.contentStore.createTemporaryPath();
  const inputCopyPath = path.join(jobDirectory, 'input');
  const outputDirectory = path.join(jobDirectory, 'output');
  try {
    await mkdir(outputDirectory, { recursive: true });
    await copyFile(inputPath, inputCopyPath, constants.COPYFILE_FICLONE);
    await runLibreOffice(context, jobDirectory, [
      `--infilter=${importFilter}`,
      ...['--convert-to', targetFilter, '--outdir', outputDirectory, inputCopyPath],
    ]);
    const [outputPath] = await listRegularFiles(outputDirectory);
    if (!outputPath) throw await diagnoseUnreadableFile(context, inputPath);
    return await consumeOutput(outputPath);
  } catch (error) {
    if (!(error instanceof ProgramError)) throw error;
    context.logger.warn(error.message);
    if (error.exitCode !== LOAD_FAILURE_EXIT_CODE) throw createCrashError();
    throw await diagnoseUnreadableFile(context, inputPath);
  } finally {
    await rm(jobDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Omits symbolic links, which the server would resolve outside the sandbox. */
async function listRegularFiles(directory: string): Promise<string[]> {
  if ((await lstat(directory)).isSymbolicLink()) return [];
  const entries = await readdir(directory, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => path.join(directory, name));
}

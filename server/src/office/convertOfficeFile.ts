import { constants, copyFile, lstat, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { getFileKind, getMimeType } from '@hayloft/contract/fileTypes';
import type { ServerContext } from '../context';
import { ProgramError } from '../programs/runProgram';
import { findImportFilter } from './importFilters';
import {
  createDamagedFileError,
  diagnoseUnreadableFile,
  requireSupportedSize,
} from './inputErrors';
import { runLibreOffice } from './runLibreOffice';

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
  requireSupportedSize((await stat(inputPath)).size);
  const importFilter = await findImportFilter(inputPath, getFileKind(getMimeType(inputName)));
  if (!importFilter) throw createDamagedFileError();

  const jobDirectory = context.contentStore.createTemporaryPath();
  const inputCopyPath = path.join(jobDirectory, 'input');
  const outputDirectory = path.join(jobDirectory, 'output');
  try {
    await mkdir(outputDirectory, { recursive: true });
    await copyFile(inputPath, inputCopyPath, constants.COPYFILE_FICLONE);
    const log = await runLibreOffice(context, jobDirectory, [
      `--infilter=${importFilter}`,
      ...['--convert-to', targetFilter, '--outdir', outputDirectory, inputCopyPath],
    ]);
    const [firstPath, ...otherPaths] = await listRegularFiles(outputDirectory);
    if (!firstPath) throw await diagnoseUnreadableFile(context, inputPath);
    return await consumeOutput({ outputPaths: [firstPath, ...otherPaths], log });
  } catch (error) {
    if (!(error instanceof ProgramError)) throw error;
    context.logger.warn(error.message);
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

import { rm } from 'node:fs/promises';
import { CONVERSION_TIMEOUT_SECONDS } from '@hayloft/contract/limits';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { getProcessCommand } from '../paths';
import { runProgram } from '../programs/runProgram';

/** Messages for users. */
export interface CsvOutcome {
  refusal?: string;
  warning?: string;
}

/**
 * Writes an OpenDocument spreadsheet to `outputPath`, and returns a warning or null. LibreOffice
 * is not used, because its CSV import drops leading zeros, rounds numbers and evaluates formulas.
 */
export async function convertCsvFile(
  context: ServerContext,
  inputPath: string,
  outputPath: string,
): Promise<string | null> {
  const temporaryPath = context.contentStore.createTemporaryPath();
  const output = await runProgram(
    context,
    [...getProcessCommand('convertCsv'), inputPath, outputPath, temporaryPath],
    { timeoutMs: CONVERSION_TIMEOUT_SECONDS * 1000 },
  ).finally(() => rm(temporaryPath, { force: true }));
  const { refusal, warning }: CsvOutcome = JSON.parse(output.toString());
  if (refusal) throw new RequestError('unsupported_content', refusal);
  return warning ?? null;
}

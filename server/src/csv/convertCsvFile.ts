import { rm } from 'node:fs/promises';
import { CONVERSION_TIMEOUT_SECONDS } from '@hayloft/contract/limits';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { getProcessCommand } from '../paths';
import { runProgram } from '../programs/runProgram';

/**
 * Writes an OpenDocument spreadsheet to `outputPath`. LibreOffice is not used, because its CSV
 * import drops leading zeros, rounds long numbers and evaluates formulas.
 */
export async function convertCsvFile(
  context: ServerContext,
  inputPath: string,
  outputPath: string,
): Promise<void> {
  const temporaryPath = context.contentStore.createTemporaryPath();
  const refusal = await runProgram(
    context,
    [...getProcessCommand('convertCsv'), inputPath, outputPath, temporaryPath],
    { timeoutMs: CONVERSION_TIMEOUT_SECONDS * 1000 },
  ).finally(() => rm(temporaryPath, { force: true }));
  if (refusal.length > 0) throw new RequestError('unsupported_content', refusal.toString());
}

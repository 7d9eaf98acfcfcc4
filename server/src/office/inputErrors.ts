import { MAX_OFFICE_INPUT_BYTES, MIB } from '@hayloft/contract/limits';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { getProcessCommand } from '../paths';
import { runProgram } from '../programs/runProgram';

const DETECTION_TIMEOUT_MS = 60_000;

export function requireSupportedSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw createEmptyFileError();
  requireOfficeSizeWithinLimit(sizeBytes);
}

export function requireOfficeSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_OFFICE_INPUT_BYTES) {
    throw new RequestError(
      'limit_exceeded',
      `This file is larger than ${MAX_OFFICE_INPUT_BYTES / MIB} MiB, the limit for office files`,
    );
  }
}

export function createEmptyFileError(): RequestError {
  return new RequestError('unsupported_content', 'This file is empty');
}

export function createDamagedFileError(): RequestError {
  return new RequestError(
    'unsupported_content',
    "This file is damaged, or isn't the type of file that its name says",
  );
}

export function createCrashError(): RequestError {
  return new RequestError(
    'unsupported_content',
    "The server's converter stopped unexpectedly. Your file is unchanged. If this happens again, save a new copy in another app, and upload that.",
  );
}

/** LibreOffice reports a damaged file and a password-protected file in the same way. */
export async function diagnoseUnreadableFile(
  context: ServerContext,
  inputPath: string,
): Promise<RequestError> {
  const output = await runProgram(context, [...getProcessCommand('detectEncryption'), inputPath], {
    timeoutMs: DETECTION_TIMEOUT_MS,
  });
  const isEncrypted: boolean = JSON.parse(output.toString());
  if (!isEncrypted) return createDamagedFileError();
  return new RequestError(
    'unsupported_content',
    'This file is password-protected. Save a copy without the password, and upload that.',
  );
}

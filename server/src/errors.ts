import type { ErrorCode } from '@hayloft/contract/errors';

/** A refused request. The app shows `message` to its user. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(): RequestError {
  return new RequestError('not_found', 'This item was deleted, or you no longer have access to it');
}

/** Tests the `code` property of a Node.js or PostgreSQL error. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Covers a full disk, an exhausted quota, and PostgreSQL's disk_full (53100). */
export function isStorageFullError(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT', '53100'].some((code) => hasErrorCode(error, code));
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

/** An error whose `message` is written for the app's user. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** The rejection handler for background work that has no caller to report to. */
export function logError(error: unknown): void {
  if (!hasErrorCode(error, 'cancelled')) console.warn(error);
}

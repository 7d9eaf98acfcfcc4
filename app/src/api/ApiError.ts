import type { ErrorCode } from '@hayloft/contract/errors';
import { logError, UserFacingError } from '@/utils/errors';

/** The failures in which no reply of a Hayloft server arrived. */
const CONNECTION_ERROR_MESSAGES = {
  unreachable: 'Server unreachable',
  untrusted_certificate: "This phone doesn't trust the server's security certificate",
  unexpected_response:
    'Something other than your drive answered. Check the address, and whether this Wi-Fi needs you to sign in.',
};

type ConnectionErrorCode = keyof typeof CONNECTION_ERROR_MESSAGES;

export class ApiError extends UserFacingError {
  constructor(
    readonly code: ErrorCode | ConnectionErrorCode | 'cancelled',
    message: string,
    /** The HTTP status, or 0 when no response arrived. */
    readonly status = 0,
  ) {
    super(message);
  }
}

export function createConnectionError(code: ConnectionErrorCode, status?: number): ApiError {
  return new ApiError(code, CONNECTION_ERROR_MESSAGES[code], status);
}

export function createCancelledError(): ApiError {
  return new ApiError('cancelled', 'Cancelled');
}

export function isConnectionError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code in CONNECTION_ERROR_MESSAGES;
}

/** True for a 401 of the drive server, and not of a proxy or a captive portal. */
export function isSessionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && !isConnectionError(error);
}

/** Omits an outage and a 401, which the connection monitor and the auth service report. */
export function logUnexpectedError(error: unknown): void {
  if (!isConnectionError(error) && !isSessionError(error)) logError(error);
}

/** True when the server rejected the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code in CONNECTION_ERROR_MESSAGES) return false;
  return error.status >= 400 && error.status < 500 && error.status !== 401 && error.status !== 429;
}

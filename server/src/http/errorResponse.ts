import { HTTP_STATUS_BY_ERROR_CODE, type ErrorBody } from '@hayloft/contract/errors';
import { MAX_JSON_BODY_BYTES } from '@hayloft/contract/limits';
import type { FastifyBaseLogger } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseOutage } from '../database/outages';
import { hasErrorCode, isStorageFullError, RequestError } from '../errors';

/** Maps any thrown value to a response, and logs it if the server is at fault. */
export function createErrorResponse(
  error: unknown,
  logger: FastifyBaseLogger,
): { status: number; body: ErrorBody } {
  const { code, message } = classifyError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) logger.error({ err: error }, 'Request failed');
  return { status, body: { code, message } };
}

function classifyError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;

  const issue = hasZodFastifySchemaValidationErrors(error) ? error.validation[0] : undefined;
  if (issue) {
    // The message of a custom rule is a complete sentence for users.
    const prefix = issue.keyword === 'custom' ? '' : `${issue.instancePath.slice(1) || 'body'}: `;
    return new RequestError('invalid_request', `${prefix}${issue.message}`);
  }
  if (hasErrorCode(error, 'FST_ERR_CTP_BODY_TOO_LARGE')) {
    return new RequestError('limit_exceeded', `body must be at most ${MAX_JSON_BODY_BYTES} bytes`);
  }
  if (isDatabaseOutage(error)) {
    return new RequestError(
      'unavailable',
      "The server can't reach its database. Try again in a moment.",
    );
  }
  if (isStorageFullError(error)) {
    return new RequestError('storage_full', 'The server has run out of storage space');
  }
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return new RequestError('invalid_request', error.message);
  }
  return new RequestError('internal_error', 'Something went wrong on the server');
}

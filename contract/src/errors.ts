import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  wrong_password: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  device_removed: 401,
  forbidden: 403,
  not_found: 404,
  id_taken: 409,
  name_taken: 409,
  invalid_move: 409,
  revision_conflict: 409,
  offset_conflict: 409,
  limit_exceeded: 413,
  hash_mismatch: 422,
  unsupported_content: 422,
  too_many_attempts: 429,
  internal_error: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is an open string, so that an older app accepts the codes of a newer server. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const FORBIDDEN_MESSAGE = "You don't have permission";

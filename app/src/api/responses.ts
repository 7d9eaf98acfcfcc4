import { errorBodySchema, FORBIDDEN_MESSAGE, type ErrorCode } from '@hayloft/contract/errors';
import { isAxiosError } from 'axios';
import type { z } from 'zod';
import { ApiError, createConnectionError } from './ApiError';

export interface HttpResponse {
  status: number;
  body: string;
}

const GATEWAY_STATUSES = [502, 503, 504];

/** Returns the body of a successful response, and throws an ApiError for any other. */
export function parseResponse<Body>(schema: z.ZodType<Body>, { status, body }: HttpResponse): Body {
  const json = parseJson(body);
  if (status >= 200 && status < 300) {
    const result = schema.safeParse(json);
    if (result.success) return result.data;
    throw createConnectionError('unexpected_response', status);
  }

  const { data: errorBody } = errorBodySchema.safeParse(json);
  if (errorBody) {
    throw new ApiError(
      errorBody.code as ErrorCode,
      status === 403 ? FORBIDDEN_MESSAGE : errorBody.message,
      status,
    );
  }
  throw createConnectionError(
    GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'unexpected_response',
    status,
  );
}

export function classifyNetworkError(error: unknown): ApiError {
  // React Native has no code for a TLS failure. It puts the system's description in responseText.
  const description = isAxiosError(error) ? `${error.message} ${error.request?.responseText}` : '';
  return createConnectionError(
    /certif|CertPath|not verified/i.test(description) ? 'untrusted_certificate' : 'unreachable',
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

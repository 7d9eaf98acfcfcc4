import type { z } from 'zod';
import { RequestError } from '../errors';

/** Validates input that no route schema covers. `partName` prefixes the path in the message. */
export function parseRequestPart<Output>(
  partName: string,
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  // The message of a custom rule is a complete sentence for users.
  const prefix = issue?.code === 'custom' ? '' : `${partName} ${issue?.path.join('.')}: `;
  throw new RequestError('invalid_request', `${prefix}${issue?.message}`);
}

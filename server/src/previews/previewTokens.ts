import { Signer } from '@fastify/cookie';
import { z } from 'zod';
import { RequestError } from '../errors';

const HOUR_MS = 60 * 60_000;
/** Long enough for a film or a recording that is paused for hours. */
const MAX_LIFETIME_MS = 12 * HOUR_MS;

const claimsSchema = z.object({
  /** The session or the link whose access is checked again on every request. */
  principal: z.object({ type: z.enum(['session', 'link']), id: z.string() }),
  fileId: z.string(),
  revision: z.string(),
});
export type PreviewClaims = z.infer<typeof claimsSchema>;

const payloadSchema = claimsSchema.extend({ expiresAtMs: z.number() });

/** The token is the same for a whole clock hour, so that a browser's cache stays useful. */
export function signPreviewToken(claims: PreviewClaims, secret: string, nowMs: number): string {
  const expiresAtMs = nowMs - (nowMs % HOUR_MS) + MAX_LIFETIME_MS;
  const payload = Buffer.from(JSON.stringify({ ...claims, expiresAtMs })).toString('base64url');
  return new Signer(secret).sign(payload);
}

export function verifyPreviewToken(token: string, secret: string, nowMs: number): PreviewClaims {
  const { value } = new Signer(secret).unsign(token);
  const json: unknown = value && JSON.parse(Buffer.from(value, 'base64url').toString());
  const { data: payload } = payloadSchema.safeParse(json);
  if (!payload || nowMs >= payload.expiresAtMs)
    throw new RequestError('forbidden', 'This preview has expired. Open the file again.');
  return payload;
}

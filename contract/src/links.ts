import { z } from 'zod';

const MAX_LINK_PASSWORD_LENGTH = 128;

export const linkPasswordSchema = z
  .string()
  .refine((password) => password.length > 0, 'Enter a password')
  .refine(
    (password) => password.length <= MAX_LINK_PASSWORD_LENGTH,
    `A password can have at most ${MAX_LINK_PASSWORD_LENGTH} characters`,
  );

/** An omitted setting keeps its value, and null removes it. */
export const linkSettingsSchema = z.object({
  expiresAt: z.iso.datetime({ offset: true }).max(40).nullish(),
  password: linkPasswordSchema.nullish(),
});
export type LinkSettings = z.infer<typeof linkSettingsSchema>;

export const linkSchema = z.object({
  url: z.string(),
  /** Exactly as it was set. Its UTC offset preserves the calendar date that the owner picked. */
  expiresAt: z.string().nullable(),
  hasPassword: z.boolean(),
});
export type Link = z.infer<typeof linkSchema>;

export const linkStatusSchema = z.object({
  link: linkSchema.nullable(),
  /** The name of the outermost ancestor folder whose link also gives access to the entry. */
  inheritedFrom: z.string().nullable(),
});
export type LinkStatus = z.infer<typeof linkStatusSchema>;

export function hasLinkExpired(expiresAt: string | null, nowMs: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) < nowMs;
}

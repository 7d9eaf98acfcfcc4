import { z } from 'zod';

export const printableTextSchema = z
  .string()
  .regex(/^\P{Cc}*$/u, 'must not contain control characters');

const MAX_PASSWORD_LENGTH = 1024;

export const newPasswordSchema = z
  .string()
  .min(8, 'A password needs at least 8 characters')
  .max(MAX_PASSWORD_LENGTH, `A password can have at most ${MAX_PASSWORD_LENGTH} characters`);

export const serverStatusSchema = z.object({ serverId: z.uuid(), serverVersion: z.string() });
export type ServerStatus = z.infer<typeof serverStatusSchema>;

export const loginRequestSchema = z.object({
  username: printableTextSchema.trim().toLowerCase().normalize('NFC').min(1).max(64),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  deviceName: printableTextSchema.max(200).default('Unknown device'),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const userProfileSchema = z.object({
  id: z.uuid(),
  username: z.string(),
  displayName: z.string(),
  rootFolderId: z.uuid(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const loginResponseSchema = z.object({
  token: z.string(),
  serverVersion: z.string(),
  account: userProfileSchema,
});
export type LoginResponse = z.infer<typeof loginResponseSchema>;

/** After a 401 the app keeps only its token's hash, with which it can still learn of its removal. */
export const removalStatusRequestSchema = z.object({ tokenHash: z.hash('sha256') });

export const removalStatusSchema = z.object({ isRemoved: z.boolean() });

import { z } from 'zod';
import { loginRequestSchema, newPasswordSchema } from './auth';

export const storageUsageSchema = z.object({
  /** The user's own files, with their old versions and the trash. */
  usedBytes: z.number(),
  /** `freeBytes` and `totalBytes` describe the server's disk, which all users share. */
  freeBytes: z.number(),
  totalBytes: z.number(),
});
export type StorageUsage = z.infer<typeof storageUsageSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: loginRequestSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

const deviceSessionSchema = z.object({
  id: z.string(),
  deviceName: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string(),
  isCurrent: z.boolean(),
  /** False after a password change. Such a device can still be removed, to erase its copies. */
  isSignedIn: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const sessionListSchema = z.object({ sessions: z.array(deviceSessionSchema) });

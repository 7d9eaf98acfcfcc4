import { z } from 'zod';
import { idSchema } from './ids';

const fileVersionSchema = z.object({
  revision: z.string(),
  sha256: z.string(),
  sizeBytes: z.number(),
  createdAt: z.string(),
  authorName: z.string(),
  isCurrent: z.boolean(),
});
export type FileVersion = z.infer<typeof fileVersionSchema>;

/** Ordered by `createdAt`, newest first. */
export const versionPageSchema = z.object({
  versions: z.array(fileVersionSchema),
  nextCursor: z.string().nullable(),
});
export type VersionPage = z.infer<typeof versionPageSchema>;

/** Copies `revision` to a new version, provided that `baseRevision` is still the current one. */
export const restoreVersionRequestSchema = z.object({ revision: idSchema, baseRevision: idSchema });
export type RestoreVersionRequest = z.infer<typeof restoreVersionRequestSchema>;

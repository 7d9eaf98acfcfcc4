import { z } from 'zod';
import { entryPageSchema, fileEntrySchema } from './entries';
import { timestampSchema } from './uploads';

const trashedEntrySchema = fileEntrySchema.extend({
  trashedAt: z.string(),
  /** The display name of the user who deleted the entry, or null when the caller did. */
  trashedByName: z.string().nullable(),
  parentName: z.string(),
});
export type TrashedEntry = z.infer<typeof trashedEntrySchema>;

/** Ordered by `trashedAt`, newest first. */
export const trashPageSchema = entryPageSchema.extend({ entries: z.array(trashedEntrySchema) });
export type TrashPage = z.infer<typeof trashPageSchema>;

export const emptyTrashRequestSchema = z.object({
  /** The newest `trashedAt` that the user has seen. Entries that were deleted later stay. */
  trashedUntil: timestampSchema,
});

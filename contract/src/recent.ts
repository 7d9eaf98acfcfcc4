import { z } from 'zod';
import { entryPageSchema, fileEntrySchema } from './entries';
import { idSchema } from './ids';
import { MAX_IDS_PER_REQUEST } from './limits';
import { timestampSchema } from './uploads';

/** The caller's latest action on a file. */
const activitySchema = z.object({
  activity: z.enum(['opened', 'uploaded', 'changed']),
  occurredAt: z.string(),
});
export type Activity = z.infer<typeof activitySchema>;

/** Ordered by `occurredAt`, newest first. */
export const recentPageSchema = entryPageSchema.extend({
  entries: z.array(fileEntrySchema.extend(activitySchema.shape)),
});
export type RecentPage = z.infer<typeof recentPageSchema>;

const openingSchema = z.object({ fileId: idSchema, openedAt: timestampSchema });
export type Opening = z.infer<typeof openingSchema>;

export const openingsRequestSchema = z.object({
  openings: z
    .array(openingSchema)
    .max(MAX_IDS_PER_REQUEST, `must hold at most ${MAX_IDS_PER_REQUEST} openings`),
});

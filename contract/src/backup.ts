import { z } from 'zod';
import { idSchema } from './ids';
import { MAX_IDS_PER_REQUEST } from './limits';
import { sha256Schema } from './uploads';

export const hashLookupRequestSchema = z.object({
  hashes: z
    .array(sha256Schema)
    .min(1)
    .max(MAX_IDS_PER_REQUEST, `must hold at most ${MAX_IDS_PER_REQUEST} hashes`),
  /** A shared or team folder whose files match too, besides those below the caller's root. */
  folderId: idSchema.optional(),
});
export type HashLookupRequest = z.infer<typeof hashLookupRequestSchema>;

const hashMatchSchema = z.object({ sha256: z.string(), fileId: z.string(), revision: z.string() });
export type HashMatch = z.infer<typeof hashMatchSchema>;

/** Holds one match for each hash that is the current content of a file outside the trash. */
export const hashLookupResponseSchema = z.object({ matches: z.array(hashMatchSchema) });

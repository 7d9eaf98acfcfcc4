import { z } from 'zod';
import { idListSchema, idSchema } from './ids';
import { nameSchema } from './names';

/**
 * - `current`: the content of a file that the caller can see, wherever that file is now.
 * - `superseded`: such a file has a newer revision.
 * - `deleted`: the file, or a folder above it, is in the trash or was purged.
 * - `no_access`: the caller has no role on the file, whatever its state.
 * - `unknown`: the server has no record of the revision, as after a restore from a backup.
 */
const revisionStatusSchema = z.enum(['current', 'superseded', 'deleted', 'no_access', 'unknown']);
export type RevisionStatus = z.infer<typeof revisionStatusSchema>;

export const revisionLookupRequestSchema = z.object({ revisions: idListSchema });

/** `statuses` is in the order of the request's `revisions`. */
export const revisionLookupResponseSchema = z.object({ statuses: z.array(revisionStatusSchema) });

export const entryLocationSchema = z.object({ parentId: idSchema, name: nameSchema });
export type EntryLocation = z.infer<typeof entryLocationSchema>;

/** `version` is the `revision` of a file, or the `treeVersion` of a folder. */
export const conditionalTrashRequestSchema = z.object({ version: idSchema });

/** A counter per sync task. The server's is lower than the phone's only after a restore. */
export const checkpointSchema = z.object({ checkpoint: z.int().min(0) });

import { z } from 'zod';
import { idListSchema, idSchema } from './ids';
import { MAX_PAGE_SIZE } from './limits';
import { nameSchema } from './names';
import { roleSchema } from './roles';
import { sortOrderSchema } from './sorting';

export const MOVE_INTO_SELF_MESSAGE =
  "A folder can't be moved into itself or one of its sub-folders";

export const fileEntrySchema = z.object({
  id: z.string(),
  /** Null for a root, and when the caller has no role on the parent. */
  parentId: z.string().nullable(),
  name: z.string(),
  isFolder: z.boolean(),
  mime: z.string(),
  sizeBytes: z.number(),
  modifiedAt: z.string(),
  /** The id of the user who owns the root or, in a team folder, the id of that team folder. */
  ownerId: z.string(),
  permission: roleSchema,
  labelIds: z.array(z.string()),
  isShared: z.boolean(),
  /** `storageKey`, `revision` and `sha256` are null for folders. */
  storageKey: z.string().nullable(),
  revision: z.string().nullable(),
  sha256: z.string().nullable(),
  /** Changes with every write below a folder. Null for files. */
  treeVersion: z.string().nullable(),
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

export const entryBatchSchema = z.object({ entries: z.array(fileEntrySchema) });
export type EntryBatch = z.infer<typeof entryBatchSchema>;

export const entryPageSchema = entryBatchSchema.extend({ nextCursor: z.string().nullable() });
export type EntryPage = z.infer<typeof entryPageSchema>;

export const pathSegmentSchema = z.object({ id: z.string(), name: z.string() });
export type PathSegment = z.infer<typeof pathSegmentSchema>;

export const folderPageSchema = entryPageSchema.extend({
  folder: fileEntrySchema,
  /** The ancestors of `folder` that the caller may see, outermost first. */
  ancestors: z.array(pathSegmentSchema),
});
export type FolderPage = z.infer<typeof folderPageSchema>;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `must be at most ${MAX_PAGE_SIZE}`)
    .default(100),
  cursor: z.string().max(4096).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const folderQuerySchema = pageQuerySchema.extend(sortOrderSchema.shape);
export type FolderQuery = z.infer<typeof folderQuerySchema>;

export const createFolderRequestSchema = z.object({
  id: idSchema,
  parentId: idSchema,
  name: nameSchema,
});
export type CreateFolderRequest = z.infer<typeof createFolderRequestSchema>;

export const renameRequestSchema = z.object({ name: nameSchema });

export const fileIdsRequestSchema = z.object({ fileIds: idListSchema });

export const moveRequestSchema = fileIdsRequestSchema.extend({ destinationId: idSchema });
export type MoveRequest = z.infer<typeof moveRequestSchema>;

/** Without `revision`, a request addresses the current version. */
export const contentQuerySchema = z.object({ revision: idSchema.optional() });

export const emptyResponseSchema = z.object({});

import { z } from 'zod';
import { fileEntrySchema, pathSegmentSchema } from './entries';

const folderContentsSchema = z.object({ fileCount: z.number(), sizeBytes: z.number() });
export type FolderContents = z.infer<typeof folderContentsSchema>;

export const entryDetailsSchema = z.object({
  entry: fileEntrySchema,
  /** The ancestors that the caller may see, outermost first. */
  ancestors: z.array(pathSegmentSchema),
  /** The display name of the owner, or the name of the team folder. Null when that is hidden. */
  ownerName: z.string().nullable(),
  createdAt: z.string(),
  /** The files at any depth below a folder, outside the trash. Null for a file. */
  contents: folderContentsSchema.nullable(),
});
export type EntryDetails = z.infer<typeof entryDetailsSchema>;

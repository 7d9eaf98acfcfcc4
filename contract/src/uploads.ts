import { z } from 'zod';
import { fileEntrySchema } from './entries';
import { idSchema } from './ids';
import { MIB } from './limits';
import { nameSchema } from './names';

export const TUS_VERSION = '1.0.0';
export const TUS_CONTENT_TYPE = 'application/offset+octet-stream';

export const sha256Schema = z.hash('sha256').toLowerCase();

/** Limited to four-digit years after conversion to UTC, which sort correctly as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (value) => value >= '1001' && value < '9999',
    'The year of a date must be between 1001 and 9998',
  );

export const uploadMetadataSchema = z.object({
  fileId: idSchema,
  /** Identifies the new content version, and the upload at `/uploads/:revision`. */
  revision: idSchema,
  parentId: idSchema,
  name: nameSchema,
  modifiedAt: timestampSchema.optional(),
  sha256: sha256Schema.optional(),
  /** Set to replace the content of `fileId`, which keeps its name and its folder. */
  baseRevision: idSchema.optional(),
});
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

/** The server's confirmation that `revision` is durably stored. */
export const uploadReceiptSchema = z.object({
  revision: z.string(),
  sha256: z.string(),
  /** The file's current state. Null when a commit is repeated after the file became inaccessible. */
  entry: fileEntrySchema.nullable(),
});
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;

export const BATCH_CONTENT_TYPE = 'application/vnd.hayloft.batch';
export const MAX_BATCH_BYTES = MIB;
export const MAX_BATCH_FILES = 100;

/** The first line of a `POST /uploads/batch` body. */
export const batchManifestSchema = z
  .array(z.object({ metadata: uploadMetadataSchema, sizeBytes: z.int().min(0) }))
  .min(1)
  .max(MAX_BATCH_FILES, `must list at most ${MAX_BATCH_FILES} files`);
export type BatchManifest = z.infer<typeof batchManifestSchema>;

export const batchReceiptSchema = z.object({ receipts: z.array(uploadReceiptSchema) });

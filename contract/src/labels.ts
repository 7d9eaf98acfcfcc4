import { z } from 'zod';
import { entryBatchSchema, fileIdsRequestSchema } from './entries';
import { idSchema } from './ids';

const MAX_LABEL_NAME_LENGTH = 32;
export const MAX_LABEL_COUNT = 500;

export const labelFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .normalize('NFC')
    .refine((name) => name !== '', 'Enter a name')
    .refine(
      (name) => [...name].length <= MAX_LABEL_NAME_LENGTH,
      `A label name can have at most ${MAX_LABEL_NAME_LENGTH} characters`,
    )
    .refine(
      (name) => !/[\p{Cc}\p{Cs}]/u.test(name),
      "A name can't contain line breaks or invisible characters",
    ),
  color: z
    .string()
    .regex(/^#[\da-fA-F]{6}$/, 'must have the form #RRGGBB')
    .toUpperCase(),
});
export type LabelFields = z.infer<typeof labelFieldsSchema>;

export const createLabelRequestSchema = labelFieldsSchema.extend({ id: idSchema });
export type CreateLabelRequest = z.infer<typeof createLabelRequestSchema>;

export const labelSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  color: z.string(),
  /** The number of labelled entries that the owner can see, outside the trash. */
  entryCount: z.number(),
});
export type Label = z.infer<typeof labelSchema>;

export const labelListSchema = z.object({ labels: z.array(labelSchema) });

/** Adds the label to `fileIds` or, when `isLabelled` is false, removes it from them. */
export const labellingRequestSchema = fileIdsRequestSchema.extend({ isLabelled: z.boolean() });
export type LabellingRequest = z.infer<typeof labellingRequestSchema>;

export const labellingResultSchema = entryBatchSchema.extend({ label: labelSchema });
export type LabellingResult = z.infer<typeof labellingResultSchema>;

export function getLabelNameTakenMessage(name: string): string {
  return `You already have a label named “${name}”`;
}

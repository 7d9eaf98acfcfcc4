import { z } from 'zod';
import { PREVIEW_TYPES } from './fileTypes';

export const previewSchema = z.object({
  /** Absolute, signed and expiring. It needs no Authorization header. */
  url: z.string(),
  /** `url` without PUBLIC_URL, for a client that reaches the server under another address. */
  path: z.string().startsWith('/'),
  type: z.enum(PREVIEW_TYPES),
});
export type Preview = z.infer<typeof previewSchema>;

/** Describes one self-contained file that displays a version without the server. */
export const offlinePreviewSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ready'),
    sizeBytes: z.number(),
    sha256: z.string(),
    extension: z.enum(['.html', '.jpg']),
  }),
  /** Rendering continues. Repeat the request. */
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('none'), message: z.string() }),
]);
export type OfflinePreview = z.infer<typeof offlinePreviewSchema>;

import { timestampSchema } from '@hayloft/contract/uploads';

/** Returns undefined for a missing `timeMs`, and for one outside the range that the server accepts. */
export function toTimestamp(timeMs: number | null | undefined): string | undefined {
  return timeMs ? timestampSchema.safeParse(new Date(timeMs).toJSON()).data : undefined;
}

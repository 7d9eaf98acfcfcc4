import { z } from 'zod';
import { printableTextSchema } from './auth';
import { idListSchema, idSchema } from './ids';
import { roleSchema } from './roles';

export const MAX_RECENT_INVITEES = 10;
export const MAX_INVITEES_PER_REQUEST = 20;

/** Ownership comes from the root, so it cannot be granted by sharing. */
const shareRoleSchema = roleSchema.exclude(['owner']);
export type ShareRole = z.infer<typeof shareRoleSchema>;

const personSchema = z.object({
  userId: z.string(),
  username: z.string(),
  displayName: z.string(),
});
export type Person = z.infer<typeof personSchema>;

export const peopleQuerySchema = z.object({ query: printableTextSchema.trim().min(1).max(100) });
export const peopleSchema = z.object({ people: z.array(personSchema) });

const recentInviteeSchema = personSchema.extend({ lastSharedAt: z.string() });
export type RecentInvitee = z.infer<typeof recentInviteeSchema>;
export const recentInviteesSchema = z.object({ invitees: z.array(recentInviteeSchema) });

export const shareSchema = z.object({
  id: z.string(),
  fileId: z.string(),
  inviteeId: z.string(),
  role: roleSchema,
  createdAt: z.string(),
});
export type Share = z.infer<typeof shareSchema>;

const shareDetailSchema = shareSchema.extend({
  invitee: personSchema,
  /** The name of the ancestor folder that holds the share. Null for a share on a requested entry. */
  inheritedFrom: z.string().nullable(),
});
export type ShareDetail = z.infer<typeof shareDetailSchema>;
export const shareDetailsSchema = z.object({ shares: z.array(shareDetailSchema) });

export const createShareRequestSchema = z.object({ inviteeId: idSchema, role: shareRoleSchema });

export const createSharesRequestSchema = z.object({
  fileIds: idListSchema,
  inviteeIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_INVITEES_PER_REQUEST, `must hold at most ${MAX_INVITEES_PER_REQUEST} ids`),
  role: shareRoleSchema,
});
export type CreateSharesRequest = z.infer<typeof createSharesRequestSchema>;

/** A null `role` removes the shares. */
export const changeSharesRequestSchema = z.object({
  shareIds: idListSchema,
  role: shareRoleSchema.nullable(),
});
export type ChangeSharesRequest = z.infer<typeof changeSharesRequestSchema>;

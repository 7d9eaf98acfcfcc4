import type {
  ChangeSharesRequest,
  CreateSharesRequest,
  Share,
  ShareDetail,
} from '@hayloft/contract/shares';
import type { Database, Transaction } from '../database/connection';
import { requireRoleOnAll } from '../entries/access';
import type { EntryRow } from '../entries/tables';
import { lockRoots } from '../entries/treeRepository';
import { createNotFoundError, RequestError } from '../errors';
import { listPeople, upsertRecentInvitees } from './peopleRepository';
import { applyPermissionChange } from './permissionChanges';
import { listShareRows, updateOrDeleteShares, upsertShares } from './repository';
import type { ShareRow } from './tables';

/** Locks the entries' roots, and checks that the user may manage their shares and links. */
export async function requireShareableEntries(
  transaction: Transaction,
  userId: string,
  entryIds: string[],
): Promise<EntryRow[]> {
  await lockRoots(transaction, entryIds);
  const accesses = await requireRoleOnAll(transaction, userId, entryIds, 'owner');
  const entries = accesses.map((access) => access.entry);
  const root = entries.find((entry) => entry.parent_id === null);
  if (root) {
    throw new RequestError(
      'invalid_request',
      `“${root.name}” can't be shared as a whole. Share a file or folder in it.`,
    );
  }
  return entries;
}

/** Shares all of the files with all of the invitees, or none. An existing share gets the new role. */
export async function createShares(
  transaction: Transaction,
  userId: string,
  request: CreateSharesRequest,
): Promise<Share[]> {
  const entries = await requireShareableEntries(transaction, userId, request.fileIds);
  const inviteeIds = [...new Set(request.inviteeIds)];
  if (inviteeIds.includes(userId))
    throw new RequestError('invalid_request', "You can't share with yourself");
  if ((await listPeople(transaction, inviteeIds)).length < inviteeIds.length)
    throw new RequestError('not_found', 'This person has no account on your server');

  const fileIds = entries.map((entry) => entry.id);
  const rows = await applyPermissionChange(
    transaction,
    { actorId: userId, entries, inviteeIds },
    () => upsertShares(transaction, userId, { fileIds, inviteeIds, role: request.role }),
  );
  await upsertRecentInvitees(transaction, userId, inviteeIds);
  return rows.map(serializeShare);
}

export async function changeShares(
  transaction: Transaction,
  userId: string,
  request: ChangeSharesRequest,
): Promise<void> {
  const shares = await listShareRows(transaction, 'id', request.shareIds);
  if (shares.length < new Set(request.shareIds).size) throw createNotFoundError();
  const entryIds = shares.map((share) => share.entry_id);
  const entries = await requireShareableEntries(transaction, userId, entryIds);

  const inviteeIds = [...new Set(shares.map((share) => share.invitee_id))];
  await applyPermissionChange(transaction, { actorId: userId, entries, inviteeIds }, () =>
    updateOrDeleteShares(transaction, request),
  );
}

/** Lists the shares that give other people a role on any of `fileIds`, inherited ones included. */
export async function listShares(
  database: Database,
  userId: string,
  fileIds: string[],
): Promise<ShareDetail[]> {
  const accesses = await requireRoleOnAll(database, userId, fileIds, 'owner');
  const ancestors = accesses.flatMap((access) => access.visibleAncestors);
  const ancestorNames = new Map(ancestors.map(({ id, name }) => [id, name]));
  for (const fileId of fileIds) ancestorNames.delete(fileId);

  const rows = await listShareRows(database, 'entry_id', [...fileIds, ...ancestorNames.keys()]);
  return rows
    .filter((row) => row.invitee_id !== userId)
    .map((row) => ({
      ...serializeShare(row),
      invitee: { userId: row.userId, username: row.username, displayName: row.displayName },
      inheritedFrom: ancestorNames.get(row.entry_id) ?? null,
    }));
}

function serializeShare(row: ShareRow): Share {
  return {
    id: row.id,
    fileId: row.entry_id,
    inviteeId: row.invitee_id,
    role: row.role,
    createdAt: row.created_at.toISOString(),
  };
}

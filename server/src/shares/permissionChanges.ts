import { findSuiteFormat } from '@hayloft/contract/fileTypes';
import type { Role } from '@hayloft/contract/roles';
import type { Transaction } from '../database/connection';
import { listAccessible } from '../entries/access';
import type { EntryRow } from '../entries/tables';
import { publishEvent } from '../events/publish';
import { raiseNotifications } from '../notifications/service';

interface PermissionChange {
  actorId: string;
  entries: EntryRow[];
  inviteeIds: string[];
}

/** Runs `writeShares`, and notifies each invitee whose effective role on a suite file it changes. */
export async function applyPermissionChange<Result>(
  transaction: Transaction,
  { actorId, entries, inviteeIds }: PermissionChange,
  writeShares: () => Promise<Result>,
): Promise<Result> {
  const suiteFiles = entries.filter((entry) => findSuiteFormat(entry.mime));
  const previousRoles = await listEffectiveRoles(transaction, inviteeIds, suiteFiles);
  const result = await writeShares();
  const roles = await listEffectiveRoles(transaction, inviteeIds, suiteFiles);

  await raiseNotifications(
    transaction,
    roles
      .filter(({ role }, index) => role !== previousRoles[index]?.role)
      .map(({ userId, file, role }) => ({
        type: 'permission_changed',
        recipient_id: userId,
        actor_id: actorId,
        entry_id: file.id,
        file_name: file.name,
        role,
      })),
  );
  await publishEvent(transaction, { type: 'shares_changed', ids: inviteeIds });
  return result;
}

/** Returns one item for each pair of a user and a file, in the order of the arguments. */
async function listEffectiveRoles(
  transaction: Transaction,
  userIds: string[],
  files: EntryRow[],
): Promise<{ userId: string; file: EntryRow; role: Role | null }[]> {
  if (files.length === 0) return [];
  const fileIds = files.map((file) => file.id);
  const roles = [];
  for (const userId of userIds) {
    const accesses = await listAccessible(transaction, userId, fileIds);
    const rolesById = new Map(accesses.map(({ entry, role }) => [entry.id, role]));
    roles.push(...files.map((file) => ({ userId, file, role: rolesById.get(file.id) ?? null })));
  }
  return roles;
}

import type { PathSegment } from '@hayloft/contract/entries';
import { FORBIDDEN_MESSAGE } from '@hayloft/contract/errors';
import { hasRole, type Role } from '@hayloft/contract/roles';
import type { Database } from '../database/connection';
import { createNotFoundError, RequestError } from '../errors';
import type { EntryRow } from './tables';
import { listLineage, type LineageRow } from './treeRepository';

/** One user's view of one entry. */
export interface Access {
  entry: EntryRow;
  role: Role;
  rootId: string;
  /** See `FileEntry.ownerId`. */
  ownerId: string;
  /** All ancestors, from the root down. Never send these to a client. */
  ancestorIds: string[];
  /** The ancestors on which the user has a role, outermost first. */
  visibleAncestors: PathSegment[];
  /** True when the entry or an ancestor is in the trash. */
  isTrashed: boolean;
  /** True when the entry or an ancestor was deleted permanently. */
  isPurged: boolean;
}

interface AccessOptions {
  includeTrashed?: boolean;
  includePurged?: boolean;
}

export function getHigherRole(role: Role, otherRole: Role | null): Role {
  return otherRole && hasRole(otherRole, role) ? otherRole : role;
}

/** Returns the entries of `entryIds` that the user may see, in that order, without duplicates. */
export async function listAccessible(
  database: Database,
  userId: string,
  entryIds: readonly string[],
  { includeTrashed = false, includePurged = false }: AccessOptions = {},
): Promise<Access[]> {
  const rows = await listLineage(database, userId, entryIds);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...new Set(entryIds)]
    .flatMap((entryId) => resolveAccess(userId, getPath(entryId, rowsById)) ?? [])
    .filter(
      (access) => (includeTrashed || !access.isTrashed) && (includePurged || !access.isPurged),
    );
}

/** Throws `not_found` for an entry that the user cannot see, and `forbidden` for a lower role. */
export async function requireRoleOnAll(
  database: Database,
  userId: string,
  entryIds: readonly string[],
  requiredRole: Role,
  options?: AccessOptions,
): Promise<Access[]> {
  const accesses = await listAccessible(database, userId, entryIds, options);
  if (accesses.length < new Set(entryIds).size) throw createNotFoundError();
  if (accesses.some((access) => !hasRole(access.role, requiredRole))) {
    throw new RequestError('forbidden', FORBIDDEN_MESSAGE);
  }
  return accesses;
}

/** `requireRoleOnAll` for one entry. */
export async function requireRole(
  database: Database,
  userId: string,
  entryId: string,
  requiredRole: Role,
  options?: AccessOptions,
): Promise<Access> {
  const [access] = await requireRoleOnAll(database, userId, [entryId], requiredRole, options);
  if (!access) throw createNotFoundError();
  return access;
}

export async function requireFolderRole(
  database: Database,
  userId: string,
  folderId: string,
  requiredRole: Role,
): Promise<Access> {
  const access = await requireRole(database, userId, folderId, requiredRole);
  requireFolder(access);
  return access;
}

export function requireFolder({ entry }: Access): void {
  if (!entry.is_folder)
    throw new RequestError('invalid_request', `“${entry.name}” is not a folder`);
}

/** Returns the rows from the root down to `entryId`, or an empty array for an unknown id. */
function getPath(entryId: string, rowsById: Map<string, LineageRow>): LineageRow[] {
  const path: LineageRow[] = [];
  let row = rowsById.get(entryId);
  while (row) {
    path.unshift(row);
    row = row.parent_id ? rowsById.get(row.parent_id) : undefined;
  }
  return path;
}

/** Roles inherit downward along `path`, and the highest one wins. */
function resolveAccess(userId: string, path: LineageRow[]): Access | null {
  const root = path[0];
  const entry = path.at(-1);
  if (!root || !entry) return null;

  let role: Role | null = root.owner_id === userId ? 'owner' : null;
  const visiblePath: PathSegment[] = [];
  for (const row of path) {
    if (row.shared_role) role = getHigherRole(row.shared_role, role);
    if (role) visiblePath.push({ id: row.id, name: row.name });
  }
  if (!role) return null;

  return {
    entry,
    role,
    rootId: root.id,
    ownerId: root.owner_id ?? root.id,
    ancestorIds: path.slice(0, -1).map((row) => row.id),
    visibleAncestors: visiblePath.slice(0, -1),
    isTrashed: path.some((row) => row.trashed_at !== null),
    isPurged: path.some((row) => row.purged_at !== null),
  };
}

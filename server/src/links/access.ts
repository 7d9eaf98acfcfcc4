import type { PathSegment } from '@hayloft/contract/entries';
import { hasLinkExpired } from '@hayloft/contract/links';
import type { Database } from '../database/connection';
import { listAccessible } from '../entries/access';
import type { EntryRow } from '../entries/tables';
import { createNotFoundError } from '../errors';
import type { LinkRow } from '../shares/tables';
import { findLink } from './repository';

export interface LinkAccess {
  entry: EntryRow;
  /** From the linked entry down to `entry`, both included. */
  path: PathSegment[];
}

/** A link is active only while its creator has an enabled account and owns the linked entry. */
export async function findActiveLink(
  database: Database,
  entryId: string,
): Promise<LinkRow | undefined> {
  const link = await findLink(database, 'entry_id', entryId);
  if (!link) return undefined;
  const [access] = await listAccessible(database, link.created_by, [entryId]);
  return access?.role === 'owner' ? link : undefined;
}

/**
 * Throws `not_found` unless the link is active, has not expired, and covers `entryId`, which must
 * be outside the trash. It does not check the link's password.
 */
export async function requireLinkAccess(
  database: Database,
  linkId: string,
  entryId: string,
): Promise<LinkAccess> {
  const link = await findLink(database, 'id', linkId);
  if (!link || hasLinkExpired(link.link_expires_at, Date.now())) throw createNotFoundError();

  const accesses = await listAccessible(database, link.created_by, [link.entry_id, entryId]);
  const linkedAccess = accesses.find(({ entry }) => entry.id === link.entry_id);
  const access = accesses.find(({ entry }) => entry.id === entryId);
  if (linkedAccess?.role !== 'owner' || !access) throw createNotFoundError();

  const path = [...access.visibleAncestors, { id: entryId, name: access.entry.name }];
  const linkedIndex = path.findIndex(({ id }) => id === link.entry_id);
  if (linkedIndex < 0) throw createNotFoundError();
  return { entry: access.entry, path: path.slice(linkedIndex) };
}

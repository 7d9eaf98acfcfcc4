import type { PathSegment } from '@hayloft/contract/entries';
import { hasLinkExpired } from '@hayloft/contract/links';
import type { Database } from '../database/connection';
import type { EntryRow } from '../entries/tables';
import { createNotFoundError } from '../errors';
import { listPathRows } from '../shares/pathRepository';
import { findLink } from './repository';

export interface LinkAccess {
  entry: EntryRow;
  /** From the linked entry down to `entry`, both included. */
  path: PathSegment[];
}

/**
 * Throws `not_found` unless the link is valid and `entryId` is its entry or a descendant, outside
 * the trash. A link gets a new id when its password changes, which ends earlier signed URLs.
 */
export async function requireLinkAccess(
  database: Database,
  linkId: string,
  entryId: string,
): Promise<LinkAccess> {
  const link = await findLink(database, 'id', linkId);
  if (!link || hasLinkExpired(link.link_expires_at, Date.now())) throw createNotFoundError();

  const rows = await listPathRows(database, entryId);
  const linkedIndex = rows.findIndex((row) => row.id === link.entry_id);
  const entry = rows.at(-1);
  if (!entry || linkedIndex < 0 || rows.some((row) => row.trashed_at ?? row.purged_at)) {
    throw createNotFoundError();
  }
  return { entry, path: rows.slice(linkedIndex).map(({ id, name }) => ({ id, name })) };
}

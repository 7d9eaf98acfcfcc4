import { randomBytes, randomUUID } from 'node:crypto';
import type { PathSegment } from '@hayloft/contract/entries';
import {
  hasLinkExpired,
  type Link,
  type LinkSettings,
  type LinkStatus,
} from '@hayloft/contract/links';
import { hashPassword } from '../auth/passwords';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { requireRole } from '../entries/access';
import { requireShareableEntries } from '../shares/service';
import type { LinkRow } from '../shares/tables';
import { findActiveLink } from './access';
import { deleteLink, upsertLink } from './repository';
import { getLinkUrl } from './urls';

const TOKEN_BYTES = 18;

export async function getLinkStatus(
  { database, config }: ServerContext,
  userId: string,
  entryId: string,
): Promise<LinkStatus> {
  const { visibleAncestors } = await requireRole(database, userId, entryId, 'owner');
  const link = await findActiveLink(database, entryId);
  return {
    link: link ? serializeLink(config, link) : null,
    inheritedFrom: await findLinkedFolderName(database, visibleAncestors),
  };
}

async function findLinkedFolderName(
  database: Database,
  folders: PathSegment[],
): Promise<string | null> {
  for (const folder of folders) {
    const link = await findActiveLink(database, folder.id);
    if (link && !hasLinkExpired(link.link_expires_at, Date.now())) return folder.name;
  }
  return null;
}

/** Creates the entry's link, or changes its settings and keeps its URL. */
export async function saveLink(
  { database, config }: ServerContext,
  userId: string,
  entryId: string,
  { expiresAt, password }: LinkSettings,
): Promise<Link> {
  const passwordHash = password && (await hashPassword(password));
  const link = await database.transaction().execute(async (transaction) => {
    await requireShareableEntries(transaction, userId, [entryId]);
    // The URL that a former owner knows must not become active again.
    if (!(await findActiveLink(transaction, entryId))) await deleteLink(transaction, entryId);
    return upsertLink(
      transaction,
      {
        entry_id: entryId,
        role: 'viewer',
        created_by: userId,
        link_token: randomBytes(TOKEN_BYTES).toString('base64url'),
      },
      {
        // Signed URLs name the id, so those issued before the new password stop working.
        id: password ? randomUUID() : undefined,
        link_expires_at: expiresAt,
        link_password_hash: passwordHash,
      },
    );
  });
  return serializeLink(config, link);
}

export function disableLink(database: Database, userId: string, entryId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await requireShareableEntries(transaction, userId, [entryId]);
    await deleteLink(transaction, entryId);
  });
}

function serializeLink(config: Config, link: LinkRow): Link {
  return {
    url: getLinkUrl(config, link.link_token),
    expiresAt: link.link_expires_at,
    hasPassword: link.link_password_hash !== null,
  };
}

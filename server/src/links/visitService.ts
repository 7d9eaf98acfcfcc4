import { createHmac, hash } from 'node:crypto';
import type { PasswordAttemptLimiter } from '../auth/PasswordAttemptLimiter';
import { verifyPassword } from '../auth/passwords';
import type { Database } from '../database/connection';
import { createNotFoundError, RequestError } from '../errors';
import type { LinkRow } from '../shares/tables';
import { getFileContent, type FileContent } from '../versions/contentService';
import { requireLinkAccess } from './access';
import { findLink } from './repository';

/** The value of the cookie that proves knowledge of the password. It changes with the password. */
function createUnlockProof(link: LinkRow): string {
  return createHmac('sha256', link.link_password_hash ?? '')
    .update(link.link_token)
    .digest('base64url');
}

async function requireValidLink(database: Database, token: string): Promise<LinkRow> {
  const link = await findLink(database, 'link_token', token);
  if (!link) throw createNotFoundError();
  await requireLinkAccess(database, link.id, link.entry_id);
  return link;
}

/** Throws `unauthenticated` when the link has a password and `unlockProof` does not match it. */
export async function requireUnlockedLink(
  database: Database,
  token: string,
  unlockProof = '',
): Promise<LinkRow> {
  const link = await requireValidLink(database, token);
  // Comparing hashes keeps the comparison's duration from revealing the proof.
  const isProofValid = hash('sha256', unlockProof) === hash('sha256', createUnlockProof(link));
  if (link.link_password_hash && !isProofValid)
    throw new RequestError('unauthenticated', 'This link needs a password');
  return link;
}

/** Checks `password`, and returns the proof for `requireUnlockedLink`. */
export async function unlockLink(
  database: Database,
  limiter: PasswordAttemptLimiter,
  { token, password, clientAddress }: { token: string; password: string; clientAddress: string },
): Promise<string> {
  const link = await requireValidLink(database, token);
  const passwordHash = link.link_password_hash;
  const isValid =
    !passwordHash ||
    (await limiter.runAttempt(token, clientAddress, () => verifyPassword(passwordHash, password)));
  if (!isValid) throw new RequestError('invalid_credentials', 'Wrong password');
  return createUnlockProof(link);
}

export async function getLinkedContent(
  database: Database,
  link: LinkRow,
  fileId = link.entry_id,
): Promise<FileContent> {
  await requireLinkAccess(database, link.id, fileId);
  return getFileContent(database, link.created_by, fileId);
}

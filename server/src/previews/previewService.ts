import { getPreviewType } from '@hayloft/contract/fileTypes';
import type { Preview } from '@hayloft/contract/previews';
import { authenticateSessionId } from '../auth/service';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../errors';
import { requireLinkAccess } from '../links/access';
import { getFileContent, type FileContent } from '../versions/contentService';
import { awaitWithTimeout } from './awaitWithTimeout';
import { createNoPreviewError } from './errors';
import { openPageSource } from './pages/openPageSource';
import { signPreviewToken, verifyPreviewToken, type PreviewClaims } from './previewTokens';
import { getSigningSecret } from './repository';

/** How long an API request waits for rendering. The app's timeout is 15 s. */
export const API_RENDER_TIMEOUT_MS = 8000;

type Principal = PreviewClaims['principal'];

/** Starts to render a page, so that a file which cannot be rendered is usually refused here. */
export async function createPreviewUrl(
  context: ServerContext,
  principal: Principal,
  fileId: string,
  revision?: string,
): Promise<Preview> {
  const { config, database } = context;
  const content = await getAccessibleContent(database, principal, fileId, revision);
  const type = getPreviewType(content.mime);
  if (!type) throw createNoPreviewError();
  if (type === 'page')
    await awaitWithTimeout(openPageSource(context, content, 'interactive'), API_RENDER_TIMEOUT_MS);

  const claims = { principal, fileId, revision: content.revision };
  const token = signPreviewToken(claims, await getSigningSecret(database), Date.now());
  const path = `/previews/${type === 'page' ? 'page' : 'media'}?${new URLSearchParams({ token })}`;
  return { url: config.publicUrl + path, path, type };
}

/** Checks the token, and that its session or link may still read the file. */
export async function getSignedContent(database: Database, token: string): Promise<FileContent> {
  const claims = verifyPreviewToken(token, await getSigningSecret(database), Date.now());
  return getAccessibleContent(database, claims.principal, claims.fileId, claims.revision);
}

async function getAccessibleContent(
  database: Database,
  principal: Principal,
  fileId: string,
  revision: string | undefined,
): Promise<FileContent> {
  if (principal.type === 'session') {
    const { userId } = await authenticateSessionId(database, principal.id);
    return getFileContent(database, userId, fileId, revision);
  }

  // A link gives access to the current version only.
  const { entry } = await requireLinkAccess(database, principal.id, fileId);
  if (!entry.revision || !entry.storage_key || (revision && revision !== entry.revision))
    throw createNotFoundError();
  return {
    name: entry.name,
    mime: entry.mime,
    revision: entry.revision,
    storageKey: entry.storage_key,
    sizeBytes: entry.size_bytes,
  };
}

import { hasThumbnail } from '@hayloft/contract/fileTypes';
import type { Preview } from '@hayloft/contract/previews';
import { formatSize } from '@hayloft/contract/sizes';
import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { readFolderPage } from '../entries/listingService';
import type { EntryRow } from '../entries/tables';
import { RequestError } from '../errors';
import { createPreviewUrl } from '../previews/previewService';
import type { LinkRow } from '../shares/tables';
import { requireLinkAccess } from './access';
import { renderFilePage, renderFolderPage, type PageEntry } from './pages/templates';
import { getLinkUrl } from './urls';

const FOLDER_PAGE_SIZE = 200;

/** Renders the page of the linked entry, or of its descendant `item`. `link` must be unlocked. */
export async function renderLinkPage(
  context: ServerContext,
  link: LinkRow,
  { item = link.entry_id, cursor }: { item?: string; cursor?: string },
): Promise<string> {
  const { config, database } = context;
  const token = link.link_token;
  const { entry, path } = await requireLinkAccess(database, link.id, item);
  const title = entry.name;
  const ancestors = path
    .slice(0, -1)
    .map(({ id, name }) => ({ name, url: getLinkUrl(config, token, { item: id }) }));

  if (!entry.is_folder) {
    return renderFilePage({
      title,
      ancestors,
      detail: formatSize(entry.size_bytes),
      downloadUrl: getLinkUrl(config, token, { item }, 'content'),
      preview: await findPreview(context, link, item),
    });
  }

  const query = { ...DEFAULT_SORT_ORDER, cursor, limit: FOLDER_PAGE_SIZE };
  const { rows, nextCursor } = await readFolderPage(database, item, query);
  return renderFolderPage({
    title,
    ancestors,
    entries: rows.map((row) => toPageEntry(config, token, row)),
    nextPageUrl: nextCursor && getLinkUrl(config, token, { item, cursor: nextCursor }),
  });
}

/** A file without a preview can still be downloaded. */
async function findPreview(
  context: ServerContext,
  link: LinkRow,
  fileId: string,
): Promise<Preview | null> {
  try {
    return await createPreviewUrl(context, { type: 'link', id: link.id }, fileId);
  } catch (error) {
    if (error instanceof RequestError) return null;
    throw error;
  }
}

function toPageEntry(config: Config, token: string, row: EntryRow): PageEntry {
  const query = { item: row.id };
  return {
    name: row.name,
    url: getLinkUrl(config, token, query),
    isFolder: row.is_folder,
    detail: row.is_folder ? 'Folder' : formatSize(row.size_bytes),
    thumbnailUrl: hasThumbnail(row.mime) ? getLinkUrl(config, token, query, 'thumbnail') : null,
  };
}

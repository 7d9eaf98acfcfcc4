import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import type { FileJobPayload } from '../jobs/fileJobPayloads';
import type { JobDefinition } from '../jobs/types';
import { trimCache } from './cacheLimit';
import { getDocumentRendition } from './documentRendition';
import { PdfDocument } from './pdf/PdfDocument';
import type { RenderInput } from './renditionCache';
import { listRenderInputs } from './repository';
import { getThumbnailPath } from './thumbnailService';

const FIRST_SCREEN_PAGE_COUNT = 2;

export const renderDocumentsJob: JobDefinition<FileJobPayload> = {
  name: 'render_documents',
  queue: 'background',
  run: renderFiles,
};

/** Runs last in its queue, because a first photo backup adds hours of work. */
export const renderMediaJob: JobDefinition<FileJobPayload> = {
  name: 'render_media',
  queue: 'background',
  priority: 20,
  run: renderFiles,
};

/** Uploads lower the cache's limit, even while nothing is rendered. */
export const trimCacheJob: JobDefinition = {
  name: 'trim_cache',
  schedule: '*/10 * * * *',
  run: trimCache,
};

/** Fills the cache ahead of the first request. A file that fails here is rendered on request. */
async function renderFiles(context: ServerContext, { fileIds }: FileJobPayload): Promise<void> {
  for (const input of await listRenderInputs(context.database, fileIds)) {
    try {
      await renderAhead(context, input);
    } catch (error) {
      if (!(error instanceof RequestError))
        context.logger.warn({ err: error }, `Rendering content ${input.storageKey} failed`);
    }
    context.shutdown.signal.throwIfAborted();
  }
}

async function renderAhead(context: ServerContext, input: RenderInput): Promise<void> {
  await getThumbnailPath(context, input);
  const rendition = await getDocumentRendition(context, input, 'background');
  if (rendition?.type !== 'pdf') return;
  const document = new PdfDocument(context, input, rendition.path);
  const { pageSizes } = await document.getLayout();
  for (const pageIndex of pageSizes.slice(0, FIRST_SCREEN_PAGE_COUNT).keys()) {
    await document.getTextLines(pageIndex);
    await document.getImagePath(pageIndex);
  }
}

import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { awaitWithTimeout } from './awaitWithTimeout';
import { getDocumentRendition } from './documentRendition';
import { openPageSource } from './pages/openPageSource';
import { renderOnlinePage, renderPendingPage } from './pages/pageLayout';
import { PdfDocument } from './pdf/PdfDocument';
import type { RenderInput } from './renditionCache';

/** Proxies and web views time out on an idle request after about a minute. */
const PAGE_RENDER_TIMEOUT_MS = 25_000;

/** Returns the viewer's page or, during a long conversion, a page that reloads itself. */
export async function renderPreviewPage(
  context: ServerContext,
  input: RenderInput,
  token: string,
): Promise<string> {
  const source = await awaitWithTimeout(
    openPageSource(context, input, 'interactive'),
    PAGE_RENDER_TIMEOUT_MS,
  );
  return source ? renderOnlinePage(source, token) : renderPendingPage();
}

export async function renderPreviewPart(
  context: ServerContext,
  input: RenderInput,
  index: number,
  token: string,
): Promise<string> {
  const source = await openPageSource(context, input, 'interactive');
  if (index >= source.partCount)
    throw new RequestError('not_found', `index must be below ${source.partCount}, got ${index}`);
  return source.renderPart(index, token);
}

export async function getPageImagePath(
  context: ServerContext,
  input: RenderInput,
  index: number,
): Promise<string> {
  const document = await getDocumentRendition(context, input, 'interactive');
  if (document?.type !== 'pdf')
    throw new RequestError('not_found', `A file of type ${input.mime} has no page images`);
  return new PdfDocument(context, input, document.path).getImagePath(index);
}

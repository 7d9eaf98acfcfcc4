import { getFileKind } from '@hayloft/contract/fileTypes';
import type { ServerContext } from '../../context';
import { getDocumentRendition, type RenderPriority } from '../documentRendition';
import { createNoPreviewError } from '../errors';
import { PdfDocument } from '../pdf/PdfDocument';
import type { RenderInput } from '../renditionCache';
import type { PageSource } from './PageSource';
import { createPdfSource } from './pdfSource';
import { createTextSource } from './textSource';
import { createWorkbookSource } from './workbookSource';

export async function openPageSource(
  context: ServerContext,
  input: RenderInput,
  priority: RenderPriority,
): Promise<PageSource> {
  if (getFileKind(input.mime) === 'text') return createTextSource(context, input);
  const document = await getDocumentRendition(context, input, priority);
  if (!document) throw createNoPreviewError();
  return document.type === 'pdf'
    ? createPdfSource(new PdfDocument(context, input, document.path))
    : createWorkbookSource(document.workbook);
}

import { writeFile } from 'node:fs/promises';
import { getFileKind, hasThumbnail } from '@hayloft/contract/fileTypes';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { getDocumentRendition } from './documentRendition';
import { writeJpeg } from './imageEncoding';
import { renderPdfPage } from './pdf/poppler';
import { getResizedPhotoPath } from './photoRenditions';
import { findRenditionPath, getRenditionPath, type RenderInput } from './renditionCache';
import { extractVideoFrame } from './videoFrames';
import { drawFirstCells } from './workbook/drawFirstCells';

/** The length of the longer side. */
export const THUMBNAIL_SIZE_PX = 500;
const FILE_NAME = 'thumbnail.jpg';

const queue = pLimit(2);

/** Renders the thumbnail on the first request, and returns the cached JPEG afterwards. */
export async function getThumbnailPath(
  context: ServerContext,
  input: RenderInput,
): Promise<string> {
  if (!hasThumbnail(input.mime))
    throw new RequestError('unsupported_content', 'This type of file has no thumbnail');
  const cachedPath = findRenditionPath(context, input, FILE_NAME);
  if (cachedPath) return cachedPath;
  if (getFileKind(input.mime) === 'image')
    return getResizedPhotoPath(context, input, FILE_NAME, THUMBNAIL_SIZE_PX);

  const document = await getDocumentRendition(context, input, 'background');

  async function renderThumbnail(outputPath: string): Promise<void> {
    if (document?.type === 'workbook') {
      await writeJpeg(await drawFirstCells(document.workbook), outputPath, THUMBNAIL_SIZE_PX);
    } else if (document?.type === 'pdf') {
      await writeFile(
        outputPath,
        await renderPdfPage(context, document.path, 0, THUMBNAIL_SIZE_PX),
      );
    } else {
      const videoPath = context.contentStore.getPath(input.storageKey);
      await writeFile(outputPath, await extractVideoFrame(context, videoPath, THUMBNAIL_SIZE_PX));
    }
  }
  return getRenditionPath(context, input, { fileName: FILE_NAME, queue, render: renderThumbnail });
}

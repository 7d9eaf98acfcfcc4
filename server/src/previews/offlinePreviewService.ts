import { stat, writeFile } from 'node:fs/promises';
import { hasJpegRendition } from '@hayloft/contract/fileTypes';
import type { OfflinePreview } from '@hayloft/contract/previews';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { computeSha256 } from '../storage/files';
import { awaitWithTimeout } from './awaitWithTimeout';
import { openPageSource } from './pages/openPageSource';
import { renderOfflinePage } from './pages/pageLayout';
import { getJpegPath } from './photoRenditions';
import { API_RENDER_TIMEOUT_MS } from './previewService';
import { getRenditionPath, type RenderInput } from './renditionCache';

const queue = pLimit(2);

interface OfflinePreviewFile {
  filePath: string;
  mime: string;
  extension: '.html' | '.jpg';
}

export async function getOfflinePreviewFile(
  context: ServerContext,
  input: RenderInput,
): Promise<OfflinePreviewFile> {
  if (hasJpegRendition(input.mime))
    return { filePath: await getJpegPath(context, input), mime: 'image/jpeg', extension: '.jpg' };

  const source = await openPageSource(context, input, 'background');
  const filePath = await getRenditionPath(context, input, {
    fileName: 'offline.html',
    queue,
    render: (outputPath) => writeFile(outputPath, renderOfflinePage(source)),
  });
  return { filePath, mime: 'text/html; charset=utf-8', extension: '.html' };
}

export async function describeOfflinePreview(
  context: ServerContext,
  input: RenderInput,
): Promise<OfflinePreview> {
  try {
    const file = await awaitWithTimeout(
      getOfflinePreviewFile(context, input),
      API_RENDER_TIMEOUT_MS,
    );
    if (!file) return { status: 'pending' };
    return {
      status: 'ready',
      sizeBytes: (await stat(file.filePath)).size,
      sha256: await computeSha256(file.filePath),
      extension: file.extension,
    };
  } catch (error) {
    if (!(error instanceof RequestError) || error.code === 'unavailable') throw error;
    return { status: 'none', message: error.message };
  }
}

import { hasJpegRendition } from '@hayloft/contract/fileTypes';
import { MAX_THUMBNAIL_INPUT_PIXELS } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { getProcessCommand } from '../paths';
import { runProgram } from '../programs/runProgram';
import { createNoPreviewError } from './errors';
import { writeJpeg } from './imageEncoding';
import { getRenditionPath, type RenderInput } from './renditionCache';

const FULL_SIZE_PX = 4096;
const HEIC_TIMEOUT_MS = 60_000;

/** sharp runs on libuv's four threads, which file reads and writes need too. */
const sharpQueue = pLimit(2);
/** One process takes about 350 MB for a 12-megapixel photo. */
const heicQueue = pLimit(2);

/** Returns a HEIC or TIFF photo as a JPEG, which every client can display. */
export async function getJpegPath(context: ServerContext, input: RenderInput): Promise<string> {
  if (!hasJpegRendition(input.mime)) throw createNoPreviewError();
  return getResizedPhotoPath(context, input, 'photo.jpg', FULL_SIZE_PX);
}

export async function getResizedPhotoPath(
  context: ServerContext,
  input: RenderInput,
  fileName: string,
  maxSizePx: number,
): Promise<string> {
  const inputPath = context.contentStore.getPath(input.storageKey);
  const isHeic = await hasHeicContent(inputPath);

  function resizePhoto(outputPath: string): Promise<unknown> {
    if (!isHeic) return writeJpeg(inputPath, outputPath, maxSizePx);
    return runProgram(
      context,
      [...getProcessCommand('convertHeic'), inputPath, outputPath, String(maxSizePx)],
      { timeoutMs: HEIC_TIMEOUT_MS },
    );
  }

  return getRenditionPath(context, input, {
    fileName,
    queue: isHeic ? heicQueue : sharpQueue,
    render: (outputPath) => resizePhoto(outputPath).catch(throwPhotoError),
  });
}

/** Apps that export photos often change the format and keep the extension. */
async function hasHeicContent(inputPath: string): Promise<boolean> {
  const { fileTypeFromFile } = await import('file-type');
  return (await fileTypeFromFile(inputPath))?.ext === 'heic';
}

function throwPhotoError(error: unknown): never {
  if (error instanceof RequestError) throw error;
  throw new RequestError(
    'unsupported_content',
    `This image is damaged, or larger than ${MAX_THUMBNAIL_INPUT_PIXELS / 1e6} megapixels`,
  );
}

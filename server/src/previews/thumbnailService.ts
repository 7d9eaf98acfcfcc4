import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hasThumbnail } from '@hayloft/contract/fileTypes';
import { MAX_THUMBNAIL_INPUT_PIXELS } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { RequestError } from '../errors';
import type { ContentStore } from '../storage/ContentStore';
import type { FileContent } from '../versions/contentService';

const THUMBNAIL_SIZE_PX = 384;

/** sharp runs on libuv's four threads, which file reads and writes need too. */
const limitConcurrency = pLimit(2);

/** Renders the thumbnail on the first request, and returns the cached file afterwards. */
export async function getThumbnailPath(
  contentStore: ContentStore,
  content: FileContent,
): Promise<string> {
  if (!hasThumbnail(content.mime))
    throw new RequestError('unsupported_content', 'This type of file has no thumbnail');
  const thumbnailPath = path.join(
    contentStore.getDerivedDirectory(content.storageKey),
    'thumbnail.jpg',
  );
  if (existsSync(thumbnailPath)) return thumbnailPath;

  const thumbnail = await limitConcurrency(() =>
    renderThumbnail(contentStore.getPath(content.storageKey)),
  );
  const temporaryPath = contentStore.createTemporaryPath();
  await writeFile(temporaryPath, thumbnail);
  await mkdir(path.dirname(thumbnailPath), { recursive: true });
  await rename(temporaryPath, thumbnailPath);
  return thumbnailPath;
}

async function renderThumbnail(imagePath: string): Promise<Buffer> {
  try {
    return await sharp(imagePath, {
      limitInputPixels: MAX_THUMBNAIL_INPUT_PIXELS,
      autoOrient: true,
      failOn: 'error',
    })
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new RequestError(
      'unsupported_content',
      `This image is damaged, or larger than ${MAX_THUMBNAIL_INPUT_PIXELS / 1e6} megapixels`,
    );
  }
}

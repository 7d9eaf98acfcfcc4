import { MAX_THUMBNAIL_INPUT_PIXELS } from '@hayloft/contract/limits';
import type { CreateRaw, Sharp, SharpInput } from 'sharp';

/** Loads sharp on first use, because it adds to the start-up time and the idle memory. */
async function openImage(input: SharpInput, raw?: CreateRaw): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // sharp detects the format by content, and an SVG file can include the files next to it.
  sharp.block({ operation: ['VipsForeignLoadSvgFile'] });
  // Each file is decoded once, so the operation cache would only hold memory.
  sharp.cache(false);
  return sharp(input, {
    raw,
    limitInputPixels: MAX_THUMBNAIL_INPUT_PIXELS,
    autoOrient: true,
    failOn: 'error',
  });
}

/** Writes the image upright and without metadata, with its longer side at most `maxSizePx`. */
export async function writeJpeg(
  input: SharpInput,
  outputPath: string,
  maxSizePx: number,
  raw?: CreateRaw,
): Promise<void> {
  const image = await openImage(input, raw);
  await image
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toFile(outputPath);
}

export async function encodeWebp(input: Buffer): Promise<Buffer> {
  const image = await openImage(input);
  return image.webp({ quality: 50, effort: 2 }).toBuffer();
}

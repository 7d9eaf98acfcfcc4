import sharp from 'sharp';
import { createLandscapeSvg } from './landscapeSvg';

/** Returns the picture for `seed` as a JPEG. */
export function renderLandscape(seed: number): Promise<Buffer> {
  return sharp(Buffer.from(createLandscapeSvg(seed)))
    .jpeg({ quality: 92 })
    .toBuffer();
}

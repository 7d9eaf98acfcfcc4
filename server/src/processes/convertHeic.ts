// Usage: convertHeic INPUT_PATH OUTPUT_PATH MAX_SIZE_PX. Writes an upright JPEG.
// The decoder blocks for seconds and never frees its memory, so it cannot run in the server.
import { readFileSync } from 'node:fs';
import { MAX_THUMBNAIL_INPUT_PIXELS } from '@hayloft/contract/limits';
import decodeHeic from 'heic-decode';
import { writeJpeg } from '../previews/imageEncoding';

const [inputPath = '', outputPath = '', maxSizePx] = process.argv.slice(2);
const [image] = await decodeHeic.all({ buffer: readFileSync(inputPath) });
if (!image || image.width * image.height > MAX_THUMBNAIL_INPUT_PIXELS)
  throw new RangeError(`Input must hold an image of at most ${MAX_THUMBNAIL_INPUT_PIXELS} pixels`);

// The decoder applies the file's rotation and mirroring.
const { data, width, height } = await image.decode();
await writeJpeg(data, outputPath, Number(maxSizePx), { width, height, channels: 4 });

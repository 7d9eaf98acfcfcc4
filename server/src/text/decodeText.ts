import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 64 * 1024;

/** Decodes a text file in the encoding that it was saved in, without its byte order mark. */
export function decodeText(bytes: Buffer): string {
  return iconv.decode(bytes, detectEncoding(bytes));
}

function detectEncoding(bytes: Buffer): string {
  if (isUtf8(bytes)) return 'utf-8';
  // chardet reads a few megabytes per second, so it gets the first block that is not ASCII.
  const firstIndex = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = firstIndex - (firstIndex % SAMPLE_BYTES);
  const matches = chardet.analyse(bytes.subarray(sampleStart, firstIndex + SAMPLE_BYTES));
  return matches.find(({ name }) => iconv.encodingExists(name))?.name ?? 'windows-1252';
}

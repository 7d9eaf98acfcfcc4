import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 64 * 1024;
const WESTERN_ENCODING = /^(windows-1252|ISO-8859-1)$/;
/** A table has few words to go by, so a rarer encoding must score this many times higher. */
const MIN_CONFIDENCE_RATIO = 1.4;
/** chardet's score for an encoding in which the bytes are merely valid. */
const NO_EVIDENCE_CONFIDENCE = 10;

/** Decodes a text file in the encoding that it was saved in, without its byte order mark. */
export function decodeText(bytes: Buffer): string {
  return iconv.decode(bytes, detectEncoding(bytes));
}

export function detectEncoding(bytes: Buffer): string {
  if (isUtf8(bytes)) return 'utf-8';
  // chardet reads a few megabytes per second, so it gets the first block that is not ASCII.
  const firstIndex = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = firstIndex - (firstIndex % SAMPLE_BYTES);
  const matches = chardet.analyse(bytes.subarray(sampleStart, firstIndex + SAMPLE_BYTES));
  const westernConfidence =
    matches.find(({ name }) => WESTERN_ENCODING.test(name))?.confidence ?? 0;
  const minConfidence = Math.max(westernConfidence * MIN_CONFIDENCE_RATIO, NO_EVIDENCE_CONFIDENCE);
  const match = matches.find(
    ({ name, confidence }) => confidence > minConfidence && iconv.encodingExists(name),
  );
  return match?.name ?? 'windows-1252';
}

import { RequestError } from '../errors';
import type { RecognizedSegment } from './recognitionProtocol';

const PARAGRAPH_PAUSE_SECONDS = 2;
const PARAGRAPH_LENGTH = 400;
/** A shorter sound without words is a cough or a click. */
const MIN_UNCLEAR_SECONDS = 3;
const UNCLEAR_MARKER = '[unclear]';

/**
 * Joins the segments into paragraphs. sherpa-onnx returns empty text after an inference error, so
 * speech without words is marked rather than dropped.
 */
export function formatTranscript(segments: RecognizedSegment[]): string {
  const utterances = segments.filter(
    ({ text, startSeconds, endSeconds }) =>
      text || (text === '' && endSeconds - startSeconds >= MIN_UNCLEAR_SECONDS),
  );
  if (utterances.length > 0 && utterances.every(({ text }) => !text)) {
    throw new RequestError(
      'unsupported_content',
      "The speech in this recording couldn't be recognized",
    );
  }

  const paragraphs: string[] = [];
  let previousEndSeconds = -Infinity;
  for (const { text, startSeconds, endSeconds } of utterances) {
    const words = text || UNCLEAR_MARKER;
    const startsParagraph =
      startSeconds - previousEndSeconds >= PARAGRAPH_PAUSE_SECONDS ||
      (paragraphs.at(-1) ?? '').length >= PARAGRAPH_LENGTH;
    paragraphs.push(startsParagraph ? words : `${paragraphs.pop()} ${words}`);
    previousEndSeconds = endSeconds;
  }
  return paragraphs.join('\n\n');
}

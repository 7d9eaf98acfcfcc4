import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getFileKind, type FileKind } from '@hayloft/contract/fileTypes';
import { MIB } from '@hayloft/contract/limits';
import type { ServerContext } from '../context';
import { getDocumentRendition } from '../previews/documentRendition';
import type { RenderInput } from '../previews/renditionCache';
import { runProgram } from '../programs/runProgram';

const TEXT_KINDS: FileKind[] = ['text', 'pdf', 'document', 'presentation', 'spreadsheet'];
const MAX_TEXT_FILE_BYTES = 8 * MIB;
const MAX_PDF_PAGE_COUNT = 2000;
const PDF_TIMEOUT_MS = 120_000;
/** About 16 KB, extended to the end of a word. */
const PASSAGE = /[^]{1,16384}\S{0,100}/g;

export function hasExtractableText(mime: string): boolean {
  return TEXT_KINDS.includes(getFileKind(mime));
}

/** Yields short passages. An office file is read from its preview, so LibreOffice runs once. */
export async function* extractText(
  context: ServerContext,
  input: RenderInput,
): AsyncGenerator<string> {
  if (getFileKind(input.mime) === 'text') {
    yield* splitPassages(await readTextFile(context.contentStore.getPath(input.storageKey)));
    return;
  }
  const rendition = await getDocumentRendition(context, input, 'background');
  if (rendition?.type === 'workbook') {
    for await (const row of rendition.workbook.iterateRows()) yield row.join(' ');
  } else if (rendition?.type === 'pdf') {
    const output = await runProgram(
      context,
      ['pdftotext', '-enc', 'UTF-8', '-l', String(MAX_PDF_PAGE_COUNT), rendition.path, '-'],
      { timeoutMs: PDF_TIMEOUT_MS },
    );
    yield* splitPassages(output.toString());
  }
}

async function readTextFile(filePath: string): Promise<string> {
  const { decodeText } = await import('../text/decodeText');
  return decodeText(await buffer(createReadStream(filePath, { end: MAX_TEXT_FILE_BYTES - 1 })));
}

async function* splitPassages(text: string): AsyncGenerator<string> {
  for (const [passage] of text.matchAll(PASSAGE)) {
    yield passage;
    await yieldToEventLoop();
  }
}

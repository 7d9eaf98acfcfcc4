import type { ServerContext } from '../../context';
import { RequestError } from '../../errors';
import { createDamagedFileError } from '../../office/inputErrors';
import { ProgramError, runProgram, type Command } from '../../programs/runProgram';
import { parseTextLines, type TextLine } from './parseTextLines';

const TIMEOUT_MS = 60_000;
const MAX_PAGE_COUNT = 5000;

const PAGE_COUNT_PATTERN = /^Pages:\s+(\d+)$/m;
const PAGE_PATTERN = /^Page\s+\d+ size:\s+(\S+) x (\S+) pts.*\nPage\s+\d+ rot:\s+(\d+)$/gm;

/** In points, after the page's rotation. */
export interface PageSize {
  width: number;
  height: number;
}

export interface PdfLayout {
  pageCount: number;
  /** At most MAX_PAGE_COUNT. */
  pageSizes: PageSize[];
}

export async function readPdfLayout(context: ServerContext, pdfPath: string): Promise<PdfLayout> {
  const output = await runPoppler(context, ['pdfinfo', '-l', String(MAX_PAGE_COUNT), pdfPath]);
  const info = output.toString();
  const pageSizes = [...info.matchAll(PAGE_PATTERN)].map(([, width, height, rotation]) =>
    Number(rotation) % 180 === 0
      ? { width: Number(width), height: Number(height) }
      : { width: Number(height), height: Number(width) },
  );
  const isValid = pageSizes.every(({ width, height }) => width > 0 && height > 0);
  if (pageSizes.length === 0 || !isValid) throw createDamagedFileError();
  return { pageCount: Number(PAGE_COUNT_PATTERN.exec(info)?.[1]), pageSizes };
}

/** Returns a JPEG with a longer side of `sizePx`. */
export function renderPdfPage(
  context: ServerContext,
  pdfPath: string,
  pageIndex: number,
  sizePx: number,
): Promise<Buffer> {
  return runPoppler(context, [
    'pdftoppm',
    ...getPageArguments(pageIndex),
    ...['-jpeg', '-jpegopt', 'quality=80,optimize=y', '-scale-to', String(sizePx), pdfPath],
  ]);
}

export async function readPdfTextLines(
  context: ServerContext,
  pdfPath: string,
  pageIndex: number,
): Promise<TextLine[]> {
  const command: Command = [
    'pdftotext',
    ...getPageArguments(pageIndex),
    '-bbox-layout',
    pdfPath,
    '-',
  ];
  return parseTextLines((await runPoppler(context, command)).toString());
}

function getPageArguments(pageIndex: number): string[] {
  const pageNumber = String(pageIndex + 1);
  return ['-f', pageNumber, '-l', pageNumber, '-cropbox'];
}

async function runPoppler(context: ServerContext, command: Command): Promise<Buffer> {
  try {
    return await runProgram(context, command, { timeoutMs: TIMEOUT_MS });
  } catch (error) {
    if (!(error instanceof ProgramError)) throw error;
    // Poppler has one exit code for every file that it cannot open.
    if (!error.message.includes('Incorrect password')) throw createDamagedFileError();
    throw new RequestError(
      'unsupported_content',
      'This file is password-protected. Open it in another app to enter the password.',
    );
  }
}

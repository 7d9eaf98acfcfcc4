import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { getFileKind, type FileKind } from '@hayloft/contract/fileTypes';

type Container =
  'openXml' | 'openDocument' | 'compoundFile' | 'rtf' | 'officeXml' | 'html' | 'tabSeparated';

const MARKUP_SAMPLE_BYTES = 4096;

/** Matched against the extension that file-type reports for the content. */
const CONTAINER_PATTERNS: [Container, RegExp][] = [
  ['openXml', /^((do[ct]|xl[st]|pp[st]|pot)[xm]|zip)$/],
  ['openDocument', /^o[dt][tsp]$/],
  ['compoundFile', /^cfb$/],
  ['rtf', /^rtf$/],
];

const IMPORT_FILTERS: Partial<Record<FileKind, Partial<Record<Container, string>>>> = {
  document: {
    openXml: 'MS Word 2007 XML',
    openDocument: 'writer8',
    compoundFile: 'MS Word 97',
    rtf: 'Rich Text Format',
    officeXml: 'MS Word 2003 XML',
    html: 'HTML (StarWriter)',
  },
  spreadsheet: {
    openXml: 'Calc MS Excel 2007 XML',
    openDocument: 'calc8',
    compoundFile: 'MS Excel 97',
    officeXml: 'MS Excel 2003 XML Orcus',
    html: 'calc_HTML_WebQuery',
  },
  presentation: {
    openXml: 'Impress MS PowerPoint 2007 XML',
    openDocument: 'impress8',
    compoundFile: 'MS PowerPoint 97',
  },
};

/**
 * Chooses LibreOffice's import filter by content, because RTF and HTML are often saved as `.doc`
 * or `.xls`. Without a filter, LibreOffice imports any bytes as plain text.
 */
export async function findImportFilter(
  inputPath: string,
  kind: FileKind,
): Promise<string | undefined> {
  const container = await detectContainer(inputPath, kind);
  return container && IMPORT_FILTERS[kind]?.[container];
}

export async function detectContainer(
  inputPath: string,
  kind: FileKind,
): Promise<Container | undefined> {
  const { fileTypeFromFile } = await import('file-type');
  const { ext: extension = '', mime = '' } = (await fileTypeFromFile(inputPath)) ?? {};
  // LibreOffice would convert a workbook that is named `.docx` to an empty document.
  const contentKind = getFileKind(mime);
  if (contentKind in IMPORT_FILTERS && contentKind !== kind) return undefined;
  const container = CONTAINER_PATTERNS.find(([, pattern]) => pattern.test(extension))?.[0];
  if (container) return container;

  const sample = await text(createReadStream(inputPath, { end: MARKUP_SAMPLE_BYTES }));
  if (/<(Workbook|w:wordDocument)[\s>]/.test(sample)) return 'officeXml';
  if (/<(html|table)[\s>]/i.test(sample)) return 'html';
  if (!extension && /^[^\0]*\t[^\0]*$/.test(sample)) return 'tabSeparated';
  return undefined;
}

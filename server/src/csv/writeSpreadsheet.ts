import { appendFileSync, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { RequestError } from '../errors';
import { ColumnNotations } from './ColumnNotations';
import { parseCsv } from './parseCsv';
import {
  CONTENT_END_XML,
  MANIFEST_XML,
  renderContentStart,
  renderRow,
  SPREADSHEET_MIME_TYPE,
} from './spreadsheetXml';

/** Spreadsheet programs drop the cells beyond these limits when they open a file. */
const MAX_ROW_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;
const WRITE_BUFFER_LENGTH = 256 * 1024;
const NON_XML_CHARACTER = /[^\t\n\u0020-\ufffd]/;

interface Column {
  notations: ColumnNotations;
  maxFieldLength: number;
}

/** Converts `csvBytes` to an OpenDocument package. Writes content.xml to `temporaryPath` first. */
export async function writeSpreadsheet(
  csvBytes: Buffer,
  outputPath: string,
  temporaryPath: string,
): Promise<void> {
  writeContentXml(csvBytes, analyzeColumns(csvBytes), temporaryPath);
  const archive = new ZipFile();
  archive.addBuffer(Buffer.from(SPREADSHEET_MIME_TYPE), 'mimetype', { compress: false });
  archive.addBuffer(Buffer.from(MANIFEST_XML), 'META-INF/manifest.xml');
  archive.addFile(temporaryPath, 'content.xml', { compressionLevel: 3 });
  archive.end();
  await pipeline(archive.outputStream, createWriteStream(outputPath));
}

function analyzeColumns(csvBytes: Buffer): Column[] {
  const columns: Column[] = [];
  let rowNumber = 0;
  parseCsv(csvBytes, (row) => {
    rowNumber += 1;
    requireValidRow(row, rowNumber);
    for (const [index, field] of row.entries()) {
      const column = (columns[index] ??= { notations: new ColumnNotations(), maxFieldLength: 0 });
      column.notations.addField(field);
      column.maxFieldLength = Math.max(column.maxFieldLength, field.length);
    }
  });
  if (columns.every((column) => column.maxFieldLength === 0))
    throw new RequestError('unsupported_content', 'This file is empty');
  return columns;
}

function requireValidRow(row: string[], rowNumber: number): void {
  if (rowNumber > MAX_ROW_COUNT || row.length > MAX_COLUMN_COUNT) {
    throw new RequestError(
      'limit_exceeded',
      `A sheet can have at most ${MAX_ROW_COUNT.toLocaleString('en')} rows and ${MAX_COLUMN_COUNT.toLocaleString('en')} columns. Split this file first.`,
    );
  }
  if (row.some((field) => NON_XML_CHARACTER.test(field))) {
    throw new RequestError(
      'unsupported_content',
      `This file is damaged: row ${rowNumber} has characters that aren't text`,
    );
  }
}

function writeContentXml(csvBytes: Buffer, columns: Column[], outputPath: string): void {
  let bufferedXml = renderContentStart(columns.map((column) => column.maxFieldLength));
  parseCsv(csvBytes, (row) => {
    const rowColumns = columns.slice(0, row.length);
    bufferedXml += renderRow(
      rowColumns.map(({ notations }, index) => notations.parseField(row[index] ?? '')),
    );
    if (bufferedXml.length < WRITE_BUFFER_LENGTH) return;
    appendFileSync(outputPath, bufferedXml);
    bufferedXml = '';
  });
  appendFileSync(outputPath, bufferedXml + CONTENT_END_XML);
}

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SaxesParser } from 'saxes';

export type SheetCell = string | number | Date;

export function readPackageFile(packageBytes: Uint8Array, filePath: string): string {
  const bytes = unzipSync(packageBytes)[filePath];
  if (!bytes) throw new Error(`Package has no file ${filePath}`);
  return strFromU8(bytes);
}

/** Returns a copy of the package in which `editXml` has changed content.xml. */
export function editPackageContent(
  packageBytes: Uint8Array,
  editXml: (xml: string) => string,
): Buffer {
  const files = Object.entries(unzipSync(packageBytes)).filter(([name]) => !name.endsWith('/'));
  const content = strToU8(editXml(readPackageFile(packageBytes, 'content.xml')));
  return Buffer.from(
    zipSync({ ...Object.fromEntries(files), 'content.xml': content }, { level: 0 }),
  );
}

/** Returns the typed cells of all sheets. A repeated row or cell appears once. */
export function readSheetRows(packageBytes: Uint8Array): SheetCell[][] {
  const rows: SheetCell[][] = [];
  let paragraphs: string[] = [];
  const appendText = (text: string): unknown => paragraphs.push((paragraphs.pop() ?? '') + text);

  const parser = new SaxesParser();
  parser.on('text', appendText);
  parser.on('opentag', ({ name }) => {
    if (name === 'table:table-row') rows.push([]);
    if (name === 'table:table-cell') paragraphs = [];
    if (name === 'text:p') paragraphs.push('');
    if (name === 'text:s') appendText(' ');
  });
  parser.on('closetag', ({ name, attributes }) => {
    if (name !== 'table:table-cell') return;
    const { 'office:value': number, 'office:date-value': date } = attributes;
    if (number !== undefined) rows.at(-1)?.push(Number(number));
    else rows.at(-1)?.push(date ? new Date(date) : paragraphs.join('\n'));
  });
  parser.write(readPackageFile(packageBytes, 'content.xml')).close();
  return rows;
}

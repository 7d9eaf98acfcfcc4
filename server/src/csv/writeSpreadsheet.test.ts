import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { readSheetRows } from '@hayloft/dev/testing/openDocument';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { afterAll, expect, it } from 'vitest';
import { writeSpreadsheet } from './writeSpreadsheet';

const directory = await mkdtemp(path.join(tmpdir(), 'hayloft-test-'));
afterAll(() => rm(directory, { recursive: true }));

async function convertCsv(content) {
  const outputPath = path.join(directory, randomUUID());
  await writeSpreadsheet(Buffer.from(content), outputPath, `${outputPath}.xml`);
  return readSheetRows(await readFile(outputPath));
}

async function convertColumn(fields) {
  const rows = await convertCsv(fields.map((field) => `row\t${field}`).join('\n'));
  return rows.map((row) => row[1]);
}

it.each([
  'comma-utf8',
  'comma-utf8-bom',
  'semicolon-deccomma-1252',
  'semicolon-deccomma-utf8',
  'sep-line',
  'tab-utf16le-bom',
])('reads the same cells from %s.csv', async (name) => {
  expect(await convertCsv(readFixture(`csv/${name}.csv`))).toEqual([
    ['Name', 'Code', 'Price', 'Note', 'Date', 'Long'],
    ['Café Müller', '00123', 1234.56, '=1+1', new Date('2021-03-15'), '1234567890123456789'],
    ['Größe à 5 €', '00456', 2.5, '+4917012345', '03/04/2021', '1E5'],
    ['Straße', 7, 1.25, 'a, b; c', '1-2', 42],
  ]);
});

it.each([
  ['windows-1251', 'Название;Цена\nМолоко пастеризованное;89\nХлеб ржаной нарезанный;45'],
  ['shift_jis', '名前;住所\nやまだたろう;東京都のまんなか\nすずきはなこ;大阪にあります'],
  ['windows-1252', 'Name;City\nJosé;São Paulo'],
  ['windows-1252', 'Item;Price\nTea;£3'],
])('decodes %s: %j', async (encoding, text) => {
  expect(await convertCsv(iconv.encode(text, encoding))).toEqual(await convertCsv(text));
});

it('keeps title rows and empty rows above a semicolon table with decimal commas', async () => {
  expect(await convertCsv('Sales, March\r\n\r\nItem;Price\r\nTea;2,5\r\nJam;3,75\r\n')).toEqual([
    ['Sales, March'],
    [''],
    ['Item', 'Price'],
    ['Tea', 2.5],
    ['Jam', 3.75],
  ]);
});

it('does not split a single column of decimal commas', async () => {
  expect(await convertCsv('Price\n2,5\n3\n3,75')).toEqual([['Price'], [2.5], [3], [3.75]]);
});

it('keeps a line break inside a quoted field', async () => {
  expect(await convertCsv(readFixture('csv/multiline.csv'))).toEqual([
    ['a', 'b'],
    ['x\ny', 2],
  ]);
});

it.each([
  '007',
  '4006381333931',
  '0.1234567890123456',
  '=SUM(A1:A2)',
  '@name',
  '-0',
  '1,250',
  '1.250',
  '03/04/2021',
  '3/4',
  '2021-02-30',
  '192.168.100.200',
  '555 123 456',
  'MARCH1',
  'TRUE',
  '<b>&amp;',
])('keeps %s as text', async (field) => {
  expect(await convertColumn([field])).toEqual([field]);
});

it.each([
  [
    ['1,250', '2,5'],
    [1.25, 2.5],
  ],
  [
    ['1,250', '2.5'],
    [1250, 2.5],
  ],
  [
    ['1.250', '1.234,56'],
    [1250, 1234.56],
  ],
  [
    ['1,250', '2,5', '2.5'],
    ['1,250', 2.5, 2.5],
  ],
  [
    ['03/04/2021', '15/04/2021'],
    [new Date('2021-04-03'), new Date('2021-04-15')],
  ],
  [
    ['03/04/2021', '04/15/2021'],
    [new Date('2021-03-04'), new Date('2021-04-15')],
  ],
])('reads the column %j as %j', async (fields, expectedCells) => {
  expect(await convertColumn(fields)).toEqual(expectedCells);
});

it.each([
  ['−18.25', -18.25],
  ['(1,018.25)', -1018.25],
  ['18,25-', -18.25],
  ['1\u00a0200', 1200],
  ['15 Mar 2026', new Date('2026-03-15')],
  ['March 5, 2026', new Date('2026-03-05')],
])('reads %s as %j', async (field, expectedCell) => {
  expect(await convertColumn([field])).toEqual([expectedCell]);
});

it('reads quoted fields after a comma and a space', async () => {
  expect(await convertCsv('Item, Note\nTiles, "Green, matt"')).toEqual([
    ['Item', 'Note'],
    ['Tiles', 'Green, matt'],
  ]);
});

it.each([
  ['an empty file', '', 'This file is empty'],
  ['only line breaks', '\r\n\r\n', 'This file is empty'],
  ['an unclosed quotation mark', 'a,b\n"x,2\n3,4', 'row 2 has a misplaced or missing quotation'],
  ['binary data', readFixture('invalid/random.xlsx'), 'This file is damaged'],
  ['too many columns', 'x,'.repeat(16_384), '16,384 columns'],
])('refuses %s', async (_description, content, expectedMessage) => {
  await expect(convertCsv(content)).rejects.toThrow(expectedMessage);
});

it('keeps any text, whatever the delimiter', async () => {
  const field = fc.string({ unit: fc.constantFrom(...'aé東 ,;|\t\n"<&=') });
  const rows = fc.array(fc.tuple(field, field), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom(',', ';', '\t'), async (dataRows, delimiter) => {
      const table = [['Name', 'Note'], ...dataRows];
      expect(await convertCsv(Papa.unparse(table, { delimiter, quotes: true }))).toEqual(table);
    }),
    { numRuns: 50 },
  );
});

it('keeps any amount in any locale', async () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer(), { minLength: 1 }),
      locale,
      async (cents, localeName) => {
        const amounts = cents.map((centCount) => centCount / 100);
        const { format } = new Intl.NumberFormat(localeName, { minimumFractionDigits: 2 });
        expect(await convertColumn(amounts.map(format))).toEqual(amounts);
      },
    ),
    { numRuns: 50 },
  );
});

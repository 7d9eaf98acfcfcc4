import path from 'node:path';
import { createTestDirectory } from '@hayloft/dev/testing/directoryTree';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Workbook } from './Workbook';
import { WorkbookWriter } from './WorkbookWriter';

/** `runs` holds pairs of cells and a repeat count. */
async function writeSheet(runs) {
  const directory = path.join(await createTestDirectory(), 'workbook');
  const writer = new WorkbookWriter(directory);
  const sheet = writer.addSheet('Sheet 1');
  for (const [cells, count] of runs) sheet.addRows(cells, count);
  writer.close();
  return Workbook.open(directory);
}

function listFilledCells(rows) {
  return rows.flatMap((cells, rowIndex) =>
    cells.flatMap((text, columnIndex) => (text ? `${rowIndex},${columnIndex},${text}` : [])),
  );
}

it('keeps every cell in its row and column', async () => {
  const run = fc.tuple(
    fc.array(fc.constantFrom('', '', 'a', 'b')),
    fc.integer({ min: 1, max: 120 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(run), async (runs) => {
      const rows = [];
      for await (const row of (await writeSheet(runs)).iterateRows()) rows.push(row);

      const expectedRows = runs.flatMap(([cells, count]) => Array(count).fill(cells));
      expect(listFilledCells(rows)).toEqual(listFilledCells(expectedRows));
    }),
    { numRuns: 25 },
  );
});

it('omits the formatted but empty rows at the end of a sheet', async () => {
  const { sheets } = await writeSheet([
    [['a'], 2],
    [['', ''], 1_048_574],
  ]);

  expect(sheets[0]).toMatchObject({ lastRowNumber: 2, isTruncated: false });
});

it.each([
  ['rows', [['a'], 1e9]],
  ['columns', [Array(300).fill('a'), 1]],
])('marks a sheet with too many %s as truncated', async (_dimension, run) => {
  expect((await writeSheet([run])).sheets[0].isTruncated).toBe(true);
});

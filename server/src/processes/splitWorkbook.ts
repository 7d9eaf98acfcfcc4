// Usage: splitWorkbook csv|fods INPUT_PATH OUTPUT_DIRECTORY. Writes the files that Workbook reads.
// Prints a message for the user if the input is refused, and otherwise nothing.
import { readFileSync } from 'node:fs';
import { parseCsv } from '../csv/parseCsv';
import { RequestError } from '../errors';
import { readFlatSpreadsheet } from '../previews/workbook/readFlatSpreadsheet';
import { WorkbookWriter } from '../previews/workbook/WorkbookWriter';

const [format, inputPath = '', outputDirectory = ''] = process.argv.slice(2);
const writer = new WorkbookWriter(outputDirectory);
try {
  if (format === 'csv') {
    const sheet = writer.addSheet('Sheet 1');
    parseCsv(readFileSync(inputPath), (cells) => sheet.addRows(cells, 1));
  } else {
    await readFlatSpreadsheet(inputPath, writer);
  }
  writer.close();
} catch (error) {
  if (!(error instanceof RequestError)) throw error;
  process.stdout.write(error.message);
}

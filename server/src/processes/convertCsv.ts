// Usage: convertCsv INPUT_PATH OUTPUT_PATH TEMPORARY_PATH
// Prints nothing, or the reason why the file is refused, for users.
import { readFileSync } from 'node:fs';
import { writeSpreadsheet } from '../csv/writeSpreadsheet';
import { RequestError } from '../errors';

const [inputPath = '', outputPath = '', temporaryPath = ''] = process.argv.slice(2);
try {
  await writeSpreadsheet(readFileSync(inputPath), outputPath, temporaryPath);
} catch (error) {
  if (!(error instanceof RequestError)) throw error;
  process.stdout.write(error.message);
}

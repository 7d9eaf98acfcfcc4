// Usage: convertCsv INPUT_PATH OUTPUT_PATH TEMPORARY_PATH
// Prints a CsvOutcome as JSON.
import { readFileSync } from 'node:fs';
import type { CsvOutcome } from '../csv/convertCsvFile';
import { writeSpreadsheet } from '../csv/writeSpreadsheet';
import { RequestError } from '../errors';
import { detectEncoding } from '../text/decodeText';

async function convertCsv(): Promise<CsvOutcome> {
  const [inputPath = '', outputPath = '', temporaryPath = ''] = process.argv.slice(2);
  const bytes = readFileSync(inputPath);
  try {
    await writeSpreadsheet(bytes, outputPath, temporaryPath);
  } catch (error) {
    if (error instanceof RequestError) return { refusal: error.message };
    throw error;
  }
  // Any encoding but Unicode is a statistical guess.
  const encoding = detectEncoding(bytes);
  if (/^utf/i.test(encoding)) return {};
  return {
    warning: `This file doesn't name its character set, so it was read as ${encoding}. If letters look wrong, save it as “CSV UTF-8” and convert that.`,
  };
}

console.log(JSON.stringify(await convertCsv()));

import Papa from 'papaparse';
import { RequestError } from '../errors';
import { decodeText } from '../text/decodeText';
import { chooseDelimiter } from './chooseDelimiter';

/** Excel reads a first line such as "sep=;" as the delimiter. */
const DELIMITER_LINE = /^"?sep=(.)"?\n/i;
/** DOS programs end a file with Ctrl+Z. */
const END_OF_FILE = /\n?\u001a?$/;

/** Calls `onRow` with the fields of each row, as text. Blocks until the whole file is parsed. */
export function parseCsv(bytes: Buffer, onRow: (row: string[]) => void): void {
  const text = decodeText(bytes)
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(END_OF_FILE, '');
  const [delimiterLine = '', declaredDelimiter] = DELIMITER_LINE.exec(text) ?? [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.slice(delimiterLine.length), {
    delimiter: declaredDelimiter ?? chooseDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new RequestError(
          'unsupported_content',
          `This file is damaged: row ${rowNumber} has a misplaced or missing quotation mark (")`,
        );
      }
      onRow(data);
    },
  });
}

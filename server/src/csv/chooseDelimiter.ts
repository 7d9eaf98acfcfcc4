const SAMPLE_LENGTH = 64 * 1024;
/** In order of preference: a comma can also be a decimal mark. */
const DELIMITERS = ['\t', ';', ',', '|'];
const DECIMAL_COMMA_NUMBER = /^-?[\d.]+,\d+$/;

/**
 * Returns the delimiter that gives the longest run of rows with equal field counts. Papa Parse's
 * own guess needs equal counts from the first row on, so a title row makes it split decimal commas.
 */
export function chooseDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/(?<=^|[\t;,|] ?)"(?:[^"]|"")*"/gm, 'quoted')
    .split(/[\r\n]+/)
    .filter((line) => line.trim() !== '');
  if (isDecimalCommaColumn(lines)) return ';';

  const [bestCandidate] = DELIMITERS.map((delimiter) => {
    const fieldCounts = lines.map((line) => line.split(delimiter).length);
    const splitLineCount = fieldCounts.filter((fieldCount) => fieldCount > 1).length;
    return { delimiter, splitLineCount, runLength: getLongestRunLength(fieldCounts) };
  })
    // A character in a few lines of a one-column file is a part of their values.
    .filter(({ splitLineCount }) => splitLineCount > lines.length / 4)
    .sort((left, right) => right.runLength - left.runLength);
  const delimiter = bestCandidate?.delimiter ?? ',';
  return isAlwaysFollowedBySpace(text, delimiter) ? `${delimiter} ` : delimiter;
}

/** In `a, "b, c"`, the space would otherwise hide the quotation mark from the parser. */
function isAlwaysFollowedBySpace(text: string, delimiter: string): boolean {
  for (const [match] of text.matchAll(new RegExp(`"[^"]*"|[${delimiter}](?! )`, 'g'))) {
    if (match === delimiter) return false;
  }
  return true;
}

/** True for a one-field header above numbers such as "2,5". */
function isDecimalCommaColumn([header = '', ...otherLines]: string[]): boolean {
  const delimitedLines = otherLines.filter((line) => /[\t;,|]/.test(line));
  return !/[\t;,|]/.test(header) && delimitedLines.every((line) => DECIMAL_COMMA_NUMBER.test(line));
}

function getLongestRunLength(fieldCounts: number[]): number {
  let longestLength = 0;
  let length = 0;
  for (const [index, fieldCount] of fieldCounts.entries()) {
    length = fieldCount === fieldCounts[index - 1] ? length + 1 : 1;
    if (fieldCount > 1) longestLength = Math.max(longestLength, length);
  }
  return longestLength;
}

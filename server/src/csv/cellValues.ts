/** A spreadsheet stores a number as a double, which is exact up to this many digits. */
export const MAX_DIGIT_COUNT = 15;
/** A longer plain integer is a barcode, or a card or phone number. */
const MAX_INTEGER_LENGTH = 11;
const MAX_FIELD_LENGTH = 26;
const MIN_YEAR = 1900;

const NUMBER_NOTATIONS = {
  decimalPoint: /^(-?)(0|[1-9]\d*|[1-9]\d{0,2}([,'’\u00a0\u202f ])\d{3}(?:\3\d{3})*)(?:\.(\d+))?$/,
  decimalComma: /^(-?)(0|[1-9]\d*|[1-9]\d{0,2}([.'’\u00a0\u202f ])\d{3}(?:\3\d{3})*)(?:,(\d+))?$/,
};
/** An integer that means the same in every notation, and is no IP address or phone number. */
const UNAMBIGUOUS_INTEGER = /^-?[\d'’\u00a0\u202f]+$/;
/** "(18.25)" and "18.25-", as accounting programs write a negative amount. */
const NEGATIVE_AMOUNT = /^\((\d.*[.,]\d\d)\)$|^(\d.*[.,]\d\d)-$/;

const DATE_NOTATIONS = {
  yearFirst: /^(?<year>\d{4})([-/])(?<month>\d\d?)\2(?<day>\d\d?)$/,
  dayFirst: /^(?<day>\d\d?)([-/.])(?<month>\d\d?)\2(?<year>\d{4})$/,
  monthFirst: /^(?<month>\d\d?)([-/.])(?<day>\d\d?)\2(?<year>\d{4})$/,
  dayAndMonthName: /^(?<day>\d\d?)[- ](?<month>[a-z]{3,9})[- ](?<year>\d{4})$/i,
  monthNameAndDay: /^(?<month>[a-z]{3,9}) (?<day>\d\d?), (?<year>\d{4})$/i,
};
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export type CellValue =
  | { type: 'text'; text: string }
  | { type: 'number'; decimal: string; decimalPlaceCount: number; isGrouped: boolean }
  | { type: 'date'; isoDate: string };

/** One way to read a field as a number or a date. */
interface Reading {
  /** Null when the value does not depend on a notation. */
  notation: RegExp | null;
  value: CellValue;
}

/** Returns a reading per notation that `field` is valid in: two for "1.250" or "03/04/2021". */
export function listReadings(field: string): Reading[] {
  if (field.length > MAX_FIELD_LENGTH || !/\d/.test(field)) return [];
  const text = field.trim().replace('−', '-').replace(NEGATIVE_AMOUNT, '-$1$2');
  if (UNAMBIGUOUS_INTEGER.test(text)) {
    const value = parseNumber(text, NUMBER_NOTATIONS.decimalPoint);
    return value ? [{ notation: null, value }] : [];
  }

  const readings: Reading[] = [];
  for (const notation of Object.values(NUMBER_NOTATIONS)) {
    const value = parseNumber(text, notation);
    if (value) readings.push({ notation, value });
  }
  for (const notation of Object.values(DATE_NOTATIONS)) {
    const value = parseDate(text, notation);
    if (value) readings.push({ notation, value });
  }
  return readings;
}

function parseNumber(text: string, notation: RegExp): CellValue | undefined {
  const [, sign, integerPart, groupSeparator, fraction = ''] = notation.exec(text) ?? [];
  if (integerPart === undefined) return undefined;
  const integer = groupSeparator ? integerPart.replaceAll(groupSeparator, '') : integerPart;
  if (integer.length + fraction.length > (fraction ? MAX_DIGIT_COUNT : MAX_INTEGER_LENGTH))
    return undefined;
  const decimal = `${sign}${integer}${fraction && '.'}${fraction}`;
  if (Object.is(Number(decimal), -0)) return undefined;
  return {
    type: 'number',
    decimal,
    decimalPlaceCount: fraction.length,
    isGrouped: groupSeparator !== undefined,
  };
}

function parseDate(text: string, notation: RegExp): CellValue | undefined {
  const { year, month, day } = notation.exec(text)?.groups ?? {};
  if (!year || !month || !day || Number(year) < MIN_YEAR) return undefined;
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  const isoDate = `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  // The Date constructor turns 30 February into a day of March.
  return new Date(isoDate).getUTCDate() === Number(day) ? { type: 'date', isoDate } : undefined;
}

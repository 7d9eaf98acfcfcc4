import { listReadings, type CellValue, type Reading } from './cellValues';

/**
 * The number and date notations of one column. "2,5" shows that "1,250" in the same column has a
 * decimal comma, and "15/03/2021" shows that "03/04/2021" is in April. Without such a field, or
 * with contradicting ones, an ambiguous field stays text.
 */
export class ColumnNotations {
  private readonly provenNotations = new Set<RegExp>();

  /** Call this for every field of the column before the first `parseField`. */
  addField(field: string): void {
    const [reading, otherReading] = listReadings(field);
    if (reading && !otherReading && provesNotation(reading))
      this.provenNotations.add(reading.notation);
  }

  parseField(field: string): CellValue {
    const readings = listReadings(field);
    if (readings[0] && isPlainInteger(readings[0])) return readings[0].value;
    const [reading, otherReading] = readings.filter(({ notation }) =>
      this.provenNotations.has(notation),
    );
    return reading && !otherReading ? reading.value : { type: 'text', text: field };
  }
}

/** Digit groups without a fraction can also be an IP address or a phone number. */
function provesNotation({ value }: Reading): boolean {
  return value.type !== 'number' || value.decimalPlaceCount > 0;
}

function isPlainInteger({ value }: Reading): boolean {
  return value.type === 'number' && value.decimalPlaceCount === 0 && !value.isGrouped;
}

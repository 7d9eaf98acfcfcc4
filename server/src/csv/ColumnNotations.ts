import { listReadings, type CellValue } from './cellValues';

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
    if (!reading?.notation || otherReading) return;
    // Digit groups without a fraction can also be an IP address or a phone number.
    if (reading.value.type === 'number' && reading.value.decimalPlaceCount === 0) return;
    this.provenNotations.add(reading.notation);
  }

  parseField(field: string): CellValue {
    const [reading, otherReading] = listReadings(field).filter(
      ({ notation }) => notation === null || this.provenNotations.has(notation),
    );
    return reading && !otherReading ? reading.value : { type: 'text', text: field };
  }
}

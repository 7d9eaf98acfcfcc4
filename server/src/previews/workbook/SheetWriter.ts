import type { Row, Sheet } from './workbookFormat';

/** A taller table exceeds the maximum element height of a phone's web view. */
const MAX_ROW_COUNT = 250_000;
export const MAX_COLUMN_COUNT = 256;
export const MAX_CELL_LENGTH = 2000;
const ROWS_PER_PART = 100;

export interface PartStore {
  readonly isFull: boolean;
  /** Returns the index of the part. */
  writePart(rows: Row[]): number;
}

/** Collects the rows of one sheet, top to bottom, without its empty rows and columns at the end. */
export class SheetWriter {
  hasDrawings = false;
  private isTruncated = false;
  private readonly hiddenColumnIndexes = new Set<number>();
  private readonly maxLengths: number[] = [];
  private readonly parts: Sheet['parts'] = [];
  private unwrittenRows: Row[] = [];
  /** The empty rows since the last row with content. */
  private emptyRanges: { firstNumber: number; count: number }[] = [];
  private nextRowNumber = 1;
  private lastRowNumber = 0;

  constructor(
    private readonly name: string,
    private readonly store: PartStore,
  ) {}

  /** Must precede the first row. */
  hideColumn(columnIndex: number): void {
    this.hiddenColumnIndexes.add(columnIndex);
  }

  skipRows(count: number): void {
    this.nextRowNumber += count;
  }

  /** Adds `count` rows with the same `cells`. */
  addRows(cells: string[], count: number): void {
    const visibleCells = this.selectVisibleCells(cells);
    const firstNumber = this.nextRowNumber;
    this.nextRowNumber += count;
    if (visibleCells.length === 0) {
      if (firstNumber <= MAX_ROW_COUNT) this.emptyRanges.push({ firstNumber, count });
      return;
    }
    for (const range of this.emptyRanges) this.appendRows(range.firstNumber, range.count, []);
    this.emptyRanges = [];
    this.measureCells(visibleCells);
    this.appendRows(firstNumber, count, visibleCells);
  }

  close(): Sheet {
    this.flushRows();
    const columns = [...Array(MAX_COLUMN_COUNT).keys()]
      .filter((index) => !this.hiddenColumnIndexes.has(index))
      .slice(0, this.maxLengths.length)
      .map((index, visibleIndex) => ({ index, maxLength: this.maxLengths[visibleIndex] ?? 0 }));
    const { name, parts, lastRowNumber, isTruncated, hasDrawings } = this;
    return { name, columns, parts, lastRowNumber, isTruncated, hasDrawings };
  }

  private selectVisibleCells(cells: string[]): string[] {
    if (cells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) this.isTruncated = true;
    const visibleCells = cells
      .slice(0, MAX_COLUMN_COUNT)
      .filter((_, index) => !this.hiddenColumnIndexes.has(index));
    return visibleCells
      .slice(0, visibleCells.findLastIndex(Boolean) + 1)
      .map((cell) => (cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell));
  }

  private measureCells(cells: string[]): void {
    for (const [index, cell] of cells.entries()) {
      // A row's only cell is usually a title. It spans the table, and widens no column.
      const length = cells.length === 1 ? 0 : cell.length;
      this.maxLengths[index] = Math.max(this.maxLengths[index] ?? 0, length);
    }
  }

  private appendRows(firstNumber: number, count: number, cells: string[]): void {
    for (let number = firstNumber; number < firstNumber + count; number++) {
      if (number > MAX_ROW_COUNT || this.store.isFull) {
        this.isTruncated = true;
        return;
      }
      this.unwrittenRows.push({ number, cells });
      this.lastRowNumber = number;
      if (this.unwrittenRows.length === ROWS_PER_PART) this.flushRows();
    }
  }

  private flushRows(): void {
    const rows = this.unwrittenRows;
    if (rows.length > 0)
      this.parts.push({ index: this.store.writePart(rows), rowCount: rows.length });
    this.unwrittenRows = [];
  }
}

import path from 'node:path';

export interface Row {
  /** Counts from 1, and includes hidden rows. */
  number: number;
  /** One per visible column, without the empty cells at the end. */
  cells: string[];
}

export interface Sheet {
  name: string;
  /** `index` includes hidden columns, and `maxLength` is in characters. */
  columns: { index: number; maxLength: number }[];
  /** Consecutive runs of rows. `index` is unique within the workbook. */
  parts: { index: number; rowCount: number }[];
  lastRowNumber: number;
  /** True when cells past a size limit were left out. */
  isTruncated: boolean;
  hasDrawings: boolean;
}

/** Holds `Sheet[]`. */
export function getIndexPath(workbookDirectory: string): string {
  return path.join(workbookDirectory, 'index.json');
}

/** Holds `Row[]`. */
export function getPartPath(workbookDirectory: string, partIndex: number): string {
  return path.join(workbookDirectory, `${partIndex}.json`);
}

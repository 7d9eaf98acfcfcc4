import { readCachedJson } from '../renditionCache';
import { getIndexPath, getPartPath, type Row, type Sheet } from './workbookFormat';

/** The visible cells of a spreadsheet, as LibreOffice formats them, read in parts from the cache. */
export class Workbook {
  private constructor(
    private readonly directory: string,
    readonly sheets: Sheet[],
  ) {}

  static async open(directory: string): Promise<Workbook> {
    return new Workbook(directory, await readCachedJson(getIndexPath(directory)));
  }

  readRows(partIndex: number): Promise<Row[]> {
    return readCachedJson(getPartPath(this.directory, partIndex));
  }

  /** Yields the cells of each row, sheet by sheet. */
  async *iterateRows(): AsyncGenerator<string[]> {
    for (const part of this.sheets.flatMap((sheet) => sheet.parts)) {
      for (const row of await this.readRows(part.index)) yield row.cells;
    }
  }
}

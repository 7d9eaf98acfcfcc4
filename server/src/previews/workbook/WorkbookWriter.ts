import { mkdirSync, writeFileSync } from 'node:fs';
import { MIB } from '@hayloft/contract/limits';
import { SheetWriter, type PartStore } from './SheetWriter';
import { getIndexPath, getPartPath, type Row, type Sheet } from './workbookFormat';

/** A small file can repeat one cell billions of times. */
const MAX_OUTPUT_BYTES = 200 * MIB;

/** Writes the directory that Workbook reads. It blocks, so it runs in a child process. */
export class WorkbookWriter implements PartStore {
  private readonly finishedSheets: Sheet[] = [];
  private sheetWriter?: SheetWriter;
  private partCount = 0;
  private byteCount = 0;

  constructor(private readonly directory: string) {
    mkdirSync(directory);
  }

  get isFull(): boolean {
    return this.byteCount >= MAX_OUTPUT_BYTES;
  }

  /** Finishes the previous sheet. */
  addSheet(name: string): SheetWriter {
    this.finishSheet();
    this.sheetWriter = new SheetWriter(name, this);
    return this.sheetWriter;
  }

  writePart(rows: Row[]): number {
    const json = Buffer.from(JSON.stringify(rows));
    writeFileSync(getPartPath(this.directory, this.partCount), json);
    this.byteCount += json.length;
    return this.partCount++;
  }

  close(): void {
    this.finishSheet();
    writeFileSync(getIndexPath(this.directory), JSON.stringify(this.finishedSheets), {
      flush: true,
    });
  }

  private finishSheet(): void {
    if (this.sheetWriter) this.finishedSheets.push(this.sheetWriter.close());
  }
}

import { createReadStream } from 'node:fs';
import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { createDamagedFileError } from '../../office/inputErrors';
import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT, type SheetWriter } from './SheetWriter';
import type { WorkbookWriter } from './WorkbookWriter';

/** These hold tables or paragraphs that are not cells. Drawings (`draw:*`) do too. */
const SKIPPED_ELEMENTS = [
  'office:annotation',
  'office:master-styles',
  'table:dde-links',
  'table:tracked-changes',
];

/** Streams the visible cells of LibreOffice's flat OpenDocument export (.fods) into `writer`. */
export async function readFlatSpreadsheet(xmlPath: string, writer: WorkbookWriter): Promise<void> {
  const handler = new SpreadsheetHandler(writer);
  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', (tag) => handler.openElement(tag));
  parser.on('text', (text) => handler.addText(text));
  parser.on('closetag', (tag) => handler.closeElement(tag));
  parser.on('error', () => {
    throw createDamagedFileError();
  });
  for await (const chunk of createReadStream(xmlPath, 'utf8')) parser.write(chunk);
  parser.close();
}

class SpreadsheetHandler {
  private readonly hiddenSheetStyles = new Set<string | undefined>();
  private styleName?: string;
  private skippedElement?: SaxesTagPlain;
  private sheet?: SheetWriter;
  private columnIndex = 0;
  private cells: string[] = [];
  private paragraphs: string[] = [];
  /** Undefined outside a paragraph. */
  private paragraph?: string;

  constructor(private readonly writer: WorkbookWriter) {}

  openElement(tag: SaxesTagPlain): void {
    if (this.skippedElement) return;
    const { name, attributes } = tag;
    switch (name) {
      case 'style:style':
        this.styleName = attributes['style:name'];
        break;
      case 'style:table-properties':
        if (attributes['table:display'] === 'false') this.hiddenSheetStyles.add(this.styleName);
        break;
      case 'table:table':
        this.openSheet(tag);
        break;
      case 'table:table-column':
        this.addColumns(tag);
        break;
      case 'table:table-cell':
        this.paragraphs = [];
        break;
      case 'text:p':
        this.paragraph = '';
        break;
      case 'text:s':
        this.addText(' '.repeat(Math.min(Number(attributes['text:c'] ?? 1), MAX_CELL_LENGTH)));
        break;
      case 'text:tab':
        this.addText('\t');
        break;
      case 'text:line-break':
        this.addText('\n');
        break;
      default:
        if (name.startsWith('draw:') && this.sheet) this.sheet.hasDrawings = true;
        if (name.startsWith('draw:') || SKIPPED_ELEMENTS.includes(name)) this.skippedElement = tag;
    }
  }

  addText(text: string): void {
    if (!this.skippedElement && this.paragraph !== undefined) this.paragraph += text;
  }

  closeElement(tag: SaxesTagPlain): void {
    if (this.skippedElement) {
      if (tag === this.skippedElement) this.skippedElement = undefined;
      return;
    }
    switch (tag.name) {
      case 'text:p':
        this.paragraphs.push(this.paragraph ?? '');
        this.paragraph = undefined;
        break;
      case 'table:table-cell':
        this.addCells(tag, this.paragraphs.join('\n'));
        break;
      case 'table:covered-table-cell':
        this.addCells(tag, '');
        break;
      case 'table:table-row':
        this.addRows(tag);
    }
  }

  private openSheet(tag: SaxesTagPlain): void {
    this.columnIndex = 0;
    if (this.hiddenSheetStyles.has(tag.attributes['table:style-name'])) this.skippedElement = tag;
    else this.sheet = this.writer.addSheet(tag.attributes['table:name'] ?? '');
  }

  private addColumns(tag: SaxesTagPlain): void {
    const endIndex = Math.min(this.columnIndex + getRepeatCount(tag, 'columns'), MAX_COLUMN_COUNT);
    for (; this.columnIndex < endIndex; this.columnIndex++) {
      if (isHidden(tag)) this.sheet?.hideColumn(this.columnIndex);
    }
  }

  private addCells(tag: SaxesTagPlain, text: string): void {
    // One filled cell past the limit tells the writer that the sheet is truncated.
    const maxLength = text ? MAX_COLUMN_COUNT + 1 : MAX_COLUMN_COUNT;
    const length = Math.min(this.cells.length + getRepeatCount(tag, 'columns'), maxLength);
    while (this.cells.length < length) this.cells.push(text);
  }

  private addRows(tag: SaxesTagPlain): void {
    if (isHidden(tag)) this.sheet?.skipRows(getRepeatCount(tag, 'rows'));
    else this.sheet?.addRows(this.cells, getRepeatCount(tag, 'rows'));
    this.cells = [];
  }
}

function getRepeatCount({ attributes }: SaxesTagPlain, dimension: 'rows' | 'columns'): number {
  return Number(attributes[`table:number-${dimension}-repeated`] ?? 1);
}

function isHidden({ attributes }: SaxesTagPlain): boolean {
  return (attributes['table:visibility'] ?? 'visible') !== 'visible';
}

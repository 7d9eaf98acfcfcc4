import type { Workbook } from '../workbook/Workbook';
import type { Row, Sheet } from '../workbook/workbookFormat';
import { compileTemplate } from '../../html/compileTemplate';
import type { PageSource } from './PageSource';

/** Widths are in the CSS unit `ch`. */
const CELL_PADDING_WIDTH = 3;
const MIN_TEXT_WIDTH = 3;
const MAX_TEXT_WIDTH = 28;

const NUMBER_PATTERN = /^[-−+(]?\p{Sc}?\s?\d[\d.,'’\s]*[%)\p{Sc}]?$/u;

interface SheetTable extends Sheet {
  columnLabels: string[];
  /** The first width is that of the row numbers. */
  widths: number[];
}

const renderTables = compileTemplate<{ sheets: SheetTable[]; firstPart: string }>(`
<main class="sheets">
<% for (const [index, sheet] of it.sheets.entries()) { %>
<section id="sheet-<%= index %>" role="tabpanel" aria-label="<%= sheet.name %>" <%= index > 0 ? 'hidden' : '' %>>
<% if (sheet.parts.length === 0) { %>
<p class="notice">This sheet has no cells to show</p>
<% } else { %>
<table style="width: <%= sheet.widths.reduce((sum, width) => sum + width) %>ch">
<colgroup><% for (const width of sheet.widths) { %><col style="width: <%= width %>ch"><% } %></colgroup>
<thead><tr><th></th><% for (const label of sheet.columnLabels) { %><th scope="col"><%= label %></th><% } %></tr></thead>
<% for (const part of sheet.parts) { %>
<tbody data-part="<%= part.index %>" style="--row-count: <%= part.rowCount %>"><%~ part.index === 0 ? it.firstPart : '' %></tbody>
<% } %>
</table>
<% } %>
<% if (sheet.isTruncated) { %>
<p class="notice">This sheet is too large to show in full. Download the file to see all of it.</p>
<% } %>
<% if (sheet.hasDrawings) { %>
<p class="notice">This sheet also has charts or pictures. Download the file to see them.</p>
<% } %>
</section>
<% } %>
</main>
<nav role="tablist" aria-label="Sheets">
<% for (const [index, sheet] of it.sheets.entries()) { %>
<button role="tab" aria-controls="sheet-<%= index %>" aria-selected="<%= index === 0 %>"><%= sheet.name %></button>
<% } %>
</nav>`);

interface TableCell {
  text: string;
  isNumber?: boolean;
  columnSpan?: number;
}

const renderRows = compileTemplate<{ rows: { number: number; cells: TableCell[] }[] }>(`\
<% for (const row of it.rows) { %>
<tr><th scope="row"><%= row.number %></th><% for (const cell of row.cells) { %>
<td<% if (cell.isNumber) { %> class="number"<% } %><% if (cell.columnSpan) { %> colspan="<%= cell.columnSpan %>"<% } %>><%= cell.text %></td><% } %>
</tr><% } %>`);

export function createWorkbookSource(workbook: Workbook): PageSource {
  const { sheets } = workbook;
  const columnCountsByPart = sheets.flatMap((sheet) => sheet.parts.map(() => sheet.columns.length));
  return {
    partCount: columnCountsByPart.length,
    renderBody: (firstPart) => renderTables({ sheets: sheets.map(toSheetTable), firstPart }),
    async renderPart(index) {
      const columnCount = columnCountsByPart[index] ?? 0;
      const rows = await workbook.readRows(index);
      return renderRows({
        rows: rows.map((row) => ({ number: row.number, cells: toTableCells(row, columnCount) })),
      });
    },
  };
}

function toSheetTable(sheet: Sheet): SheetTable {
  const columnWidths = sheet.columns.map(
    ({ maxLength }) =>
      Math.min(Math.max(maxLength, MIN_TEXT_WIDTH), MAX_TEXT_WIDTH) + CELL_PADDING_WIDTH,
  );
  return {
    ...sheet,
    columnLabels: sheet.columns.map(({ index }) => getColumnLabel(index)),
    widths: [String(sheet.lastRowNumber).length + CELL_PADDING_WIDTH, ...columnWidths],
  };
}

function toTableCells({ cells }: Row, columnCount: number): TableCell[] {
  if (cells.length === 1) return cells.map((text) => ({ text, columnSpan: columnCount }));
  return Array.from({ length: columnCount }, (_, index) => {
    const text = cells[index] ?? '';
    return { text, isNumber: NUMBER_PATTERN.test(text) };
  });
}

/** Returns A to Z, then AA, AB and so on. */
function getColumnLabel(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLabel(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

import { compileTemplate } from '../../html/compileTemplate';
import type { Workbook } from './Workbook';

const ROW_COUNT = 9;
const COLUMN_COUNT = 3;
const MAX_CELL_LENGTH = 20;
/** Includes every character that XML forbids. */
const UNPRINTABLE_CHARACTERS = /\p{C}/gu;

const renderSvg = compileTemplate<{ rows: string[][] }>(`\
<svg xmlns="http://www.w3.org/2000/svg" width="450" height="450" font-family="sans-serif" font-size="22">
  <% for (const [rowIndex, cells] of it.rows.entries()) for (const [columnIndex, text] of cells.entries()) { %>
    <svg x="<%= columnIndex * 150 %>" y="<%= rowIndex * 50 %>" width="150" height="50">
      <rect width="150" height="50" fill="white" stroke="#c9c5b8" stroke-width="2"/>
      <text x="12" y="33" fill="#2a2823"><%= text %></text>
    </svg>
  <% } %>
</svg>`);

/** Returns an SVG image of the top left corner of the first sheet that has content. */
export async function drawFirstCells(workbook: Workbook): Promise<Buffer> {
  const hasRows = workbook.sheets.some((sheet) => sheet.parts.length > 0);
  const firstRows = hasRows ? await workbook.readRows(0) : [];
  const rows = Array.from({ length: ROW_COUNT }, (_, rowIndex) =>
    Array.from({ length: COLUMN_COUNT }, (_, columnIndex) =>
      (firstRows[rowIndex]?.cells[columnIndex] ?? '')
        .slice(0, MAX_CELL_LENGTH)
        .replace(UNPRINTABLE_CHARACTERS, ' '),
    ),
  );
  return Buffer.from(renderSvg({ rows }));
}

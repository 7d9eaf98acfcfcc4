import { MAX_DIGIT_COUNT, type CellValue } from './cellValues';

export const SPREADSHEET_MIME_TYPE = 'application/vnd.oasis.opendocument.spreadsheet';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const NAMESPACE_PREFIX = 'urn:oasis:names:tc:opendocument:xmlns';
const CHARACTER_WIDTH_MM = 2.1;
const MIN_COLUMN_WIDTH_MM = 22;
const MAX_COLUMN_WIDTH_MM = 100;

const CHARACTER_MARKUP: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\n': '</text:p><text:p>',
  // OpenDocument collapses spaces at the edges of a paragraph and after another space.
  ' ': '<text:s/>',
};

export const MANIFEST_XML = `${XML_DECLARATION}
<manifest:manifest xmlns:manifest="${NAMESPACE_PREFIX}:manifest:1.0" manifest:version="1.2">
<manifest:file-entry manifest:full-path="/" manifest:version="1.2" manifest:media-type="${SPREADSHEET_MIME_TYPE}"/>
<manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/>
</manifest:manifest>`;

export const CONTENT_END_XML =
  '</table:table></office:spreadsheet></office:body></office:document-content>';

/** Returns content.xml up to its first row. `fieldLengths` has the longest field of each column. */
export function renderContentStart(fieldLengths: number[]): string {
  const numberStyles = Array.from(
    { length: MAX_DIGIT_COUNT },
    (_, placeCount) => renderNumberStyle(placeCount, false) + renderNumberStyle(placeCount, true),
  );
  const columns = fieldLengths.map(
    (_, index) => `<table:table-column table:style-name="column${index}"/>`,
  );
  return `${XML_DECLARATION}
<office:document-content office:version="1.2"
  xmlns:office="${NAMESPACE_PREFIX}:office:1.0" xmlns:style="${NAMESPACE_PREFIX}:style:1.0"
  xmlns:table="${NAMESPACE_PREFIX}:table:1.0" xmlns:text="${NAMESPACE_PREFIX}:text:1.0"
  xmlns:number="${NAMESPACE_PREFIX}:datastyle:1.0">
<office:automatic-styles>
<number:date-style style:name="dateFormat"><number:year number:style="long"/><number:text>-</number:text><number:month number:style="long"/><number:text>-</number:text><number:day number:style="long"/></number:date-style>
${renderCellStyle('date')}${numberStyles.join('')}${fieldLengths.map(renderColumnStyle).join('')}
</office:automatic-styles>
<office:body><office:spreadsheet><table:table table:name="Sheet1">${columns.join('')}`;
}

export function renderRow(values: CellValue[]): string {
  return `<table:table-row>${values.map(renderCell).join('')}</table:table-row>`;
}

function renderCell(value: CellValue): string {
  switch (value.type) {
    case 'number':
      return `<table:table-cell table:style-name="${getNumberStyleName(value.decimalPlaceCount, value.isGrouped)}" office:value-type="float" office:value="${value.decimal}"><text:p>${value.decimal}</text:p></table:table-cell>`;
    case 'date':
      return `<table:table-cell table:style-name="date" office:value-type="date" office:date-value="${value.isoDate}"><text:p>${value.isoDate}</text:p></table:table-cell>`;
    case 'text':
      if (value.text === '') return '<table:table-cell/>';
      return `<table:table-cell office:value-type="string"><text:p>${escapeText(value.text)}</text:p></table:table-cell>`;
  }
}

function escapeText(text: string): string {
  return text.replace(/[&<>\n]|^ | $|(?<= ) /gm, (match) => CHARACTER_MARKUP[match] ?? match);
}

function getNumberStyleName(decimalPlaceCount: number, isGrouped: boolean): string {
  return `${isGrouped ? 'grouped' : 'number'}${decimalPlaceCount}`;
}

function renderNumberStyle(decimalPlaceCount: number, isGrouped: boolean): string {
  const name = getNumberStyleName(decimalPlaceCount, isGrouped);
  return `<number:number-style style:name="${name}Format"><number:number number:decimal-places="${decimalPlaceCount}" number:min-integer-digits="1" number:grouping="${isGrouped}"/></number:number-style>${renderCellStyle(name)}`;
}

function renderCellStyle(name: string): string {
  return `<style:style style:name="${name}" style:family="table-cell" style:data-style-name="${name}Format"/>`;
}

function renderColumnStyle(fieldLength: number, columnIndex: number): string {
  const textWidthMm = Math.ceil(fieldLength * CHARACTER_WIDTH_MM);
  const widthMm = Math.min(Math.max(textWidthMm, MIN_COLUMN_WIDTH_MM), MAX_COLUMN_WIDTH_MM);
  return `<style:style style:name="column${columnIndex}" style:family="table-column"><style:table-column-properties style:column-width="${widthMm}mm"/></style:style>`;
}

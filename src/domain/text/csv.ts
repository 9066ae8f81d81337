import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches text that a spreadsheet could evaluate, full-width signs included, but not a negative
 * decimal. Papa Parse's default pattern matches "-207.50" and misses text with a line break.
 */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;

type CsvCell = string | number | boolean | null | undefined;

/** Maps each heading, in order, to the function that gives its cell. */
export type CsvColumns<Row> = Record<string, (row: Row, index: number) => CsvCell>;

function formatCells(cellRows: CsvCell[][]): string {
  return cellRows.length === 0
    ? ''
    : `${Papa.unparse(cellRows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Formats `rows` as lines that continue the result of `formatCsv`. */
export function formatCsvLines<Row>(rows: readonly Row[], columns: CsvColumns<Row>): string {
  const cellGetters = Object.values(columns);
  return formatCells(rows.map((row, index) => cellGetters.map((getCell) => getCell(row, index))));
}

/** Formats a table for a spreadsheet. Text that could be a formula gets a leading apostrophe. */
export function formatCsv<Row>(rows: readonly Row[], columns: CsvColumns<Row>): string {
  return BYTE_ORDER_MARK + formatCells([Object.keys(columns)]) + formatCsvLines(rows, columns);
}

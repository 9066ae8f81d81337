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
type CsvColumns<Row> = Record<string, (row: Row, index: number) => CsvCell>;

/** Formats a table for a spreadsheet. Text that could be a formula gets a leading apostrophe. */
export function formatCsv<Row>(rows: readonly Row[], columns: CsvColumns<Row>): string {
  const cellGetters = Object.values(columns);
  const cellRows = rows.map((row, index) => cellGetters.map((getCell) => getCell(row, index)));
  const table = [Object.keys(columns), ...cellRows];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

import Papa from "papaparse";

export type CsvRow = readonly (string | number | boolean | null)[];

export const CSV_MEDIA_TYPE = "text/csv";

const LINE_END = "\r\n";
// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = "\uFEFF";
// Text that already has apostrophes before a formula gets one more, so that taking one off is always right.
const NEEDS_GUARD = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Lines to follow `csvHeader`. Text that a spreadsheet would run gets an apostrophe before it; numbers never do. */
export function csvLines(rows: readonly CsvRow[]): string {
  if (rows.length === 0) return "";
  return Papa.unparse([...rows], { newline: LINE_END, escapeFormulae: NEEDS_GUARD }) + LINE_END;
}

/** Also for a downloaded file, as some platforms drop the mark when they read it as text. */
export const withByteOrderMark = (csv: string): string =>
  csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;

/** The start of a file that is written piece by piece. */
export const csvHeader = (header: readonly string[]): string =>
  withByteOrderMark(csvLines([header]));

export const toCsv = (header: readonly string[], rows: readonly CsvRow[]): string =>
  csvHeader(header) + csvLines(rows);

/** A cell's text as it was before `csvLines` guarded it. */
export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

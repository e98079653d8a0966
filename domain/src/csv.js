import Papa from "papaparse";

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = "\uFEFF";

// Unlike papaparse's default pattern, this one also matches values that span several lines, and the
// full-width signs that some spreadsheet locales accept.
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

/** Returns CSV lines for `rows` (arrays). A value that could run as a formula gets a `'` prefix. */
export function formatCsvRows(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

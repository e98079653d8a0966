import { createFileError } from "./errors.js";
import { readCsvRows } from "./readCsv.js";
import { readXlsxSheets } from "./readXlsx.js";

// Phones report unreliable media types for picked files, so the signature decides.
const ZIP_SIGNATURE = "504b0304";
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";

/** Collapses white space and removes the invisible marks that chat apps and fixed-width exports leave. */
function cleanCell(cell) {
  return cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

/** Returns `[{ name, rows }]` for a CSV or XLSX file. Each row is an array of strings. */
export async function readSheets(bytes) {
  const signature = bytes.toString("hex", 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw createFileError("legacy_xls");
  const sheets =
    signature === ZIP_SIGNATURE
      ? await readXlsxSheets(bytes)
      : [{ name: "", rows: readCsvRows(bytes) }];

  return sheets.map(({ name, rows }) => ({
    name,
    rows: rows.map((cells) => cells.map(cleanCell)),
  }));
}

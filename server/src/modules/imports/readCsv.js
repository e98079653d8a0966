import { MAX_IMPORT_COLUMN_COUNT } from "@doodhbahi/domain/imports/limits";
import Papa from "papaparse";
import { createFileError, MAX_SHEET_ROW_COUNT } from "./errors.js";

// The comma comes last, because files with another delimiter also use it as the decimal separator.
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_LENGTH = 50_000;

function decodeText(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createFileError("not_utf8");
  }
}

/** Papaparse's own guess prefers equal field counts, which title rows defeat. */
function chooseDelimiter(text) {
  const splitRowCounts = DELIMITERS.map(
    (delimiter) =>
      Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter }).data.filter(
        (cells) => cells.length > 1,
      ).length,
  );
  const highestCount = Math.max(...splitRowCounts);
  return DELIMITERS.find((_delimiter, index) => splitRowCounts[index] > highestCount / 2) ?? ",";
}

export function readCsvRows(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, "\n");
  const rows = [];
  let rowIndex = -1;
  Papa.parse(text, {
    delimiter: chooseDelimiter(text),
    fastMode: false,
    step({ data: cells, errors }) {
      rowIndex += 1;
      if (errors.length > 0) throw createFileError("unclosed_quote");
      const columnCount = cells.findLastIndex(Boolean) + 1;
      // Spreadsheets export formatted but empty rows at the end; those count towards no limit.
      if (columnCount === 0) return;
      if (rowIndex >= 2 * MAX_SHEET_ROW_COUNT || columnCount > MAX_IMPORT_COLUMN_COUNT)
        throw createFileError("too_many_rows");
      rows[rowIndex] = cells.slice(0, columnCount);
    },
  });
  return Array.from(rows, (cells) => cells ?? []);
}

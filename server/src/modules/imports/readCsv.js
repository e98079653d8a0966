import { createRowError } from "@doodhbahi/domain/imports/sheetErrors";
import Papa from "papaparse";
import { createFileError } from "./errors.js";
import { assertCellWithinLimits } from "./sheetLimits.js";

// The comma comes last, because files with another delimiter also use it as the decimal separator.
const DELIMITERS = ["\t", ";", "|", ","];
const NON_COMMA_DELIMITER_PATTERN = /[\t;|]/;
// Excel's optional first line, which is not a row of the sheet.
const SEPARATOR_LINE_PATTERN = /^sep=.\n/i;
// Papaparse holds all cells of a line in memory before their number can be checked.
const OVERLONG_LINE_PATTERN = /^.{100000}/m;
const SAMPLE_LENGTH = 50_000;

function decodeText(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw createFileError("not_utf8");
  }
}

/** Counts the cells that `delimiter` separates and that contain no other delimiter. */
function countSeparatedCells(text, delimiter) {
  return Papa.parse(text, { delimiter })
    .data.filter((cells) => cells.length > 1)
    .flat()
    .filter((cell) => !NON_COMMA_DELIMITER_PATTERN.test(cell)).length;
}

/** Papaparse's own guess prefers equal field counts, which title rows defeat. */
function chooseDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const cellCounts = DELIMITERS.map((delimiter) => countSeparatedCells(sample, delimiter));
  return DELIMITERS[cellCounts.indexOf(Math.max(...cellCounts))];
}

/** Returns the rows up to the last filled one, each without its trailing empty cells. */
export function readCsvRows(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, "\n").replace(SEPARATOR_LINE_PATTERN, "");
  if (OVERLONG_LINE_PATTERN.test(text)) throw createFileError("too_many_rows");

  const rows = [];
  let rowIndex = -1;
  let filledRowCount = 0;
  Papa.parse(text, {
    delimiter: chooseDelimiter(text),
    // Fast mode splits the whole text into lines before the first limit check.
    fastMode: false,
    step({ data: cells, errors }) {
      rowIndex += 1;
      if (errors.length > 0) {
        throw createRowError(
          "unclosed_quote",
          rowIndex,
          "a quoted value does not end with a quote",
        );
      }
      const columnIndex = cells.findLastIndex(Boolean);
      if (columnIndex === -1) return;
      filledRowCount += 1;
      assertCellWithinLimits({ rowIndex, columnIndex }, filledRowCount);
      rows[rowIndex] = cells.slice(0, columnIndex + 1);
    },
  });
  return Array.from(rows, (cells) => cells ?? []);
}

import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@doodhbahi/domain/imports/limits";
import { createFileError } from "./errors.js";

// The header does not count towards MAX_IMPORT_ROW_COUNT.
const MAX_FILLED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 1;
// Allows an empty row after every filled one.
const MAX_ROW_INDEX = 2 * MAX_FILLED_ROW_COUNT;

/**
 * Throws 413 if a cell with a value lies past the limits. Empty cells count towards no limit, because
 * spreadsheets save every cell that has a format.
 */
export function assertCellWithinLimits({ rowIndex, columnIndex }, filledRowCount) {
  if (
    filledRowCount > MAX_FILLED_ROW_COUNT ||
    rowIndex > MAX_ROW_INDEX ||
    columnIndex >= MAX_IMPORT_COLUMN_COUNT
  ) {
    throw createFileError("too_many_rows");
  }
}

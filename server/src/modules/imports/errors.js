import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@doodhbahi/domain/imports/limits";
import { ApiError } from "../../http/errors.js";

const FILE_ERRORS = {
  legacy_xls: [
    422,
    "This is a legacy .xls or a password-protected workbook; save it as .xlsx or CSV",
  ],
  not_utf8: [422, 'The text is not UTF-8; save the file as "CSV UTF-8" or .xlsx'],
  unreadable_workbook: [422, "The file is not a readable .xlsx workbook"],
  workbook_too_large: [413, "The workbook exceeds the limit of 50 MB unzipped"],
  too_many_rows: [
    413,
    `The file exceeds the limit of ${MAX_IMPORT_ROW_COUNT} rows or ${MAX_IMPORT_COLUMN_COUNT} columns`,
  ],
};

export function isFileErrorCode(code) {
  return Object.hasOwn(FILE_ERRORS, code);
}

export function createFileError(code) {
  const [status, message] = FILE_ERRORS[code];
  return new ApiError(status, code, message);
}

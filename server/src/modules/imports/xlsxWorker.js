// Posts the sheets of the workbook in workerData, or null if one exceeds the size limits.
import { parentPort, workerData } from "node:worker_threads";
import { MAX_IMPORT_COLUMN_COUNT } from "@doodhbahi/domain/imports/limits";
import readExcelFile from "read-excel-file/node";
import { MAX_SHEET_ROW_COUNT } from "./errors.js";

const MAX_EXACT_EXCEL_NUMBER = 999_999_999_999_999;

/** Excel keeps 15 digits, so a longer number is given in exponent form to mark it as damaged. */
function convertCellToText(cell) {
  return cell > MAX_EXACT_EXCEL_NUMBER && typeof cell === "number"
    ? cell.toExponential()
    : String(cell ?? "");
}

const sheets = await readExcelFile(Buffer.from(workerData));
const isOverLimit = sheets.some(
  ({ data }) => data.length > 2 * MAX_SHEET_ROW_COUNT || data[0]?.length > MAX_IMPORT_COLUMN_COUNT,
);
parentPort.postMessage(
  isOverLimit
    ? null
    : sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((cells) => cells.map(convertCellToText)),
      })),
);

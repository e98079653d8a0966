// Posts `[{ name, rows }]` for the workbook in workerData.
import { parentPort, workerData } from "node:worker_threads";
import readExcelFile from "read-excel-file/node";
import { inspectWorkbook } from "./inspectWorkbook.js";

const EXCEL_DIGIT_COUNT = 15;
const FORMULA_ERROR_TEXT = "#ERROR!";

/** A number with more digits than Excel keeps is given in exponent form, to mark it as damaged. */
function formatNumber(number) {
  return number >= 10 ** EXCEL_DIGIT_COUNT ? number.toExponential() : String(number);
}

function convertCellToText(cell) {
  if (typeof cell === "number") return formatNumber(cell);
  if (cell instanceof Date) return cell.toJSON() ?? FORMULA_ERROR_TEXT;
  return String(cell ?? "");
}

function convertSheet({ sheet, data }, corrections) {
  const rows = data.map((cells) => cells.map(convertCellToText));
  for (const { sheetName, rowIndex, columnIndex, isFormulaError, paddedWidth } of corrections) {
    if (sheetName !== sheet) continue;
    if (isFormulaError) {
      rows[rowIndex] ??= [];
      rows[rowIndex][columnIndex] = FORMULA_ERROR_TEXT;
    } else if (Number.isInteger(data[rowIndex]?.[columnIndex])) {
      rows[rowIndex][columnIndex] = rows[rowIndex][columnIndex].padStart(paddedWidth, "0");
    }
  }
  // A formula error past the last value leaves holes in the arrays.
  return {
    name: sheet,
    rows: Array.from(rows, (cells = []) => Array.from(cells, (cell = "") => cell)),
  };
}

const bytes = Buffer.from(workerData);
const corrections = await inspectWorkbook(bytes);
const sheets = await readExcelFile(bytes);
parentPort.postMessage(sheets.map((sheet) => convertSheet(sheet, corrections)));

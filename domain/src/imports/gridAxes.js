// Reads the axis values of a block (see gridLayout.js). An axis entry is `{ value, rowIndex }` with
// either the `columnIndex` of its column or the `cells` of its row.
import Big from "big.js";
import { roundDecimal } from "../decimals.js";
import { hasDigit, isNumberCell, parseCellNumber } from "./cells.js";
import { createCellError, createRowError } from "./sheetErrors.js";

/** Never rounds: 3.55 is refused, because measurements have one decimal. */
function readAxisEntry({ cells, rowIndex }, columnIndex) {
  const value = parseCellNumber(cells[columnIndex]);
  if (value === null || !Big(value).round(1).eq(value)) {
    throw createCellError(
      "invalid_axis_value",
      { rowIndex, value: cells[columnIndex] ?? "" },
      "is not a fat or SNF value with one decimal",
    );
  }
  return { value: roundDecimal(value, 1), rowIndex };
}

function listColumnIndexes({ header, bodyRows }) {
  const columnCount = Math.max(...[header, ...bodyRows].map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_value, columnIndex) => columnIndex);
}

function hasNumbers(bodyRows, columnIndex) {
  return bodyRows.some(({ cells }) => isNumberCell(cells[columnIndex]));
}

function isSerialNumberColumn(bodyRows, columnIndex) {
  return bodyRows.every(({ cells }, index) => cells[columnIndex] === String(index + 1));
}

/** Skips empty columns and columns of remarks. */
export function readColumnAxis(block) {
  const { header, bodyRows } = block;
  return listColumnIndexes(block)
    .slice(header.firstNumberColumn)
    .filter((index) => hasDigit(header.cells[index]) || hasNumbers(bodyRows, index))
    .map((columnIndex) => ({ ...readAxisEntry(header, columnIndex), columnIndex }));
}

/** Skips a column of serial numbers, and refuses "from" and "to" columns. */
export function readRowAxis(block) {
  const { header, bodyRows } = block;
  const numberColumns = listColumnIndexes(block)
    .slice(0, header.firstNumberColumn)
    .filter((columnIndex) => hasNumbers(bodyRows, columnIndex));
  if (!numberColumns.slice(0, -1).every((index) => isSerialNumberColumn(bodyRows, index))) {
    throw createRowError(
      "unexpected_numbers",
      bodyRows[0].rowIndex,
      "several columns of numbers precede the rates; each row needs exactly one fat or SNF value",
    );
  }
  return bodyRows.map((row) => ({ ...readAxisEntry(row, numberColumns.at(-1)), cells: row.cells }));
}

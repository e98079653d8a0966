// Reads the axis values of a block (see gridLayout.js). An axis entry is `{ value, rowIndex }` with
// either the `columnIndex` of its column or the `cells` of its row.
import Big from "big.js";
import { roundDecimal } from "../decimals.js";
import { hasDigit, isFormulaError, isNumberCell, parseCellNumber } from "./cells.js";
import { createCellError } from "./sheetErrors.js";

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

/** Returns the first column of numbers, or the second if the first only counts the rows. */
function findRowAxisColumn(block) {
  const { header, bodyRows } = block;
  const [firstColumn, secondColumn = firstColumn] = listColumnIndexes(block)
    .slice(0, header.firstNumberColumn)
    .filter((columnIndex) => hasNumbers(bodyRows, columnIndex));
  return isSerialNumberColumn(bodyRows, firstColumn) ? secondColumn : firstColumn;
}

/** Is false for an empty column and a column of remarks, but true for a damaged column of rates. */
function isRateColumn({ header, bodyRows }, columnIndex) {
  const headerCell = header.cells[columnIndex];
  return hasDigit(headerCell) || isFormulaError(headerCell) || hasNumbers(bodyRows, columnIndex);
}

/** Returns the axis entries `{ rows, columns }`. */
export function readAxes(block) {
  const rowAxisColumn = findRowAxisColumn(block);
  return {
    columns: listColumnIndexes(block)
      .filter((columnIndex) => columnIndex > rowAxisColumn && isRateColumn(block, columnIndex))
      .map((columnIndex) => ({ ...readAxisEntry(block.header, columnIndex), columnIndex })),
    rows: block.bodyRows.map((row) => ({ ...readAxisEntry(row, rowAxisColumn), cells: row.cells })),
  };
}

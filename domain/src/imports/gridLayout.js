// Locates rate grids in a sheet. A block is the part of the sheet that holds one grid:
//   titleRows      the text rows above the header
//   header         the row of column axis values
//   subheaderRows  the text rows between the header and the body
//   bodyRows       the rows of rates, each with its axis value left of the header's first number
// A row is `{ cells, rowIndex, firstNumberColumn }`.
import { MEASUREMENTS } from "../constants.js";
import { hasDigit, isBlankCell, isFormulaError, isNumberCell, parseCellNumber } from "./cells.js";
import { createRowError } from "./sheetErrors.js";
import { CLR_RANGE } from "./gridOrientation.js";

const MAX_AXIS_VALUE = Number(MEASUREMENTS.fat.max);

function createRow(cells, rowIndex) {
  return { cells, rowIndex, firstNumberColumn: cells.findIndex(isNumberCell) };
}

function hasContent({ cells }) {
  return !cells.every(isBlankCell);
}

function startsLeftOf(row, otherRow) {
  return row.firstNumberColumn >= 0 && row.firstNumberColumn < otherRow.firstNumberColumn;
}

/** A majority is enough, so that one mistyped axis value is reported instead of hiding its grid. */
function areMostlyAtMost(cells, max) {
  const numbers = cells.filter(isNumberCell).map((cell) => Number(parseCellNumber(cell)));
  return numbers.filter((number) => number <= max).length > numbers.length / 2;
}

/** In a title or footnote, every number follows its own label: "Fat price, 425". */
function isTextRow({ cells }) {
  const filledCells = cells.filter((cell) => !isBlankCell(cell));
  const isLabel = (cell) => cell !== undefined && !hasDigit(cell);
  return (
    !filledCells.some(isFormulaError) &&
    filledCells.every((cell, index) => !isNumberCell(cell) || isLabel(filledCells[index - 1]))
  );
}

function isHeaderRow(row, nextNumberRow, currentBlock) {
  if (row.firstNumberColumn < 1) return false;
  // Above the first grid there are no rates yet, so a header of CLR values can be recognised too.
  if (!currentBlock) return areMostlyAtMost(row.cells, CLR_RANGE.max);
  const hasRowAxisBelow = nextNumberRow !== undefined && startsLeftOf(nextNumberRow, row);
  return (
    (hasRowAxisBelow || !startsLeftOf(row, currentBlock.header)) &&
    areMostlyAtMost(row.cells, MAX_AXIS_VALUE)
  );
}

function splitStackedBlocks(rows) {
  const numberRows = rows.filter(({ firstNumberColumn }) => firstNumberColumn >= 0);
  const nextNumberRows = new Map(numberRows.map((row, index) => [row, numberRows[index + 1]]));
  const blocks = [];
  let textRows = [];
  for (const row of rows) {
    const block = blocks.at(-1);
    if (isHeaderRow(row, nextNumberRows.get(row), block)) {
      blocks.push({ titleRows: textRows, header: row, subheaderRows: [], bodyRows: [] });
      textRows = [];
    } else if (block && (startsLeftOf(row, block.header) || !isTextRow(row))) {
      if (block.bodyRows.length === 0) block.subheaderRows = textRows;
      block.bodyRows.push(row);
      textRows = [];
    } else {
      textRows.push(row);
    }
  }
  return blocks;
}

function sliceBlock(block, startColumn, endColumn) {
  const sliceRow = ({ cells, rowIndex }) =>
    createRow(cells.slice(startColumn, endColumn), rowIndex);
  return {
    titleRows: block.titleRows.map(sliceRow).filter(hasContent),
    header: sliceRow(block.header),
    subheaderRows: block.subheaderRows.map(sliceRow),
    bodyRows: block.bodyRows.map(sliceRow).filter(hasContent),
  };
}

/** Another grid starts where a column of axis values interrupts the numbers of the header. */
function splitAdjacentBlocks(block) {
  const { header, bodyRows } = block;
  const isRowAxisColumn = (columnIndex) =>
    columnIndex > header.firstNumberColumn &&
    !isNumberCell(header.cells[columnIndex]) &&
    isNumberCell(header.cells[columnIndex + 1]) &&
    areMostlyAtMost(
      bodyRows.map(({ cells }) => cells[columnIndex]),
      MAX_AXIS_VALUE,
    );
  const startColumns = [0, ...[...header.cells.keys()].filter(isRowAxisColumn)];
  return startColumns.map((start, index) => sliceBlock(block, start, startColumns[index + 1]));
}

function hasRowAxis({ header, bodyRows }) {
  return bodyRows.some((row) => startsLeftOf(row, header));
}

/**
 * Returns the block of each grid in `sheetRows` (arrays of strings).
 * @throws {RuleError} if a row of numbers belongs to none of the grids, since it would be lost
 */
export function findGridBlocks(sheetRows) {
  const blocks = splitStackedBlocks(sheetRows.map(createRow).filter(hasContent));
  const gridBlocks = blocks.filter(hasRowAxis);
  const incompleteBlock = blocks.find((block) => !hasRowAxis(block) && !isTextRow(block.header));
  if (incompleteBlock && gridBlocks.length > 0) {
    throw createRowError(
      "unexpected_numbers",
      incompleteBlock.header.rowIndex,
      "the numbers fit no grid; each row and column needs exactly one fat or SNF value",
    );
  }
  return gridBlocks.flatMap(splitAdjacentBlocks);
}

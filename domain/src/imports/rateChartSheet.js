// Finds rate grids in the rows of a sheet. A grid is a header row of axis values, followed by rows
// that start, one column further left, with a value of the other axis.
import Big from "big.js";
import { MAX_CELL_COUNT, MEASUREMENTS } from "../constants.js";
import { parseDecimal, roundDecimal } from "../decimals.js";
import { RuleError } from "../errors.js";
import { buildGrid, convertGridToCells, MAX_BOUNDS, sortBounds } from "../rateGrid.js";
import { isBlankCell, removeCurrencySymbol } from "./cells.js";

const FAT_PATTERN = /fat|फ़?ैट|फ़ैट|फॅट|वसा|ફેટ/i;
const SNF_PATTERN = /s\.?n\.?f|एस\.?एन\.?एफ|એસ\.?એન\.?એફ/i;
const CLR_PATTERN = /^\W*(fat\W*)?c?lr\W*(fat\W*)?$|सीएलआर/i;
const CLR_RANGE = { min: 15, max: 40 };

function createRowError(code, rowIndex, value, problem) {
  return new RuleError(code, `Row ${rowIndex + 1}: "${value}" ${problem}`, {
    row_number: rowIndex + 1,
    value,
  });
}

function parseAxisNumber(cell) {
  return parseDecimal(cell.replace(/\s*%$/, ""));
}

/** Removes a spreadsheet's float noise (3.50000000000001), but never rounds a real 3.55. */
function parseAxisValue(cell, rowIndex) {
  const value = parseAxisNumber(cell);
  if (value === null || !Big(value).round(6).eq(Big(value).round(1))) {
    throw createRowError(
      "invalid_axis_value",
      rowIndex,
      cell,
      "is not a fat or SNF value with one decimal",
    );
  }
  return roundDecimal(value, 1);
}

/** A rate that a formula computed is rounded to the paisa, as the spreadsheet displays it. */
function parseRate(cell, rowIndex) {
  if (isBlankCell(cell)) return null;
  const rate = parseDecimal(removeCurrencySymbol(cell));
  if (rate === null || Big(rate).lt(0))
    throw createRowError("invalid_rate", rowIndex, cell, "is not a rate");
  return Big(rate).round(2).eq(0) ? null : roundDecimal(rate, 2);
}

/** Splits `rows` into blocks `{ labelRows, header, headerColumn, bodyRows }`. */
function splitIntoBlocks(rows) {
  const blocks = [];
  let labelRows = [];
  rows.forEach((cells, rowIndex) => {
    const firstNumberColumn = cells.findIndex((cell) => parseAxisNumber(cell) !== null);
    const block = blocks.at(-1);
    const row = { cells, rowIndex, firstNumberColumn };
    if (firstNumberColumn === -1) {
      if (!cells.every(isBlankCell)) labelRows.push(row);
      return;
    }
    if (block && firstNumberColumn < block.header.firstNumberColumn) block.bodyRows.push(row);
    else blocks.push({ labelRows, header: row, bodyRows: [] });
    labelRows = [];
  });
  return blocks;
}

/** A lone row with several numbers below a grid is one of its rows whose axis value is unreadable. */
function assertNoStrayRows(blocks) {
  const firstGridIndex = blocks.findIndex(({ bodyRows }) => bodyRows.length > 0);
  for (const { header, bodyRows } of firstGridIndex === -1
    ? []
    : blocks.slice(firstGridIndex + 1)) {
    const numbers = header.cells.map(parseAxisNumber).filter((value) => value !== null);
    const isRateRow =
      bodyRows.length === 0
        ? numbers.length > 1
        : numbers.some((value) => Number(value) > Number(MAX_BOUNDS.fat));
    if (isRateRow)
      throw createRowError(
        "invalid_axis_value",
        header.rowIndex,
        header.cells[header.firstNumberColumn - 1] ?? "",
        "is not a fat or SNF value",
      );
  }
}

/** Returns "fat" or "snf" if the labels around the grid say what its rows are, and else null. */
function readRowAxisLabel({ labelRows, header }) {
  const axisColumnCount = header.firstNumberColumn;
  const corner = header.cells.slice(0, axisColumnCount).join(" ");
  const [fatPosition, snfPosition] = [corner.search(FAT_PATTERN), corner.search(SNF_PATTERN)];
  // "Fat \ SNF" names the rows first.
  if (fatPosition >= 0 && (snfPosition === -1 || fatPosition < snfPosition)) return "fat";
  if (snfPosition >= 0) return "snf";

  const columnLabel = (labelRows.at(-1)?.cells.slice(axisColumnCount) ?? [])
    .join("")
    .replace(/[\s%()→]/g, "");
  if (columnLabel.replace(SNF_PATTERN, "") === "" && columnLabel) return "fat";
  if (columnLabel.replace(FAT_PATTERN, "") === "" && columnLabel) return "snf";
  return null;
}

function isWithin(values, { min, max }) {
  return values.every((value) => Number(value) >= Number(min) && Number(value) <= Number(max));
}

function resolveRowAxis(block, rowValues, columnValues) {
  if (isWithin(rowValues, CLR_RANGE) || isWithin(columnValues, CLR_RANGE)) throw createClrError();
  const canRowsBeSnf = isWithin(rowValues, MEASUREMENTS.snf);
  const canColumnsBeSnf = isWithin(columnValues, MEASUREMENTS.snf);
  if (canRowsBeSnf !== canColumnsBeSnf) return canRowsBeSnf ? "snf" : "fat";

  const rowAxis = readRowAxisLabel(block);
  if (rowAxis) return rowAxis;
  throw new RuleError(
    "ambiguous_axes",
    `Row ${block.header.rowIndex + 1}: cannot tell which axis is fat; write "Fat" in the corner cell if the rows are fat, or "SNF" if they are SNF`,
    { row_number: block.header.rowIndex + 1 },
  );
}

function buildBounds(axisEntries, axis) {
  const seenValues = new Set();
  for (const { value, rowIndex } of axisEntries) {
    if (seenValues.has(value))
      throw createRowError(
        "repeated_axis_value",
        rowIndex,
        value,
        `appears twice on the ${axis} axis`,
      );
    if (!isWithin([value], { min: 0, max: MEASUREMENTS[axis].max }))
      throw createRowError(
        "invalid_axis_value",
        rowIndex,
        value,
        `is outside the range of ${axis}`,
      );
    seenValues.add(value);
  }
  return [...sortBounds(seenValues), MAX_BOUNDS[axis]];
}

function convertBlockToCells(block) {
  const { header, bodyRows } = block;
  const columns = header.cells
    .map((cell, columnIndex) => ({ cell, columnIndex, rowIndex: header.rowIndex }))
    .filter(
      ({ cell, columnIndex }) =>
        columnIndex >= header.firstNumberColumn &&
        (!isBlankCell(cell) ||
          bodyRows.some(({ cells }) => parseAxisNumber(cells[columnIndex] ?? "") !== null)),
    )
    .map((column) => ({ ...column, value: parseAxisValue(column.cell, column.rowIndex) }));
  const rows = bodyRows.map((row) => ({
    ...row,
    value: parseAxisValue(
      row.cells.slice(0, header.firstNumberColumn).findLast((cell) => !isBlankCell(cell)),
      row.rowIndex,
    ),
  }));

  const listValues = (entries) => entries.map(({ value }) => value);
  const areRowsFat = resolveRowAxis(block, listValues(rows), listValues(columns)) === "fat";
  const [fatEntries, snfEntries] = areRowsFat ? [rows, columns] : [columns, rows];
  const grid = buildGrid(
    buildBounds(fatEntries, "fat"),
    buildBounds(snfEntries, "snf"),
    (fat, snf) => {
      const row = rows.find(({ value }) => value === (areRowsFat ? fat : snf));
      const column = columns.find(({ value }) => value === (areRowsFat ? snf : fat));
      return parseRate(row.cells[column.columnIndex] ?? "", row.rowIndex);
    },
  );

  const cells = convertGridToCells(grid);
  if (cells.length > MAX_CELL_COUNT) {
    throw new RuleError(
      "too_many_cells",
      `The grid has ${cells.length} cells; the limit is ${MAX_CELL_COUNT}`,
      { max: MAX_CELL_COUNT },
    );
  }
  return cells;
}

function createClrError() {
  return new RuleError(
    "clr_chart",
    "This is a fat × CLR chart; only fat × SNF charts can be imported",
  );
}

function findSheetGrids({ name, rows }) {
  if (rows.some((cells) => cells.some((cell) => CLR_PATTERN.test(cell)))) throw createClrError();
  const blocks = splitIntoBlocks(rows);
  assertNoStrayRows(blocks);
  return blocks
    .filter(({ bodyRows }) => bodyRows.length > 0)
    .map((block) => ({
      name: (block.labelRows[0]?.cells.find((cell) => !isBlankCell(cell)) ?? name).slice(0, 100),
      cells: convertBlockToCells(block),
    }))
    .filter(({ cells }) => cells.length > 0);
}

/**
 * Returns `{ grids: [{ name, cells }], skipped_sheets }` for `sheets` (`{ name, rows }` each).
 * @throws {RuleError} with the cause, if no sheet holds a readable grid
 */
export function findRateGrids(sheets) {
  const grids = [];
  const failures = [];
  for (const sheet of sheets) {
    try {
      grids.push(...findSheetGrids(sheet));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      failures.push({ name: sheet.name, error });
    }
  }
  if (grids.length === 0) {
    throw (
      failures[0]?.error ??
      new RuleError(
        "no_rate_grid",
        "No fat × SNF grid found: it needs a header row of SNF (or fat) values with the other axis in the column to its left. A list of ranges or of fat values alone is not a grid",
      )
    );
  }
  return {
    grids,
    skipped_sheets: failures.map(({ name, error: { code, message, details } }) => ({
      name,
      error: { code, message, details },
    })),
  };
}

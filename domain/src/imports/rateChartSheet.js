import { MAX_CELL_COUNT, MEASUREMENTS } from "../constants.js";
import { parseMoney } from "../decimals.js";
import { RuleError } from "../errors.js";
import { buildGrid, convertGridToCells, MAX_BOUNDS, sortBounds } from "../rateGrid.js";
import { cleanMoneyCell, isBlankCell, isNumberCell } from "./cells.js";
import { readAxes } from "./gridAxes.js";
import {
  createCellCountError,
  createCellError,
  createClrError,
  createNoGridError,
} from "./sheetErrors.js";
import { findGridBlocks } from "./gridLayout.js";
import { BARE_AXIS_NAME_PATTERN, resolveRowAxis } from "./gridOrientation.js";
import { MAX_CHART_FILE_CELL_COUNT } from "./limits.js";

const CLR_LABEL_PATTERN = /^\W*(fat\W*)?c?lr\W*(fat\W*)?$|सीएलआर/i;
const MAX_NAME_LENGTH = 100;

function hasDecimalCommas({ header, bodyRows }) {
  return [header, ...bodyRows].some(({ cells }) =>
    cells.some((cell) => /,\d{1,2}$/.test(cell) && isNumberCell(cell)),
  );
}

/** Returns null for "no rate". Among decimal commas, "26,265" has three decimals and no grouping. */
function readRate({ cells, rowIndex }, columnIndex, isCommaDecimal) {
  const text = cleanMoneyCell(cells[columnIndex]);
  if (isBlankCell(text)) return null;
  const rate = parseMoney(isCommaDecimal ? text.replace(",", ".") : text);
  if (rate === null || Number(rate) < 0) {
    throw createCellError(
      "invalid_rate",
      { rowIndex, value: cells[columnIndex] },
      "is not a rate with at most two decimals",
    );
  }
  return Number(rate) === 0 ? null : rate;
}

/** Returns a Map from the start of each band to its axis entry. */
function indexAxisEntries(entries, axis) {
  const entriesByValue = new Map();
  for (const entry of entries) {
    if (entriesByValue.has(entry.value)) {
      throw createCellError("repeated_axis_value", entry, `appears twice on the ${axis} axis`);
    }
    if (Number(entry.value) < 0 || Number(entry.value) > Number(MEASUREMENTS[axis].max)) {
      throw createCellError("invalid_axis_value", entry, `is outside the range of ${axis}`);
    }
    entriesByValue.set(entry.value, entry);
  }
  return entriesByValue;
}

function readRateCells(block) {
  const { rows, columns } = readAxes(block);
  const areRowsFat = resolveRowAxis(block, rows, columns) === "fat";
  const fatEntries = indexAxisEntries(areRowsFat ? rows : columns, "fat");
  const snfEntries = indexAxisEntries(areRowsFat ? columns : rows, "snf");
  const isCommaDecimal = hasDecimalCommas(block);

  const grid = buildGrid(
    sortBounds([...fatEntries.keys(), MAX_BOUNDS.fat]),
    sortBounds([...snfEntries.keys(), MAX_BOUNDS.snf]),
    (fat, snf) => {
      const row = areRowsFat ? fatEntries.get(fat) : snfEntries.get(snf);
      const column = areRowsFat ? snfEntries.get(snf) : fatEntries.get(fat);
      return readRate(row, column.columnIndex, isCommaDecimal);
    },
  );
  const cells = convertGridToCells(grid);
  if (cells.length > MAX_CELL_COUNT) throw createCellCountError(cells.length, MAX_CELL_COUNT);
  return cells;
}

function findTitle({ titleRows }) {
  return titleRows
    .flatMap(({ cells }) => cells)
    .find((cell) => !isBlankCell(cell) && !BARE_AXIS_NAME_PATTERN.test(cell));
}

function findSheetGrids({ name, rows }) {
  if (rows.flat().some((cell) => CLR_LABEL_PATTERN.test(cell))) throw createClrError();
  return findGridBlocks(rows)
    .map((block) => ({
      name: (findTitle(block) ?? name).slice(0, MAX_NAME_LENGTH),
      cells: readRateCells(block),
    }))
    .filter(({ cells }) => cells.length > 0);
}

/**
 * Returns `{ grids: [{ name, cells }], skipped_sheets }` for `sheets` (`{ name, rows }` each).
 * @throws {RuleError} with the cause, if no sheet holds a readable grid
 */
export function findRateGrids(sheets) {
  const cellCount = sheets
    .flatMap(({ rows }) => rows)
    .reduce((count, cells) => count + cells.filter(Boolean).length, 0);
  if (cellCount > MAX_CHART_FILE_CELL_COUNT) {
    throw createCellCountError(cellCount, MAX_CHART_FILE_CELL_COUNT);
  }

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
  if (grids.length === 0) throw failures[0]?.error ?? createNoGridError();
  return {
    grids,
    skipped_sheets: failures.map(({ name, error: { code, message, details } }) => ({
      name,
      error: { code, message, details },
    })),
  };
}

// Decides which axis of a block (see gridLayout.js) is fat. A wrong decision would misprice all milk
// without any sign, so it is never made from a label or from plausible values alone.
import { MEASUREMENTS } from "../constants.js";
import { createCellError, createClrError, createRowError } from "./sheetErrors.js";

export const CLR_RANGE = { min: 15.1, max: 40 };

const FAT_PATTERN = /fat|फ\u093C?ैट|फॅट|वसा|ફેટ/i;
const SNF_PATTERN = /s\.?n\.?f|एस\.?एन\.?एफ|એસ\.?એન\.?એફ/i;
const AXIS_NAME = `(${FAT_PATTERN.source}|${SNF_PATTERN.source})`;
const AXIS_NAME_PATTERN = new RegExp(AXIS_NAME, "i");
export const BARE_AXIS_NAME_PATTERN = new RegExp(`^${AXIS_NAME}[ .%()→]*$`, "i");
const DECLARED_ROWS_PATTERN = new RegExp(`${AXIS_NAME}[ .%]*(\\(rows\\)|↓)`, "i");

/** Returns the axis, "fat" or "snf", of the first match of `pattern` in `cells`, or undefined. */
function matchAxis(cells, pattern) {
  const match = cells.join(" ").trim().match(pattern);
  if (!match) return undefined;
  return FAT_PATTERN.test(match[0]) ? "fat" : "snf";
}

/** Returns the cells left of the rates, from the row nearest to the row axis values upwards. */
function listRowLabels({ header, subheaderRows, bodyRows }) {
  return [header, ...subheaderRows, bodyRows[0]]
    .reverse()
    .flatMap(({ cells }) => cells.slice(0, header.firstNumberColumn));
}

/** Returns the row axis that the labels suggest. "Fat / SNF" usually names the rows first. */
function findLabelledRowAxis(block) {
  const cellsAboveHeader = block.titleRows.at(-1)?.cells.slice(block.header.firstNumberColumn);
  const columnAxis = matchAxis(cellsAboveHeader ?? [], BARE_AXIS_NAME_PATTERN);
  if (columnAxis) return columnAxis === "fat" ? "snf" : "fat";
  return matchAxis(listRowLabels(block), AXIS_NAME_PATTERN);
}

function findEntryOutside(entries, { min, max }) {
  return entries.find(({ value }) => Number(value) < Number(min) || Number(value) > Number(max));
}

function findLowestValue(entries) {
  return Math.min(...entries.map(({ value }) => Number(value)));
}

/** Fat is the axis that starts lower, if a label or a value impossible for SNF confirms it. */
function inferRowAxis(block, rows, columns) {
  const labelledAxis = findLabelledRowAxis(block);
  const startDifference = findLowestValue(rows) - findLowestValue(columns);
  const areRowsFat = startDifference === 0 ? labelledAxis === "fat" : startDifference < 0;
  const [fatEntries, snfEntries] = areRowsFat ? [rows, columns] : [columns, rows];

  const invalidSnfEntry = findEntryOutside(snfEntries, MEASUREMENTS.snf);
  if (invalidSnfEntry) {
    throw createCellError("invalid_axis_value", invalidSnfEntry, "is outside the range of snf");
  }
  const rowAxis = areRowsFat ? "fat" : "snf";
  if (rowAxis === labelledAxis || findEntryOutside(fatEntries, MEASUREMENTS.snf)) return rowAxis;
  throw createRowError(
    "ambiguous_axes",
    block.header.rowIndex,
    'cannot tell which axis is fat; write "Fat (rows)" or "SNF (rows)" in the corner cell',
  );
}

/**
 * Returns what the rows are, "fat" or "snf", given the axis entries of `rows` and `columns`.
 * @throws {RuleError} if that is uncertain, or if the grid is not fat × SNF
 */
export function resolveRowAxis(block, rows, columns) {
  if ([rows, columns].some((entries) => !findEntryOutside(entries, CLR_RANGE))) {
    throw createClrError();
  }
  // A first band from 0 means "anything lower" on either axis, so it identifies neither.
  const omitZero = (entries) => entries.filter(({ value }) => Number(value) !== 0);
  return (
    matchAxis(listRowLabels(block), DECLARED_ROWS_PATTERN) ??
    inferRowAxis(block, omitZero(rows), omitZero(columns))
  );
}

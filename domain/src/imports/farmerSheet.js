import { parseMoney } from "../decimals.js";
import { RuleError } from "../errors.js";
import { formatColumnName } from "./cellAddresses.js";
import { cleanMoneyCell, isBlankCell } from "./cells.js";
import { matchFarmerField, matchMilkType } from "./farmerHeaders.js";

const MAX_TITLE_ROW_COUNT = 50;
const TOTAL_PATTERN = /^(grand |sub ?)?totals?\b|^(कुल|योग|कुल योग|एकूण|કુલ)( ?:|$)/i;

/** Returns the index of the row that has a name column and the most known columns, or -1. */
function findHeaderIndex(rows) {
  const scores = rows.slice(0, MAX_TITLE_ROW_COUNT).map((cells) => {
    const fields = cells.map(matchFarmerField).filter(Boolean);
    return fields.includes("name") ? fields.length : 0;
  });
  return scores.indexOf(Math.max(1, ...scores));
}

function findFarmerRows(sheets) {
  const farmerSheets = sheets.filter(({ rows }) => findHeaderIndex(rows) >= 0);
  if (farmerSheets.length === 0)
    throw new RuleError("no_name_column", 'No header row with a "Name" column was found');
  if (farmerSheets.length > 1) {
    const value = farmerSheets.map(({ name }) => name).join(", ");
    throw new RuleError(
      "several_farmer_sheets",
      `Several sheets list farmers (${value}); import one sheet at a time`,
      { value },
    );
  }
  return farmerSheets[0].rows;
}

/** Returns the farmer field of each column, or undefined for a column to ignore. */
function matchColumns(headers, defaultMilkType) {
  const fields = headers.map(matchFarmerField);
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) {
    const value = headers.filter((_header, index) => fields[index] === repeatedField).join(", ");
    throw new RuleError("repeated_column", `Several columns hold ${repeatedField}: ${value}`, {
      value,
    });
  }
  if (!fields.includes("milk_type") && !defaultMilkType) {
    throw new RuleError("milk_type_required", "The file has no milk type column; pass milk_type");
  }
  return fields;
}

/** Excludes empty rows, totals, and the header where a printed list repeats it. */
function isFarmerRow(cells, headers) {
  const firstCell = cells.find((cell) => !isBlankCell(cell));
  const isRepeatedHeader = headers.every((header, index) => header === (cells[index] ?? ""));
  return firstCell !== undefined && !TOTAL_PATTERN.test(firstCell) && !isRepeatedHeader;
}

/** Exports protect leading zeros as '007 or ="007", and some write the whole number 7 as 7.0. */
function unwrapCell(cell = "") {
  return cell
    .replace(/^'/, "")
    .replace(/^="(.*)"$/, "$1")
    .replace(/^(\d+)[.,]00?$/, "$1");
}

function readAdvance(cell) {
  const text = cleanMoneyCell(cell);
  return isBlankCell(text) || parseMoney(text) === "0.00" ? undefined : text;
}

function readRowValues(cells, fields, defaultMilkType) {
  const values = Object.fromEntries(
    fields
      .map((field, columnIndex) => [field, unwrapCell(cells[columnIndex])])
      .filter(([field, cell]) => field && !isBlankCell(cell)),
  );
  return {
    ...values,
    milk_type: values.milk_type
      ? (matchMilkType(values.milk_type) ?? values.milk_type)
      : defaultMilkType,
    advance: readAdvance(values.advance),
  };
}

/** Names a column without a header by its letter, if it has any value. */
function listIgnoredColumns(headers, fields, rows) {
  return headers.flatMap((header, columnIndex) => {
    if (fields[columnIndex]) return [];
    if (header) return [header];
    const isEmpty = rows.every(({ cells }) => isBlankCell(cells[columnIndex]));
    return isEmpty ? [] : [formatColumnName(columnIndex)];
  });
}

/**
 * Returns `{ rows: [{ row_number, values, hasExtraCells }], ignored_columns }`. The values are not
 * validated. `hasExtraCells` marks a row that an unquoted delimiter may have shifted to the right.
 * `defaultMilkType` applies to rows without a milk type.
 * @throws {RuleError} if the columns cannot be identified
 */
export function readFarmerSheet(sheets, defaultMilkType) {
  const sheetRows = findFarmerRows(sheets);
  const headerIndex = findHeaderIndex(sheetRows);
  const headers = sheetRows[headerIndex];
  const fields = matchColumns(headers, defaultMilkType);
  const firstFieldIndex = fields.findIndex(Boolean);
  const isExtraCell = (cell, columnIndex) =>
    columnIndex > firstFieldIndex && !headers[columnIndex] && !isBlankCell(cell);

  const rows = sheetRows
    .map((cells, rowIndex) => ({ cells, row_number: rowIndex + 1 }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => isFarmerRow(cells, headers));
  return {
    ignored_columns: listIgnoredColumns(headers, fields, rows),
    rows: rows.map(({ cells, row_number }) => ({
      row_number,
      values: readRowValues(cells, fields, defaultMilkType),
      hasExtraCells: cells.some(isExtraCell),
    })),
  };
}

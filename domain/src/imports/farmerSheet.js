import { parseMoney } from "../decimals.js";
import { RuleError } from "../errors.js";
import { isBlankCell, removeCurrencySymbol } from "./cells.js";
import { matchFarmerField, matchMilkType } from "./farmerHeaders.js";

const MAX_TITLE_ROW_COUNT = 50;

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

function readRowValues(cells, fields, defaultMilkType) {
  const values = {};
  fields.forEach((field, columnIndex) => {
    // A leading apostrophe is how spreadsheets mark a number as text.
    const cell = (cells[columnIndex] ?? "").replace(/^'/, "");
    if (field && !isBlankCell(cell)) values[field] = cell;
  });
  const advance = values.advance && removeCurrencySymbol(values.advance);
  return {
    ...values,
    milk_type: values.milk_type
      ? (matchMilkType(values.milk_type) ?? values.milk_type)
      : defaultMilkType,
    advance: parseMoney(advance) === "0.00" ? undefined : advance,
  };
}

/**
 * Returns `{ rows: [{ row_number, values, hasExtraCells }], ignored_columns }`. The values are not
 * validated. `defaultMilkType` applies to rows without a milk type.
 * @throws {RuleError} if the columns cannot be identified
 */
export function readFarmerSheet(sheets, defaultMilkType) {
  const rows = findFarmerRows(sheets);
  const headerIndex = findHeaderIndex(rows);
  const headers = rows[headerIndex];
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

  const isRepeatedHeader = (cells) =>
    headers.every((header, index) => header === (cells[index] ?? ""));
  const isTotalRow = (cells) =>
    /^((grand )?total|कुल|योग|एकूण|કુલ):?$/i.test(cells.find((cell) => !isBlankCell(cell)));
  return {
    ignored_columns: headers.filter((header, index) => header && !fields[index]),
    rows: rows
      .map((cells, rowIndex) => ({ cells, row_number: rowIndex + 1 }))
      .slice(headerIndex + 1)
      .filter(
        ({ cells }) => !cells.every(isBlankCell) && !isRepeatedHeader(cells) && !isTotalRow(cells),
      )
      .map(({ cells, row_number }) => ({
        row_number,
        values: readRowValues(cells, fields, defaultMilkType),
        hasExtraCells: cells.some(
          (cell, index) =>
            !headers[index] && index > fields.findIndex(Boolean) && !isBlankCell(cell),
        ),
      })),
  };
}

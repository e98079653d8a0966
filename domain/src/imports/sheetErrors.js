import { RuleError } from "../errors.js";

export function createRowError(code, rowIndex, problem) {
  return new RuleError(code, `Row ${rowIndex + 1}: ${problem}`, { row_number: rowIndex + 1 });
}

export function createCellError(code, { rowIndex, value }, problem) {
  const row_number = rowIndex + 1;
  return new RuleError(code, `Row ${row_number}: "${value}" ${problem}`, { row_number, value });
}

export function createClrError() {
  return new RuleError(
    "clr_chart",
    "This is a fat × CLR chart; only fat × SNF charts can be imported",
  );
}

export function createNoGridError() {
  return new RuleError(
    "no_rate_grid",
    "No fat × SNF grid found: it needs a header row of SNF (or fat) values with the other axis in the column to its left. A list of ranges or of fat values alone is not a grid",
  );
}

export function createCellCountError(cellCount, max) {
  return new RuleError("too_many_cells", `Found ${cellCount} rate cells; the limit is ${max}`, {
    max,
  });
}

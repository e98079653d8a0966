// A rate grid is the editable form of a chart's cells: { fatBounds, snfBounds, rates }.
// Band i runs from bounds[i] up to, but excluding, bounds[i + 1]. rates[fatIndex][snfIndex] is a
// decimal string, or null for "no rate".
import Big from "big.js";
import { roundDecimal } from "./decimals.js";
import { findRateCell } from "./pricing.js";

/** The exclusive upper bounds that let the last bands price the input limits. */
export const MAX_BOUNDS = { fat: "15.1", snf: "12.1" };

export function sortBounds(bounds) {
  return [...new Set(bounds)].sort((first, second) => Number(first) - Number(second));
}

/** Builds a grid whose rates are `getRate(fatFrom, snfFrom)`. */
export function buildGrid(fatBounds, snfBounds, getRate) {
  const snfStarts = snfBounds.slice(0, -1);
  return {
    fatBounds,
    snfBounds,
    rates: fatBounds.slice(0, -1).map((fat) => snfStarts.map((snf) => getRate(fat, snf) ?? null)),
  };
}

export function convertGridToCells({ fatBounds, snfBounds, rates }) {
  const cells = rates.flatMap((row, fatIndex) =>
    row.map((rate, snfIndex) => ({
      fat_from: fatBounds[fatIndex],
      fat_to: fatBounds[fatIndex + 1],
      snf_from: snfBounds[snfIndex],
      snf_to: snfBounds[snfIndex + 1],
      rate,
    })),
  );
  return cells.filter(({ rate }) => rate !== null);
}

/** `bounds` optionally replaces `fatBounds` or `snfBounds`; a band takes the rate at its start. */
export function convertCellsToGrid(cells, bounds) {
  const { fatBounds, snfBounds } = {
    fatBounds: sortBounds(cells.flatMap((cell) => [cell.fat_from, cell.fat_to])),
    snfBounds: sortBounds(cells.flatMap((cell) => [cell.snf_from, cell.snf_to])),
    ...bounds,
  };
  // Searching one row's cells at a time keeps a 10,000-cell chart from costing 10,000² steps.
  const cellsByFat = new Map(
    fatBounds.map((fat) => [
      fat,
      cells.filter(
        (cell) => Number(cell.fat_from) <= Number(fat) && Number(fat) < Number(cell.fat_to),
      ),
    ]),
  );
  return buildGrid(
    fatBounds,
    snfBounds,
    (fat, snf) => findRateCell(cellsByFat.get(fat), { fat, snf })?.rate,
  );
}

/** Returns `grid` with one rate replaced. Other rows keep their identity, for memoised rendering. */
export function setGridRate(grid, { fatIndex, snfIndex }, rate) {
  const changedRow = grid.rates[fatIndex].map((value, index) =>
    index === snfIndex ? rate : value,
  );
  return {
    ...grid,
    rates: grid.rates.map((row, index) => (index === fatIndex ? changedRow : row)),
  };
}

/** Returns the highest one-decimal value below the exclusive `upperBound`. */
export function getLastValueOfBand(upperBound) {
  return roundDecimal(Big(upperBound).minus("0.1"), 1);
}

/**
 * Returns spreadsheet rows that import as `grid` again. The import extends the last bands to
 * MAX_BOUNDS, so a lower final bound is written as one more band without rates.
 */
export function convertGridToRows({ fatBounds, snfBounds, rates }) {
  const fatStarts = fatBounds.filter((bound) => bound !== MAX_BOUNDS.fat);
  const snfStarts = snfBounds.filter((bound) => bound !== MAX_BOUNDS.snf);
  return [
    ["Fat (rows) / SNF (columns)", ...snfStarts],
    ...fatStarts.map((fat, fatIndex) => [
      fat,
      ...snfStarts.map((_snf, snfIndex) => rates[fatIndex]?.[snfIndex] ?? ""),
    ]),
  ];
}

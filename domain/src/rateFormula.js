import Big from "big.js";
import { buildGrid, MAX_BOUNDS } from "./rateGrid.js";

function listBandStarts(from, to, step) {
  const starts = [];
  for (let value = Big(from); value.lte(to); value = value.plus(step))
    starts.push(value.toFixed(1));
  return starts;
}

function calculateRateBySolids({ fat_price, snf_price, kilograms_per_litre }, fat, snf) {
  return Big(fat)
    .times(fat_price)
    .plus(Big(snf).times(snf_price ?? 0))
    .times(kilograms_per_litre)
    .div(100);
}

function calculateRateBySteps(
  { base_rate, base_fat, base_snf, fat_increment, snf_increment },
  fat,
  snf,
) {
  const fatChange = Big(fat).minus(base_fat).times(10).times(fat_increment);
  const snfChange = Big(snf).minus(base_snf).times(10).times(snf_increment);
  return fatChange.plus(snfChange).plus(base_rate);
}

/** Returns the rate grid of a `formula` of rateFormulaSchema. A rate below 0.01 is "no rate". */
export function generateGrid(formula) {
  const calculateRate = formula.method === "solids" ? calculateRateBySolids : calculateRateBySteps;
  const isSnfPriced = formula.method === "steps" || Boolean(formula.snf_price);
  const fatStarts = listBandStarts(formula.fat_from, formula.fat_to, formula.step);
  const snfStarts = listBandStarts(
    formula.snf_from,
    isSnfPriced ? formula.snf_to : formula.snf_from,
    formula.step,
  );
  return buildGrid([...fatStarts, MAX_BOUNDS.fat], [...snfStarts, MAX_BOUNDS.snf], (fat, snf) => {
    const rate = calculateRate(formula, fat, snf).round(2, Big.roundHalfUp);
    return rate.gt(0) ? rate.toFixed(2) : null;
  });
}

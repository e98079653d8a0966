import assert from "node:assert/strict";
import { test } from "node:test";
import { findRateCell } from "../src/pricing.js";
import { generateGrid } from "../src/rateFormula.js";
import { convertGridToCells } from "../src/rateGrid.js";
import { rateChartSchema } from "../src/schemas/rateCharts.js";
import { rateFormulaSchema } from "../src/schemas/rateFormula.js";

const RANGE = { fat_from: "3", fat_to: "10", snf_from: "8", snf_to: "9.5", step: "0.1" };
const SOLIDS = { ...RANGE, method: "solids", fat_price: "425", kilograms_per_litre: "1" };
const STEPS = {
  ...RANGE,
  method: "steps",
  base_rate: "35",
  base_fat: "3.5",
  base_snf: "8.5",
  fat_increment: "0.30",
  snf_increment: "0.20",
};

function generateFromInput(input) {
  return generateGrid(rateFormulaSchema.parse(input));
}

function findRate(input, fat, snf) {
  return findRateCell(convertGridToCells(generateFromInput(input)), { fat, snf })?.rate;
}

test("425 per kg of fat pays 25.50 at fat 6.0", () => {
  assert.equal(findRate(SOLIDS, "6.0", "9.0"), "25.50");
});

test("425 per kg of fat pays 26.27 at fat 6.0 when a litre is 1.03 kg", () => {
  assert.equal(findRate({ ...SOLIDS, kilograms_per_litre: "1.03" }, "6.0", "9.0"), "26.27");
});

test("190 per kg of fat and 158 per kg of SNF pay 25.62 at fat 6.0 and SNF 9.0", () => {
  assert.equal(findRate({ ...SOLIDS, fat_price: "190", snf_price: "158" }, "6.0", "9.0"), "25.62");
});

test("a price for fat alone gives a single SNF band", () => {
  assert.deepEqual(generateFromInput({ ...SOLIDS, snf_price: "" }).snfBounds, ["8.0", "12.1"]);
});

test("a base rate moves by one increment per 0.1 of fat and of SNF", () => {
  assert.equal(findRate(STEPS, "4.0", "8.3"), "36.10");
});

test("a rate that the increments take to 0 is no rate", () => {
  assert.equal(findRate({ ...STEPS, fat_increment: "7" }, "3.0", "8.5"), undefined);
});

test("bands follow the step and the last one extends to the input limit", () => {
  const { fatBounds } = generateFromInput({ ...STEPS, fat_to: "4.2", step: "0.5" });

  assert.deepEqual(fatBounds, ["3.0", "3.5", "4.0", "15.1"]);
});

test("the widest range gives cells that a chart accepts", () => {
  const range = { fat_from: "1", fat_to: "15", snf_from: "5", snf_to: "12" };

  const cells = convertGridToCells(generateFromInput({ ...STEPS, ...range }));

  assert.equal(rateChartSchema.shape.cells.parse(cells).length, 10011);
});

test("refuses a range that ends below its start", () => {
  const { error } = rateFormulaSchema.safeParse({ ...SOLIDS, fat_to: "2" });

  assert.deepEqual(
    error.issues.map(({ path, params }) => [path[0], params.code]),
    [["fat_to", "inverted_band"]],
  );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateAmount, findRateChart, priceCollection } from "../src/pricing.js";

const chart = {
  id: "chart",
  milk_type: "cow",
  effective_from: "2026-01-01",
  created_at: "2026-01-01T00:00:00Z",
  site_id: null,
  min_fat: "3.0",
  min_snf: "7.5",
  max_water_pct: "5.0",
  cells: [{ fat_from: "4.0", fat_to: "4.5", snf_from: "8.5", snf_to: "9.0", rate: "42.00" }],
};
const collection = { litres: "10.000", fat: "4.2", snf: "8.6" };

function findChartId(variations) {
  const charts = variations.map((variation) => ({ ...chart, ...variation }));
  return findRateChart(charts, {
    milkType: "cow",
    date: "2026-06-10",
    sitePath: ["village", "plant"],
  })?.id;
}

test("rounds an amount half up without float error", () => {
  assert.equal(calculateAmount("1.150", "40.10"), "46.12");
  assert.equal(calculateAmount("2.05", "30.30"), "62.12");
});

test("prices the lower bound of a cell", () => {
  assert.equal(priceCollection({ ...collection, fat: "4.0", snf: "8.5" }, chart).amount, "420.00");
});

test("has no rate at the upper bound of a cell", () => {
  assert.throws(() => priceCollection({ ...collection, fat: "4.5" }, chart), { code: "no_rate" });
});

for (const [values, expectedReason] of [
  [{ fat: "2.5" }, "low_fat"],
  [{ snf: "7.4" }, "low_snf"],
  [{ water_pct: "5.1" }, "high_water"],
]) {
  test(`rejects for ${expectedReason} before it looks for a cell`, () => {
    const price = priceCollection({ ...collection, ...values }, chart);
    assert.deepEqual(
      [price.status, price.reject_reason, price.amount],
      ["rejected", expectedReason, "0.00"],
    );
  });
}

test("keeps a manual rejection without a chart", () => {
  assert.equal(
    priceCollection({ litres: "5.000", reject_reason: "sour" }, undefined).status,
    "rejected",
  );
});

test("prefers the nearest site's chart to a later chart of an ancestor", () => {
  assert.equal(
    findChartId([
      { id: "global", effective_from: "2026-06-02" },
      { id: "plant", site_id: "plant", effective_from: "2026-06-01" },
      { id: "village", site_id: "village" },
    ]),
    "village",
  );
});

test("prefers the latest effective_from on or before the date", () => {
  assert.equal(
    findChartId([
      { id: "old" },
      { id: "current", effective_from: "2026-06-10" },
      { id: "future", effective_from: "2026-06-11" },
    ]),
    "current",
  );
});

test("prefers the newest of two charts with one effective_from", () => {
  assert.equal(
    findChartId([{ id: "older" }, { id: "newer", created_at: "2026-02-01T00:00:00Z" }]),
    "newer",
  );
});

test("ignores charts that are archived or for another site or milk type", () => {
  assert.equal(
    findChartId([
      { archived_at: "2026-02-01T00:00:00Z" },
      { site_id: "other" },
      { milk_type: "mixed" },
    ]),
    undefined,
  );
});

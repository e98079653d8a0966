import assert from "node:assert/strict";
import { test } from "node:test";
import Big from "big.js";
import fc from "fast-check";
import { sumField } from "../src/decimals.js";
import { explainPayChange } from "../src/payChange.js";
import { calculateAmount } from "../src/pricing.js";

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 500);

const PREVIOUS_CHARTS = {
  cow: {
    min_fat: "3.0",
    min_snf: "7.5",
    max_water_pct: "5.0",
    cells: [
      { fat_from: "4.0", fat_to: "4.5", snf_from: "8.0", snf_to: "9.0", rate: "40.00" },
      { fat_from: "4.5", fat_to: "5.0", snf_from: "8.0", snf_to: "9.0", rate: "44.00" },
    ],
  },
};

/** By default a collection is 10 L at 40.00, as the previous chart prices it. */
function buildReceipt(collectionValues, { additions = "0.00", deductions = "0.00" } = {}) {
  const defaults = { status: "paid", milk_type: "cow", fat: "4.2", snf: "8.5" };
  const collections = collectionValues.map(({ litres = "10", rate = "40.00", ...values }) => {
    const amount = values.status === "rejected" ? "0.00" : calculateAmount(litres, rate);
    return { ...defaults, ...values, litres, amount };
  });
  const arrears = sumField(
    collections.filter(({ is_arrears }) => is_arrears),
    "amount",
  );
  const net = Big(sumField(collections, "amount")).plus(additions).minus(deductions).toFixed(2);
  return { collections, arrears, additions, deductions, net };
}

function getParts(receipt, previousReceipt = buildReceipt([{}])) {
  const { parts } = explainPayChange(receipt, previousReceipt, PREVIOUS_CHARTS);
  return Object.fromEntries(parts.map(({ cause, amount }) => [cause, amount]));
}

test("equal receipts have no parts", () => {
  assert.deepEqual(getParts(buildReceipt([{}])), {});
});

test("quantity is the change in litres at the previous average rate", () => {
  assert.deepEqual(getParts(buildReceipt([{ litres: "12.5" }])), { quantity: "100.00" });
});

test("richer milk under the same chart is quality", () => {
  assert.deepEqual(getParts(buildReceipt([{ fat: "4.6", rate: "44.00" }])), { quality: "40.00" });
});

test("the same milk at another rate is the rate chart", () => {
  assert.deepEqual(getParts(buildReceipt([{ rate: "38.50" }])), { rate_chart: "-15.00" });
});

test("milk that the previous chart cannot price counts as quality", () => {
  assert.deepEqual(getParts(buildReceipt([{ fat: "6.0", rate: "55.00" }])), { quality: "150.00" });
});

test("arrears do not count as quantity", () => {
  assert.deepEqual(getParts(buildReceipt([{}, { is_arrears: true }])), { arrears: "400.00" });
});

test("rejected milk counts nowhere", () => {
  assert.deepEqual(getParts(buildReceipt([{}, { status: "rejected" }])), {});
});

test("an addition raises the pay and a deduction lowers it", () => {
  const receipt = buildReceipt([{}], { additions: "25.00", deductions: "100.00" });

  assert.deepEqual(getParts(receipt), { additions: "25.00", deductions: "-100.00" });
});

test("milk after a receipt without milk is quantity", () => {
  assert.deepEqual(getParts(buildReceipt([{}]), buildReceipt([])), { quantity: "400.00" });
});

test("the parts always sum to the difference in net", () => {
  const createDecimalArbitrary = (min, max, scale) =>
    fc.integer({ min, max }).map((units) =>
      Big(units)
        .div(10 ** scale)
        .toFixed(scale),
    );
  const collectionArbitrary = fc.record({
    status: fc.constantFrom("paid", "paid", "rejected"),
    milk_type: fc.constantFrom("cow", "cow", "buffalo"),
    is_arrears: fc.constantFrom(false, false, true),
    litres: createDecimalArbitrary(100, 200_000, 3),
    fat: createDecimalArbitrary(28, 52, 1),
    rate: createDecimalArbitrary(1, 9999, 2),
  });
  const moneyArbitrary = createDecimalArbitrary(0, 100_000, 2);
  const receiptArbitrary = fc
    .tuple(
      fc.array(collectionArbitrary),
      fc.record({ additions: moneyArbitrary, deductions: moneyArbitrary }),
    )
    .map(([collections, ledger]) => buildReceipt(collections, ledger));

  const property = fc.property(receiptArbitrary, receiptArbitrary, (receipt, previousReceipt) => {
    const { parts, difference } = explainPayChange(receipt, previousReceipt, PREVIOUS_CHARTS);

    const expected = Big(receipt.net).minus(previousReceipt.net).toFixed(2);
    assert.deepEqual([sumField(parts, "amount"), difference], [expected, expected]);
  });
  fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
});

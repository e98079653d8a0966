import assert from "node:assert/strict";
import { test } from "node:test";
import Big from "big.js";
import fc from "fast-check";
import { sumField } from "../src/decimals.js";
import { applyLedger, LEDGER_KINDS } from "../src/ledger.js";

function buildEntry(values) {
  return { kind: "advance", applied_amount: "0.00", instalment_amount: null, ...values };
}

function listLines({ ledger_lines }) {
  return ledger_lines.map(({ kind, amount }) => `${kind} ${amount}`);
}

test("pays the gross without ledger entries", () => {
  assert.deepEqual(applyLedger("420.00", []), {
    additions: "0.00",
    deductions: "0.00",
    net: "420.00",
    balance: "0.00",
    ledger_lines: [],
  });
});

test("stops at a net of 0 and carries the rest forward", () => {
  const { deductions, net, balance } = applyLedger("1000.00", [buildEntry({ amount: "1500.00" })]);

  assert.deepEqual([deductions, net, balance], ["1000.00", "0.00", "500.00"]);
});

test("recovers at most the instalment", () => {
  const entry = buildEntry({ amount: "1500.00", instalment_amount: "200.00" });

  assert.deepEqual(listLines(applyLedger("1000.00", [entry])), ["advance 200.00"]);
});

test("recovers a remainder that is smaller than the instalment", () => {
  const entry = buildEntry({
    amount: "500.00",
    applied_amount: "499.99",
    instalment_amount: "200.00",
  });

  assert.deepEqual(listLines(applyLedger("1000.00", [entry])), ["advance 0.01"]);
});

test("recovers debts in order and lists no line for one that it does not reach", () => {
  const entries = ["feed", "advance", "other"].map((kind) => buildEntry({ kind, amount: "60.00" }));

  assert.deepEqual(listLines(applyLedger("100.00", entries)), ["feed 60.00", "advance 40.00"]);
});

test("recovers a debt from a later bonus", () => {
  const entries = [
    buildEntry({ amount: "500.00" }),
    buildEntry({ kind: "bonus", amount: "30.00" }),
  ];

  assert.deepEqual(listLines(applyLedger("100.00", entries)), ["bonus 30.00", "advance 130.00"]);
});

test("pays a bonus in full despite an instalment", () => {
  const entry = buildEntry({ kind: "bonus", amount: "30.00", instalment_amount: "10.00" });

  assert.equal(applyLedger("0.00", [entry]).net, "30.00");
});

const moneyArbitrary = fc
  .integer({ min: 1, max: 1_000_000 })
  .map((paise) => Big(paise).div(100).toFixed(2));
const entriesArbitrary = fc.array(
  fc
    .record({
      kind: fc.constantFrom(...LEDGER_KINDS),
      amount: moneyArbitrary,
      instalment_amount: fc.option(moneyArbitrary),
    })
    .map(buildEntry),
);

function assertForAnyLedger(assertProperty) {
  fc.assert(fc.property(moneyArbitrary, entriesArbitrary, assertProperty), {
    seed: 1,
    numRuns: 500,
  });
}

test("net equals gross + additions - deductions", () => {
  assertForAnyLedger((gross, entries) => {
    const { additions, deductions, net } = applyLedger(gross, entries);
    assert.equal(net, Big(gross).plus(additions).minus(deductions).toFixed(2));
  });
});

test("net is never negative", () => {
  assertForAnyLedger((gross, entries) => assert.ok(Big(applyLedger(gross, entries).net).gte(0)));
});

test("every paisa of debt is deducted or carried forward", () => {
  assertForAnyLedger((gross, entries) => {
    const { deductions, balance } = applyLedger(gross, entries);
    const debts = entries.filter(({ kind }) => kind !== "bonus");
    assert.equal(Big(deductions).plus(balance).toFixed(2), sumField(debts, "amount"));
  });
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { reviewPayments } from "../src/paymentReview.js";

const USUAL_COLLECTION = {
  id: "usual",
  farmer_id: "farmer",
  shift: "morning",
  source: "device",
  litres: "10.000",
  fat: "4.0",
  rate: "40.00",
  amount: "400.00",
};

/** Reviews one collection with `values` after `historyCount` others with `historyValues`. */
function listFindings(values, historyValues = {}, historyCount = 6) {
  const collection = { ...USUAL_COLLECTION, ...values };
  const history = Array(historyCount).fill({ ...USUAL_COLLECTION, ...historyValues });
  return reviewPayments({
    payments: [],
    collections: [collection],
    history: [...history, collection],
  }).map(({ kind, amount }) => `${kind} ${amount}`);
}

test("finds nothing in an ordinary variation", () => {
  assert.deepEqual(listFindings({ litres: "14.000", fat: "5.0" }), []);
});

test("values unusual litres by their distance from the farmer's median", () => {
  assert.deepEqual(listFindings({ litres: "25.000" }), ["unusual_litres 600.00"]);
});

test("ignores a large share of a small quantity", () => {
  assert.deepEqual(listFindings({ litres: "2.000" }, { litres: "1.000" }), []);
});

test("values unusual fat by the rate's distance from the farmer's median", () => {
  assert.deepEqual(listFindings({ fat: "6.5", rate: "58.00" }), ["unusual_fat 180.00"]);
});

test("does not compare a farmer with another farmer", () => {
  assert.deepEqual(listFindings({ litres: "25.000" }, { farmer_id: "other" }), []);
});

test("does not compare a morning with evenings", () => {
  assert.deepEqual(listFindings({ litres: "25.000" }, { shift: "evening" }), []);
});

test("trusts no median of fewer than five collections", () => {
  assert.deepEqual(listFindings({ litres: "25.000" }, {}, 3), []);
});

test("lists a manual entry at a site that mostly uses the box", () => {
  assert.deepEqual(listFindings({ source: "manual" }), ["manual_entry 400.00"]);
});

test("ignores a manual entry at a site that mostly types", () => {
  assert.deepEqual(listFindings({ source: "manual" }, { source: "manual" }), []);
});

test("sums the collections of one farmer and kind into one finding", () => {
  const collections = [
    { ...USUAL_COLLECTION, id: "first", edit_difference: "40.00" },
    { ...USUAL_COLLECTION, id: "second", edit_difference: "2.50" },
  ];

  const [finding] = reviewPayments({ payments: [], collections, history: collections });

  assert.deepEqual([finding.amount, finding.collection_ids], ["42.50", ["first", "second"]]);
});

test("orders findings by the money at stake", () => {
  const findings = listFindings({ source: "manual", litres: "40.000", edit_difference: "90.00" });

  assert.deepEqual(findings, [
    "unusual_litres 1200.00",
    "manual_entry 400.00",
    "edited_upward 90.00",
  ]);
});

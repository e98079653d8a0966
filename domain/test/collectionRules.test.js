import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { findCorrectionErrorCode, mergeUpdate } from "../src/collectionRules.js";

const STORED = Object.freeze({
  date: "2026-06-05",
  litres: "10.000",
  fat: "4.2",
  snf: "8.6",
  clr: null,
  water_pct: "6.0",
  source: "device",
  status: "accepted",
  reject_reason: null,
  operator_id: "operator-1",
  cycle_id: null,
  created_at: "2026-06-05T01:00:00Z",
});

describe("mergeUpdate", () => {
  test("changes the given measurement and marks the source as manual", () => {
    assert.deepEqual(mergeUpdate(STORED, { litres: "11.000" }), {
      ...STORED,
      litres: "11.000",
      source: "manual",
    });
  });

  test("keeps the source when the measurements are equal", () => {
    assert.equal(mergeUpdate(STORED, { litres: "10.000", fat: "4.2" }).source, "device");
  });

  test("clears a measurement that is null", () => {
    assert.equal(mergeUpdate(STORED, { water_pct: null }).water_pct, null);
  });

  test("ignores fields that are not measurements", () => {
    assert.deepEqual(mergeUpdate(STORED, { date: "2026-06-06", status: "paid" }), STORED);
  });

  for (const [name, storedReason, update, expectedReason] of [
    ["clears low_fat when fat changes", "low_fat", { fat: "4.3" }, null],
    ["clears low_snf when SNF changes", "low_snf", { snf: "8.7" }, null],
    ["clears high_water when water_pct changes", "high_water", { water_pct: "0.0" }, null],
    ["keeps low_fat when litres change", "low_fat", { litres: "11.000" }, "low_fat"],
    ["keeps low_fat when SNF and CLR change", "low_fat", { snf: "8.7", clr: "28.0" }, "low_fat"],
    ["keeps a manual rejection when fat changes", "sour", { fat: "4.3" }, "sour"],
    ["clears a manual rejection with a null reject_reason", "sour", { reject_reason: null }, null],
    ["adds a manual rejection", null, { reject_reason: "sour" }, "sour"],
  ]) {
    test(name, () => {
      const { reject_reason } = mergeUpdate({ ...STORED, reject_reason: storedReason }, update);

      assert.equal(reject_reason, expectedReason);
    });
  }
});

describe("findCorrectionErrorCode", () => {
  const operator = { id: "operator-1", role: "operator" };

  test("allows an operator's correction at exactly 24 hours", () => {
    assert.equal(findCorrectionErrorCode(STORED, operator, "2026-06-06T01:00:00Z"), null);
  });

  test("refuses an operator's correction one millisecond later", () => {
    const errorCode = findCorrectionErrorCode(STORED, operator, "2026-06-06T01:00:00.001Z");

    assert.equal(errorCode, "correction_expired");
  });
});

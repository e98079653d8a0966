import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { getCycleWindow, isPayableDate } from "../src/cycleWindows.js";

const WINDOW_COUNTS = { d10: 3, d15: 2, monthly: 1 };

function listMonthDates(year, month) {
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.UTC(year, month - 1, index + 1)).toISOString().slice(0, 10),
  );
}

for (const [type, windowCount] of Object.entries(WINDOW_COUNTS)) {
  test(`${type} windows tile every month`, () => {
    const property = fc.property(
      fc.integer({ min: 2000, max: 2100 }),
      fc.integer({ min: 1, max: 12 }),
      (year, month) => {
        const dates = listMonthDates(year, month);
        const windows = new Map(
          dates
            .map((date) => getCycleWindow(type, date))
            .map((window) => [`${window.start}/${window.end}`, window]),
        );
        const coveredDates = [...windows.values()].flatMap(({ start, end }) =>
          dates.slice(dates.indexOf(start), dates.indexOf(end) + 1),
        );

        assert.equal(windows.size, windowCount);
        assert.deepEqual(coveredDates, dates);
      },
    );
    fc.assert(property, {
      seed: 1,
      numRuns: 300,
      examples: [
        [2000, 2],
        [2028, 2],
        [2100, 2],
      ],
    });
  });
}

test("ends the last 10-day window of a leap February on the 29th", () => {
  assert.deepEqual(getCycleWindow("d10", "2028-02-25"), { start: "2028-02-21", end: "2028-02-29" });
});

const firstHalf = { start: "2026-06-01", end: "2026-06-15", status: "finalised" };
const lastThird = { start: "2026-06-21", end: "2026-06-30", status: "draft" };

test("pays a date inside a finalised window as arrears", () => {
  assert.equal(isPayableDate("2026-06-09", lastThird, [firstHalf, lastThird]), true);
});

test("pays an earlier date that no window can cover", () => {
  assert.equal(isPayableDate("2026-06-18", lastThird, [firstHalf, lastThird]), true);
});

test("leaves an earlier date that a new cycle can cover", () => {
  assert.equal(isPayableDate("2026-06-18", lastThird, [lastThird]), false);
});

test("leaves a date inside another draft", () => {
  assert.equal(
    isPayableDate("2026-06-09", lastThird, [{ ...firstHalf, status: "draft" }, lastThird]),
    false,
  );
});

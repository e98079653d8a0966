import assert from "node:assert/strict";
import { test } from "node:test";
import { addDaysToDate } from "../src/dates.js";
import { forecastLitres } from "../src/forecast.js";

/** Returns one day for each of `dailyLitres`, ending on 21 June. */
function buildHistory(...dailyLitres) {
  return dailyLitres.flat().map((litres, index, days) => ({
    date: addDaysToDate("2026-06-21", index + 1 - days.length),
    litres: String(litres),
  }));
}

function buildWeek(litres) {
  return Array(7).fill(litres);
}

test("forecasts the 7 days after the history", () => {
  const { days } = forecastLitres(buildHistory(buildWeek(10), buildWeek(10), buildWeek(10)));

  assert.deepEqual([days.length, days[0].date, days[6].date], [7, "2026-06-22", "2026-06-28"]);
});

test("forecasts the mean of the last week", () => {
  const history = buildHistory(buildWeek(10), buildWeek(10), [10, 20, 30, 40, 50, 60, 71]);

  assert.equal(forecastLitres(history).days[0].litres, "40.143");
});

test("measures the error of predicting each of the last two weeks from the one before", () => {
  const history = buildHistory(buildWeek(100), buildWeek(110), buildWeek(90));

  assert.equal(forecastLitres(history).error_pct, "15.0");
});

test("does not let errors of opposite sign cancel", () => {
  const history = buildHistory(buildWeek(10), buildWeek(10), [3, 17, 10, 10, 10, 10, 10]);

  assert.equal(forecastLitres(history).error_pct, "10.0");
});

test("ignores the litres of days before the last 21", () => {
  const history = buildHistory([999], buildWeek(10), buildWeek(10), buildWeek(10));

  assert.equal(forecastLitres(history).error_pct, "0.0");
});

test("has no forecast if collection began 20 days ago", () => {
  const history = buildHistory([0, 10, 10, 10, 10, 10, 10], buildWeek(10), buildWeek(10));

  assert.equal(forecastLitres(history), null);
});

test("has no forecast after 14 days without milk", () => {
  assert.equal(forecastLitres(buildHistory(buildWeek(10), buildWeek(0), buildWeek(0))), null);
});

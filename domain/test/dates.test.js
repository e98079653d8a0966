import assert from "node:assert/strict";
import { test } from "node:test";
import { addDaysToDate, getBusinessDate, getShift } from "../src/dates.js";

const IST_OFFSET_MINUTES = 330;

test("05:00 IST on the 11th is the 11th", () => {
  assert.equal(getBusinessDate(new Date("2026-06-10T23:30:00Z"), IST_OFFSET_MINUTES), "2026-06-11");
});

test("the evening shift starts at 14:00", () => {
  assert.equal(getShift(new Date("2026-06-11T13:59:00+05:30"), IST_OFFSET_MINUTES), "morning");
  assert.equal(getShift(new Date("2026-06-11T14:00:00+05:30"), IST_OFFSET_MINUTES), "evening");
});

test("adds days across a daylight saving change", () => {
  assert.equal(addDaysToDate("2026-10-31", 2), "2026-11-02");
});

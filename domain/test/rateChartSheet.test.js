import assert from "node:assert/strict";
import { test } from "node:test";
import { findRateGrids } from "../src/imports/rateChartSheet.js";

const EXPECTED_RATES = ["3.5/8.0 30.00", "3.5/8.5 31.50", "4.0/8.0 33.00", "4.0/8.5 34.25"];
const BUFFALO_RATES = ["6.0/8.5 50.00", "6.0/9.0 51.00", "7.0/8.5 58.00", "7.0/9.0 59.00"];
const BODY_LINES = ["3.5|30|31.5", "4.0|33|34.25"];
const BUFFALO_LINES = ["6.0|50|51", "7.0|58|59"];

function findGrids(lines) {
  return findRateGrids([{ name: "Sheet1", rows: lines.map((line) => line.split("|")) }]).grids;
}

function listRates(lines) {
  return findGrids(lines).map(({ cells }) =>
    cells.map(({ fat_from, snf_from, rate }) => `${fat_from}/${snf_from} ${rate}`),
  );
}

for (const [layout, lines] of Object.entries({
  "fat in the rows": ["|8.0|8.5", ...BODY_LINES],
  "fat in the columns": ["|3.5|4.0", "8.0|30|33", "8.5|31.5|34.25"],
  "fat in the columns under a Fat/SNF corner": ["Fat/SNF|3.5|4", "8|30|33", "8.5|31.5|34.25"],
  "descending axes": ["|8.5|8.0", "4.0|34.25|33", "3.5|31.5|30"],
  "float noise": ["|8|8.49999999999999", "3.50000000000001|30|31.499999999999996", "4|33|34.25"],
  "decimal commas": ["|8,0|8,5", "3,5|30|31,5", "4,0|33|34,25"],
  "Devanagari digits": ["फैट|८.०|८.५", "३.५|३०|३१.५", "४.०|३३|३४.२५"],
  "currency and percent signs": ["|8.0%|8.5 %", "3.5%|₹30|Rs. 31.50", "4.0%|33/-|₹ 34.25"],
  "empty rows and columns": ["", "||8.0||8.5|", "|3.5|30||31.5", "", "|4.0|33||34.25"],
  "titles that hold numbers": ["Rates|||2026", "Chart no||1", "|8.0|8.5", ...BODY_LINES],
  "footnotes that hold numbers": ["|8.0|8.5", ...BODY_LINES, "Fat price|425|SNF price|300"],
  "serial numbers": ["No|Fat|8.0|8.5", "1|3.5|30|31.5", "2|4.0|33|34.25"],
  "a column of remarks": ["|8.0|8.5|Remarks", "3.5|30|31.5|base", "4.0|33|34.25"],
  "merged axis labels": ["||SNF", "||8.0|8.5", "FAT|3.5|30|31.5", "|4.0|33|34.25"],
})) {
  test(`reads a grid with ${layout}`, () => {
    assert.deepEqual(listRates(lines), [EXPECTED_RATES]);
  });
}

for (const [label, lines] of Object.entries({
  "the corner": ["Fat \\ SNF|8.5|9.0", ...BUFFALO_LINES],
  "the corner of a transposed grid": ["SNF/Fat|6.0|7.0", "8.5|50|58", "9.0|51|59"],
  "a label above the header": ["|SNF", "|8.5|9.0", ...BUFFALO_LINES],
  "a label below the corner": ["SNF|8.5|9.0", "FAT|Rate|Rate", ...BUFFALO_LINES],
  arrows: ["SNF → Fat ↓|8.5|9.0", ...BUFFALO_LINES],
})) {
  test(`tells fat from SNF by ${label} when both axes could be SNF`, () => {
    assert.deepEqual(listRates(lines), [BUFFALO_RATES]);
  });
}

test("follows a corner that declares the rows, whichever axis starts lower", () => {
  assert.deepEqual(listRates(["Fat (rows)|8.0", "9.0|70"]), [["9.0/8.0 70.00"]]);
});

test("starts a band at each axis value and extends the last bands to the input limits", () => {
  const [{ cells }] = findGrids(["|8.0|8.5", ...BODY_LINES]);

  assert.deepEqual(
    [cells[0], cells.at(-1)],
    [
      { fat_from: "3.5", fat_to: "4.0", snf_from: "8.0", snf_to: "8.5", rate: "30.00" },
      { fat_from: "4.0", fat_to: "15.1", snf_from: "8.5", snf_to: "12.1", rate: "34.25" },
    ],
  );
});

test("reads a blank, a dash and 0 as no rate", () => {
  assert.deepEqual(listRates(["|8.0|8.5", "3.5||-", "4.0|0|34.25"]), [["4.0/8.5 34.25"]]);
});

test("reads digit grouping in a rate as grouping", () => {
  assert.deepEqual(listRates(["|8.5", "3.5|1,500"]), [["3.5/8.5 1500.00"]]);
});

test("separates stacked grids without an empty row between them", () => {
  const lines = ["|8.0|8.5", ...BODY_LINES, "Fat|8.5|9.0", ...BUFFALO_LINES];

  assert.deepEqual(listRates(lines), [EXPECTED_RATES, BUFFALO_RATES]);
});

test("separates adjacent grids of different heights", () => {
  const lines = ["|8.5||Fat|8.5|9.0", "3.5|31.5||6.0|50|51", "|||7.0|58|59"];

  assert.deepEqual(listRates(lines), [["3.5/8.5 31.50"], BUFFALO_RATES]);
});

test("names a grid by its title, or else by its sheet", () => {
  const lines = ["|SNF", "|8.0|8.5", ...BODY_LINES, "Buffalo", "Fat|8.5|9.0", ...BUFFALO_LINES];

  assert.deepEqual(
    findGrids(lines).map(({ name }) => name),
    ["Sheet1", "Buffalo"],
  );
});

for (const [problem, lines, code] of [
  [
    "a labelled fat × CLR chart",
    ["CLR|29||28", "FAT|SNF|RATE|SNF|RATE", "3.1|8.5|35|8.3|34"],
    "clr_chart",
  ],
  ["unlabelled CLR columns", ["|27|28", ...BODY_LINES], "clr_chart"],
  ["unlabelled CLR rows", ["|3.5|4.0", "27|30|33", "28|31|34"], "clr_chart"],
  ["a list of fat ranges", ["From|To|Price", "7.9|4.9|33", "1.1|2.1|99"], "no_rate_grid"],
  ["a list of fat values", ["Fat|Rate", "3.5|30", "4.0|33"], "no_rate_grid"],
  ["unlabelled axes that could both be SNF", ["|8.5|9.0", ...BUFFALO_LINES], "ambiguous_axes"],
  ["a corner that the values contradict", ["SNF/Fat|8.5|9.0", ...BUFFALO_LINES], "ambiguous_axes"],
  ["from and to header rows", ["From|8.0|8.5", "To|8.4|8.9", ...BODY_LINES], "unexpected_numbers"],
  ["low rates without an axis value", ["|8.0|8.5", "2.0|10|11", "|12|13"], "unexpected_numbers"],
]) {
  test(`refuses ${problem}`, () => {
    assert.throws(() => findGrids(lines), { code });
  });
}

for (const [problem, lines, code, row_number, value] of [
  ["text as a rate", ["|8.0|8.5", "3.5|30|ask"], "invalid_rate", 2, "ask"],
  ["a negative rate", ["|8.0|8.5", "3.5|30|-1"], "invalid_rate", 2, "-1"],
  ["a rate with three decimals", ["|8.0", "3.5|26.265"], "invalid_rate", 2, "26.265"],
  ["three decimals after a decimal comma", ["|8,0", "3,5|26,265"], "invalid_rate", 2, "26,265"],
  ["an axis value with two decimals", ["|8.0", "3.55|30"], "invalid_axis_value", 2, "3.55"],
  ["an open-ended last row", ["|8.0", "3.5|₹30", "4.0+|₹33"], "invalid_axis_value", 3, "4.0+"],
  ["a row of formula errors", ["|8.0", "3.5|30", "#REF!|#REF!"], "invalid_axis_value", 3, "#REF!"],
  ["rates without a column value", ["|8.0|", ...BODY_LINES], "invalid_axis_value", 1, ""],
  ["tenths of fat as the columns", ["Fat|0.0|0.1", "3|30|31"], "invalid_axis_value", 2, "3.0"],
  ["SNF past the input limit", ["Fat|8.5|12.5", ...BUFFALO_LINES], "invalid_axis_value", 1, "12.5"],
  ["from and to columns", ["From|To|8.5", "3.5|3.9|31.5"], "invalid_axis_value", 1, "To"],
  ["an unreadable first column", ["|8e0|8.5", "3.5|3e1|31.5"], "invalid_axis_value", 1, "8e0"],
  ["a repeated axis value", ["|8.0", "3.5|30", "3.5|33"], "repeated_axis_value", 3, "3.5"],
]) {
  test(`names the row and value of ${problem}`, () => {
    assert.throws(() => findGrids(lines), { code, details: { row_number, value } });
  });
}

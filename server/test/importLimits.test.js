import assert from "node:assert/strict";
import { test } from "node:test";
import { createAdmin, createSite } from "./support/fixtures.js";
import { postChartFile, postFarmerFile } from "./support/importFixtures.js";
import { server } from "./support/testServer.js";
import {
  buildInflatingWorkbook,
  buildWorkbook,
  FIRST_SHEET_PATH,
  understateSheetSize,
} from "./support/workbooks.js";

const admin = await createAdmin(server);
const site = await createSite(admin);

function postDryRun(file) {
  return postFarmerFile(admin, site, file, { milk_type: "cow", dry_run: true });
}

function buildNameRows(farmerCount) {
  return [["Name"], ...Array(farmerCount).fill(["Farmer"])];
}

/** Returns a CSV grid whose axes count up from 0.0 in steps of 0.1. */
function buildGridCsv(rowCount, columnCount) {
  const listValues = (length) => Array.from({ length }, (_value, index) => (index / 10).toFixed(1));
  const lines = listValues(rowCount).map((fat) => fat + ",30".repeat(columnCount));
  return `Fat (rows),${listValues(columnCount).join(",")}\n${lines.join("\n")}\n`;
}

const smallWorkbook = buildWorkbook({ Farmers: buildNameRows(1) });
const inflatingWorkbook = buildInflatingWorkbook(51);
const distantRows = Object.assign([["Name"]], { 1_000_000: ["Farmer"] });

for (const [problem, file, code] of [
  ["a body over 5 MB", "x".repeat(5 * 2 ** 20 + 1), "too_large"],
  ["20,001 farmers as CSV", buildNameRows(20_001).join("\n"), "too_many_rows"],
  ["20,001 farmers as XLSX", buildWorkbook({ Farmers: buildNameRows(20_001) }), "too_many_rows"],
  ["201 columns as CSV", `Name${",x".repeat(200)}`, "too_many_rows"],
  ["201 columns as XLSX", buildWorkbook({ Farmers: [Array(201).fill("x")] }), "too_many_rows"],
  ["a value a million rows down", buildWorkbook({ Farmers: distantRows }), "too_many_rows"],
  ["a workbook that unzips to 51 MB", inflatingWorkbook, "workbook_too_large"],
  [
    "a workbook that understates its size",
    understateSheetSize(inflatingWorkbook),
    "workbook_too_large",
  ],
]) {
  test(`refuses ${problem} with 413`, async () => {
    const { status, body } = await postDryRun(file);

    assert.deepEqual([status, body.error.code], [413, code]);
  });
}

for (const [problem, file, code] of [
  ["Windows-1252 text", Buffer.from("Name\nFarmer é", "latin1"), "not_utf8"],
  ["UTF-16 text", Buffer.from("\uFEFFName\nFarmer", "utf16le"), "not_utf8"],
  ["a legacy .xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), "legacy_xls"],
  ["a workbook truncated inside a file", smallWorkbook.subarray(0, 100), "unreadable_workbook"],
  ["a workbook truncated inside a header", smallWorkbook.subarray(0, 10), "unreadable_workbook"],
  [
    "malformed XML",
    buildWorkbook({ Farmers: [] }, { [FIRST_SHEET_PATH]: "<a></b>" }),
    "unreadable_workbook",
  ],
]) {
  test(`refuses ${problem} with its cause`, async () => {
    const { status, body } = await postDryRun(file);

    assert.deepEqual([status, body.error.code], [422, code]);
  });
}

test("names the row of an unclosed quote", async () => {
  const { body } = await postDryRun('Name\nFarmer A\n"Farmer B\nFarmer C');

  assert.deepEqual([body.error.code, body.error.details], ["unclosed_quote", { row_number: 3 }]);
});

test("refuses an empty file", async () => {
  const { status, body } = await postDryRun("");

  assert.deepEqual([status, body.error.fields], [400, { body: "required" }]);
});

test("accepts exactly 20,000 farmers", async () => {
  const { body } = await postDryRun(buildNameRows(20_000).join("\n"));

  assert.equal(body.items.length, 20_000);
});

for (const [format, file] of Object.entries({
  CSV: `Name\nFarmer\n${",\n".repeat(50_000)}`,
  XLSX: buildWorkbook({ Farmers: [...buildNameRows(1), ...Array(50_000).fill([null])] }),
})) {
  test(`formatted but empty ${format} rows count towards no limit`, async () => {
    const { body } = await postDryRun(file);

    assert.equal(body.items.length, 1);
  });
}

test("refuses a grid of more than 10,100 cells", async () => {
  const { body } = await postChartFile(admin, buildGridCsv(101, 101));

  assert.deepEqual([body.error.code, body.error.details], ["too_many_cells", { max: 10_100 }]);
});

test("refuses a chart file of more than 200,000 cells", async () => {
  const { body } = await postChartFile(admin, buildGridCsv(100, 100).repeat(20));

  assert.deepEqual([body.error.code, body.error.details], ["too_many_cells", { max: 200_000 }]);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { BYTE_ORDER_MARK, formatCsvRows } from "@doodhbahi/domain/csv";
import {
  buildGrid,
  convertGridToCells,
  convertGridToRows,
  sortBounds,
} from "@doodhbahi/domain/rateGrid";
import Big from "big.js";
import fc from "fast-check";
import {
  createAdmin,
  createCollection,
  createDairy,
  createRateChart,
  readBody,
} from "./support/fixtures.js";
import { postChartFile } from "./support/importFixtures.js";
import { server } from "./support/testServer.js";
import { buildWorkbook } from "./support/workbooks.js";

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 100);

const ROWS = [
  [null, 8, 8.5],
  [3.50000000000001, 30.25, 31.5],
];
const EXPECTED_CELLS = [
  { fat_from: "3.5", fat_to: "15.1", snf_from: "8.0", snf_to: "8.5", rate: "30.25" },
  { fat_from: "3.5", fat_to: "15.1", snf_from: "8.5", snf_to: "12.1", rate: "31.50" },
];

const admin = await createAdmin(server);

async function importCells(file) {
  const { grids } = await readBody(postChartFile(admin, file));
  return grids.flatMap(({ cells }) => cells);
}

for (const [form, file] of Object.entries({
  commas: ",8.0,8.5\n3.5,30.25,31.5\n",
  tabs: "\t8.0\t8.5\n3.5\t30.25\t31.5",
  "semicolons and decimal commas": ";8,0;8,5\n3,5;30,25;31,5\n",
  "quoted decimal commas": ',"8,0","8,5"\n"3,5","30,25","31,5"\n',
  "a byte-order mark and CRLF": "\uFEFF,8.0,8.5\r\n3.5,30.25,31.5\r\n",
  "padded cells": "Fat , 8.0 ,\u00A08.5\n 3.5 , 30.25 , 31.5 \n",
  "a title that contains commas": "Rates, cow, June\n\n;8,0;8,5\n3,5;30,25;31,5\n",
  "Excel's separator line": "sep=;\n;8.0;8.5\n3.5;30.25;31.5\n",
  "the XLSX format": buildWorkbook({ Cow: ROWS }),
})) {
  test(`imports a chart saved with ${form}`, async () => {
    assert.deepEqual(await importCells(file), EXPECTED_CELLS);
  });
}

test("offers the grid of each sheet under the sheet's name", async () => {
  const workbook = buildWorkbook({ Cow: ROWS, Notes: [["Valid from June"]], भैंस: ROWS });

  const { grids } = await readBody(postChartFile(admin, workbook));

  assert.deepEqual(
    grids.map(({ name }) => name),
    ["Cow", "भैंस"],
  );
});

test("names a refused sheet and its cause beside the readable grids", async () => {
  const workbook = buildWorkbook({ Cow: ROWS, Old: [["Fat/CLR", 27, 28], ROWS[1]] });

  const { skipped_sheets } = await readBody(postChartFile(admin, workbook));

  assert.deepEqual(
    skipped_sheets.map(({ name, error }) => [name, error.code]),
    [["Old", "clr_chart"]],
  );
});

test("refuses a formula error in a workbook instead of reading it as no rate", async () => {
  const workbook = buildWorkbook({ Cow: [ROWS[0], [3.5, 30.25, { error: "#REF!" }]] });

  const { status, body } = await postChartFile(admin, workbook);

  assert.deepEqual(
    [status, body.error.code, body.error.details.row_number],
    [422, "invalid_rate", 2],
  );
});

test("saves no chart", async () => {
  await importCells(",8.5\n3.5,31.5");

  assert.deepEqual((await readBody(admin.get("/rate-charts"))).items, []);
});

test("an imported chart prices the richest milk", async () => {
  const dairy = await createDairy(server);
  await createRateChart(dairy.admin, { cells: await importCells(",8.5\n3.5,31.5") });

  const { amount } = await createCollection(dairy.admin, dairy.farmer, { fat: "15", snf: "12" });

  assert.equal(amount, "315.00");
});

test("an exported chart imports unchanged", async () => {
  const createBoundsArbitrary = (maxTenths) =>
    fc
      .uniqueArray(fc.nat(maxTenths), { minLength: 2, maxLength: 8 })
      .map((tenths) => sortBounds(tenths.map((value) => Big(value).div(10).toFixed(1))));
  const rateArbitrary = fc
    .oneof(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: 9_999_999 }))
    .map((paise) => Big(paise).div(100).toFixed(2));
  const ratesArbitrary = fc.array(fc.option(rateArbitrary), { minLength: 49, maxLength: 49 });

  const property = fc.asyncProperty(
    createBoundsArbitrary(151),
    createBoundsArbitrary(121),
    ratesArbitrary,
    async (fatBounds, snfBounds, rates) => {
      const remainingRates = [...rates];
      const grid = buildGrid(fatBounds, snfBounds, () => remainingRates.pop());
      const cells = convertGridToCells(grid);
      fc.pre(cells.length > 0);

      const file = BYTE_ORDER_MARK + formatCsvRows(convertGridToRows(grid));

      assert.deepEqual(await importCells(file), cells);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
});

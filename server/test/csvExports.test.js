import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { REPORTS } from "../src/modules/reports/definitions.js";
import {
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns } from "./support/lists.js";
import { createNetworkWithMilk, SAMPLE_RANGE } from "./support/network.js";
import { server } from "./support/testServer.js";

const network = await createNetworkWithMilk(server);

function requestCsv(client, path, query) {
  return client.get(path, { ...SAMPLE_RANGE, ...query, format: "csv" });
}

async function readCsvRecords(client, path, query) {
  const { text } = await requestCsv(client, path, query);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Returns the admin of a dairy with one collection by a farmer called `name`. */
async function createDairyWithFarmerName(name, collectionValues) {
  const { admin, site } = await createDairy(server);
  await createCollection(admin, await createFarmer(admin, site, { name }), collectionValues);
  return admin;
}

test("sends a report as a named UTF-8 attachment", async () => {
  const { headers } = await requestCsv(network.admin, "/reports/production");

  assert.deepEqual(
    [headers["content-type"], headers["content-disposition"].replaceAll('"', "")],
    ["text/csv; charset=utf-8", "attachment; filename=production-by-day-2026-06-05-2026-06-07.csv"],
  );
});

test("writes a byte-order mark, a header and CRLF line ends", async () => {
  const { text } = await requestCsv(network.admin, "/reports/rejections", { group_by: "site" });

  assert.equal(
    text,
    "\uFEFFcode,site,rejection_count,litres\r\nRMP,Rampur,1,5.000\r\nSNP,Sonpur,1,3.000\r\n",
  );
});

test("writes only the header for an empty report", async () => {
  const { text } = await requestCsv(network.admin, "/reports/rejections", { to: "2026-06-05" });

  assert.equal(text, "\uFEFFreason,rejection_count,litres\r\n");
});

for (const [reportName, groupings] of Object.entries(REPORTS)) {
  for (const group_by of Object.keys(groupings)) {
    test(`exports every row and figure of ${reportName} by ${group_by}`, async () => {
      const path = `/reports/${reportName}`;
      const { items } = await readBody(network.admin.get(path, { ...SAMPLE_RANGE, group_by }));
      const expectedRecords = items.map(({ key, name, ...figures }) => ({
        [group_by]: name,
        ...Object.fromEntries(
          Object.entries(figures).map(([column, value]) => [column, String(value ?? "")]),
        ),
      }));

      const records = await readCsvRecords(network.admin, path, { group_by, limit: 1 });

      assert.deepEqual(records, expectedRecords);
    });
  }
}

test("exports the filtered collections oldest first", async () => {
  const { text } = await requestCsv(network.admin, "/collections", { site_id: network.sonpur.id });

  assert.deepEqual(text.split("\r\n"), [
    "\uFEFFdate,shift,site,farmer_code,farmer_name,milk_type,litres,fat,snf,clr,water_pct,rate,amount,status,reject_reason,source",
    "2026-06-05,evening,Sonpur,3,Farmer C,cow,10.000,4.5,8.8,,,45.00,450.00,accepted,,manual",
    "2026-06-07,morning,Sonpur,3,Farmer C,cow,3.000,,,,,0.00,0.00,rejected,sour,manual",
    "",
  ]);
});

test("exports only a farmer's own collections", async () => {
  const farmerClient = await createFarmerClient(network.admin, network.farmers.b);

  const records = await readCsvRecords(farmerClient, "/collections");

  assert.deepEqual(pickColumns(records, "farmer_name"), [["Farmer B"]]);
});

test("keeps a Hindi name with a comma and quotes intact", async () => {
  const admin = await createDairyWithFarmerName('किसान "एक", रामपुर');

  const [record] = await readCsvRecords(admin, "/collections");

  assert.equal(record.farmer_name, 'किसान "एक", रामपुर');
});

test("escapes formulas in the collections export", async () => {
  const admin = await createDairyWithFarmerName("=1+1", { reject_reason: "@SUM(A1)\nsour" });

  const [record] = await readCsvRecords(admin, "/collections");

  assert.deepEqual([record.farmer_name, record.reject_reason], ["'=1+1", "'@SUM(A1)\nsour"]);
});

test("escapes formulas in a report export", async () => {
  const admin = await createDairyWithFarmerName("+1+1");

  const [record] = await readCsvRecords(admin, "/reports/production", { group_by: "farmer" });

  assert.equal(record.farmer, "'+1+1");
});

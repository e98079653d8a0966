import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  createFinalisedCycle,
  createRateChart,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { pickColumns } from "./support/lists.js";
import { server } from "./support/testServer.js";

// It is still 4 June in UTC.
server.clock.setTime("2026-06-05T05:00:00+05:30");

async function readOwnSummary(admin, farmer) {
  const farmerClient = await createFarmerClient(admin, farmer);
  return readBody(farmerClient.get(`/farmers/${farmer.id}/summary`));
}

test("has zeros and no receipt for a new farmer", async () => {
  const { admin, farmer } = await createDairy(server);

  const summary = await readOwnSummary(admin, farmer);

  assert.deepEqual(
    [summary.collections, summary.unpaid.amount, summary.outstanding_debt, summary.last_receipt],
    [[], "0.00", "0.00", null],
  );
});

test("lists the farmer's own collections of today", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, await createFarmer(admin, site));
  await createCollection(admin, farmer, { date: "2026-06-04" });
  await createCollection(admin, farmer, { litres: "6" });
  await createCollection(admin, farmer, { litres: "4", shift: "evening", reject_reason: "sour" });

  const { collections } = await readOwnSummary(admin, farmer);

  assert.deepEqual(pickColumns(collections, "shift", "litres", "status").sort(), [
    ["evening", "4.000", "rejected"],
    ["morning", "6.000", "accepted"],
  ]);
});

test("sums the accepted milk that no cycle has paid", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer, { date: "2026-05-25" });
  await createFinalisedCycle(admin, site, { start: "2026-05-21" });
  await createCollection(admin, farmer, { date: "2026-05-26", litres: "2" });
  await createCollection(admin, farmer, { litres: "3" });

  const { unpaid } = await readOwnSummary(admin, farmer);

  assert.deepEqual(unpaid, { count: 2, litres: "5.000", amount: "210.00" });
});

test("includes unpaid milk from a former site", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer);
  await readBody(admin.patch(`/farmers/${farmer.id}`, { site_id: (await createSite(admin)).id }));

  const { unpaid } = await readOwnSummary(admin, farmer);

  assert.equal(unpaid.amount, "420.00");
});

test("shows the debt that receipts have not recovered", async () => {
  const { admin, site, farmer } = await createDairy(server);
  const entry = { farmer_id: farmer.id, date: "2026-06-01" };
  await admin.post("/ledger-entries", { ...entry, kind: "advance", amount: "1000" });
  await createCollection(admin, farmer);
  await createFinalisedCycle(admin, site);
  await admin.post("/ledger-entries", { ...entry, kind: "bonus", amount: "50" });

  const summary = await readOwnSummary(admin, farmer);

  assert.equal(summary.outstanding_debt, "580.00");
});

test("shows the receipt of the latest window", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer, { date: "2026-05-15", litres: "1" });
  await createCollection(admin, farmer, { date: "2026-05-25", litres: "2" });
  await createFinalisedCycle(admin, site, { start: "2026-05-21" });
  await createFinalisedCycle(admin, site, { start: "2026-05-11" });

  const { last_receipt } = await readOwnSummary(admin, farmer);

  assert.deepEqual([last_receipt.start, last_receipt.net], ["2026-05-21", "84.00"]);
});

test("has a trend of 14 days that ends today", async () => {
  const { admin, farmer } = await createDairy(server);

  const { trend } = await readOwnSummary(admin, farmer);

  assert.deepEqual(
    [trend.length, trend.at(-1)],
    [14, { date: "2026-06-05", litres: "0.000", average_fat: null }],
  );
});

test("weights the trend's fat by accepted litres", async () => {
  const { admin, farmer } = await createDairy(server);
  await createCollection(admin, farmer, { litres: "50", fat: "2.5" });
  await createCollection(admin, farmer, { litres: "9", fat: "4.0" });
  await createCollection(admin, farmer, { litres: "1", fat: "4.9", shift: "evening" });

  const { trend } = await readOwnSummary(admin, farmer);

  assert.deepEqual(trend.at(-1), { date: "2026-06-05", litres: "10.000", average_fat: "4.09" });
});

test("names the rate chart in force today", async () => {
  const { admin, farmer, chart } = await createDairy(server);
  await createRateChart(admin, { effective_from: "2026-06-06" });

  const summary = await readOwnSummary(admin, farmer);

  assert.equal(summary.rate_chart_id, chart.id);
});

test("masks the bank account even for an admin", async () => {
  const { admin, site } = await createDairy(server);
  const farmer = await createFarmer(admin, site, { bank_account: "123456789012" });

  const { body } = await admin.get(`/farmers/${farmer.id}/summary`);

  assert.equal(body.farmer.bank_account, "••••9012");
});

test("refuses another farmer's summary", async () => {
  const { admin, site, farmer } = await createDairy(server);
  const neighbour = await createFarmerClient(admin, await createFarmer(admin, site));

  const { status } = await neighbour.get(`/farmers/${farmer.id}/summary`);

  assert.equal(status, 403);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { REPORTS } from "../src/modules/reports/definitions.js";
import {
  createCollection,
  createFinalisedCycle,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { createNetworkWithMilk, SAMPLE_RANGE } from "./support/network.js";
import { server } from "./support/testServer.js";

// Tests that change data create their own network.
const network = await createNetworkWithMilk(server);

function readReport(name, query, client = network.admin) {
  return readBody(client.get(`/reports/${name}`, { ...SAMPLE_RANGE, ...query }));
}

/** Finalises Rampur after an advance of 100.00 to Farmer A, and pays out Farmer A's receipt. */
async function createPaidNetwork() {
  const { admin, rampur, farmers } = await createNetworkWithMilk(server);
  const date = "2026-06-05";
  await readBody(
    admin.post("/ledger-entries", { farmer_id: farmers.a.id, kind: "advance", amount: 100, date }),
  );
  const { receipts } = await createFinalisedCycle(admin, rampur);
  await readBody(
    admin.post("/payouts", { receipt_ids: [receipts[0].id], method: "cash", date: "2026-06-11" }),
  );
  return admin;
}

test("groups production by day, including days without milk", async () => {
  const { items } = await readReport("production");

  assert.deepEqual(pickColumns(items, "key", "litres", "average_fat", "amount"), [
    ["2026-06-05", "20.000", "4.45", "888.00"],
    ["2026-06-06", "0.000", null, "0.00"],
    ["2026-06-07", "20.000", "4.20", "840.00"],
  ]);
});

test("groups production by site", async () => {
  const { items } = await readReport("production", { group_by: "site" });

  assert.deepEqual(pickColumns(items, "key", "code", "name", "litres", "collection_count"), [
    [network.cooler.id, "BMC", "Cooler", "20.000", 1],
    [network.rampur.id, "RMP", "Rampur", "10.000", 2],
    [network.sonpur.id, "SNP", "Sonpur", "10.000", 1],
  ]);
});

test("groups production by milk type", async () => {
  const { items } = await readReport("production", { group_by: "milk_type" });

  assert.deepEqual(pickColumns(items, "key", "litres", "amount"), [
    ["buffalo", "1.000", "60.00"],
    ["cow", "39.000", "1668.00"],
  ]);
});

test("drills down to the farmers of a site and its descendants", async () => {
  const query = { group_by: "farmer", site_id: network.cooler.id };

  const { items } = await readReport("production", query);

  assert.deepEqual(pickColumns(items, "name", "litres", "amount"), [
    ["Farmer A", "9.000", "378.00"],
    ["Farmer B", "1.000", "60.00"],
    ["Farmer D", "20.000", "840.00"],
  ]);
});

test("drills down to one site without its descendants", async () => {
  const query = { group_by: "farmer", site_id: network.cooler.id, include_descendants: false };

  const { items } = await readReport("production", query);

  assert.deepEqual(pickColumns(items, "name"), [["Farmer D"]]);
});

test("keeps a moved farmer's milk at the site that collected it", async () => {
  const { admin, rampur, sonpur, farmers } = await createNetworkWithMilk(server);
  const moved = await readBody(admin.patch(`/farmers/${farmers.c.id}`, { site_id: rampur.id }));
  await createCollection(admin, moved, { date: "2026-06-06", litres: "7" });

  const { items } = await readReport("quality", { group_by: "farmer", site_id: sonpur.id }, admin);

  assert.deepEqual(pickColumns(items, "name", "litres"), [["Farmer C", "10.000"]]);
});

test("totals the whole filter, not one page", async () => {
  const { totals } = await readReport("production", { group_by: "farmer", limit: 1 });

  assert.deepEqual(totals, {
    litres: "40.000",
    average_fat: "4.33",
    average_snf: "8.65",
    collection_count: 4,
    amount: "1728.00",
  });
});

test("counts accepted collections in each fat band", async () => {
  const { items } = await readReport("quality");

  assert.deepEqual(
    items.map(({ key, collection_count }) => `${key}: ${collection_count}`),
    ["1.0: 0", "3.0: 0", "3.5: 0", "4.0: 2", "4.5: 1", "5.0: 0", "6.0: 0", "7.0: 1"],
  );
});

test("counts accepted collections in each SNF band", async () => {
  const { items } = await readReport("quality", { group_by: "snf" });

  assert.deepEqual(
    items.map(({ key, collection_count }) => `${key}: ${collection_count}`),
    ["5.0: 0", "8.0: 0", "8.3: 0", "8.5: 2", "8.8: 1", "9.0: 1"],
  );
});

test("summarises payments by site", async () => {
  const admin = await createPaidNetwork();

  const { items } = await readReport("payments", {}, admin);

  assert.deepEqual(
    pickColumns(items, "name", "amount", "amount_payable", "deductions", "net", "paid_out"),
    [
      ["Cooler", "840.00", "840.00", "0.00", "0.00", "0.00"],
      ["Rampur", "438.00", "0.00", "100.00", "338.00", "278.00"],
      ["Sonpur", "450.00", "450.00", "0.00", "0.00", "0.00"],
    ],
  );
});

test("summarises payments by farmer", async () => {
  const admin = await createPaidNetwork();

  const { items } = await readReport("payments", { group_by: "farmer", limit: 3 }, admin);

  assert.deepEqual(pickColumns(items, "name", "amount_payable", "gross", "net", "paid_out"), [
    ["Farmer A", "0.00", "378.00", "278.00", "278.00"],
    ["Farmer B", "0.00", "60.00", "60.00", "0.00"],
    ["Farmer C", "450.00", "0.00", "0.00", "0.00"],
  ]);
});

for (const [group_by, firstName, secondName] of [
  ["reason", "low_fat", "sour"],
  ["site", "Rampur", "Sonpur"],
  ["farmer", "Farmer A", "Farmer C"],
]) {
  test(`groups rejections by ${group_by}`, async () => {
    const { items } = await readReport("rejections", { group_by });

    assert.deepEqual(pickColumns(items, "name", "rejection_count", "litres"), [
      [firstName, 1, "5.000"],
      [secondName, 1, "3.000"],
    ]);
  });
}

test("lists the operations of every site, including one that sent nothing", async () => {
  const { items } = await readReport("operations");

  assert.deepEqual(pickColumns(items, "name", "farmer_count", "collection_count", "manual_pct"), [
    ["Cooler", 1, 1, "100.0"],
    ["Plant", 0, 0, null],
    ["Rampur", 2, 3, "66.7"],
    ["Sonpur", 1, 2, "100.0"],
  ]);
});

test("has a last sync for each site that uploaded", async () => {
  const { items } = await readReport("operations");

  assert.deepEqual(
    items.filter((row) => row.last_synced_at).map((row) => row.name),
    ["Cooler", "Rampur", "Sonpur"],
  );
});

test("counts edits and overrides", async () => {
  const { admin, farmers, collections } = await createNetworkWithMilk(server);
  await admin.patch(`/collections/${collections[0].id}`, { litres: "8", reason: "Typing error" });
  await admin.patch(`/collections/${collections[0].id}`, { litres: "7", reason: "Typing error" });
  await createCollection(admin, farmers.a, { is_override: true });

  const { totals } = await readReport("operations", {}, admin);

  assert.deepEqual([totals.edit_count, totals.override_count], [2, 1]);
});

for (const [name, groupings] of Object.entries(REPORTS)) {
  for (const group_by of Object.keys(groupings)) {
    test(`pages through ${name} by ${group_by} without gaps or repeats`, async () => {
      const { items } = await readReport(name, { group_by });
      const query = { ...SAMPLE_RANGE, group_by, limit: 1 };

      assert.deepEqual(await readAllItems(network.admin, `/reports/${name}`, query), items);
    });

    test(`limits ${name} by ${group_by} to a processor's sites`, async () => {
      const processor = await createStaffClient(network.admin, "processor", [network.sonpur]);

      assert.deepEqual(
        await readReport(name, { group_by }, processor),
        await readReport(name, { group_by, site_id: network.sonpur.id }),
      );
    });
  }
}

test("refuses a grouping of another report", async () => {
  const query = { ...SAMPLE_RANGE, group_by: "reason" };

  const { status, body } = await network.admin.get("/reports/production", query);

  assert.deepEqual([status, Object.keys(body.error.fields)], [400, ["group_by"]]);
});

test("refuses the cursor of another grouping", async () => {
  const { next_cursor } = await readReport("production", { group_by: "day", limit: 1 });
  const query = { ...SAMPLE_RANGE, group_by: "site", cursor: next_cursor };

  const { status, body } = await network.admin.get("/reports/production", query);

  assert.deepEqual([status, body.error.fields], [400, { cursor: "invalid" }]);
});

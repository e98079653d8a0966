import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createCollection,
  createCycle,
  createDairy,
  createFarmer,
  createFarmerClient,
  createFinalisedCycle,
  createRateChart,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { buildCells, issueReceipt, moveFarmer, SECOND_WINDOW } from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

/** Issues RMP-1 and RMP-2 for 1–10 June, and RMP-3 to farmer "2" for 11–20 June. */
async function createThreeReceipts() {
  const { admin, site, farmer } = await createDairy(server);
  const secondFarmer = await createFarmer(admin, site, { code: "2", name: "Second Farmer" });
  await createCollection(admin, farmer);
  await createCollection(admin, secondFarmer, { litres: "5" });
  await createCollection(admin, secondFarmer, { date: "2026-06-11" });
  const { cycle } = await createFinalisedCycle(admin, site);
  await createFinalisedCycle(admin, site, SECOND_WINDOW);
  return { admin, secondFarmer, firstCycle: cycle };
}

async function readReceiptNumbers(client, query) {
  return (await readAllItems(client, "/receipts", query)).map(({ number }) => number);
}

describe("a receipt", () => {
  test("lists a rejected entry at 0, outside its litres", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer, { shift: "evening", fat: "2.5" });
    await createCollection(admin, farmer);
    const { id } = await issueReceipt(admin, site);

    const { body } = await admin.get(`/receipts/${id}`);

    assert.equal(body.litres, "10.000");
    assert.deepEqual(pickColumns(body.collections, "status", "amount"), [
      ["paid", "420.00"],
      ["rejected", "0.00"],
    ]);
  });

  test("sums rounded lines", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createRateChart(admin, { cells: buildCells("40.10") });
    await createCollection(admin, farmer, { litres: "1.150" });
    await createCollection(admin, farmer, { litres: "1.150", shift: "evening" });

    assert.equal((await issueReceipt(admin, site)).gross, "92.24");
  });

  test("keeps the names and masked account that it was issued with", async () => {
    const { admin, site } = await createDairy(server);
    const farmer = await createFarmer(admin, site, { bank_account: "111122223333" });
    await createCollection(admin, farmer);
    const { id } = await issueReceipt(admin, site);
    await readBody(
      admin.patch(`/farmers/${farmer.id}`, { name: "Renamed", bank_account: "444455556666" }),
    );
    await readBody(admin.patch(`/sites/${site.id}`, { name: "Renamed", code: "NEW" }));

    const { body } = await admin.get(`/receipts/${id}`);

    assert.deepEqual(
      [body.number, body.site_name, body.farmer_name, body.bank_account],
      ["RMP-1", "Rampur", "Test Farmer", "••••3333"],
    );
  });
});

describe("receipt numbers", () => {
  test("start at 1 for each site", async () => {
    const { admin } = await createThreeReceipts();
    const site = await createSite(admin, { code: "KHD" });
    await createCollection(admin, await createFarmer(admin, site));

    assert.equal((await issueReceipt(admin, site)).number, "KHD-1");
  });

  test("have no gap after a refused finalise", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer);
    const cycle = await createCycle(admin, site);
    await admin.post(`/cycles/${cycle.id}/finalise`, { expected_net: "1.00" }).expect(409);

    await readBody(admin.post(`/cycles/${cycle.id}/finalise`));

    assert.deepEqual(await readReceiptNumbers(admin), ["RMP-1"]);
  });

  test("are sequential when two cycles of a site are finalised simultaneously", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createCollection(admin, farmer);
    await createCollection(admin, farmer, { date: "2026-06-11" });

    await Promise.all([issueReceipt(admin, site), issueReceipt(admin, site, SECOND_WINDOW)]);

    assert.deepEqual((await readReceiptNumbers(admin)).sort(), ["RMP-1", "RMP-2"]);
  });
});

describe("the receipt list", () => {
  test("pages by newest cycle and then by number", async () => {
    const { admin } = await createThreeReceipts();

    assert.deepEqual(await readReceiptNumbers(admin, { limit: 1 }), ["RMP-3", "RMP-1", "RMP-2"]);
  });

  test("filters by cycle", async () => {
    const { admin, firstCycle } = await createThreeReceipts();

    const numbers = await readReceiptNumbers(admin, { cycle_id: firstCycle.id });

    assert.deepEqual(numbers, ["RMP-1", "RMP-2"]);
  });

  for (const [name, query, expectedNumbers] of [
    ["a range that overlaps the window", { from: "2026-06-15", to: "2026-06-16" }, ["RMP-3"]],
    ["part of a name", { search: "second" }, ["RMP-3", "RMP-2"]],
    ["a farmer code with leading zeros", { search: "001" }, ["RMP-1"]],
    ["a receipt number", { search: "rmp-2" }, ["RMP-2"]],
  ]) {
    test(`filters by ${name}`, async () => {
      const { admin } = await createThreeReceipts();

      assert.deepEqual(await readReceiptNumbers(admin, query), expectedNumbers);
    });
  }

  test("shows a farmer only their own receipts, also after a move", async () => {
    const { admin, secondFarmer } = await createThreeReceipts();
    await moveFarmer(admin, secondFarmer, await createSite(admin));

    const numbers = await readReceiptNumbers(await createFarmerClient(admin, secondFarmer));

    assert.deepEqual(numbers, ["RMP-3", "RMP-2"]);
  });

  test("includes each receipt's own collections on request", async () => {
    const { admin } = await createThreeReceipts();

    const receipts = await readAllItems(admin, "/receipts", { include: "collections" });

    assert.deepEqual(
      receipts.map(({ collections }) => pickColumns(collections, "date", "amount")),
      [[["2026-06-11", "420.00"]], [["2026-06-05", "420.00"]], [["2026-06-05", "210.00"]]],
    );
  });

  test("has totals under the same filters", async () => {
    const { admin, secondFarmer } = await createThreeReceipts();

    const { body } = await admin.get("/receipts/totals", { farmer_id: secondFarmer.id });

    assert.deepEqual(body, { count: 2, litres: "15.000", amount: "630.00" });
  });
});

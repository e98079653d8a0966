import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCollection,
  createFarmerClient,
  createFinalisedCycle,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { createNetwork, createNetworkWithMilk } from "./support/network.js";
import { server } from "./support/testServer.js";

// Tests that change data create their own network. In this one, Rampur is paid and 2 L are voided.
const network = await createNetworkWithMilk(server);
const voided = await createCollection(network.admin, network.farmers.d, { litres: "2" });
await readBody(network.admin.post(`/collections/${voided.id}/void`, { reason: "Wrong can" }));
const { receipts } = await createFinalisedCycle(network.admin, network.rampur);

/** Each sample has different litres, so these identify the collections. Reads one row a page. */
async function listLitres(client, filters) {
  const collections = await readAllItems(client, "/collections", { ...filters, limit: 1 });
  return collections.map(({ litres }) => Number(litres));
}

const FILTER_CASES = [
  ["no filter", {}, [5, 3, 20, 10, 1, 9], [6, "40.000", "1728.00"]],
  ["a first date", { from: "2026-06-07" }, [5, 3, 20], [3, "20.000", "840.00"]],
  ["a last date", { to: "2026-06-05" }, [10, 1, 9], [3, "20.000", "888.00"]],
  ["a site's subtree", { site_id: network.cooler.id }, [5, 20, 1, 9], [4, "30.000", "1278.00"]],
  ["a farmer", { farmer_id: network.farmers.c.id }, [3, 10], [2, "10.000", "450.00"]],
  ["a shift", { shift: "evening" }, [5, 10], [2, "10.000", "450.00"]],
  ["status accepted", { status: "accepted" }, [20, 10], [2, "30.000", "1290.00"]],
  ["status paid", { status: "paid" }, [1, 9], [2, "10.000", "438.00"]],
  ["status rejected", { status: "rejected" }, [5, 3], [2, "8.000", "0.00"]],
  ["status voided", { status: "voided" }, [2], [1, "2.000", "84.00"]],
  ["an empty range", { from: "2026-07-01" }, [], [0, "0.000", "0.00"]],
];

for (const [name, filters, expectedLitres, expectedTotals] of FILTER_CASES) {
  test(`lists collections newest first for ${name}`, async () => {
    assert.deepEqual(await listLitres(network.admin, filters), expectedLitres);
  });

  test(`totals collections for ${name}`, async () => {
    const { body } = await network.admin.get("/collections/totals", filters);

    assert.deepEqual([body.count, body.litres, body.amount], expectedTotals);
  });
}

test("names the farmer and site of each collection", async () => {
  const { body } = await network.admin.get("/collections", { limit: 1 });

  assert.deepEqual(pickColumns(body.items, "farmer_code", "farmer_name", "site_name"), [
    ["1", "Farmer A", "Rampur"],
  ]);
});

test("shows a farmer only their own collections", async () => {
  const farmerClient = await createFarmerClient(network.admin, network.farmers.a);

  assert.deepEqual(await listLitres(farmerClient), [5, 9]);
});

test("totals only a farmer's own collections", async () => {
  const farmerClient = await createFarmerClient(network.admin, network.farmers.a);

  const { body } = await farmerClient.get("/collections/totals");

  assert.deepEqual(body, { count: 2, litres: "9.000", amount: "378.00" });
});

test("shows an operator their own site without its descendants", async () => {
  const operator = await createStaffClient(network.admin, "operator", [network.cooler]);

  assert.deepEqual(await listLitres(operator, { site_id: network.cooler.id }), [20]);
});

test("shows a processor their site with its descendants", async () => {
  const processor = await createStaffClient(network.admin, "processor", [network.cooler]);

  assert.deepEqual(await listLitres(processor), [5, 20, 1, 9]);
});

test("shows a moved farmer their collections at the former site", async () => {
  const { admin, sonpur, farmers } = await createNetworkWithMilk(server);
  await readBody(admin.patch(`/farmers/${farmers.a.id}`, { site_id: sonpur.id }));

  assert.deepEqual(await listLitres(await createFarmerClient(admin, farmers.a)), [5, 9]);
});

test("pages through collections that share a timestamp", async () => {
  const { admin, farmers } = await createNetwork(server);
  for (const [index, farmer] of Object.values(farmers).entries())
    await createCollection(admin, farmer, {
      litres: index + 1,
      created_at: "2026-06-05T01:00:00Z",
    });

  assert.deepEqual((await listLitres(admin)).sort(), [1, 2, 3, 4]);
});

test("repeats no row when a collection arrives between two pages", async () => {
  const { admin, farmers } = await createNetworkWithMilk(server);
  const { next_cursor } = await readBody(admin.get("/collections", { limit: 4 }));
  await createCollection(admin, farmers.a, { date: "2026-06-08" });

  const { body } = await admin.get("/collections", { cursor: next_cursor });

  assert.deepEqual(pickColumns(body.items, "litres"), [["1.000"], ["9.000"]]);
});

test("links a paid collection to its receipt", async () => {
  const { body } = await network.admin.get(`/collections/${network.collections[0].id}`);

  assert.deepEqual([body.status, body.receipt_id], ["paid", receipts[0].id]);
});

test("lists a collection's edits with their old and new values", async () => {
  const { admin, farmers } = await createNetwork(server);
  const { id } = await createCollection(admin, farmers.a);
  await admin.patch(`/collections/${id}`, { litres: "11", reason: "Typing error" });

  const { edits } = await readBody(admin.get(`/collections/${id}`));

  assert.deepEqual(
    edits.map((edit) => [edit.old_values.litres, edit.new_values.litres, edit.reason]),
    [["10.000", "11.000", "Typing error"]],
  );
});

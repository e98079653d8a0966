import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import {
  createCollection,
  createCycle,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

beforeEach(() => server.clock.setTime("2026-06-10T06:00:00Z"));

/** Returns a dairy whose farmer has one `collection` of 420.00 on 5 June. */
async function createDairyWithCollection() {
  const dairy = await createDairy(server);
  return { ...dairy, collection: await createCollection(dairy.admin, dairy.farmer) };
}

async function listFindings(admin, cycle) {
  const { items } = await readBody(admin.get(`/cycles/${cycle.id}/review`));
  return items.map(({ kind, farmer_code, amount }) => `${kind} ${farmer_code} ${amount}`);
}

async function reviewNewCycle({ admin, site }, start = "2026-06-01") {
  return listFindings(admin, await createCycle(admin, site, { start }));
}

function changeBankAccount({ admin, farmer }) {
  return readBody(admin.patch(`/farmers/${farmer.id}`, { bank_account: "111122223333" }));
}

function editLitres({ admin, collection }, litres) {
  return readBody(admin.patch(`/collections/${collection.id}`, { litres, reason: "Typing error" }));
}

test("an ordinary cycle has no findings", async () => {
  assert.deepEqual(await reviewNewCycle(await createDairyWithCollection()), []);
});

test("puts the farmer's net at stake after a change of bank details", async () => {
  const dairy = await createDairyWithCollection();
  await changeBankAccount(dairy);

  assert.deepEqual(await reviewNewCycle(dairy), ["bank_changed 1 420.00"]);
});

test("lists a bank change from before the cycle that no receipt has followed", async () => {
  const dairy = await createDairy(server);
  await changeBankAccount(dairy);
  await createCollection(dairy.admin, dairy.farmer, { date: "2026-06-11" });

  assert.deepEqual(await reviewNewCycle(dairy, "2026-06-11"), ["bank_changed 1 420.00"]);
});

test("omits a bank change that an earlier receipt has followed", async () => {
  const dairy = await createDairyWithCollection();
  await changeBankAccount(dairy);
  server.clock.setTime("2026-06-11T06:00:00Z");
  await createFinalisedCycle(dairy.admin, dairy.site);
  await createCollection(dairy.admin, dairy.farmer, { date: "2026-06-11" });

  assert.deepEqual(await reviewNewCycle(dairy, "2026-06-11"), []);
});

for (const [title, otherAccount, expected] of [
  [
    "lists an account shared with a farmer of another site",
    "111122223333",
    ["shared_account 2 420.00"],
  ],
  ["tells apart accounts with the same last four digits", "999922223333", []],
]) {
  test(title, async () => {
    const dairy = await createDairy(server);
    const { admin, site } = dairy;
    const farmer = await createFarmer(admin, site, { code: "2", bank_account: "111122223333" });
    await createFarmer(admin, await createSite(admin), { bank_account: otherAccount });
    await createCollection(admin, farmer);

    assert.deepEqual(await reviewNewCycle(dairy), expected);
  });
}

test("puts the net increase of all edits of an entry at stake", async () => {
  const dairy = await createDairyWithCollection();
  await editLitres(dairy, "15");
  await editLitres(dairy, "12");

  assert.deepEqual(await reviewNewCycle(dairy), ["edited_upward 1 84.00"]);
});

test("does not count repricing as an upward edit", async () => {
  const dairy = await createDairyWithCollection();
  await editLitres(dairy, "9");
  const cells = [{ ...dairy.chart.cells[0], rate: "60.00" }];
  await readBody(dairy.admin.patch(`/rate-charts/${dairy.chart.id}`, { cells }));

  assert.deepEqual(await reviewNewCycle(dairy), []);
});

test("judges an entry by the collections before the cycle", async () => {
  const dairy = await createDairyWithCollection();
  for (const day of [25, 26, 27, 28, 29]) {
    const values = { date: `2026-05-${day}`, litres: "4", source: "device" };
    await createCollection(dairy.admin, dairy.farmer, values);
  }

  assert.deepEqual(await reviewNewCycle(dairy), [
    "manual_entry 1 420.00",
    "unusual_litres 1 252.00",
  ]);
});

test("a finding changes no amount", async () => {
  const dairy = await createDairyWithCollection();
  await editLitres(dairy, "12");
  const cycle = await createCycle(dairy.admin, dairy.site);
  await listFindings(dairy.admin, cycle);

  const { items } = await readBody(dairy.admin.post(`/cycles/${cycle.id}/finalise`));

  assert.equal(items[0].net, "504.00");
});

test("a finalised cycle has no findings", async () => {
  const dairy = await createDairyWithCollection();
  await changeBankAccount(dairy);
  const { cycle } = await createFinalisedCycle(dairy.admin, dairy.site);

  assert.deepEqual(await listFindings(dairy.admin, cycle), []);
});

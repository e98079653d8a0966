import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  buildCollection,
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  createFinalisedCycle,
  createRateChart,
  createSite,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readNotifications } from "./support/lists.js";
import { server } from "./support/testServer.js";

async function createDairyWithClients() {
  const dairy = await createDairy(server);
  return {
    ...dairy,
    farmerClient: await createFarmerClient(dairy.admin, dairy.farmer),
    operator: await createStaffClient(dairy.admin, "operator", [dairy.site]),
  };
}

/** Asserts that `client` has exactly one notification of `event`. */
async function assertNotified(client, event, expectedRecordId, expectedBody) {
  assert.deepEqual(pickColumns(await readNotifications(client, event), "record_id", "body"), [
    [expectedRecordId, expectedBody],
  ]);
}

function createAdvance(admin, farmer) {
  const advance = { farmer_id: farmer.id, kind: "advance", amount: "150000", date: "2026-06-05" };
  return readBody(admin.post("/ledger-entries", advance));
}

async function createPaidOutReceipt({ admin, site, farmer }) {
  await createCollection(admin, farmer);
  const { receipts } = await createFinalisedCycle(admin, site);
  await readBody(
    admin.post("/payouts", { receipt_ids: [receipts[0].id], method: "upi", date: "2026-06-12" }),
  );
  return receipts[0];
}

async function requestSecondEntry({ operator, farmer }) {
  await createCollection(operator, farmer);
  return readBody(
    operator.post("/override-requests", {
      id: randomUUID(),
      error_code: "duplicate_collection",
      operations: [buildCollection(farmer)],
    }),
  );
}

test("tells the farmer the litres and amount of a collection", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();

  const collection = await createCollection(admin, farmer);

  const [{ id, created_at, ...rest }] = await readNotifications(
    farmerClient,
    "collection_accepted",
  );
  assert.deepEqual(rest, {
    user_id: farmer.user_id,
    event: "collection_accepted",
    kind: "collection",
    record_type: "collection",
    record_id: collection.id,
    title: "Milk recorded: 5 Jun, morning",
    body: "10 L, fat 4.2, SNF 8.6: ₹420.00",
    read: false,
  });
});

test("notifies once of a replayed collection", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();
  const collection = buildCollection(farmer);

  await Promise.all([
    admin.post("/collections", collection),
    admin.post("/collections", collection),
  ]);

  assert.equal((await readNotifications(farmerClient, "collection_accepted")).length, 1);
});

test("does not notify of a refused collection", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();

  await admin.post("/collections", buildCollection(farmer, { fat: "9.0" }));

  assert.deepEqual(await readNotifications(farmerClient, "collection_accepted"), []);
});

for (const [name, values, expectedReason] of [
  ["an automatic rejection", { fat: "2.5" }, "Fat too low"],
  ["a listed reason", { reject_reason: "antibiotics", fat: null }, "Animal on medicine"],
  ["a typed reason", { reject_reason: "$& {{date}} $t(milk) <b>" }, "$& {{date}} $t(milk) <b>"],
]) {
  test(`tells the farmer why milk was rejected for ${name}`, async () => {
    const { admin, farmer, farmerClient } = await createDairyWithClients();

    const { id } = await createCollection(admin, farmer, values);

    await assertNotified(
      farmerClient,
      "collection_rejected",
      id,
      `10 L. Reason: ${expectedReason}`,
    );
  });
}

for (const [name, changes, expectedMilk] of [
  ["an edit", { litres: "11.5" }, "11.5 L, fat 4.2, SNF 8.6: ₹483.00"],
  ["an edit that rejects", { fat: "2.5" }, "10 L, fat 2.5, SNF 8.6: ₹0.00 (rejected: Fat too low)"],
]) {
  test(`tells the farmer the old and new values of ${name}`, async () => {
    const { admin, farmer, farmerClient } = await createDairyWithClients();
    const { id } = await createCollection(admin, farmer);

    await admin.patch(`/collections/${id}`, { ...changes, reason: "Typing error" });

    const expectedBody = `Before: 10 L, fat 4.2, SNF 8.6: ₹420.00\nNow: ${expectedMilk}`;
    await assertNotified(farmerClient, "collection_updated", id, expectedBody);
  });
}

test("tells the farmer of a void", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();
  const { id } = await createCollection(admin, farmer);

  await admin.post(`/collections/${id}/void`, { reason: "Wrong can" });

  await assertNotified(farmerClient, "collection_voided", id, "10 L for ₹420.00 no longer counts.");
});

test("tells the farmer of a ledger entry", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();

  await createAdvance(admin, farmer);

  await assertNotified(farmerClient, "ledger_created", farmer.id, "Advance: ₹1,50,000.00 on 5 Jun");
});

test("tells the farmer of a corrected ledger entry", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();
  const { id } = await createAdvance(admin, farmer);

  await admin.patch(`/ledger-entries/${id}`, { amount: "150" });

  await assertNotified(farmerClient, "ledger_updated", farmer.id, "Advance: now ₹150.00 on 5 Jun");
});

test("tells the farmer of a deleted ledger entry", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();
  const { id } = await createAdvance(admin, farmer);

  await admin.delete(`/ledger-entries/${id}`);

  await assertNotified(farmerClient, "ledger_deleted", farmer.id, "Advance: ₹1,50,000.00 on 5 Jun");
});

test("tells the farmer of a receipt", async () => {
  const dairy = await createDairyWithClients();

  const { id } = await createPaidOutReceipt(dairy);

  const expectedBody = "1 Jun – 10 Jun 2026: 10 L, net ₹420.00";
  await assertNotified(dairy.farmerClient, "receipt_issued", id, expectedBody);
});

test("tells the farmer of a payout", async () => {
  const dairy = await createDairyWithClients();

  const { id } = await createPaidOutReceipt(dairy);

  await assertNotified(dairy.farmerClient, "payout_completed", id, "₹420.00 by UPI on 12 Jun");
});

test("tells the farmer of a returned payout", async () => {
  const dairy = await createDairyWithClients();
  const { id } = await createPaidOutReceipt(dairy);

  await dairy.admin.delete(`/receipts/${id}/payout`);

  const expectedBody = "₹420.00 is still due to you. Check your bank details at your center.";
  await assertNotified(dairy.farmerClient, "payout_returned", id, expectedBody);
});

test("tells the farmer of changed bank details, with the number masked", async () => {
  const { admin, farmer, farmerClient } = await createDairyWithClients();

  await admin.patch(`/farmers/${farmer.id}`, { bank_account: "123456789012" });

  const expectedBody = "Account: ••••9012. If you did not ask for this, tell your dairy at once.";
  await assertNotified(farmerClient, "bank_changed", farmer.id, expectedBody);
});

test("tells the operator of new rates", async () => {
  const { admin, operator } = await createDairyWithClients();

  const { id } = await createRateChart(admin, { effective_from: "2026-06-11" });

  await assertNotified(operator, "new_rates", id, "Rates for cow milk change from 11 Jun.");
});

test("tells only the farmers whose milk the new rates price", async () => {
  const { admin, site } = await createDairy(server);
  const farmers = [
    await createFarmer(admin, site),
    await createFarmer(admin, site, { milk_type: "buffalo" }),
    await createFarmer(admin, await createSite(admin)),
  ];

  await createRateChart(admin, { site_id: site.id });

  const inboxes = await Promise.all(
    farmers.map(async (farmer) =>
      readNotifications(await createFarmerClient(admin, farmer), "new_rates"),
    ),
  );
  assert.deepEqual(
    inboxes.map((inbox) => inbox.length),
    [1, 0, 0],
  );
});

test("tells the operator of a finalised cycle", async () => {
  const dairy = await createDairyWithClients();

  const { cycle_id } = await createPaidOutReceipt(dairy);

  const expectedBody = "1 Jun – 10 Jun 2026: ₹420.00. The receipts are ready.";
  await assertNotified(dairy.operator, "cycle_finalised", cycle_id, expectedBody);
});

test("does not tell another site's operator of a finalised cycle", async () => {
  const dairy = await createDairy(server);
  const operator = await createStaffClient(dairy.admin, "operator", [
    await createSite(dairy.admin),
  ]);

  await createPaidOutReceipt(dairy);

  assert.deepEqual(await readNotifications(operator, "cycle_finalised"), []);
});

test("tells the admin of an override request", async () => {
  const dairy = await createDairyWithClients();

  const { id } = await requestSecondEntry(dairy);

  await assertNotified(dairy.admin, "override_requested", id, "5 Jun, morning: Test Farmer");
});

for (const [action, event] of [
  ["approve", "override_approved"],
  ["decline", "override_declined"],
]) {
  test(`tells the operator of the decision to ${action} their request`, async () => {
    const dairy = await createDairyWithClients();
    const { id } = await requestSecondEntry(dairy);

    await dairy.admin.post(`/override-requests/${id}/${action}`, { resolution: "keep_both" });

    await assertNotified(dairy.operator, event, id, "5 Jun, morning: Test Farmer");
  });
}

import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCollection,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  createRateChart,
  createSite,
} from "./support/fixtures.js";
import { pickColumns } from "./support/lists.js";
import {
  buildCells,
  createLedgerEntry,
  issueReceipt,
  moveFarmer,
  setTimeForTest,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

/** Finalises the three 10-day windows of a month, each with a gross of 1,000.00. */
async function issueThreeReceipts({ admin, site, farmer }) {
  await createRateChart(admin, { cells: buildCells("100.00") });
  const receipts = [];
  for (const start of ["2026-06-01", "2026-06-11", "2026-06-21"]) {
    await createCollection(admin, farmer, { date: start });
    receipts.push(await issueReceipt(admin, site, { start }));
  }
  return receipts;
}

test("carries forward the part of an advance that exceeds the gross", async () => {
  const dairy = await createDairy(server);
  await createLedgerEntry(dairy.admin, dairy.farmer, { amount: "1500" });

  const receipts = await issueThreeReceipts(dairy);

  assert.deepEqual(pickColumns(receipts, "deductions", "net", "balance"), [
    ["1000.00", "0.00", "500.00"],
    ["500.00", "500.00", "0.00"],
    ["0.00", "1000.00", "0.00"],
  ]);
});

test("deducts one instalment per cycle, and the remainder last", async () => {
  const dairy = await createDairy(server);
  await createLedgerEntry(dairy.admin, dairy.farmer, {
    amount: "700.01",
    instalment_amount: "300",
  });

  const receipts = await issueThreeReceipts(dairy);

  assert.deepEqual(pickColumns(receipts, "deductions").flat(), ["300.00", "300.00", "100.01"]);
});

test("pays a bonus once", async () => {
  const dairy = await createDairy(server);
  await createLedgerEntry(dairy.admin, dairy.farmer, { kind: "bonus", amount: "50" });

  const receipts = await issueThreeReceipts(dairy);

  assert.deepEqual(pickColumns(receipts, "net").flat(), ["1050.00", "1000.00", "1000.00"]);
});

for (const [name, date, expectedDeductions] of [
  ["deducts feed dated on the last day of 1–15", "2026-06-15", "100.00"],
  ["does not deduct feed dated the 17th from 1–15", "2026-06-17", "0.00"],
]) {
  test(name, async (context) => {
    const { admin, site, farmer } = await createDairy(server);
    setTimeForTest(context, server, "2026-06-18T10:00:00+05:30");
    await createCollection(admin, farmer);
    await createLedgerEntry(admin, farmer, { kind: "feed", amount: "100", date });

    const { deductions } = await issueReceipt(admin, site, { type: "d15" });

    assert.equal(deductions, expectedDeductions);
  });
}

test("recovers the debt with the earliest date first", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer);
  await createLedgerEntry(admin, farmer, { kind: "advance", amount: "400", date: "2026-06-03" });
  await createLedgerEntry(admin, farmer, { kind: "feed", amount: "400", date: "2026-06-02" });

  const { ledger_lines } = await issueReceipt(admin, site);

  assert.deepEqual(pickColumns(ledger_lines, "kind", "amount"), [
    ["feed", "400.00"],
    ["advance", "20.00"],
  ]);
});

test("deducts nothing for another farmer's debt", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createCollection(admin, farmer);
  await createLedgerEntry(admin, await createFarmer(admin, site));

  const { receipts } = await createFinalisedCycle(admin, site);

  assert.deepEqual(pickColumns(receipts, "farmer_code", "net"), [["1", "420.00"]]);
});

test("issues a receipt for a bonus without milk", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createLedgerEntry(admin, farmer, { kind: "bonus", amount: "50" });

  const { litres, gross, net } = await issueReceipt(admin, site);

  assert.deepEqual([litres, gross, net], ["0.000", "0.00", "50.00"]);
});

test("deducts a moved farmer's advance only at their current site", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createLedgerEntry(admin, farmer, { amount: "100" });
  await createCollection(admin, farmer);
  const newSite = await createSite(admin);
  await createCollection(admin, await moveFarmer(admin, farmer, newSite), { date: "2026-06-06" });

  const receipts = await Promise.all([issueReceipt(admin, site), issueReceipt(admin, newSite)]);

  assert.deepEqual(pickColumns(receipts, "deductions").flat(), ["0.00", "100.00"]);
});

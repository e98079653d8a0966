import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  createFinalisedCycle,
  readBody,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

/** Returns a dairy whose farmer has a `receipt` of 420.00 for 10 L on 1–10 June. */
async function createDairyWithReceipt() {
  const dairy = await createDairy(server);
  await createCollection(dairy.admin, dairy.farmer);
  const { receipts } = await createFinalisedCycle(dairy.admin, dairy.site);
  return { ...dairy, receipt: receipts[0] };
}

/** Finalises 11–20 June and returns the pay change as the farmer reads it. */
async function explainNextReceipt({ admin, site, farmer }) {
  const { receipts } = await createFinalisedCycle(admin, site, { start: "2026-06-11" });
  const farmerClient = await createFarmerClient(admin, farmer);
  return readBody(farmerClient.get(`/receipts/${receipts[0].id}/pay-change`));
}

test("a first receipt has nothing to compare with", async () => {
  const { admin, receipt } = await createDairyWithReceipt();

  const payChange = await readBody(admin.get(`/receipts/${receipt.id}/pay-change`));

  assert.deepEqual(payChange, { previous: null, difference: null, parts: [] });
});

test("compares with the previous receipt and shows only the parts that changed", async () => {
  const dairy = await createDairyWithReceipt();
  await createCollection(dairy.admin, dairy.farmer, { date: "2026-06-12", litres: "8" });

  assert.deepEqual(await explainNextReceipt(dairy), {
    previous: { id: dairy.receipt.id, start: "2026-06-01", end: "2026-06-10", net: "420.00" },
    difference: "-84.00",
    parts: [{ cause: "quantity", amount: "-84.00" }],
  });
});

test("splits a difference into all six causes, using the archived previous chart", async () => {
  const dairy = await createDairyWithReceipt();
  const { admin, farmer, chart } = dairy;
  const cells = [chart.cells[0], { ...chart.cells[1], rate: "47.00" }];
  await readBody(admin.patch(`/rate-charts/${chart.id}`, { cells }));
  await createCollection(admin, farmer, { date: "2026-06-12", litres: "12", fat: "4.6" });
  await createCollection(admin, farmer, { date: "2026-06-09", litres: "1" });
  const entry = { farmer_id: farmer.id, date: "2026-06-12" };
  await readBody(admin.post("/ledger-entries", { ...entry, kind: "bonus", amount: "15" }));
  await readBody(admin.post("/ledger-entries", { ...entry, kind: "feed", amount: "100" }));

  const { difference, parts } = await explainNextReceipt(dairy);

  assert.equal(difference, "101.00");
  assert.deepEqual(parts, [
    { cause: "quantity", amount: "84.00" },
    { cause: "quality", amount: "36.00" },
    { cause: "rate_chart", amount: "24.00" },
    { cause: "arrears", amount: "42.00" },
    { cause: "additions", amount: "15.00" },
    { cause: "deductions", amount: "-100.00" },
  ]);
});

test("a farmer cannot read another farmer's pay change", async () => {
  const { admin, site, receipt } = await createDairyWithReceipt();
  const otherFarmer = await createFarmerClient(admin, await createFarmer(admin, site));

  const { status } = await otherFarmer.get(`/receipts/${receipt.id}/pay-change`);

  assert.equal(status, 403);
});

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  createCollection,
  createDairy,
  createFarmer,
  createFarmerClient,
  createFinalisedCycle,
  readBody,
} from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import {
  buildLedgerEntry,
  createDairyWithOperator,
  createLedgerEntry,
  readFieldErrors,
  readRefusal,
} from "./support/paymentFixtures.js";
import { server } from "./support/testServer.js";

describe("recording a ledger entry", () => {
  test("reads 1,500 as digit grouping", async () => {
    const { admin, farmer } = await createDairy(server);

    const { amount } = await createLedgerEntry(admin, farmer, { amount: "1,500" });

    assert.equal(amount, "1500.00");
  });

  for (const [name, values, expectedFields] of [
    ["more than two decimals", { amount: "10.005" }, { amount: "invalid_money" }],
    ["an amount of 0", { amount: "0" }, { amount: "out_of_range" }],
    ["a date after tomorrow", { date: "2099-01-01" }, { date: "future_date" }],
  ]) {
    test(`refuses ${name}`, async () => {
      const { admin, farmer } = await createDairy(server);

      const request = admin.post("/ledger-entries", buildLedgerEntry(farmer, values));

      assert.deepEqual(await readFieldErrors(request), [400, expectedFields]);
    });
  }

  test("stores one entry for simultaneous requests with one id", async () => {
    const { admin, farmer } = await createDairy(server);
    const entry = buildLedgerEntry(farmer, { id: randomUUID() });

    const responses = await Promise.all([
      admin.post("/ledger-entries", entry),
      admin.post("/ledger-entries", entry),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 201]);
  });

  test("refuses the id of another farmer's entry", async () => {
    const { admin, site, farmer } = await createDairy(server);
    const { id } = await createLedgerEntry(admin, await createFarmer(admin, site));

    const request = admin.post("/ledger-entries", buildLedgerEntry(farmer, { id }));

    assert.deepEqual(await readRefusal(request), [409, "id_conflict"]);
  });

  test("refuses a stored id with another amount", async () => {
    const { admin, farmer } = await createDairy(server);
    const { id } = await createLedgerEntry(admin, farmer, { amount: "1500" });

    const request = admin.post("/ledger-entries", buildLedgerEntry(farmer, { id, amount: "150" }));

    assert.deepEqual(await readRefusal(request), [409, "id_conflict"]);
  });

  test("limits an operator to advances and feed", async () => {
    const { operator, farmer } = await createDairyWithOperator(server);

    const responses = await Promise.all(
      ["advance", "feed", "other", "bonus"].map((kind) =>
        operator.post("/ledger-entries", buildLedgerEntry(farmer, { kind })),
      ),
    );

    assert.deepEqual(
      responses.map(({ status }) => status),
      [201, 201, 403, 403],
    );
  });
});

describe("changing a ledger entry", () => {
  async function createPartlyAppliedEntry() {
    const { admin, site, farmer } = await createDairy(server);
    const entry = await createLedgerEntry(admin, farmer, { instalment_amount: "10" });
    await createCollection(admin, farmer);
    await createFinalisedCycle(admin, site);
    return { admin, entry };
  }

  test("stores the changed fields and keeps the others", async () => {
    const { operator, farmer } = await createDairyWithOperator(server);
    const { id } = await createLedgerEntry(operator, farmer, { instalment_amount: "10" });

    await readBody(operator.patch(`/ledger-entries/${id}`, { amount: "250" }));

    const { body } = await operator.get(`/ledger-entries/${id}`);
    assert.deepEqual([body.amount, body.instalment_amount], ["250.00", "10.00"]);
  });

  test("audits nothing for a save without changes", async () => {
    const { admin, farmer } = await createDairy(server);
    const { id } = await createLedgerEntry(admin, farmer, { amount: "100" });

    await readBody(admin.patch(`/ledger-entries/${id}`, { amount: "100" }));

    const events = await readAllItems(admin, "/audit-events", { record_type: "ledger_entry" });
    assert.deepEqual(pickColumns(events, "action"), [["created"]]);
  });

  test("deletes an entry that no receipt applied", async () => {
    const { admin, farmer } = await createDairy(server);
    const { id } = await createLedgerEntry(admin, farmer);

    await readBody(admin.delete(`/ledger-entries/${id}`));

    assert.deepEqual(await readAllItems(admin, "/ledger-entries"), []);
  });

  test("refuses to edit an applied entry", async () => {
    const { admin, entry } = await createPartlyAppliedEntry();

    const request = admin.patch(`/ledger-entries/${entry.id}`, { amount: "250" });

    assert.deepEqual(await readRefusal(request), [409, "ledger_entry_applied"]);
  });

  test("refuses to delete an applied entry", async () => {
    const { admin, entry } = await createPartlyAppliedEntry();

    const request = admin.delete(`/ledger-entries/${entry.id}`);

    assert.deepEqual(await readRefusal(request), [409, "ledger_entry_applied"]);
  });

  test("refuses an operator who did not record it", async () => {
    const { admin, operator, farmer } = await createDairyWithOperator(server);
    const { id } = await createLedgerEntry(admin, farmer);

    const request = operator.delete(`/ledger-entries/${id}`);

    assert.deepEqual(await readRefusal(request), [403, "forbidden"]);
  });

  test("refuses an operator who turns an advance into a bonus", async () => {
    const { operator, farmer } = await createDairyWithOperator(server);
    const { id } = await createLedgerEntry(operator, farmer);

    const request = operator.patch(`/ledger-entries/${id}`, { kind: "bonus" });

    assert.deepEqual(await readRefusal(request), [403, "forbidden"]);
  });
});

test("a farmer lists only their own ledger entries", async () => {
  const { admin, site, farmer } = await createDairy(server);
  await createLedgerEntry(admin, farmer, { amount: "100" });
  await createLedgerEntry(admin, await createFarmer(admin, site), { amount: "200" });

  const entries = await readAllItems(await createFarmerClient(admin, farmer), "/ledger-entries");

  assert.deepEqual(pickColumns(entries, "amount"), [["100.00"]]);
});

describe("the passbook", () => {
  async function readPassbook(client, farmer) {
    const lines = await readAllItems(client, `/farmers/${farmer.id}/passbook`, { limit: 2 });
    return pickColumns(lines, "kind", "receipt_number", "change", "balance");
  }

  test("carries the running balance over its pages, newest first", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createLedgerEntry(admin, farmer, { amount: "1000" });
    await createLedgerEntry(admin, farmer, { kind: "feed", amount: "50", date: "2026-06-12" });
    await createCollection(admin, farmer);
    await createFinalisedCycle(admin, site);

    assert.deepEqual(await readPassbook(admin, farmer), [
      ["feed", null, "50.00", "630.00"],
      ["advance", "RMP-1", "-420.00", "580.00"],
      ["advance", null, "1000.00", "1000.00"],
    ]);
  });

  test("shows a bonus as owed to the farmer until a receipt pays it", async () => {
    const { admin, site, farmer } = await createDairy(server);
    await createLedgerEntry(admin, farmer, { kind: "bonus", amount: "30" });
    await createFinalisedCycle(admin, site);

    assert.deepEqual(await readPassbook(admin, farmer), [
      ["bonus", "RMP-1", "30.00", "0.00"],
      ["bonus", null, "-30.00", "-30.00"],
    ]);
  });
});

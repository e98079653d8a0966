import assert from "node:assert/strict";
import { describe, test } from "node:test";
import Papa from "papaparse";
import { createCollection, createFinalisedCycle, readBody } from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { createLedgerEntry, readRefusal, SECOND_WINDOW } from "./support/paymentFixtures.js";
import {
  createPayoutBatch,
  createPendingPayouts,
  PAYOUT_DATE,
  postCashPayout,
  postPayoutBatch,
  readPayout,
} from "./support/payoutFixtures.js";
import { server } from "./support/testServer.js";

async function readBankFile(admin, batch) {
  const { text } = await admin.get(`/payout-batches/${batch.id}/file`).expect(200);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Creates a batch for `cycles` and returns the receipt numbers in its file. */
async function exportReceiptNumbers(admin, cycles) {
  const rows = await readBankFile(admin, await createPayoutBatch(admin, cycles));
  return rows.map(({ receipt_number }) => receipt_number);
}

function postCompletion(admin, batch) {
  return admin.post(`/payout-batches/${batch.id}/complete`, {
    date: PAYOUT_DATE,
    reference: "UTR1",
  });
}

function postCancellation(admin, batch) {
  return admin.post(`/payout-batches/${batch.id}/cancel`);
}

async function createOpenBatch(bankFarmerValues) {
  const payouts = await createPendingPayouts(server, bankFarmerValues);
  return { ...payouts, batch: await createPayoutBatch(payouts.admin, [payouts.cycle]) };
}

describe("a bank file", () => {
  test("has one row per farmer with bank details, with the account unchanged", async () => {
    const { admin, batch } = await createOpenBatch();

    assert.deepEqual(await readBankFile(admin, batch), [
      {
        bank_holder: "Test Holder",
        bank_account: "000123456789012345",
        bank_branch_code: "TEST0000001",
        net: "420.00",
        receipt_number: "RMP-2",
      },
    ]);
  });

  for (const [name, expectedHolder] of [
    ["<b>=1+1", "<b>=1+1"],
    ["=1+1", "'=1+1"],
  ]) {
    test(`holds no formula for a farmer named ${name}`, async () => {
      const { admin, batch } = await createOpenBatch({ name, bank_holder: null });

      const [{ bank_holder }] = await readBankFile(admin, batch);

      assert.equal(bank_holder, expectedHolder);
    });
  }

  test("for cycles A and B holds only B after a file for A", async () => {
    const { admin, site, bankFarmer, cycle: cycleA } = await createOpenBatch();
    await createCollection(admin, bankFarmer, { date: "2026-06-11" });
    const { cycle: cycleB } = await createFinalisedCycle(admin, site, SECOND_WINDOW);

    assert.deepEqual(await exportReceiptNumbers(admin, [cycleA, cycleB]), ["RMP-3"]);
  });

  test("is identical when it is downloaded again after a change of bank details", async () => {
    const { admin, bankFarmer, batch } = await createOpenBatch();
    const firstFile = await readBankFile(admin, batch);

    await readBody(admin.patch(`/farmers/${bankFarmer.id}`, { bank_account: "444455556666" }));

    assert.deepEqual(await readBankFile(admin, batch), firstFile);
  });

  test("omits a completed payout", async () => {
    const { admin, cycle, bankReceipt } = await createPendingPayouts(server);
    await readBody(postCashPayout(admin, [bankReceipt]));

    assert.deepEqual(await readRefusal(postPayoutBatch(admin, [cycle])), [409, "nothing_to_pay"]);
  });

  test("omits a net of 0", async () => {
    const { admin, site, bankFarmer } = await createPendingPayouts(server);
    await createCollection(admin, bankFarmer, { date: "2026-06-11" });
    await createLedgerEntry(admin, bankFarmer, { amount: "420" });
    const { cycle } = await createFinalisedCycle(admin, site, SECOND_WINDOW);

    assert.deepEqual(await readRefusal(postPayoutBatch(admin, [cycle])), [409, "nothing_to_pay"]);
  });

  test("is audited", async () => {
    const { admin, batch } = await createOpenBatch();

    await readBankFile(admin, batch);

    const events = await readAllItems(admin, "/audit-events", { record_type: "payout" });
    assert.deepEqual(pickColumns(events, "action").flat(), ["downloaded", "created"]);
  });

  test("cannot be downloaded after its batch is completed", async () => {
    const { admin, batch } = await createOpenBatch();
    await readBody(postCompletion(admin, batch));

    const request = admin.get(`/payout-batches/${batch.id}/file`);

    assert.deepEqual(await readRefusal(request), [409, "batch_closed"]);
  });
});

describe("a payout batch", () => {
  test("is created once by two simultaneous requests", async () => {
    const { admin, cycle } = await createPendingPayouts(server);

    const responses = await Promise.all([
      postPayoutBatch(admin, [cycle]),
      postPayoutBatch(admin, [cycle]),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  test("is returned again for a replayed id", async () => {
    const { admin, cycle, batch } = await createOpenBatch();

    assert.deepEqual(await createPayoutBatch(admin, [cycle], { id: batch.id }), batch);
  });

  test("records its receipts' payouts when it is completed", async () => {
    const { admin, batch, bankReceipt } = await createOpenBatch();

    await readBody(postCompletion(admin, batch));

    assert.deepEqual(await readPayout(admin, bankReceipt), [
      "completed",
      "bank",
      "2026-06-12",
      "UTR1",
    ]);
  });

  test("changes nothing when it is completed twice", async () => {
    const { admin, batch } = await createOpenBatch();
    const completedBatch = await readBody(postCompletion(admin, batch));

    assert.deepEqual(await readBody(postCompletion(admin, batch)), completedBatch);
  });

  test("releases its receipts when it is cancelled", async () => {
    const { admin, cycle, batch } = await createOpenBatch();

    await readBody(postCancellation(admin, batch));

    assert.deepEqual(await exportReceiptNumbers(admin, [cycle]), ["RMP-2"]);
  });

  test("cannot be cancelled after it is completed", async () => {
    const { admin, batch } = await createOpenBatch();
    await readBody(postCompletion(admin, batch));

    assert.deepEqual(await readRefusal(postCancellation(admin, batch)), [409, "batch_closed"]);
  });

  test("cannot be completed after it is cancelled", async () => {
    const { admin, batch } = await createOpenBatch();
    await readBody(postCancellation(admin, batch));

    assert.deepEqual(await readRefusal(postCompletion(admin, batch)), [409, "batch_closed"]);
  });

  test("is listed with its totals, newest first", async () => {
    const { admin, cycle, batch } = await createOpenBatch();
    await readBody(postCancellation(admin, batch));
    await createPayoutBatch(admin, [cycle]);

    const batches = await readAllItems(admin, "/payout-batches", { limit: 1 });

    assert.deepEqual(pickColumns(batches, "number", "status", "receipt_count", "net"), [
      [2, "open", 1, "420.00"],
      [1, "cancelled", 1, "420.00"],
    ]);
  });
});

describe("a returned transfer", () => {
  function returnTransfer(admin, receipt) {
    return readBody(admin.delete(`/receipts/${receipt.id}/payout`));
  }

  test("is pending again", async () => {
    const { admin, batch, bankReceipt } = await createOpenBatch();
    await readBody(postCompletion(admin, batch));

    await returnTransfer(admin, bankReceipt);

    assert.deepEqual(await readPayout(admin, bankReceipt), ["pending", null, null, null]);
  });

  test("stays pending when its batch is completed afterwards", async () => {
    const { admin, batch, bankReceipt } = await createOpenBatch();
    await returnTransfer(admin, bankReceipt);

    await readBody(postCompletion(admin, batch));

    assert.deepEqual(await readPayout(admin, bankReceipt), ["pending", null, null, null]);
  });

  test("goes into the next file with the corrected account", async () => {
    const { admin, bankFarmer, cycle, batch, bankReceipt } = await createOpenBatch();
    await readBody(postCompletion(admin, batch));
    await returnTransfer(admin, bankReceipt);
    await readBody(admin.patch(`/farmers/${bankFarmer.id}`, { bank_account: "444455556666" }));

    const rows = await readBankFile(admin, await createPayoutBatch(admin, [cycle]));

    assert.deepEqual(pickColumns(rows, "bank_account", "net"), [["444455556666", "420.00"]]);
  });
});

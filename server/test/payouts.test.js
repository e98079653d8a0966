import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readBody } from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { readFieldErrors, readRefusal } from "./support/paymentFixtures.js";
import {
  createPayoutBatch,
  createPendingPayouts,
  postCashPayout,
  postPayoutBatch,
  readPayout,
} from "./support/payoutFixtures.js";
import { server } from "./support/testServer.js";

async function readCashSheet(admin, cycle) {
  const { items } = await readBody(admin.post("/payouts/cash-sheet", { cycle_ids: [cycle.id] }));
  return pickColumns(items, "number", "net");
}

test("the cash sheet lists the farmers without bank details", async () => {
  const { admin, cycle } = await createPendingPayouts(server);

  assert.deepEqual(await readCashSheet(admin, cycle), [["RMP-1", "210.00"]]);
});

test("the cash sheet omits a completed payout", async () => {
  const { admin, cycle, cashReceipt } = await createPendingPayouts(server);

  await readBody(postCashPayout(admin, [cashReceipt]));

  assert.deepEqual(await readCashSheet(admin, cycle), []);
});

test("the preview counts each receipt in one group", async () => {
  const { admin, cycle } = await createPendingPayouts(server);
  await createPayoutBatch(admin, [cycle]);

  const { body } = await admin.post("/payouts/preview", { cycle_ids: [cycle.id] });

  assert.deepEqual(body, {
    bank: { count: 0, net: "0.00" },
    cash: { count: 1, net: "210.00" },
    in_batch: { count: 1, net: "420.00" },
    completed: { count: 0, net: "0.00" },
  });
});

describe("a manual payout", () => {
  test("records its method, date and reference", async () => {
    const { admin, cashReceipt } = await createPendingPayouts(server);

    await readBody(postCashPayout(admin, [cashReceipt], { method: "upi", reference: "UPI1" }));

    assert.deepEqual(await readPayout(admin, cashReceipt), [
      "completed",
      "upi",
      "2026-06-12",
      "UPI1",
    ]);
  });

  test("is refused for a completed payout", async () => {
    const { admin, cashReceipt } = await createPendingPayouts(server);
    await readBody(postCashPayout(admin, [cashReceipt]));

    const request = postCashPayout(admin, [cashReceipt]);

    assert.deepEqual(await readRefusal(request), [409, "payout_not_pending"]);
  });

  test("is refused as a whole if one receipt is in a bank file", async () => {
    const { admin, cycle, cashReceipt, bankReceipt } = await createPendingPayouts(server);
    await createPayoutBatch(admin, [cycle]);

    const refusal = await readRefusal(postCashPayout(admin, [cashReceipt, bankReceipt]));

    assert.deepEqual(refusal, [409, "payout_not_pending"]);
    assert.deepEqual(await readPayout(admin, cashReceipt), ["pending", null, null, null]);
  });

  test("and a simultaneous bank file cannot both pay a receipt", async () => {
    const { admin, cycle, bankReceipt } = await createPendingPayouts(server);

    const responses = await Promise.all([
      postCashPayout(admin, [bankReceipt]),
      postPayoutBatch(admin, [cycle]),
    ]);

    assert.deepEqual(
      responses.filter(({ ok }) => !ok).map(({ status }) => status),
      [409],
    );
  });

  test("refuses a date after tomorrow", async () => {
    const { admin, cashReceipt } = await createPendingPayouts(server);

    const request = postCashPayout(admin, [cashReceipt], { date: "2099-01-01" });

    assert.deepEqual(await readFieldErrors(request), [400, { date: "future_date" }]);
  });
});

describe("a cycle's payout status", () => {
  async function readPaidOut(admin, payout_status) {
    return pickColumns(await readAllItems(admin, "/cycles", { payout_status }), "paid_out").flat();
  }

  test("is completed once every receipt is paid out", async () => {
    const { admin, cashReceipt, bankReceipt } = await createPendingPayouts(server);

    await readBody(postCashPayout(admin, [cashReceipt, bankReceipt]));

    assert.deepEqual(await readPaidOut(admin, "completed"), ["630.00"]);
  });

  test("is pending again after a payout is returned", async () => {
    const { admin, cashReceipt, bankReceipt } = await createPendingPayouts(server);
    await readBody(postCashPayout(admin, [cashReceipt, bankReceipt]));

    await readBody(admin.delete(`/receipts/${bankReceipt.id}/payout`));

    assert.deepEqual(await readPaidOut(admin, "pending"), ["210.00"]);
  });
});

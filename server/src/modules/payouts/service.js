// Every change of a payout holds the organisation lock, so a receipt cannot be paid by two routes.
import { indexById, listDistinct } from "@doodhbahi/domain/records";
import { getLatestDate } from "../../clock.js";
import { runWithLockedOrganisation } from "../../db/locks.js";
import { ApiError, requireRecord } from "../../http/errors.js";
import { assertDateNotAfter } from "../../http/validation.js";
import { insertAuditEvents } from "../audit/queries.js";
import { insertNotifications } from "../notifications/queries.js";
import { selectReceipt } from "../receipts/queries.js";
import { refreshBatchTotals } from "./batchQueries.js";
import * as queries from "./queries.js";

export async function assertCyclesExist(db, scope, cycleIds) {
  const cyclesById = indexById(await queries.selectExistingCycles(db, scope, cycleIds));
  for (const cycleId of cycleIds) requireRecord(cyclesById.get(cycleId), "cycle", cycleId);
}

/** Returns `{ count, net }` for each of bank, cash, in_batch and completed. */
export async function previewPayouts({ pool }, scope, cycleIds) {
  await assertCyclesExist(pool, scope, cycleIds);
  const groups = await queries.selectPayoutGroups(pool, scope, cycleIds);
  return Object.fromEntries(groups.map(({ name, ...totals }) => [name, totals]));
}

export async function getCashSheet({ pool }, scope, cycleIds) {
  await assertCyclesExist(pool, scope, cycleIds);
  return queries.selectCashReceipts(pool, scope, cycleIds);
}

/** Marks `receiptIds` as paid out and notifies their farmers. */
export async function recordPayouts(client, scope, receiptIds, payout) {
  const receipts = await queries.markReceiptsPaidOut(client, scope, receiptIds, payout);
  await queries.refreshPaidOutTotals(client, scope, listDistinct(receipts, "cycle_id"));
  await insertNotifications(
    client,
    scope,
    receipts.map(({ id, user_id, net }) => ({
      user_id,
      event: "payout_completed",
      record_id: id,
      params: { amount: net, method: payout.method, date: payout.date },
    })),
  );
}

export function completePayouts({ pool, clock }, scope, { receipt_ids, ...payout }) {
  assertDateNotAfter(payout.date, getLatestDate(clock, scope.timeZone));
  return runWithLockedOrganisation(pool, scope, async (client) => {
    const receipts = await queries.selectPayoutStates(client, scope, receipt_ids);
    const receiptsById = indexById(receipts);
    for (const receiptId of receipt_ids) {
      const receipt = requireRecord(receiptsById.get(receiptId), "receipt", receiptId);
      if (!receipt.is_payable) {
        throw new ApiError(
          409,
          "payout_not_pending",
          `receipt ${receipt.number} is paid out, in a bank file, or has a net of 0`,
        );
      }
    }
    await recordPayouts(client, scope, receipt_ids, payout);
    await insertAuditEvents(
      client,
      scope,
      receipts.map(({ id, number, net }) => ({
        record_type: "payout",
        record_id: id,
        record_name: number,
        action: "completed",
        new_values: { net, ...payout },
      })),
    );
  });
}

/** Returns a payout to pending, after the bank returned the transfer or it was recorded wrongly. */
export function returnPayout({ pool }, scope, receiptId) {
  return runWithLockedOrganisation(pool, scope, async (client) => {
    const receipt = requireRecord(
      await selectReceipt(client, scope, receiptId),
      "receipt",
      receiptId,
    );
    const isCompleted = receipt.payout_status === "completed";
    if (!isCompleted && !receipt.payout_batch_id) return;

    await queries.markReceiptPending(client, scope, receiptId);
    await queries.refreshPaidOutTotals(client, scope, [receipt.cycle_id]);
    if (receipt.payout_batch_id) await refreshBatchTotals(client, scope, receipt.payout_batch_id);
    await insertAuditEvents(client, scope, [
      {
        record_type: "payout",
        record_id: receiptId,
        record_name: receipt.number,
        action: "returned",
        new_values: { net: receipt.net },
      },
    ]);
    if (isCompleted) {
      await insertNotifications(client, scope, [
        {
          user_id: receipt.user_id,
          event: "payout_returned",
          record_id: receiptId,
          params: { amount: receipt.net },
        },
      ]);
    }
  });
}

import { randomUUID } from "node:crypto";
import { getLatestDate } from "../../clock.js";
import { runWithLockedOrganisation } from "../../db/locks.js";
import { ApiError, requireRecord } from "../../http/errors.js";
import { assertDateNotAfter } from "../../http/validation.js";
import { insertAuditEvents } from "../audit/queries.js";
import { decryptBankAccount } from "../encryption/bankAccountCipher.js";
import * as queries from "./batchQueries.js";
import { assertCyclesExist, recordPayouts } from "./service.js";

export async function getPayoutBatch(db, scope, batchId) {
  return requireRecord(
    await queries.selectPayoutBatch(db, scope, batchId),
    "payout batch",
    batchId,
  );
}

function assertBatchOpen(batch) {
  if (batch.status !== "open")
    throw new ApiError(409, "batch_closed", `payout batch ${batch.number} is ${batch.status}`);
}

function auditBatch(db, scope, { id, number, net }, action) {
  return insertAuditEvents(db, scope, [
    {
      record_type: "payout",
      record_id: id,
      record_name: `#${number}`,
      action,
      new_values: { net },
    },
  ]);
}

/** Puts the pending receipts of `cycle_ids` that have bank details in a new batch. */
export function createPayoutBatch({ pool }, scope, { id = randomUUID(), cycle_ids }) {
  return runWithLockedOrganisation(pool, scope, async (client) => {
    await assertCyclesExist(client, scope, cycle_ids);
    const replayedBatch = await queries.selectPayoutBatch(client, scope, id);
    if (replayedBatch) return replayedBatch;

    await queries.insertPayoutBatch(client, scope, id);
    if ((await queries.insertTransfers(client, scope, id, cycle_ids)) === 0) {
      throw new ApiError(
        409,
        "nothing_to_pay",
        "cycle_ids hold no pending receipt with bank details",
      );
    }
    const batch = await queries.refreshBatchTotals(client, scope, id);
    await auditBatch(client, scope, batch, "created");
    return batch;
  });
}

/** Returns the file for sendCsv. A closed batch has none: uploading it again would pay twice. */
export async function prepareBankFile({ pool, config }, scope, batchId) {
  const batch = await getPayoutBatch(pool, scope, batchId);
  assertBatchOpen(batch);
  await auditBatch(pool, scope, batch, "downloaded");
  return {
    fileName: `bank-file-${batch.number}.csv`,
    query: queries.buildTransfersQuery(scope, batchId),
    columns: ["bank_holder", "bank_account", "bank_branch_code", "net", "receipt_number"],
    mapRow: (row) => ({
      ...row,
      bank_account: decryptBankAccount(config.encryptionKeys, row.farmer_id, row.bank_account_enc),
    }),
  };
}

/** Runs `applyEffects(client)` and stores `closure`. Repeating a closure changes nothing. */
function closeBatch(pool, scope, batchId, closure, applyEffects) {
  return runWithLockedOrganisation(pool, scope, async (client) => {
    const batch = await getPayoutBatch(client, scope, batchId);
    if (batch.status === closure.status) return batch;
    assertBatchOpen(batch);
    await applyEffects(client);
    await auditBatch(client, scope, batch, closure.status);
    return queries.updateBatchStatus(client, scope, batchId, closure);
  });
}

export function completePayoutBatch({ pool, clock }, scope, batchId, completion) {
  assertDateNotAfter(completion.date, getLatestDate(clock, scope.timeZone));
  return closeBatch(
    pool,
    scope,
    batchId,
    { ...completion, status: "completed" },
    async (client) => {
      const receiptIds = await queries.selectTransferReceiptIds(client, scope, batchId);
      await recordPayouts(client, scope, receiptIds, { ...completion, method: "bank" });
    },
  );
}

export function cancelPayoutBatch({ pool }, scope, batchId) {
  return closeBatch(pool, scope, batchId, { status: "cancelled" }, (client) =>
    queries.deleteTransfers(client, scope, batchId),
  );
}

import { FROM_RECEIPTS_WITH_FARMERS, IS_PAYABLE } from "./queries.js";

const FROM_BATCH_TRANSFERS = `
  FROM payout_transfers t JOIN receipts r ON r.org_id = t.org_id AND r.id = t.receipt_id
  WHERE t.org_id = $1 AND t.batch_id = $2`;

export async function insertPayoutBatch(client, scope, batchId) {
  await client.query(
    `INSERT INTO payout_batches (org_id, id, number)
     SELECT $1, $2, coalesce(max(number), 0) + 1 FROM payout_batches WHERE org_id = $1`,
    [scope.orgId, batchId],
  );
}

/** Returns the count of transfers. */
export async function insertTransfers(client, scope, batchId, cycleIds) {
  const { rowCount } = await client.query(
    `INSERT INTO payout_transfers
       (org_id, batch_id, receipt_id, farmer_id, bank_holder, bank_account_enc, bank_branch_code)
     SELECT $1, $2, r.id, f.id, coalesce(f.bank_holder, f.name), f.bank_account_enc,
            f.bank_branch_code
     ${FROM_RECEIPTS_WITH_FARMERS}
     WHERE r.org_id = $1 AND r.cycle_id = ANY($3) AND ${IS_PAYABLE}
       AND f.bank_account_enc IS NOT NULL`,
    [scope.orgId, batchId, cycleIds],
  );
  return rowCount;
}

export async function refreshBatchTotals(client, scope, batchId) {
  const { rows } = await client.query(
    `UPDATE payout_batches
     SET (receipt_count, net) = (SELECT count(*), coalesce(sum(r.net), 0) ${FROM_BATCH_TRANSFERS})
     WHERE org_id = $1 AND id = $2 RETURNING *`,
    [scope.orgId, batchId],
  );
  return rows[0];
}

export async function updateBatchStatus(client, scope, batchId, { status, date, reference }) {
  const { rows } = await client.query(
    `UPDATE payout_batches SET status = $3, date = $4, reference = $5
     WHERE org_id = $1 AND id = $2 RETURNING *`,
    [scope.orgId, batchId, status, date, reference],
  );
  return rows[0];
}

export async function deleteTransfers(client, scope, batchId) {
  await client.query("DELETE FROM payout_transfers WHERE org_id = $1 AND batch_id = $2", [
    scope.orgId,
    batchId,
  ]);
}

export async function selectPayoutBatch(db, scope, batchId) {
  const { rows } = await db.query("SELECT * FROM payout_batches WHERE org_id = $1 AND id = $2", [
    scope.orgId,
    batchId,
  ]);
  return rows[0];
}

export async function selectPayoutBatches(db, scope, { limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT * FROM payout_batches WHERE org_id = $1 AND ($2::int IS NULL OR number < $2)
     ORDER BY number DESC LIMIT $3`,
    [scope.orgId, cursor[0], limit + 1],
  );
  return rows;
}

export async function selectTransferReceiptIds(db, scope, batchId) {
  const { rows } = await db.query(
    "SELECT receipt_id FROM payout_transfers WHERE org_id = $1 AND batch_id = $2",
    [scope.orgId, batchId],
  );
  return rows.map(({ receipt_id }) => receipt_id);
}

export function buildTransfersQuery(scope, batchId) {
  return {
    text: `SELECT t.farmer_id, t.bank_holder, t.bank_account_enc, t.bank_branch_code, r.net,
                  r.number AS receipt_number
           ${FROM_BATCH_TRANSFERS} ORDER BY r.site_name, r.site_id, r.sequence_number`,
    values: [scope.orgId, batchId],
  };
}

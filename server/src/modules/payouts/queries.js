export const FROM_RECEIPTS_WITH_FARMERS = `
  FROM receipts r
  JOIN farmers f ON f.org_id = r.org_id AND f.id = r.farmer_id
  LEFT JOIN payout_transfers t ON t.org_id = r.org_id AND t.receipt_id = r.id`;

export const IS_PAYABLE = "r.payout_status = 'pending' AND r.net > 0 AND t.receipt_id IS NULL";

export async function selectExistingCycles(db, scope, cycleIds) {
  const { rows } = await db.query("SELECT id FROM cycles WHERE org_id = $1 AND id = ANY($2)", [
    scope.orgId,
    cycleIds,
  ]);
  return rows;
}

export async function selectPayoutGroups(db, scope, cycleIds) {
  const { rows } = await db.query(
    `SELECT name, count(net)::int AS count, coalesce(sum(net), 0.00) AS net
     FROM unnest(ARRAY['bank', 'cash', 'in_batch', 'completed']) AS name
     LEFT JOIN (
       SELECT r.net, CASE WHEN r.payout_status = 'completed' THEN 'completed'
                          WHEN t.receipt_id IS NOT NULL THEN 'in_batch'
                          WHEN f.bank_account_enc IS NULL THEN 'cash' ELSE 'bank' END AS name
       ${FROM_RECEIPTS_WITH_FARMERS}
       WHERE r.org_id = $1 AND r.cycle_id = ANY($2) AND r.net > 0
     ) payouts USING (name)
     GROUP BY name`,
    [scope.orgId, cycleIds],
  );
  return rows;
}

export async function selectCashReceipts(db, scope, cycleIds) {
  const { rows } = await db.query(
    `SELECT r.id, r.number, r.site_id, r.site_name, r.farmer_code, r.farmer_name, r.net
     ${FROM_RECEIPTS_WITH_FARMERS}
     WHERE r.org_id = $1 AND r.cycle_id = ANY($2) AND ${IS_PAYABLE} AND f.bank_account_enc IS NULL
     ORDER BY r.site_name, r.site_id, r.sequence_number`,
    [scope.orgId, cycleIds],
  );
  return rows;
}

export async function selectPayoutStates(db, scope, receiptIds) {
  const { rows } = await db.query(
    `SELECT r.id, r.number, r.net, ${IS_PAYABLE} AS is_payable
     ${FROM_RECEIPTS_WITH_FARMERS} WHERE r.org_id = $1 AND r.id = ANY($2)`,
    [scope.orgId, receiptIds],
  );
  return rows;
}

export async function markReceiptsPaidOut(client, scope, receiptIds, { method, date, reference }) {
  const { rows } = await client.query(
    `UPDATE receipts r
     SET payout_status = 'completed', payout_method = $3, payout_date = $4, payout_reference = $5
     FROM farmers f
     WHERE r.org_id = $1 AND r.id = ANY($2) AND f.org_id = $1 AND f.id = r.farmer_id
     RETURNING r.id, r.cycle_id, r.net, f.user_id`,
    [scope.orgId, receiptIds, method, date, reference],
  );
  return rows;
}

export async function markReceiptPending(client, scope, receiptId) {
  await client.query(
    `WITH transfer AS (DELETE FROM payout_transfers WHERE org_id = $1 AND receipt_id = $2)
     UPDATE receipts
     SET payout_status = 'pending', payout_method = NULL, payout_date = NULL, payout_reference = NULL
     WHERE org_id = $1 AND id = $2`,
    [scope.orgId, receiptId],
  );
}

export async function refreshPaidOutTotals(client, scope, cycleIds) {
  await client.query(
    `UPDATE cycles c
     SET paid_out = (SELECT coalesce(sum(r.net), 0) FROM receipts r
                     WHERE r.org_id = $1 AND r.cycle_id = c.id AND r.payout_status = 'completed')
     WHERE c.org_id = $1 AND c.id = ANY($2)`,
    [scope.orgId, cycleIds],
  );
}

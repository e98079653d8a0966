import { getFarmerCodeKey } from "@doodhbahi/domain/farmerCodes";
import { listDistinct } from "@doodhbahi/domain/records";

const FROM_RECEIPTS = `
  FROM receipts r
  JOIN cycles c ON c.org_id = r.org_id AND c.id = r.cycle_id
  LEFT JOIN farmers f ON f.org_id = r.org_id AND f.id = r.farmer_id
  LEFT JOIN users u ON u.org_id = f.org_id AND u.id = f.user_id
  LEFT JOIN payout_transfers t ON t.org_id = r.org_id AND t.receipt_id = r.id`;

const SELECT_RECEIPTS = `
  SELECT r.id, r.cycle_id, r.site_id, r.farmer_id, r.sequence_number, r.number, r.organisation_name,
         r.site_name, r.farmer_code, r.farmer_name, r.bank_account_masked AS bank_account, r.litres,
         r.gross, r.arrears, r.additions, r.deductions, r.net, r.balance, r.ledger_lines,
         r.payout_status, r.payout_method, r.payout_date, r.payout_reference,
         t.batch_id AS payout_batch_id, c.start, c."end", f.user_id, u.language
  ${FROM_RECEIPTS}`;

// from and to select the cycles whose window overlaps that range.
const FILTER_CONDITION = `
  r.org_id = $1 AND ($2::uuid[] IS NULL OR c.site_id = ANY($2))
  AND ($3::uuid IS NULL OR r.farmer_id = $3) AND ($4::uuid IS NULL OR r.cycle_id = $4)
  AND ($5::uuid IS NULL OR t.batch_id = $5)
  AND ($6::date IS NULL OR c."end" >= $6) AND ($7::date IS NULL OR c.start <= $7)
  AND ($8::text IS NULL OR strpos(lower(r.farmer_name), lower($8)) > 0
       OR lower(r.number) = lower($8)
       OR r.farmer_id IN (SELECT id FROM farmers WHERE org_id = $1 AND code_key = $9))`;

function listFilterValues(
  scope,
  { siteIds, farmer_id, cycle_id, payout_batch_id, from, to, search },
) {
  return [
    scope.orgId,
    siteIds,
    farmer_id,
    cycle_id,
    payout_batch_id,
    from,
    to,
    search,
    search && getFarmerCodeKey(search),
  ];
}

/** Numbers `items` in order after the site's last receipt. The site lock prevents gaps. */
export async function insertReceipts(client, scope, cycle, items) {
  const rows = items.map((item, index) => ({
    ...item,
    sequence_number: index + 1,
    bank_account_masked: item.bank_account,
  }));
  await client.query(
    `INSERT INTO receipts (org_id, cycle_id, site_id, sequence_number, number, organisation_name,
       site_name, farmer_id, farmer_code, farmer_name, bank_account_masked, litres, gross, arrears,
       additions, deductions, net, balance, ledger_lines)
     SELECT $1, $2, $3, last_number + sequence_number,
       s.code || '-' || last_number + sequence_number, o.name,
       s.name, farmer_id, farmer_code, farmer_name, bank_account_masked, litres, gross, arrears,
       additions, deductions, net, balance, ledger_lines
     FROM json_populate_recordset(NULL::receipts, $4),
          (SELECT coalesce(max(sequence_number), 0) AS last_number
           FROM receipts WHERE org_id = $1 AND site_id = $3) issued,
          sites s JOIN organisations o ON o.id = s.org_id
     WHERE s.org_id = $1 AND s.id = $3`,
    [scope.orgId, cycle.id, cycle.site_id, JSON.stringify(rows)],
  );
}

export async function selectReceipt(db, scope, receiptId) {
  const { rows } = await db.query(`${SELECT_RECEIPTS} WHERE r.org_id = $1 AND r.id = $2`, [
    scope.orgId,
    receiptId,
  ]);
  return rows[0];
}

/** Returns the farmer's receipt of the latest window before that of `receipt`. */
export async function selectPreviousReceipt(db, scope, receipt) {
  const { rows } = await db.query(
    `${SELECT_RECEIPTS} WHERE r.org_id = $1 AND r.farmer_id = $2 AND c.start < $3
       AND ($4::uuid[] IS NULL OR r.site_id = ANY($4))
     ORDER BY c.start DESC LIMIT 1`,
    [scope.orgId, receipt.farmer_id, receipt.start, scope.farmerId ? null : scope.siteIds],
  );
  return rows[0];
}

export async function selectCycleReceipts(db, scope, cycleId) {
  const { rows } = await db.query(
    `${SELECT_RECEIPTS} WHERE r.org_id = $1 AND r.cycle_id = $2 ORDER BY r.sequence_number`,
    [scope.orgId, cycleId],
  );
  return rows;
}

/** Orders by newest cycle, and within a cycle by receipt number. */
export async function selectReceipts(db, scope, { limit, cursor = [], ...filters }) {
  const { rows } = await db.query(
    `${SELECT_RECEIPTS}
     WHERE ${FILTER_CONDITION}
       AND ($10::date IS NULL
            OR (c.start, c.id) <= ($10, $11::uuid) AND (c.id <> $11 OR r.sequence_number > $12))
     ORDER BY c.start DESC, c.id DESC, r.sequence_number LIMIT $13`,
    [...listFilterValues(scope, filters), cursor[0], cursor[1], cursor[2], limit + 1],
  );
  return rows;
}

export async function selectReceiptTotals(db, scope, filters) {
  const { rows } = await db.query(
    `SELECT count(*)::int AS count, coalesce(sum(r.litres), 0.000) AS litres,
            coalesce(sum(r.net), 0.00) AS amount
     ${FROM_RECEIPTS} WHERE ${FILTER_CONDITION}`,
    listFilterValues(scope, filters),
  );
  return rows[0];
}

export async function selectReceiptCollections(db, scope, receipts) {
  const { rows } = await db.query(
    `SELECT * FROM collections
     WHERE org_id = $1 AND farmer_id = ANY($2) AND cycle_id = ANY($3)
     ORDER BY date, shift = 'evening', created_at`,
    [scope.orgId, listDistinct(receipts, "farmer_id"), listDistinct(receipts, "cycle_id")],
  );
  return rows;
}

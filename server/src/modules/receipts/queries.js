const SELECT_RECEIPTS = `
  SELECT r.id, r.cycle_id, r.site_id, r.farmer_id, r.number, r.site_name, r.farmer_code,
         r.farmer_name, r.bank_account_masked AS bank_account, r.litres, r.gross, r.arrears,
         r.additions, r.deductions, r.net, c.start, c."end"
  FROM receipts r JOIN cycles c ON c.org_id = r.org_id AND c.id = r.cycle_id`;

/** Numbers `items` in order after the site's last receipt. The site lock prevents gaps. */
export async function insertReceipts(client, scope, cycle, items) {
  await client.query(
    `INSERT INTO receipts (org_id, cycle_id, site_id, sequence_number, number, site_name,
       farmer_id, farmer_code, farmer_name, bank_account_masked, litres, gross, arrears, net)
     SELECT $1, $2, $3, last_number + ordinality, s.code || '-' || last_number + ordinality, s.name,
       farmer_id, farmer_code, farmer_name, bank_account, litres, gross, arrears, net
     FROM ROWS FROM (
            json_to_recordset($4) AS (farmer_id uuid, farmer_code text, farmer_name text,
              bank_account text, litres numeric, gross numeric, arrears numeric, net numeric)
          ) WITH ORDINALITY AS item,
          (SELECT coalesce(max(sequence_number), 0) AS last_number
           FROM receipts WHERE org_id = $1 AND site_id = $3) issued,
          sites s
     WHERE s.org_id = $1 AND s.id = $3`,
    [scope.orgId, cycle.id, cycle.site_id, JSON.stringify(items)],
  );
}

export async function selectReceipt(db, scope, receiptId) {
  const { rows } = await db.query(`${SELECT_RECEIPTS} WHERE r.org_id = $1 AND r.id = $2`, [
    scope.orgId,
    receiptId,
  ]);
  return rows[0];
}

export async function selectCycleReceipts(db, scope, cycleId) {
  const { rows } = await db.query(
    `${SELECT_RECEIPTS} WHERE r.org_id = $1 AND r.cycle_id = $2 ORDER BY r.sequence_number`,
    [scope.orgId, cycleId],
  );
  return rows;
}

export async function selectReceipts(db, scope, { cycle_id, farmer_id, limit, cursor = [] }) {
  const { rows } = await db.query(
    `${SELECT_RECEIPTS}
     WHERE r.org_id = $1 AND ($2::uuid[] IS NULL OR r.site_id = ANY($2))
       AND ($3::uuid IS NULL OR r.farmer_id = $3) AND ($4::uuid IS NULL OR r.cycle_id = $4)
       AND ($5::date IS NULL OR (c.start, r.id) < ($5, $6::uuid))
     ORDER BY c.start DESC, r.id DESC LIMIT $7`,
    [
      scope.orgId,
      scope.siteIds,
      scope.farmerId ?? farmer_id,
      cycle_id,
      cursor[0],
      cursor[1],
      limit + 1,
    ],
  );
  return rows;
}

export async function selectReceiptCollections(db, scope, receipt) {
  const { rows } = await db.query(
    `SELECT *, date NOT BETWEEN $4 AND $5 AS is_arrears FROM collections
     WHERE org_id = $1 AND farmer_id = $2 AND cycle_id = $3
     ORDER BY date, shift = 'evening', created_at`,
    [scope.orgId, receipt.farmer_id, receipt.cycle_id, receipt.start, receipt.end],
  );
  return rows;
}

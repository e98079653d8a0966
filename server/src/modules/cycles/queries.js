const SELECT_CYCLES = `
  SELECT c.*, s.name AS site_name,
         (SELECT sum(net) FROM receipts r WHERE r.org_id = c.org_id AND r.cycle_id = c.id) AS net
  FROM cycles c JOIN sites s ON s.org_id = c.org_id AND s.id = c.site_id`;

export async function insertCycle(db, scope, { site_id, type, start, end }) {
  const { rows } = await db.query(
    `INSERT INTO cycles (org_id, site_id, type, start, "end")
     VALUES ($1, $2, $3, $4, $5) RETURNING *`,
    [scope.orgId, site_id, type, start, end],
  );
  return rows[0];
}

export async function selectCycle(db, scope, cycleId) {
  const { rows } = await db.query(`${SELECT_CYCLES} WHERE c.org_id = $1 AND c.id = $2`, [
    scope.orgId,
    cycleId,
  ]);
  return rows[0];
}

export async function selectCycles(db, scope, { site_id, limit, cursor = [] }) {
  const { rows } = await db.query(
    `${SELECT_CYCLES}
     WHERE c.org_id = $1 AND ($2::uuid IS NULL OR c.site_id = $2)
       AND ($3::date IS NULL OR (c.start, c.id) < ($3, $4::uuid))
     ORDER BY c.start DESC, c.id DESC LIMIT $5`,
    [scope.orgId, site_id, cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

export async function selectSiteCycles(db, scope, siteId) {
  const { rows } = await db.query(
    `SELECT start, "end", status FROM cycles WHERE org_id = $1 AND site_id = $2`,
    [scope.orgId, siteId],
  );
  return rows;
}

export async function deleteCycle(db, scope, cycleId) {
  await db.query("DELETE FROM cycles WHERE org_id = $1 AND id = $2", [scope.orgId, cycleId]);
}

/** Returns the site's dates that have unpaid collections, or any collections in the window. */
export async function selectCandidateDates(db, scope, cycle) {
  const { rows } = await db.query(
    `SELECT DISTINCT date FROM shift_summaries
     WHERE org_id = $1 AND site_id = $2 AND (unpaid_count > 0 OR date BETWEEN $3 AND $4)`,
    [scope.orgId, cycle.site_id, cycle.start, cycle.end],
  );
  return rows.map(({ date }) => date);
}

export async function selectFarmerTotals(db, scope, cycle, dates) {
  const { rows } = await db.query(
    `SELECT totals.*, f.code AS farmer_code, f.name AS farmer_name,
            f.bank_account_masked AS bank_account
     FROM (
       SELECT farmer_id, sum(litres) AS litres, sum(amount) AS gross,
              coalesce(sum(amount) FILTER (WHERE date NOT BETWEEN $4 AND $5), 0.00) AS arrears
       FROM collections
       WHERE org_id = $1 AND site_id = $2 AND date = ANY($3) AND status = 'accepted'
       GROUP BY farmer_id
     ) totals
     JOIN farmers f ON f.org_id = $1 AND f.id = totals.farmer_id
     ORDER BY length(f.code_key), f.code_key`,
    [scope.orgId, cycle.site_id, dates, cycle.start, cycle.end],
  );
  return rows;
}

/** Also attaches the rejected collections of `farmerIds`, which their receipts list at 0. */
export async function markCollectionsPaid(db, scope, cycle, dates, farmerIds) {
  await db.query(
    `UPDATE collections
     SET cycle_id = $3, status = CASE status WHEN 'accepted' THEN 'paid' ELSE status END
     WHERE org_id = $1 AND site_id = $2 AND date = ANY($4) AND cycle_id IS NULL
       AND (status = 'accepted' OR status = 'rejected' AND farmer_id = ANY($5))`,
    [scope.orgId, cycle.site_id, cycle.id, dates, farmerIds],
  );
}

export async function markCycleFinalised(db, scope, cycleId, now) {
  await db.query(
    "UPDATE cycles SET status = 'finalised', finalised_at = $3 WHERE org_id = $1 AND id = $2",
    [scope.orgId, cycleId, now],
  );
}

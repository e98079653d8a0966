const SELECT_CYCLES = `
  SELECT c.*, s.name AS site_name
  FROM cycles c JOIN sites s ON s.org_id = c.org_id AND s.id = c.site_id`;

export async function insertCycle(db, scope, { site_id, type, start, end }) {
  const { rows } = await db.query(
    `INSERT INTO cycles (org_id, site_id, type, start, "end")
     VALUES ($1, $2, $3, $4, $5)
     RETURNING *, (SELECT name FROM sites WHERE org_id = $1 AND id = $2) AS site_name`,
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

export async function selectCycles(
  db,
  scope,
  { site_id, status, payout_status, limit, cursor = [] },
) {
  const { rows } = await db.query(
    `${SELECT_CYCLES}
     WHERE c.org_id = $1 AND ($2::uuid[] IS NULL OR c.site_id = ANY($2))
       AND ($3::uuid IS NULL OR c.site_id = $3) AND ($4::text IS NULL OR c.status = $4)
       AND ($5::text IS NULL OR (c.paid_out < c.net) = ($5 = 'pending'))
       AND ($6::date IS NULL OR (c.start, c.id) < ($6, $7::uuid))
     ORDER BY c.start DESC, c.id DESC LIMIT $8`,
    [scope.orgId, scope.siteIds, site_id, status, payout_status, cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

export async function selectSiteCycles(db, scope, siteId) {
  const { rows } = await db.query(`${SELECT_CYCLES} WHERE c.org_id = $1 AND c.site_id = $2`, [
    scope.orgId,
    siteId,
  ]);
  return rows;
}

export async function selectSiteReadiness(db, scope, siteId) {
  const { rows } = await db.query(
    `SELECT last_synced_at,
            EXISTS (SELECT FROM farmers WHERE org_id = $1 AND site_id = $2) AS has_farmers,
            EXISTS (SELECT FROM override_requests
                    WHERE org_id = $1 AND site_id = $2 AND status = 'open') AS has_open_requests
     FROM sites WHERE org_id = $1 AND id = $2`,
    [scope.orgId, siteId],
  );
  return rows[0];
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

/** Returns a row for each farmer with unpaid milk on `dates`, and for each of `extraFarmerIds`. */
export async function selectFarmerTotals(db, scope, cycle, dates, extraFarmerIds) {
  const { rows } = await db.query(
    `SELECT farmer_id, f.code AS farmer_code, f.name AS farmer_name,
            f.bank_account_masked AS bank_account, coalesce(litres, 0.000) AS litres,
            coalesce(gross, 0.00) AS gross, coalesce(arrears, 0.00) AS arrears
     FROM (
       SELECT farmer_id, sum(litres) AS litres, sum(amount) AS gross,
              sum(amount) FILTER (WHERE date NOT BETWEEN $4 AND $5) AS arrears
       FROM collections
       WHERE org_id = $1 AND site_id = $2 AND date = ANY($3) AND status = 'accepted'
       GROUP BY farmer_id
     ) totals
     FULL JOIN unnest($6::uuid[]) AS extra (farmer_id) USING (farmer_id),
     LATERAL (SELECT * FROM farmers WHERE org_id = $1 AND id = farmer_id LIMIT 1) f
     ORDER BY length(f.code_key), f.code_key`,
    [scope.orgId, cycle.site_id, dates, cycle.start, cycle.end, extraFarmerIds],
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

export async function markCycleFinalised(db, scope, cycleId, totals, now) {
  await db.query(
    `UPDATE cycles
     SET status = 'finalised', finalised_at = $3, receipt_count = $4, litres = $5, gross = $6,
         additions = $7, deductions = $8, net = $9, paid_out = 0
     WHERE org_id = $1 AND id = $2`,
    [
      scope.orgId,
      cycleId,
      now,
      totals.receipt_count,
      totals.litres,
      totals.gross,
      totals.additions,
      totals.deductions,
      totals.net,
    ],
  );
}

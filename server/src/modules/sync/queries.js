/**
 * A farmer's `regular_shifts` are those in which they came on at least half of the days, among the
 * 7 before `today`, on which the site collected in that shift.
 */
export async function selectCounterFarmers(db, scope, siteId, today) {
  const { rows } = await db.query(
    `WITH deliveries AS (
       SELECT DISTINCT farmer_id, shift, date FROM collections
       WHERE org_id = $1 AND site_id = $2 AND date BETWEEN $3::date - 7 AND $3::date - 1
         AND status <> 'voided'
     ), site_days AS (
       SELECT shift, count(DISTINCT date) AS day_count FROM deliveries GROUP BY shift
     ), regular AS (
       SELECT farmer_id, shift FROM deliveries JOIN site_days USING (shift)
       GROUP BY farmer_id, shift, day_count HAVING count(*) * 2 >= day_count
     )
     SELECT f.id, f.code, f.name, f.milk_type, f.active, u.phone, u.language,
            coalesce(r.shifts, '{}') AS regular_shifts
     FROM farmers f
     JOIN users u ON u.org_id = f.org_id AND u.id = f.user_id
     LEFT JOIN (SELECT farmer_id, array_agg(shift) AS shifts FROM regular GROUP BY farmer_id) r
       ON r.farmer_id = f.id
     WHERE f.org_id = $1 AND f.site_id = $2
     ORDER BY length(f.code_key), f.code_key`,
    [scope.orgId, siteId, today],
  );
  return rows;
}

export async function selectCounterCollections(db, scope, siteId, dates) {
  const { rows } = await db.query(
    `SELECT id, site_id, farmer_id, date, shift, milk_type, litres, fat, snf, clr, water_pct, source,
            chart_id, rate, amount, status, reject_reason, operator_id, cycle_id, created_at
     FROM collections
     WHERE org_id = $1 AND site_id = $2 AND date = ANY($3) AND status <> 'voided'`,
    [scope.orgId, siteId, dates],
  );
  return rows;
}

export async function updateLastSync(db, scope, siteIds, now) {
  if (siteIds.length === 0) return;
  await db.query({
    name: "updateLastSync",
    text: "UPDATE sites SET last_synced_at = $3 WHERE org_id = $1 AND id = ANY($2)",
    values: [scope.orgId, siteIds, now],
  });
}

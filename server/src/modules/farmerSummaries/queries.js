export async function selectOutstandingDebt(db, scope, farmerId) {
  const { rows } = await db.query(
    `SELECT coalesce(sum(amount - applied_amount), 0.00) AS debt FROM ledger_entries
     WHERE org_id = $1 AND farmer_id = $2 AND kind <> 'bonus'`,
    [scope.orgId, farmerId],
  );
  return rows[0].debt;
}

export async function selectFarmerTrend(db, scope, { farmer_id, siteIds, from, to }) {
  const { rows } = await db.query(
    `SELECT dates.date, coalesce(sum(litres), 0.000) AS litres,
            round(sum(litres * fat) / sum(litres), 2) AS average_fat
     FROM (SELECT $4::date + generate_series(0, $5::date - $4::date) AS date) dates
     LEFT JOIN collections c
       ON c.org_id = $1 AND c.farmer_id = $2 AND ($3::uuid[] IS NULL OR c.site_id = ANY($3))
      AND c.date = dates.date AND c.status IN ('accepted', 'paid')
     GROUP BY dates.date ORDER BY dates.date`,
    [scope.orgId, farmer_id, siteIds, from, to],
  );
  return rows;
}

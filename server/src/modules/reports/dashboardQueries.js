import {
  buildCountSum,
  buildLitresSum,
  buildMoneySum,
  buildWeightedAverage,
  listFilterValues,
  SUMMARY_SOURCE,
} from "./source.js";

/** Returns the totals of the range with its daily `trend`, which includes days without milk. */
export async function selectPeriodTotals(db, scope, filters) {
  const { rows } = await db.query(
    `WITH days AS (
       SELECT date, sum(millilitres) AS millilitres, sum(fat_weight) AS fat_weight,
              sum(snf_weight) AS snf_weight, sum(rejected_count) AS rejected_count,
              sum(unpaid_paise) AS unpaid_paise
       FROM ${SUMMARY_SOURCE} GROUP BY date
     )
     SELECT ${buildLitresSum("millilitres")} AS total_litres,
            ${buildWeightedAverage("fat_weight")} AS average_fat,
            ${buildWeightedAverage("snf_weight")} AS average_snf,
            ${buildCountSum("rejected_count")} AS rejection_count,
            ${buildMoneySum("unpaid_paise")} AS amount_payable,
            json_agg(
              json_build_object('date', date, 'litres', (coalesce(millilitres, 0) * 0.001)::text)
              ORDER BY date
            ) AS trend
     FROM (SELECT $3::date + generate_series(0, $4::date - $3::date) AS date) dates
     LEFT JOIN days USING (date)`,
    listFilterValues(scope, filters),
  );
  return rows[0];
}

/** A site is expected to report if it is active and has an active farmer. */
export async function selectSiteCounts(db, scope, { siteIds, shift }, date) {
  const { rows } = await db.query(
    `SELECT count(*)::int AS active_site_count, count(expected.id)::int AS expected_site_count,
            count(expected.id) FILTER (WHERE s.id IN (
              SELECT site_id FROM ${SUMMARY_SOURCE} WHERE accepted_count + rejected_count > 0
            ))::int AS reported_site_count
     FROM sites s
     LEFT JOIN LATERAL (
       SELECT id FROM farmers WHERE org_id = $1 AND site_id = s.id AND active
       ORDER BY code_key LIMIT 1
     ) expected ON true
     WHERE s.org_id = $1 AND s.active AND ($2::uuid[] IS NULL OR s.id = ANY($2))`,
    listFilterValues(scope, { siteIds, shift, from: date, to: date }),
  );
  return rows[0];
}

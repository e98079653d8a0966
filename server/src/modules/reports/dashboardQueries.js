import {
  buildCountSum,
  buildDailySource,
  buildLitresSum,
  buildMoneySum,
  buildWeightedAverage,
  HAS_ACTIVE_FARMER,
  listFilterValues,
  SUMMARY_SOURCE,
} from "./source.js";

const DAILY_SOURCE = buildDailySource([
  "millilitres",
  "fat_weight",
  "snf_weight",
  "rejected_count",
  "unpaid_paise",
]);

/** Returns the totals of the range with its daily `trend`, which includes days without milk. */
export async function selectPeriodTotals(db, scope, filters) {
  const { rows } = await db.query(
    `SELECT ${buildLitresSum("millilitres")} AS total_litres,
            ${buildWeightedAverage("fat_weight")} AS average_fat,
            ${buildWeightedAverage("snf_weight")} AS average_snf,
            ${buildCountSum("rejected_count")} AS rejection_count,
            ${buildMoneySum("unpaid_paise")} AS amount_payable,
            json_agg(
              json_build_object('date', date, 'litres', (coalesce(millilitres, 0) * 0.001)::text)
              ORDER BY date
            ) AS trend
     FROM ${DAILY_SOURCE}`,
    listFilterValues(scope, filters),
  );
  return rows[0];
}

/** A site is expected to report if it is active and has an active farmer. */
export async function selectSiteCounts(db, scope, { siteIds, shift }, date) {
  const { rows } = await db.query(
    `WITH active_sites AS MATERIALIZED (
       SELECT ${HAS_ACTIVE_FARMER} AS is_expected,
              id IN (SELECT site_id FROM ${SUMMARY_SOURCE}) AS has_reported
       FROM sites s WHERE org_id = $1 AND active AND ($2::uuid[] IS NULL OR id = ANY($2))
     )
     SELECT count(*)::int AS active_site_count,
            count(*) FILTER (WHERE is_expected)::int AS expected_site_count,
            count(*) FILTER (WHERE is_expected AND has_reported)::int AS reported_site_count
     FROM active_sites`,
    listFilterValues(scope, { siteIds, shift, from: date, to: date }),
  );
  return rows[0];
}

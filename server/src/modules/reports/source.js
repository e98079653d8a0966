// Every report query reads rows of shift_summaries' shape from `source`, with the parameters
// $1 org_id, $2 site ids (or NULL), $3 from, $4 to and $5 shift (or NULL).
import { MEASURE_AGGREGATES } from "../shiftSummaries/measures.js";

export const PERIOD_CONDITION = "date BETWEEN $3 AND $4 AND ($5::text IS NULL OR shift = $5)";
export const FILTER_CONDITION = `
  org_id = $1 AND ($2::uuid[] IS NULL OR site_id = ANY($2)) AND ${PERIOD_CONDITION}`;

/** Omits the summaries of shifts whose collections are all voided. */
export const SUMMARY_SOURCE = `(
  SELECT * FROM shift_summaries WHERE ${FILTER_CONDITION} AND (accepted_count > 0 OR rejected_count > 0)
) source`;

export const FARMER_SOURCE = `(
  SELECT farmer_id, ${MEASURE_AGGREGATES} FROM collections
  WHERE ${FILTER_CONDITION} AND status <> 'voided' GROUP BY farmer_id
) source`;

/** A condition on the site `s`. Unlike EXISTS, it is never planned as a scan of all farmers. */
export const HAS_ACTIVE_FARMER = `(
  SELECT id FROM farmers WHERE org_id = $1 AND site_id = s.id AND active ORDER BY code_key LIMIT 1
) IS NOT NULL`;

/** Returns a source with the sums of `columns` for each `date` of the range, even one without milk. */
export function buildDailySource(columns) {
  const sums = columns.map((column) => `sum(${column}) AS ${column}`);
  return `(SELECT $3::date + generate_series(0, $4::date - $3::date) AS date) dates,
          LATERAL (
            SELECT ${sums} FROM shift_summaries WHERE ${FILTER_CONDITION} AND date = dates.date
          ) days`;
}

export function listFilterValues(scope, { siteIds, from, to, shift }) {
  return [scope.orgId, siteIds, from, to, shift];
}

export function buildLitresSum(column) {
  return `round(coalesce(sum(${column}), 0) * 0.001, 3)`;
}

export function buildMoneySum(column) {
  return `round(coalesce(sum(${column}), 0) * 0.01, 2)`;
}

export function buildCountSum(column) {
  return `coalesce(sum(${column}), 0)::int`;
}

/** The average is NULL without litres. */
export function buildWeightedAverage(weightColumn) {
  return `round(sum(${weightColumn}) * 0.1 / nullif(sum(millilitres), 0), 2)`;
}

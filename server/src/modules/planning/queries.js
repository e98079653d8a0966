import { SHIFTS } from "@doodhbahi/domain/constants";
import { addDaysToDate } from "@doodhbahi/domain/dates";
import { HAS_ACTIVE_FARMER, listFilterValues, SUMMARY_SOURCE } from "../reports/source.js";

const ESTIMATE_DAY_COUNT = 7;

export async function selectDaySummaries(db, scope, siteIds, date) {
  const { rows } = await db.query(
    `SELECT site_id, shift, milk_type, accepted_count, rejected_count, millilitres, fat_weight,
            snf_weight
     FROM ${SUMMARY_SOURCE}`,
    listFilterValues(scope, { siteIds, from: date, to: date }),
  );
  return rows;
}

/**
 * Returns the shifts of `date` that an active site is expected to report and has not: those that it
 * reported on `day_count` of the 7 days before, with their mean as `estimated_litres`, and both
 * shifts of a site that has farmers but sent nothing in that time, with a `day_count` of 0.
 */
export async function selectUnreportedShifts(db, scope, siteIds, date) {
  const from = addDaysToDate(date, -ESTIMATE_DAY_COUNT);
  const { rows } = await db.query(
    `WITH recent AS (
       SELECT site_id, shift, max(date) AS last_date, count(*)::int AS day_count,
              avg(millilitres) AS millilitres
       FROM (SELECT site_id, shift, date, sum(millilitres) AS millilitres
             FROM ${SUMMARY_SOURCE} GROUP BY site_id, shift, date) days
       GROUP BY site_id, shift
     )
     SELECT s.id AS site_id, s.name AS site_name, expected.shift, coalesce(day_count, 0) AS day_count,
            round(coalesce(millilitres, 0) * 0.001, 3) AS estimated_litres
     FROM sites s
     LEFT JOIN recent ON recent.site_id = s.id
     JOIN unnest($6::text[]) AS expected (shift)
       ON recent.shift IS NULL OR recent.shift = expected.shift
     WHERE s.org_id = $1 AND s.active AND ($2::uuid[] IS NULL OR s.id = ANY($2))
       AND (last_date < $4 OR last_date IS NULL AND ${HAS_ACTIVE_FARMER})
     ORDER BY estimated_litres DESC, s.name`,
    [...listFilterValues(scope, { siteIds, from, to: date }), SHIFTS],
  );
  return rows;
}

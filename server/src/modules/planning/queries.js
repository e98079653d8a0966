import { listFilterValues, SUMMARY_SOURCE } from "../reports/source.js";

export async function selectDaySummaries(db, scope, siteIds, date) {
  const { rows } = await db.query(
    `SELECT site_id, shift, milk_type, accepted_count, rejected_count, millilitres * 0.001 AS litres,
            fat_weight * 0.000001 AS fat_litres, snf_weight * 0.000001 AS snf_litres
     FROM ${SUMMARY_SOURCE} WHERE accepted_count + rejected_count > 0`,
    listFilterValues(scope, { siteIds, from: date, to: date }),
  );
  return rows;
}

/**
 * Returns the active sites that have nothing for a shift of `date` but reported that shift on
 * `day_count` of the 7 days before. `estimated_litres` is their mean over those days.
 */
export async function selectUnreportedShifts(db, scope, siteIds, date) {
  const { rows } = await db.query(
    `SELECT site_id, s.name AS site_name, shift, day_count, estimated_litres
     FROM (
       SELECT site_id, shift, count(*)::int AS day_count,
              round(avg(millilitres) * 0.001, 3) AS estimated_litres
       FROM (
         SELECT site_id, shift, date, sum(millilitres) AS millilitres FROM shift_summaries
         WHERE org_id = $1 AND ($2::uuid[] IS NULL OR site_id = ANY($2))
           AND date BETWEEN $3::date - 7 AND $3 AND accepted_count + rejected_count > 0
         GROUP BY site_id, shift, date
       ) days
       GROUP BY site_id, shift HAVING max(date) < $3
     ) unreported
     JOIN sites s ON s.org_id = $1 AND s.id = site_id AND s.active
     ORDER BY estimated_litres DESC, s.name`,
    [scope.orgId, siteIds, date],
  );
  return rows;
}

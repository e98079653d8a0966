import { MEASURE_AGGREGATES, MEASURE_COLUMNS } from "./measures.js";

const KEY_COLUMNS = "org_id, site_id, date, shift, milk_type";
const INSERT_SUMMARIES = `INSERT INTO shift_summaries AS s (${KEY_COLUMNS}, ${MEASURE_COLUMNS.join(", ")})`;

const REFRESH_SHIFT_SUMMARIES = `
  ${INSERT_SUMMARIES}
  SELECT $1, changed.*, totals.*
  FROM json_to_recordset($2) AS changed (site_id uuid, date date, shift text),
  LATERAL (
    SELECT milk_type, ${MEASURE_AGGREGATES}
    FROM collections c
    WHERE (c.org_id, c.site_id, c.date, c.shift) = ($1, changed.site_id, changed.date, changed.shift)
    GROUP BY milk_type
  ) totals
  ON CONFLICT (${KEY_COLUMNS})
  DO UPDATE SET ${MEASURE_COLUMNS.map((column) => `${column} = excluded.${column}`).join(", ")}`;

function buildIncrement(column) {
  return column.endsWith("_band_counts")
    ? `${column} = ARRAY(SELECT stored + added
                         FROM unnest(s.${column}, excluded.${column}) AS counts (stored, added))`
    : `${column} = s.${column} + excluded.${column}`;
}

/**
 * Returns the statement that adds the new collections of `relationName` to their summaries. Unlike a
 * recount, its cost does not grow with the size of the shift.
 */
export function buildSummaryAddition(relationName) {
  return `${INSERT_SUMMARIES}
    SELECT ${KEY_COLUMNS}, ${MEASURE_AGGREGATES} FROM ${relationName} GROUP BY ${KEY_COLUMNS}
    ON CONFLICT (${KEY_COLUMNS}) DO UPDATE SET ${MEASURE_COLUMNS.map(buildIncrement).join(", ")}`;
}

/**
 * Recounts the summaries of the shifts that `collections` belong to. Call it under the site lock,
 * in the transaction that changed them.
 */
export async function refreshShiftSummaries(client, scope, collections) {
  if (collections.length === 0) return;
  const shifts = new Map(
    collections.map(({ site_id, date, shift }) => [
      `${site_id}/${date}/${shift}`,
      { site_id, date, shift },
    ]),
  );
  await client.query({
    name: "refreshShiftSummaries",
    text: REFRESH_SHIFT_SUMMARIES,
    values: [scope.orgId, JSON.stringify([...shifts.values()])],
  });
}

/** Records that every accepted collection of `siteId` on `dates` is now paid. */
export async function markShiftSummariesPaid(client, scope, siteId, dates) {
  await client.query(
    `UPDATE shift_summaries SET unpaid_count = 0, unpaid_paise = 0, unpaid_millilitres = 0
     WHERE org_id = $1 AND site_id = $2 AND date = ANY($3) AND unpaid_count > 0`,
    [scope.orgId, siteId, dates],
  );
}

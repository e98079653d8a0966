const MAX_LISTED_FARMERS = 5;
const MAX_LISTED_COLLECTIONS = 20;

const REPLAYED_COLLECTIONS = `
  SELECT id, farmer_id, date, shift, litres, fat, snf, coalesce(water_pct, 0) AS water_pct, amount
  FROM collections
  WHERE org_id = $1 AND site_id = ANY($2) AND date BETWEEN $3 AND $4 AND milk_type = $5
    AND status IN ('accepted', 'paid')`;

function listReplayValues(scope, { siteIds, from, to, milkType }) {
  return [scope.orgId, siteIds, from, to, milkType];
}

export async function selectDistinctQualities(db, scope, filters) {
  const { rows } = await db.query(
    `SELECT fat, snf, water_pct FROM (${REPLAYED_COLLECTIONS}) c GROUP BY 1, 2, 3`,
    listReplayValues(scope, filters),
  );
  return rows;
}

/** Builds a subquery that returns `rowsSql` as a JSON array, with each row's farmer named. */
function buildNamedRows(rowsSql, orderSql) {
  return `(
    SELECT coalesce(json_agg(named ORDER BY ${orderSql}), '[]') FROM (
      SELECT listed.*, f.code AS farmer_code, f.name AS farmer_name, s.name AS site_name
      FROM (${rowsSql}) listed
      JOIN farmers f ON f.org_id = $1 AND f.id = listed.farmer_id
      JOIN sites s ON s.org_id = $1 AND s.id = f.site_id
    ) named)`;
}

function buildLargestChanges(comparison) {
  return buildNamedRows(
    `SELECT farmer_id, (new_amount - old_amount)::text AS change FROM farmer_totals
     WHERE new_amount ${comparison} old_amount
     ORDER BY abs(new_amount - old_amount) DESC, farmer_id LIMIT ${MAX_LISTED_FARMERS}`,
    "abs(change::numeric) DESC, farmer_id",
  );
}

/**
 * `outcomes` gives the new `rate` or `reject_reason` of each fat, snf and water_pct. Amounts and
 * average rates compare only the collections that the new chart prices.
 */
export async function selectImpact(db, scope, filters, outcomes) {
  const { rows } = await db.query(
    `WITH replayed AS NOT MATERIALIZED (
       SELECT * FROM (${REPLAYED_COLLECTIONS}) c
       JOIN json_to_recordset($6)
         AS o (fat numeric, snf numeric, water_pct numeric, rate numeric, reject_reason text)
         USING (fat, snf, water_pct)
     ), farmer_totals AS (
       SELECT farmer_id, count(*) AS collection_count, count(reject_reason) AS rejected_count,
              count(*) - count(rate) - count(reject_reason) AS unpriced_count,
              sum(litres) FILTER (WHERE rate IS NOT NULL) AS litres,
              sum(amount) FILTER (WHERE rate IS NOT NULL) AS old_amount,
              sum(round(litres * rate, 2)) AS new_amount
       FROM replayed GROUP BY farmer_id
     )
     SELECT coalesce(sum(collection_count), 0)::int AS collection_count,
            coalesce(sum(rejected_count), 0)::int AS rejected_count,
            coalesce(sum(unpriced_count), 0)::int AS unpriced_count,
            coalesce(sum(old_amount), 0.00) AS old_amount,
            coalesce(sum(new_amount), 0.00) AS new_amount,
            coalesce(sum(new_amount - old_amount), 0.00) AS change,
            round(sum(old_amount) / sum(litres), 2) AS old_average_rate,
            round(sum(new_amount) / sum(litres), 2) AS new_average_rate,
            ${buildLargestChanges(">")} AS gaining_farmers,
            ${buildLargestChanges("<")} AS losing_farmers,
            CASE WHEN sum(rejected_count + unpriced_count) > 0 THEN ${buildNamedRows(
              `SELECT id, farmer_id, date, shift, litres::text, fat::text, snf::text, reject_reason
               FROM replayed WHERE rate IS NULL
               ORDER BY date DESC, id LIMIT ${MAX_LISTED_COLLECTIONS}`,
              "date DESC, id",
            )} ELSE '[]' END AS unaccepted_collections
     FROM farmer_totals`,
    [...listReplayValues(scope, filters), JSON.stringify(outcomes)],
  );
  return rows[0];
}

/**
 * Returns the site's accepted and paid collections since `sinceDate` and on `payableDates`.
 * `edit_difference` sums the audited edits, so that repricing does not count as one.
 */
export async function selectReviewCollections(db, scope, cycle, sinceDate, payableDates) {
  const { rows } = await db.query(
    `SELECT id, farmer_id, date, shift, litres, fat, rate, amount, source, status,
            CASE WHEN edit_count > 0 THEN (
              SELECT sum((new_values ->> 'amount')::numeric - (old_values ->> 'amount')::numeric)
              FROM audit_events a
              WHERE a.org_id = $1 AND a.record_id = c.id AND a.action = 'updated'
            ) END AS edit_difference
     FROM collections c
     WHERE org_id = $1 AND site_id = $2 AND status IN ('accepted', 'paid')
       AND (date BETWEEN $3 AND $4 OR date = ANY($5))
     ORDER BY date, created_at, id`,
    [scope.orgId, cycle.site_id, sinceDate, cycle.end, payableDates],
  );
  return rows;
}

/**
 * Returns `farmerIds` that have an account, and all farmers whose account ends like one of theirs.
 * `last_paid_at` is set only for a farmer whose bank details were changed.
 */
export async function selectBankDetails(db, scope, farmerIds) {
  const { rows } = await db.query(
    `SELECT id, bank_account_enc, bank_changed_at,
            CASE WHEN bank_changed_at IS NOT NULL THEN (
              SELECT max(c.finalised_at)
              FROM receipts r JOIN cycles c ON c.org_id = r.org_id AND c.id = r.cycle_id
              WHERE r.org_id = $1 AND r.farmer_id = f.id
            ) END AS last_paid_at
     FROM farmers f
     WHERE org_id = $1 AND bank_account_masked IN (
       SELECT bank_account_masked FROM farmers WHERE org_id = $1 AND id = ANY($2)
     )`,
    [scope.orgId, farmerIds],
  );
  return rows;
}

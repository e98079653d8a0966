import { buildNotificationInsert } from "../notifications/queries.js";
import { SELECT_SITES_AND_CHARTS } from "../rateCharts/queries.js";
import { buildSummaryAddition, refreshShiftSummaries } from "../shiftSummaries/queries.js";

const MUTABLE_COLUMNS = [
  "litres",
  "fat",
  "snf",
  "clr",
  "water_pct",
  "source",
  "chart_id",
  "rate",
  "amount",
  "status",
  "reject_reason",
  "is_override",
  "is_second_entry",
  "edit_count",
  "corrected_values",
];
const COLUMNS = `id, site_id, farmer_id, date, shift, milk_type, operator_id, cycle_id, created_at,
  ${MUTABLE_COLUMNS.join(", ")}`;
const FARMER_COLUMNS = "id, site_id, former_site_ids, user_id, name, milk_type, active";

// An upload reads with one statement and writes with one, because round trips dominate its time.
// LIMIT 1 keeps each lookup on the primary key even before the table has statistics.
const SELECT_BATCH_INPUTS = `
  WITH keys AS (
    SELECT * FROM json_to_recordset($3) AS k (id uuid, farmer_id uuid, date date, shift text)
  ), batch_farmers AS (
    SELECT f.* FROM keys k, LATERAL (
      SELECT ${FARMER_COLUMNS} FROM farmers WHERE org_id = $1 AND id = k.farmer_id LIMIT 1
    ) f
  ), related AS (
    SELECT c.id FROM keys k, LATERAL (
      SELECT id FROM collections WHERE org_id = $1 AND id = k.id
      UNION ALL
      SELECT id FROM collections
      WHERE (org_id, farmer_id, date, shift) = ($1, k.farmer_id, k.date, k.shift)
    ) c
  )
  SELECT sites, charts, to_json(ARRAY(SELECT batch_farmers FROM batch_farmers)) AS farmers,
         ARRAY(SELECT id FROM related) AS related_ids
  FROM (${SELECT_SITES_AND_CHARTS}) pricing`;

const INSERT_COLLECTIONS = `
  WITH inserted AS (
    INSERT INTO collections (org_id, ${COLUMNS})
    SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::collections, $2) RETURNING *
  ), notified AS (${buildNotificationInsert("$3")})
  ${buildSummaryAddition("inserted")}`;

export async function selectCollectionsById(db, scope, collectionIds) {
  if (collectionIds.length === 0) return [];
  const { rows } = await db.query("SELECT * FROM collections WHERE org_id = $1 AND id = ANY($2)", [
    scope.orgId,
    collectionIds,
  ]);
  return rows;
}

/**
 * Returns the `sites` and `charts` that price milk at `siteIds`, the `farmers` of `keys`, and as
 * `related_ids` the collections that share an id, or a farmer, date and shift, with one of `keys`.
 */
export async function selectBatchInputs(db, scope, siteIds, keys) {
  const { rows } = await db.query({
    name: "selectBatchInputs",
    text: SELECT_BATCH_INPUTS,
    values: [scope.orgId, siteIds, JSON.stringify(keys, ["id", "farmer_id", "date", "shift"])],
  });
  return rows[0];
}

export async function selectDeliveringFarmer(db, scope, farmerId) {
  const { rows } = await db.query(
    `SELECT ${FARMER_COLUMNS} FROM farmers WHERE org_id = $1 AND id = $2`,
    [scope.orgId, farmerId],
  );
  return rows[0];
}

/** Also updates the shift summaries. Call it under the site lock. */
export async function insertCollectionsAndNotifications(db, scope, collections, notifications) {
  await db.query({
    name: "insertCollectionsAndNotifications",
    text: INSERT_COLLECTIONS,
    values: [scope.orgId, JSON.stringify(collections), JSON.stringify(notifications)],
  });
}

/** Also updates the shift summaries. Call it under the site lock. */
export async function updateCollections(db, scope, collections) {
  if (collections.length === 0) return;
  await db.query(
    `UPDATE collections c
     SET ${MUTABLE_COLUMNS.map((column) => `${column} = changed.${column}`).join(", ")}
     FROM json_populate_recordset(NULL::collections, $2) changed
     WHERE c.org_id = $1 AND c.id = changed.id`,
    [scope.orgId, JSON.stringify(collections)],
  );
  await refreshShiftSummaries(db, scope, collections);
}

export async function selectAppliedOperationIds(db, scope, operationIds) {
  if (operationIds.length === 0) return [];
  const { rows } = await db.query(
    "SELECT id FROM applied_operations WHERE org_id = $1 AND id = ANY($2)",
    [scope.orgId, operationIds],
  );
  return rows.map(({ id }) => id);
}

export async function insertAppliedOperationIds(db, scope, operationIds) {
  if (operationIds.length === 0) return;
  await db.query("INSERT INTO applied_operations (org_id, id) SELECT $1, unnest($2::uuid[])", [
    scope.orgId,
    operationIds,
  ]);
}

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

const INSERT_COLLECTIONS = `
  WITH inserted AS (
    INSERT INTO collections (org_id, ${COLUMNS})
    SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::collections, $2) RETURNING *
  )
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
 * Returns `{ farmers, related_ids }`: the farmers of `keys`, and the ids of the collections that
 * share an id, or a farmer, date and shift, with one of `keys`.
 */
export async function selectFarmersAndRelatedIds(db, scope, keys) {
  const { rows } = await db.query({
    name: "selectFarmersAndRelatedIds",
    text: `WITH keys AS (
             SELECT * FROM json_to_recordset($2) AS k (id uuid, farmer_id uuid, date date, shift text)
           ), batch_farmers AS (
             SELECT ${FARMER_COLUMNS} FROM farmers
             WHERE org_id = $1 AND id = ANY(ARRAY(SELECT farmer_id FROM keys))
           )
           SELECT to_json(ARRAY(SELECT batch_farmers FROM batch_farmers)) AS farmers,
                  ARRAY(
                    SELECT related.id FROM keys k, LATERAL (
                      SELECT id FROM collections WHERE org_id = $1 AND id = k.id
                      UNION ALL
                      SELECT id FROM collections
                      WHERE (org_id, farmer_id, date, shift) = ($1, k.farmer_id, k.date, k.shift)
                    ) related
                  ) AS related_ids`,
    values: [scope.orgId, JSON.stringify(keys, ["id", "farmer_id", "date", "shift"])],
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
export async function insertCollections(db, scope, collections) {
  if (collections.length === 0) return;
  await db.query({
    name: "insertCollections",
    text: INSERT_COLLECTIONS,
    values: [scope.orgId, JSON.stringify(collections)],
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

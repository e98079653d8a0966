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

const INSERT_COLLECTIONS = `
  WITH inserted AS (
    INSERT INTO collections (org_id, ${COLUMNS})
    SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::collections, $2) RETURNING *
  )
  ${buildSummaryAddition("inserted")}`;

export async function selectCollectionKeys(db, scope, collectionIds) {
  if (collectionIds.length === 0) return [];
  const { rows } = await db.query(
    `SELECT id, site_id, farmer_id, date, shift FROM collections
     WHERE org_id = $1 AND id = ANY($2)`,
    [scope.orgId, collectionIds],
  );
  return rows;
}

/** Returns the collections that share an id, or a farmer, date and shift, with one of `keys`. */
export async function selectRelatedCollections(db, scope, keys) {
  const { rows } = await db.query({
    name: "selectRelatedCollections",
    text: `SELECT related.*
           FROM unnest($2::uuid[], $3::uuid[], $4::date[], $5::text[])
                  AS k (id, farmer_id, date, shift),
           LATERAL (
             SELECT org_id, ${COLUMNS} FROM collections WHERE org_id = $1 AND id = k.id
             UNION ALL
             SELECT org_id, ${COLUMNS} FROM collections
             WHERE org_id = $1 AND farmer_id = k.farmer_id AND date = k.date AND shift = k.shift
           ) related`,
    values: [
      scope.orgId,
      ...["id", "farmer_id", "date", "shift"].map((field) => keys.map((key) => key[field])),
    ],
  });
  return rows;
}

export async function selectBatchFarmers(db, scope, farmerIds) {
  const { rows } = await db.query({
    name: "selectBatchFarmers",
    text: `SELECT id, site_id, former_site_ids, user_id, name, milk_type, active FROM farmers
           WHERE org_id = $1 AND id = ANY($2)`,
    values: [scope.orgId, farmerIds],
  });
  return rows;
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

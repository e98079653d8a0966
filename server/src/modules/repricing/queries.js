/** Call under the locks of `siteIds`, so that no upload in progress keeps an outdated price. */
export async function markSitesForRepricing(client, scope, siteIds, fromDate) {
  await client.query(
    "UPDATE sites SET reprice_from = least(reprice_from, $3) WHERE org_id = $1 AND id = ANY($2)",
    [scope.orgId, siteIds, fromDate],
  );
}

/** `orgId` optionally narrows the result to one organisation. */
export async function selectSitesToReprice(db, orgId) {
  const { rows } = await db.query(
    `SELECT org_id, id FROM sites
     WHERE reprice_from IS NOT NULL AND ($1::uuid IS NULL OR org_id = $1)`,
    [orgId],
  );
  return rows;
}

export async function selectRepriceFrom(db, scope, siteId) {
  const { rows } = await db.query("SELECT reprice_from FROM sites WHERE org_id = $1 AND id = $2", [
    scope.orgId,
    siteId,
  ]);
  return rows[0]?.reprice_from;
}

export async function clearRepriceFrom(client, scope, siteId) {
  await client.query("UPDATE sites SET reprice_from = NULL WHERE org_id = $1 AND id = $2", [
    scope.orgId,
    siteId,
  ]);
}

export async function selectUnpaidCollections(db, scope, siteId, fromDate) {
  const { rows } = await db.query(
    `SELECT * FROM collections
     WHERE org_id = $1 AND site_id = $2 AND status = 'accepted'
       AND date = ANY(ARRAY(
         SELECT date FROM shift_summaries
         WHERE org_id = $1 AND site_id = $2 AND date >= $3 AND unpaid_count > 0
       ))`,
    [scope.orgId, siteId, fromDate],
  );
  return rows;
}

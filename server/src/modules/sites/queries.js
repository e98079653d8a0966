const SITE_COLUMNS = "id, org_id, type, code, name, parent_id, lat, lng, active, last_synced_at";

function listSiteValues(site) {
  return [site.type, site.code, site.name, site.parent_id, site.lat, site.lng, site.active ?? true];
}

export async function insertSite(db, scope, site) {
  const { rows } = await db.query(
    `INSERT INTO sites (org_id, type, code, name, parent_id, lat, lng, active)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${SITE_COLUMNS}`,
    [scope.orgId, ...listSiteValues(site)],
  );
  return rows[0];
}

export async function updateSite(db, scope, site) {
  const { rows } = await db.query(
    `UPDATE sites
     SET type = $3, code = $4, name = $5, parent_id = $6, lat = $7, lng = $8, active = $9
     WHERE org_id = $1 AND id = $2 RETURNING ${SITE_COLUMNS}`,
    [scope.orgId, site.id, ...listSiteValues(site)],
  );
  return rows[0];
}

export async function deleteSite(db, scope, siteId) {
  await db.query("DELETE FROM sites WHERE org_id = $1 AND id = $2", [scope.orgId, siteId]);
}

export async function selectSite(db, scope, siteId) {
  const { rows } = await db.query(
    `SELECT ${SITE_COLUMNS} FROM sites WHERE org_id = $1 AND id = $2`,
    [scope.orgId, siteId],
  );
  return rows[0];
}

export async function selectSites(db, scope, { type, search, limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT ${SITE_COLUMNS} FROM sites
     WHERE org_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2)) AND ($3::text IS NULL OR type = $3)
       AND ($4::text IS NULL OR strpos(lower(name || ' ' || code), lower($4)) > 0)
       AND ($5::text IS NULL OR (name, id) > ($5, $6::uuid))
     ORDER BY name, id LIMIT $7`,
    [scope.orgId, scope.siteIds, type, search, cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

/** Returns every site of the organisation, whatever `scope.siteIds` holds, as a Map by id. */
export async function selectSiteTree(db, scope) {
  const { rows } = await db.query(
    "SELECT id, parent_id, type, name, active FROM sites WHERE org_id = $1 ORDER BY name",
    [scope.orgId],
  );
  return new Map(rows.map((site) => [site.id, site]));
}

export async function selectSiteSummary(db, scope, siteIds, date) {
  const { rows } = await db.query(
    `SELECT $3::date AS date, round(coalesce(sum(millilitres), 0) / 1000, 3) AS litres,
            coalesce(sum(accepted_count), 0)::int AS collection_count,
            (SELECT count(*)::int FROM farmers
             WHERE org_id = $1 AND site_id = ANY($2) AND active) AS farmer_count
     FROM shift_summaries WHERE org_id = $1 AND site_id = ANY($2) AND date = $3`,
    [scope.orgId, siteIds, date],
  );
  return rows[0];
}

/** Returns `siteIds` and the ids of all their descendants. */
export async function selectDescendantSiteIds(db, scope, siteIds) {
  const { rows } = await db.query(
    `WITH RECURSIVE tree AS (
       SELECT id FROM sites WHERE org_id = $1 AND id = ANY($2)
       UNION
       SELECT s.id FROM sites s JOIN tree ON s.org_id = $1 AND s.parent_id = tree.id
     )
     SELECT id FROM tree`,
    [scope.orgId, siteIds],
  );
  return rows.map(({ id }) => id);
}

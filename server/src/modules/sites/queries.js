export async function insertSite(db, scope, site) {
  const { rows } = await db.query(
    `INSERT INTO sites (org_id, type, code, name, parent_id, lat, lng, active)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING *`,
    [
      scope.orgId,
      site.type,
      site.code,
      site.name,
      site.parent_id,
      site.lat,
      site.lng,
      site.active ?? true,
    ],
  );
  return rows[0];
}

export async function selectSite(db, scope, siteId) {
  const { rows } = await db.query("SELECT * FROM sites WHERE org_id = $1 AND id = $2", [
    scope.orgId,
    siteId,
  ]);
  return rows[0];
}

export async function selectSites(db, scope, { limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT * FROM sites
     WHERE org_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2))
       AND ($3::text IS NULL OR (name, id) > ($3, $4::uuid))
     ORDER BY name, id LIMIT $5`,
    [scope.orgId, scope.siteIds, cursor[0], cursor[1], limit + 1],
  );
  return rows;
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

/** Returns `{ id, parent_id, active }` of `siteIds` and all their ancestors. */
export async function selectSitesWithAncestors(db, scope, siteIds) {
  const { rows } = await db.query({
    name: "selectSitesWithAncestors",
    text: `WITH RECURSIVE tree AS (
             SELECT id, parent_id, active FROM sites WHERE org_id = $1 AND id = ANY($2)
             UNION
             SELECT s.id, s.parent_id, s.active
             FROM sites s JOIN tree ON s.org_id = $1 AND s.id = tree.parent_id
           )
           SELECT * FROM tree`,
    values: [scope.orgId, siteIds],
  });
  return rows;
}

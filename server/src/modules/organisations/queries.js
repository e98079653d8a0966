export async function insertOrganisation(db, { name, currency, default_language, time_zone }) {
  const { rows } = await db.query(
    `INSERT INTO organisations (name, currency, default_language, time_zone)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [name, currency, default_language, time_zone],
  );
  return rows[0].id;
}

export async function selectOrganisation(db, orgId) {
  const { rows } = await db.query("SELECT * FROM organisations WHERE id = $1", [orgId]);
  return rows[0];
}

export async function updateOrganisation(db, scope, changes) {
  await db.query(
    `UPDATE organisations
     SET name = coalesce($2, name), default_language = coalesce($3, default_language),
         time_zone = coalesce($4, time_zone), snf_fat_factor = coalesce($5, snf_fat_factor),
         snf_constant = coalesce($6, snf_constant)
     WHERE id = $1`,
    [
      scope.orgId,
      changes.name,
      changes.default_language,
      changes.time_zone,
      changes.snf_fat_factor,
      changes.snf_constant,
    ],
  );
}

export async function selectSetupProgress(db, scope) {
  const { rows } = await db.query(
    `SELECT EXISTS (SELECT FROM sites WHERE org_id = $1) AS has_site,
            EXISTS (SELECT FROM farmers WHERE org_id = $1) AS has_farmer,
            EXISTS (SELECT FROM rate_charts WHERE org_id = $1) AS has_rate_chart,
            EXISTS (SELECT FROM shift_summaries WHERE org_id = $1) AS has_collection`,
    [scope.orgId],
  );
  return rows[0];
}

export async function selectOrganisationZones(db) {
  const { rows } = await db.query("SELECT id, time_zone FROM organisations");
  return rows;
}

async function selectIds(db, text, values) {
  const { rows } = await db.query(text, values);
  return rows.map(({ id }) => id);
}

export function selectAdminIds(db, scope) {
  return selectIds(db, "SELECT id FROM users WHERE org_id = $1 AND role = 'admin' AND active", [
    scope.orgId,
  ]);
}

export function selectOperatorIds(db, scope, siteIds) {
  return selectIds(
    db,
    "SELECT id FROM users WHERE org_id = $1 AND role = 'operator' AND active AND site_ids && $2",
    [scope.orgId, siteIds],
  );
}

export function selectFarmerUserIds(db, scope, siteIds, milkType) {
  return selectIds(
    db,
    `SELECT user_id AS id FROM farmers
     WHERE org_id = $1 AND site_id = ANY($2) AND milk_type = $3 AND active`,
    [scope.orgId, siteIds, milkType],
  );
}

export async function selectDigestRecipients(db, scope) {
  const { rows } = await db.query(
    `SELECT id, role, site_ids FROM users
     WHERE org_id = $1 AND role IN ('admin', 'processor') AND active`,
    [scope.orgId],
  );
  return rows;
}

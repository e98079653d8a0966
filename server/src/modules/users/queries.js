const USER_COLUMNS =
  "u.id, u.org_id, u.role, u.name, u.phone, u.email, u.site_ids, u.language, u.active";
const SELECT_STAFF = `SELECT ${USER_COLUMNS}, NULL AS farmer_id, NULL AS farmer_code FROM users u`;

export async function insertUser(db, user) {
  const { rows } = await db.query(
    `INSERT INTO users (org_id, role, name, email, phone, password_hash, site_ids, language, active)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [
      user.org_id,
      user.role,
      user.name,
      user.email,
      user.phone,
      user.password_hash,
      user.site_ids ?? [],
      user.language,
      user.active ?? true,
    ],
  );
  return rows[0].id;
}

export async function selectUser(db, userId) {
  const { rows } = await db.query(
    `SELECT ${USER_COLUMNS}, f.id AS farmer_id, f.code AS farmer_code
     FROM users u LEFT JOIN farmers f ON f.org_id = u.org_id AND f.user_id = u.id
     WHERE u.id = $1`,
    [userId],
  );
  return rows[0];
}

export async function selectStaffUser(db, scope, userId) {
  const { rows } = await db.query(
    `${SELECT_STAFF} WHERE u.org_id = $1 AND u.id = $2 AND u.role <> 'farmer'`,
    [scope.orgId, userId],
  );
  return rows[0];
}

export async function selectStaffUsers(db, scope, { role, search, active, limit, cursor = [] }) {
  const { rows } = await db.query(
    `${SELECT_STAFF}
     WHERE u.org_id = $1 AND u.role <> 'farmer' AND ($2::text IS NULL OR u.role = $2)
       AND ($3::text IS NULL OR strpos(lower(u.name), lower($3)) > 0)
       AND ($4::boolean IS NULL OR u.active = $4)
       AND ($5::text IS NULL OR (u.name, u.id) > ($5, $6::uuid))
     ORDER BY u.name, u.id LIMIT $7`,
    [scope.orgId, role, search, active, cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

/** `destination` is an email or a phone. `onlyUserId` optionally narrows the result to one user. */
export async function selectActiveUserIds(db, destination, onlyUserId) {
  const { rows } = await db.query(
    `SELECT id FROM users
     WHERE (email = $1 OR phone = $1) AND active AND ($2::uuid IS NULL OR id = $2)
     ORDER BY name, id`,
    [destination, onlyUserId],
  );
  return rows.map(({ id }) => id);
}

export async function hasActiveAdmin(db, scope) {
  const { rowCount } = await db.query(
    "SELECT FROM users WHERE org_id = $1 AND role = 'admin' AND active LIMIT 1",
    [scope.orgId],
  );
  return rowCount === 1;
}

export async function updateUser(db, scope, user) {
  await db.query(
    `UPDATE users SET role = $3, name = $4, email = $5, phone = $6, site_ids = $7, active = $8
     WHERE org_id = $1 AND id = $2`,
    [
      scope.orgId,
      user.id,
      user.role,
      user.name,
      user.email,
      user.phone,
      user.site_ids,
      user.active,
    ],
  );
}

export async function updatePasswordHash(db, userId, passwordHash) {
  await db.query("UPDATE users SET password_hash = $2 WHERE id = $1", [userId, passwordHash]);
}

export async function updateLanguage(db, scope, language) {
  await db.query("UPDATE users SET language = $2 WHERE id = $1", [scope.userId, language]);
}

/** A processor keeps their only site's id, because an empty list would grant every site. */
export async function removeSiteFromUsers(db, scope, siteId) {
  await db.query(
    `UPDATE users SET site_ids = array_remove(site_ids, $2)
     WHERE org_id = $1 AND role <> 'farmer' AND $2 = ANY(site_ids)
       AND (role <> 'processor' OR array_remove(site_ids, $2) <> '{}')`,
    [scope.orgId, siteId],
  );
}

export async function selectCredentials(db, email) {
  const { rows } = await db.query(
    "SELECT id, password_hash FROM users WHERE email = $1 AND active",
    [email],
  );
  return rows[0];
}

/** Waits for the outcome of an uncommitted change to the user. */
export async function hasCurrentPasswordHash(db, { id, password_hash }) {
  const { rowCount } = await db.query(
    "SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE",
    [id, password_hash],
  );
  return rowCount === 1;
}

/** Returns false if the user already belongs to an organisation. */
export async function assignOrganisation(db, userId, orgId) {
  const { rowCount } = await db.query(
    "UPDATE users SET org_id = $2 WHERE id = $1 AND org_id IS NULL",
    [userId, orgId],
  );
  return rowCount === 1;
}

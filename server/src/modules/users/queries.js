export async function insertUser(db, user) {
  const { rows } = await db.query(
    `INSERT INTO users (org_id, role, name, email, phone, password_hash, site_ids, language)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [
      user.org_id,
      user.role,
      user.name,
      user.email,
      user.phone,
      user.password_hash,
      user.site_ids ?? [],
      user.language,
    ],
  );
  return rows[0].id;
}

export async function selectUser(db, userId) {
  const { rows } = await db.query(
    `SELECT u.id, u.org_id, u.role, u.name, u.phone, u.email, u.site_ids, u.language, u.active,
            f.id AS farmer_id
     FROM users u LEFT JOIN farmers f ON f.org_id = u.org_id AND f.user_id = u.id
     WHERE u.id = $1`,
    [userId],
  );
  return rows[0];
}

export async function selectCredentials(db, email) {
  const { rows } = await db.query(
    "SELECT id, password_hash FROM users WHERE email = $1 AND active",
    [email],
  );
  return rows[0];
}

/** Returns false if the user already belongs to an organisation. */
export async function assignOrganisation(db, userId, orgId) {
  const { rowCount } = await db.query(
    "UPDATE users SET org_id = $2 WHERE id = $1 AND org_id IS NULL",
    [userId, orgId],
  );
  return rowCount === 1;
}

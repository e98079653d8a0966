export async function insertSession(db, userId, now) {
  const { rows } = await db.query(
    "INSERT INTO sessions (user_id, last_used_at) VALUES ($1, $2) RETURNING id",
    [userId, now],
  );
  return rows[0].id;
}

export async function selectSessionScope(db, sessionId) {
  const { rows } = await db.query({
    name: "selectSessionScope",
    text: `SELECT s.user_id, s.last_used_at, u.org_id, u.role, u.site_ids, u.language, o.time_zone,
                  f.id AS farmer_id, f.site_id AS farmer_site_id
           FROM sessions s
           JOIN users u ON u.id = s.user_id AND u.active
           LEFT JOIN organisations o ON o.id = u.org_id
           LEFT JOIN farmers f ON f.org_id = u.org_id AND f.user_id = u.id
           WHERE s.id = $1`,
    values: [sessionId],
  });
  return rows[0];
}

export async function updateSessionLastUse(db, sessionId, now) {
  await db.query("UPDATE sessions SET last_used_at = $2 WHERE id = $1", [sessionId, now]);
}

export async function deleteSession(db, sessionId) {
  await db.query("DELETE FROM sessions WHERE id = $1", [sessionId]);
}

export async function upsertCode(db, destination, codeHmac, expiresAt) {
  await db.query(
    `INSERT INTO sign_in_codes (destination, code_hmac, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (destination) DO UPDATE SET code_hmac = $2, expires_at = $3, attempt_count = 0`,
    [destination, codeHmac, expiresAt],
  );
}

/** Returns the new attempt count, or 0 if `destination` has no code. */
export async function incrementCodeAttempts(db, destination) {
  const { rows } = await db.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE destination = $1 RETURNING attempt_count`,
    [destination],
  );
  return rows[0]?.attempt_count ?? 0;
}

export async function deleteMatchingCode(db, destination, codeHmac, now) {
  const { rowCount } = await db.query(
    "DELETE FROM sign_in_codes WHERE destination = $1 AND code_hmac = $2 AND expires_at > $3",
    [destination, codeHmac, now],
  );
  return rowCount === 1;
}

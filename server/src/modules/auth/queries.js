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
                  o.currency, f.id AS farmer_id, f.site_id AS farmer_site_id
           FROM sessions s
           JOIN users u ON u.id = s.user_id AND u.active
           LEFT JOIN organisations o ON o.id = u.org_id
           LEFT JOIN LATERAL (
             SELECT id, site_id FROM farmers
             WHERE u.role = 'farmer' AND org_id = u.org_id AND user_id = u.id LIMIT 1
           ) f ON true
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

/** Ends the sessions of `userId` except `keptSessionId`, and voids codes issued to it in person. */
export async function deleteUserCredentials(db, userId, keptSessionId) {
  await db.query(
    `WITH codes AS (DELETE FROM sign_in_codes WHERE user_id = $1)
     DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2`,
    [userId, keptSessionId],
  );
}

export async function deleteExpiredCredentials(db, { now, oldestSessionUse }) {
  await db.query(
    `WITH codes AS (DELETE FROM sign_in_codes WHERE expires_at < $1)
     DELETE FROM sessions WHERE last_used_at < $2`,
    [now, oldestSessionUse],
  );
}

/** Deletes any equal code of `destination`, so a code never opens the accounts of another one. */
export async function upsertCode(db, { destination, userId, codeHmac, expiresAt }) {
  await db.query(
    `WITH equal_codes AS (
       DELETE FROM sign_in_codes
       WHERE destination = $1 AND user_id IS DISTINCT FROM $2 AND code_hmac = $3
     )
     INSERT INTO sign_in_codes (destination, user_id, code_hmac, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (destination, user_id)
     DO UPDATE SET code_hmac = $3, expires_at = $4, wrong_attempt_count = 0`,
    [destination, userId, codeHmac, expiresAt],
  );
}

export async function selectCodesForUpdate(client, destination) {
  const { rows } = await client.query(
    "SELECT * FROM sign_in_codes WHERE destination = $1 ORDER BY id FOR UPDATE",
    [destination],
  );
  return rows;
}

export async function incrementWrongAttempts(db, destination) {
  await db.query(
    "UPDATE sign_in_codes SET wrong_attempt_count = wrong_attempt_count + 1 WHERE destination = $1",
    [destination],
  );
}

export async function deleteCode(db, codeId) {
  await db.query("DELETE FROM sign_in_codes WHERE id = $1", [codeId]);
}

// Thread queries take $1 org_id, $2 the caller's id and $3 the sites that the caller staffs.
const IS_VISIBLE = `($2 IN (t.user_id, t.peer_id)
  OR t.site_id IS NOT NULL AND ($3::uuid[] IS NULL OR t.site_id = ANY($3)))`;
const UNREAD_COUNT = "t.message_count - coalesce(r.sequence_number, 0)";
const FROM_THREADS = `
  FROM threads t
  LEFT JOIN thread_reads r ON r.org_id = t.org_id AND r.thread_id = t.id AND r.user_id = $2
  LEFT JOIN sites s ON s.org_id = t.org_id AND s.id = t.site_id
  LEFT JOIN users other ON other.id = CASE t.user_id WHEN $2 THEN t.peer_id ELSE t.user_id END`;
const THREAD_COLUMNS = `t.*, coalesce(other.name, s.name) AS title, other.role AS other_role,
  s.name AS site_name, ${UNREAD_COUNT} AS unread_count`;

const SELECT_MESSAGES = `
  SELECT m.*, u.name AS sender_name
  FROM messages m JOIN users u ON u.org_id = m.org_id AND u.id = m.sender_id`;

function listCallerValues(scope) {
  const isSiteStaff = scope.role === "admin" || scope.role === "operator";
  return [scope.orgId, scope.userId, isSiteStaff ? scope.siteIds : []];
}

export async function upsertThread(db, scope, { user_id, site_id, peer_id }) {
  const { rows } = await db.query(
    `INSERT INTO threads (org_id, user_id, site_id, peer_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT (org_id, user_id, site_id, peer_id)
     DO UPDATE SET message_count = threads.message_count
     RETURNING id`,
    [scope.orgId, user_id, site_id, peer_id],
  );
  return rows[0].id;
}

export async function lockThread(client, scope, threadId) {
  await client.query("SELECT FROM threads WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE", [
    scope.orgId,
    threadId,
  ]);
}

export async function selectThread(db, scope, threadId) {
  const { rows } = await db.query(
    `SELECT ${THREAD_COLUMNS}, ${IS_VISIBLE} AS is_visible ${FROM_THREADS}
     WHERE t.org_id = $1 AND t.id = $4`,
    [...listCallerValues(scope), threadId],
  );
  return rows[0];
}

export async function selectThreads(db, scope, { limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT ${THREAD_COLUMNS}, left(m.body, 140) AS last_message ${FROM_THREADS}
     JOIN messages m
       ON m.org_id = t.org_id AND m.thread_id = t.id AND m.sequence_number = t.message_count
     WHERE t.org_id = $1 AND ${IS_VISIBLE}
       AND ($4::timestamptz IS NULL OR (t.last_message_at, t.id) < ($4, $5::uuid))
     ORDER BY t.last_message_at DESC, t.id DESC LIMIT $6`,
    [...listCallerValues(scope), cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

export async function selectUnreadMessageCount(db, scope) {
  const { rows } = await db.query(
    `SELECT coalesce(sum(${UNREAD_COUNT}), 0)::int AS count ${FROM_THREADS}
     WHERE t.org_id = $1 AND ${IS_VISIBLE}`,
    listCallerValues(scope),
  );
  return rows[0].count;
}

export async function upsertThreadRead(db, scope, threadId, sequenceNumber) {
  await db.query(
    `INSERT INTO thread_reads (org_id, thread_id, user_id, sequence_number) VALUES ($1, $2, $3, $4)
     ON CONFLICT (org_id, thread_id, user_id)
     DO UPDATE SET sequence_number = greatest(thread_reads.sequence_number, $4)`,
    [scope.orgId, threadId, scope.userId, sequenceNumber],
  );
}

export async function insertMessage(client, scope, { id, thread_id, body }, now) {
  await client.query(
    `WITH thread AS (
       UPDATE threads SET message_count = message_count + 1, last_message_at = $6
       WHERE org_id = $1 AND id = $3 RETURNING message_count
     )
     INSERT INTO messages (org_id, id, thread_id, sequence_number, sender_id, body, sent_at)
     SELECT $1, $2, $3, message_count, $4, $5, $6 FROM thread`,
    [scope.orgId, id, thread_id, scope.userId, body, now],
  );
}

export async function selectMessage(db, scope, messageId) {
  const { rows } = await db.query(`${SELECT_MESSAGES} WHERE m.org_id = $1 AND m.id = $2`, [
    scope.orgId,
    messageId,
  ]);
  return rows[0];
}

export async function selectMessages(db, scope, { thread_id, limit, cursor = [] }) {
  const { rows } = await db.query(
    `${SELECT_MESSAGES}
     WHERE m.org_id = $1 AND m.thread_id = $2 AND ($3::int IS NULL OR m.sequence_number < $3)
     ORDER BY m.sequence_number DESC LIMIT $4`,
    [scope.orgId, thread_id, cursor[0], limit + 1],
  );
  return rows;
}

export async function selectSenderIds(db, scope, threadId) {
  const { rows } = await db.query(
    "SELECT DISTINCT sender_id FROM messages WHERE org_id = $1 AND thread_id = $2",
    [scope.orgId, threadId],
  );
  return rows.map(({ sender_id }) => sender_id);
}

const MAX_UNREAD_COUNT = 100;

/** In the statement, $1 is the org_id and `jsonParameter` a JSON array of notifications. */
export function buildNotificationInsert(jsonParameter) {
  return `INSERT INTO notifications (org_id, user_id, event, record_id, params, is_push_pending)
          SELECT $1, user_id, event, record_id, params,
                 EXISTS (SELECT FROM push_tokens t WHERE t.user_id = n.user_id)
          FROM json_populate_recordset(NULL::notifications, ${jsonParameter}) n`;
}

/** @param notifications `{ user_id, event, record_id, params }` each; render.js lists the events */
export async function insertNotifications(db, scope, notifications) {
  if (notifications.length === 0) return;
  await db.query(buildNotificationInsert("$2"), [scope.orgId, JSON.stringify(notifications)]);
}

export async function selectNotifications(db, scope, { limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT * FROM notifications
     WHERE org_id = $1 AND user_id = $2
       AND ($3::bigint IS NULL OR sequence_number < $3)
     ORDER BY sequence_number DESC LIMIT $4`,
    [scope.orgId, scope.userId, cursor[0], limit + 1],
  );
  return rows;
}

/** Stops counting at MAX_UNREAD_COUNT, so the cost does not grow with the inbox. */
export async function selectUnreadCount(db, scope) {
  const { rows } = await db.query(
    `SELECT count(*)::int AS count
     FROM (SELECT FROM notifications WHERE org_id = $1 AND user_id = $2 AND NOT read LIMIT $3) unread`,
    [scope.orgId, scope.userId, MAX_UNREAD_COUNT],
  );
  return rows[0].count;
}

export async function updateNotificationRead(db, scope, notificationId, read) {
  const { rows } = await db.query(
    `UPDATE notifications SET read = $4
     WHERE org_id = $1 AND user_id = $2 AND id = $3 RETURNING *`,
    [scope.orgId, scope.userId, notificationId, read],
  );
  return rows[0];
}

/** Marks all of the caller's notifications as read, or only those about `recordId`. */
export async function markNotificationsRead(db, scope, recordId) {
  await db.query(
    `UPDATE notifications SET read = true
     WHERE org_id = $1 AND user_id = $2 AND NOT read AND ($3::uuid IS NULL OR record_id = $3)`,
    [scope.orgId, scope.userId, recordId],
  );
}

/** Removes up to `limit` rows from the outbox and returns them. Processes get disjoint rows. */
export async function claimPendingPushes(db, limit) {
  const { rows } = await db.query(
    `WITH claimed AS MATERIALIZED (
       SELECT org_id, user_id, sequence_number FROM notifications
       WHERE is_push_pending ORDER BY sequence_number LIMIT $1 FOR UPDATE SKIP LOCKED
     )
     UPDATE notifications n SET is_push_pending = false
     FROM claimed c JOIN organisations o ON o.id = c.org_id JOIN users u ON u.id = c.user_id
     WHERE (n.org_id, n.user_id, n.sequence_number) = (c.org_id, c.user_id, c.sequence_number)
     RETURNING n.*, u.language, o.currency`,
    [limit],
  );
  return rows;
}

export async function deleteNotificationsBefore(db, instant) {
  await db.query("DELETE FROM notifications WHERE created_at < $1", [instant]);
}

export async function upsertPushToken(db, { userId, token, sessionId }) {
  await db.query(
    `INSERT INTO push_tokens (session_id, user_id, token) VALUES ($1, $2, $3)
     ON CONFLICT (session_id) DO UPDATE SET token = $3`,
    [sessionId, userId, token],
  );
}

export async function deletePushToken(db, scope) {
  await db.query("DELETE FROM push_tokens WHERE session_id = $1", [scope.sessionId]);
}

export async function selectPushTokens(db, userId) {
  const { rows } = await db.query("SELECT DISTINCT token FROM push_tokens WHERE user_id = $1", [
    userId,
  ]);
  return rows.map(({ token }) => token);
}

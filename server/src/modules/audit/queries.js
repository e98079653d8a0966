/**
 * @param events `{ record_type, record_id, record_name, action, old_values?, new_values?, reason? }`
 */
export async function insertAuditEvents(db, scope, events) {
  if (events.length === 0) return;
  await db.query(
    `INSERT INTO audit_events (org_id, user_id,
       record_type, record_id, record_name, action, old_values, new_values, reason)
     SELECT $1, $2, record_type, record_id, record_name, action, old_values, new_values, reason
     FROM json_populate_recordset(NULL::audit_events, $3)`,
    [scope.orgId, scope.userId, JSON.stringify(events)],
  );
}

export async function selectAuditEvents(db, scope, { record_type, record_id, limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT a.*, u.name AS user_name
     FROM audit_events a JOIN users u ON u.org_id = a.org_id AND u.id = a.user_id
     WHERE a.org_id = $1 AND ($2::text IS NULL OR a.record_type = $2)
       AND ($3::uuid IS NULL OR a.record_id = $3) AND ($4::bigint IS NULL OR a.id < $4)
     ORDER BY a.id DESC LIMIT $5`,
    [scope.orgId, record_type, record_id, cursor[0], limit + 1],
  );
  return rows;
}

/** @param events `{ record_type, record_id, action, old_values?, new_values?, reason? }` each */
export async function insertAuditEvents(db, scope, events) {
  if (events.length === 0) return;
  await db.query(
    `INSERT INTO audit_events
       (org_id, user_id, record_type, record_id, action, old_values, new_values, reason)
     SELECT $1, $2, record_type, record_id, action, old_values, new_values, reason
     FROM json_populate_recordset(NULL::audit_events, $3)`,
    [scope.orgId, scope.userId, JSON.stringify(events)],
  );
}

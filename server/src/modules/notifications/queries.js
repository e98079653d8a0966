/** @param notifications `{ user_id, event, record_id, params }` each */
export async function insertNotifications(db, scope, notifications) {
  if (notifications.length === 0) return;
  await db.query({
    name: "insertNotifications",
    text: `INSERT INTO notifications (org_id, user_id, event, record_id, params)
           SELECT $1, user_id, event, record_id, params
           FROM json_populate_recordset(NULL::notifications, $2)`,
    values: [scope.orgId, JSON.stringify(notifications)],
  });
}

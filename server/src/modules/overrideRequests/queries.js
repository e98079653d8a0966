const SELECT_REQUESTS = `
  SELECT r.*, f.code AS farmer_code, f.name AS farmer_name, s.name AS site_name,
         u.name AS requested_by_name
  FROM override_requests r
  JOIN farmers f ON f.org_id = r.org_id AND f.id = r.farmer_id
  JOIN sites s ON s.org_id = r.org_id AND s.id = r.site_id
  JOIN users u ON u.org_id = r.org_id AND u.id = r.requested_by`;

/** Returns false if a request with this id already exists. */
export async function insertOverrideRequest(db, scope, request) {
  const { rowCount } = await db.query(
    `INSERT INTO override_requests (org_id, requested_by,
       id, site_id, farmer_id, date, shift, operations, error_code, note)
     SELECT $1, $2, id, site_id, farmer_id, date, shift, operations, error_code, note
     FROM json_populate_record(NULL::override_requests, $3)
     ON CONFLICT DO NOTHING`,
    [scope.orgId, scope.userId, JSON.stringify(request)],
  );
  return rowCount === 1;
}

export async function selectOverrideRequest(db, scope, requestId) {
  const { rows } = await db.query(`${SELECT_REQUESTS} WHERE r.org_id = $1 AND r.id = $2`, [
    scope.orgId,
    requestId,
  ]);
  return rows[0];
}

export async function selectOverrideRequests(db, scope, { status, limit, cursor = [] }) {
  const { rows } = await db.query(
    `${SELECT_REQUESTS}
     WHERE r.org_id = $1 AND ($2::uuid[] IS NULL OR r.site_id = ANY($2))
       AND ($3::text IS NULL OR r.status = $3)
       AND ($4::timestamptz IS NULL OR (r.created_at, r.id) < ($4, $5::uuid))
     ORDER BY r.created_at DESC, r.id DESC LIMIT $6`,
    [scope.orgId, scope.siteIds, status, cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

/** A farmer who moved can have collections of one shift at several sites. */
export async function selectShiftCollections(db, scope, { farmer_id, date, shift }) {
  const { rows } = await db.query(
    `SELECT * FROM collections
     WHERE (org_id, farmer_id, date, shift) = ($1, $3, $4, $5) AND status <> 'voided'
       AND ($2::uuid[] IS NULL OR site_id = ANY($2))
     ORDER BY created_at`,
    [scope.orgId, scope.siteIds, farmer_id, date, shift],
  );
  return rows;
}

export async function updateOverrideDecision(db, scope, requestId, { status, note }) {
  await db.query(
    "UPDATE override_requests SET status = $3, decision_note = $4 WHERE org_id = $1 AND id = $2",
    [scope.orgId, requestId, status, note],
  );
}

const SELECT_COLLECTIONS = `
  SELECT c.*, f.code AS farmer_code, f.name AS farmer_name
  FROM collections c JOIN farmers f ON f.org_id = c.org_id AND f.id = c.farmer_id`;

export async function selectCollection(db, scope, collectionId) {
  const { rows } = await db.query(`${SELECT_COLLECTIONS} WHERE c.org_id = $1 AND c.id = $2`, [
    scope.orgId,
    collectionId,
  ]);
  return rows[0];
}

/** Omits voided collections unless `status` selects them. */
export async function selectCollections(db, scope, query) {
  const { site_id, farmer_id, from, to, shift, status, limit, cursor = [] } = query;
  const { rows } = await db.query(
    `${SELECT_COLLECTIONS}
     WHERE c.org_id = $1 AND ($2::uuid[] IS NULL OR c.site_id = ANY($2))
       AND ($3::uuid IS NULL OR c.farmer_id = $3)
       AND ($4::uuid IS NULL OR c.site_id = $4)
       AND ($5::date IS NULL OR c.date >= $5) AND ($6::date IS NULL OR c.date <= $6)
       AND ($7::text IS NULL OR c.shift = $7)
       AND (c.status = $8 OR $8 IS NULL AND c.status <> 'voided')
       AND ($9::date IS NULL OR (c.date, c.created_at, c.id) < ($9, $10::timestamptz, $11::uuid))
     ORDER BY c.date DESC, c.created_at DESC, c.id DESC LIMIT $12`,
    [
      scope.orgId,
      scope.siteIds,
      scope.farmerId ?? farmer_id,
      site_id,
      from,
      to,
      shift,
      status,
      cursor[0],
      cursor[1],
      cursor[2],
      limit + 1,
    ],
  );
  return rows;
}

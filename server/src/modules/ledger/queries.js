const SELECT_ENTRIES = `
  SELECT l.*, f.site_id
  FROM ledger_entries l JOIN farmers f ON f.org_id = l.org_id AND f.id = l.farmer_id`;

export async function insertLedgerEntries(db, scope, entries) {
  await db.query(
    `INSERT INTO ledger_entries (org_id, created_by,
       id, farmer_id, kind, amount, date, instalment_amount, note, collection_id)
     SELECT $1, $2, id, farmer_id, kind, amount, date, instalment_amount, note, collection_id
     FROM json_populate_recordset(NULL::ledger_entries, $3)`,
    [scope.orgId, scope.userId, JSON.stringify(entries)],
  );
}

export async function updateLedgerEntry(db, scope, entry) {
  await db.query(
    `UPDATE ledger_entries SET kind = $3, amount = $4, date = $5, instalment_amount = $6, note = $7
     WHERE org_id = $1 AND id = $2`,
    [
      scope.orgId,
      entry.id,
      entry.kind,
      entry.amount,
      entry.date,
      entry.instalment_amount,
      entry.note,
    ],
  );
}

export async function deleteLedgerEntry(db, scope, entryId) {
  await db.query("DELETE FROM ledger_entries WHERE org_id = $1 AND id = $2", [
    scope.orgId,
    entryId,
  ]);
}

export async function selectLedgerEntry(db, scope, entryId) {
  const { rows } = await db.query(`${SELECT_ENTRIES} WHERE l.org_id = $1 AND l.id = $2`, [
    scope.orgId,
    entryId,
  ]);
  return rows[0];
}

export async function selectLedgerEntries(db, scope, { farmer_id, limit, cursor = [] }) {
  const { rows } = await db.query(
    `${SELECT_ENTRIES}
     WHERE l.org_id = $1 AND ($2::uuid[] IS NULL OR f.site_id = ANY($2))
       AND ($3::uuid IS NULL OR l.farmer_id = $3)
       AND ($4::date IS NULL OR (l.date, l.id) < ($4, $5::uuid))
     ORDER BY l.date DESC, l.id DESC LIMIT $6`,
    [scope.orgId, scope.siteIds, scope.farmerId ?? farmer_id, cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

/** Returns, oldest first, the entries of the site's farmers that `cycle` can still apply. */
export async function selectOpenLedgerEntries(db, scope, cycle) {
  const { rows } = await db.query(
    `${SELECT_ENTRIES}
     WHERE l.org_id = $1 AND f.site_id = $2 AND l.date <= $3 AND l.applied_amount < l.amount
     ORDER BY l.date, l.created_at, l.id`,
    [scope.orgId, cycle.site_id, cycle.end],
  );
  return rows;
}

export async function addAppliedAmounts(client, scope, ledgerLines) {
  if (ledgerLines.length === 0) return;
  await client.query(
    `UPDATE ledger_entries l SET applied_amount = l.applied_amount + line.amount
     FROM json_to_recordset($2) AS line (ledger_entry_id uuid, amount numeric)
     WHERE l.org_id = $1 AND l.id = line.ledger_entry_id`,
    [scope.orgId, JSON.stringify(ledgerLines)],
  );
}

/** Returns the signed sum of the entries that correct `collection`; positive favours the farmer. */
export async function selectCorrectionTotal(db, scope, collection) {
  const { rows } = await db.query(
    `SELECT coalesce(sum(CASE kind WHEN 'bonus' THEN amount ELSE -amount END), 0) AS total
     FROM ledger_entries WHERE org_id = $1 AND farmer_id = $2 AND collection_id = $3`,
    [scope.orgId, collection.farmer_id, collection.id],
  );
  return rows[0].total;
}

/**
 * Returns the farmer's ledger entries and the receipt lines that applied them, newest first.
 * `change` and the running `balance` are what the farmer owes, so an unpaid bonus is negative.
 */
export async function selectPassbookLines(db, scope, farmerId, { limit, cursor = [] }) {
  const { rows } = await db.query(
    `WITH lines AS (
       SELECT id AS ledger_entry_id, NULL::uuid AS receipt_id, NULL AS receipt_number, kind, note,
              date, created_at, CASE kind WHEN 'bonus' THEN -amount ELSE amount END AS change
       FROM ledger_entries WHERE org_id = $1 AND farmer_id = $2
       UNION ALL
       SELECT l.ledger_entry_id, r.id, r.number, l.kind, NULL, c."end", c.finalised_at,
              CASE l.kind WHEN 'bonus' THEN l.amount ELSE -l.amount END
       FROM receipts r JOIN cycles c ON c.org_id = r.org_id AND c.id = r.cycle_id,
            jsonb_to_recordset(r.ledger_lines) AS l (ledger_entry_id uuid, kind text, amount numeric)
       WHERE r.org_id = $1 AND r.farmer_id = $2
     ), numbered AS (
       SELECT *, (row_number() OVER running)::int AS line_number, sum(change) OVER running AS balance
       FROM lines
       WINDOW running AS (ORDER BY date, receipt_id IS NOT NULL, created_at, ledger_entry_id)
     )
     SELECT * FROM numbered WHERE $3::int IS NULL OR line_number < $3
     ORDER BY line_number DESC LIMIT $4`,
    [scope.orgId, farmerId, cursor[0], limit + 1],
  );
  return rows;
}

/** Each table with a bank_account_enc column, with its row id and farmer id columns. */
export const ENCRYPTED_TABLES = [
  { table: "farmers", idColumn: "id", farmerIdColumn: "id" },
  { table: "payout_transfers", idColumn: "receipt_id", farmerIdColumn: "farmer_id" },
];

/** Returns one value of the table for each key in use. */
export async function selectSamplePerKey(db, { table, farmerIdColumn }) {
  const { rows } = await db.query(
    `SELECT DISTINCT ON (split_part(bank_account_enc, ':', 1))
            ${farmerIdColumn} AS farmer_id, bank_account_enc
     FROM ${table} WHERE bank_account_enc IS NOT NULL`,
  );
  return rows;
}

export async function selectValuesUnderOtherKeys(
  db,
  { table, idColumn, farmerIdColumn },
  keyId,
  limit,
) {
  const { rows } = await db.query(
    `SELECT org_id, ${idColumn} AS id, ${farmerIdColumn} AS farmer_id, bank_account_enc AS old_value
     FROM ${table} WHERE split_part(bank_account_enc, ':', 1) <> $1 LIMIT $2`,
    [keyId, limit],
  );
  return rows;
}

/** Skips a row whose value changed after it was read. Returns the count of updated rows. */
export async function replaceEncryptedValues(db, { table, idColumn }, replacements) {
  const { rowCount } = await db.query(
    `UPDATE ${table} t SET bank_account_enc = r.new_value
     FROM json_to_recordset($1) AS r (org_id uuid, id uuid, old_value text, new_value text)
     WHERE t.org_id = r.org_id AND t.${idColumn} = r.id AND t.bank_account_enc = r.old_value`,
    [JSON.stringify(replacements)],
  );
  return rowCount;
}

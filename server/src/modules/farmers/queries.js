import { getFarmerCodeKey } from "@doodhbahi/domain/farmerCodes";

const SELECT_FARMERS = `
  SELECT f.id, f.org_id, f.site_id, f.user_id, f.code, f.name, u.phone, f.village, f.milk_type,
         f.bank_holder, f.bank_account_masked AS bank_account, f.bank_branch_code, u.language,
         f.active
  FROM farmers f JOIN users u ON u.org_id = f.org_id AND u.id = f.user_id`;

function addCodeKey(farmer) {
  return { ...farmer, code_key: getFarmerCodeKey(farmer.code) };
}

/** Inserts each farmer together with its user. */
export async function insertFarmers(db, scope, farmers) {
  await db.query(
    `WITH new_users AS (
       INSERT INTO users (org_id, id, role, name, phone, language, active)
       SELECT o.id, f.user_id, 'farmer', f.name, f.phone,
              coalesce(f.language, o.default_language), f.active
       FROM json_to_recordset($2)
              AS f (user_id uuid, name text, phone text, language text, active boolean)
       JOIN organisations o ON o.id = $1
     )
     INSERT INTO farmers (org_id, id, site_id, user_id, code, code_key, name, village, milk_type,
       bank_holder, bank_account_enc, bank_account_masked, bank_branch_code, active)
     SELECT $1, id, site_id, user_id, code, code_key, name, village, milk_type,
       bank_holder, bank_account_enc, bank_account_masked, bank_branch_code, active
     FROM json_populate_recordset(NULL::farmers, $2)`,
    [scope.orgId, JSON.stringify(farmers.map(addCodeKey))],
  );
}

/** Updates the farmer and its user. */
export async function updateFarmer(db, scope, farmer) {
  await db.query(
    `WITH changed_user AS (
       UPDATE users u SET name = n.name, phone = n.phone, language = n.language, active = n.active
       FROM json_populate_record(NULL::users, $2) n
       WHERE u.org_id = $1 AND u.id = $3
     )
     UPDATE farmers f
     SET site_id = n.site_id, code = n.code, code_key = n.code_key, name = n.name,
         village = n.village, milk_type = n.milk_type, active = n.active,
         bank_holder = n.bank_holder, bank_branch_code = n.bank_branch_code,
         bank_account_enc = n.bank_account_enc, bank_account_masked = n.bank_account_masked,
         bank_changed_at = coalesce(n.bank_changed_at, f.bank_changed_at),
         former_site_ids = array_remove(f.former_site_ids || f.site_id, n.site_id)
     FROM json_populate_record(NULL::farmers, $2) n
     WHERE f.org_id = $1 AND f.id = n.id`,
    [scope.orgId, JSON.stringify(addCodeKey(farmer)), farmer.user_id],
  );
}

export async function deleteFarmer(db, scope, farmerId) {
  await db.query(
    `WITH farmer AS (DELETE FROM farmers WHERE org_id = $1 AND id = $2 RETURNING user_id)
     DELETE FROM users WHERE org_id = $1 AND id = (SELECT user_id FROM farmer)`,
    [scope.orgId, farmerId],
  );
}

/** Returns the number after the site's highest numeric code. */
export async function selectNextFarmerCode(db, scope, siteId) {
  const { rows } = await db.query(
    `SELECT (coalesce(max(code_key::bigint), 0) + 1)::text AS code
     FROM farmers WHERE org_id = $1 AND site_id = $2 AND code_key ~ '^[0-9]{1,15}$'`,
    [scope.orgId, siteId],
  );
  return rows[0].code;
}

export async function selectSiteFarmers(db, scope, siteId) {
  const { rows } = await db.query(
    `${SELECT_FARMERS} WHERE f.org_id = $1 AND f.site_id = $2
     ORDER BY length(f.code_key), f.code_key`,
    [scope.orgId, siteId],
  );
  return rows;
}

export async function selectFarmer(db, scope, farmerId) {
  const { rows } = await db.query(`${SELECT_FARMERS} WHERE f.org_id = $1 AND f.id = $2`, [
    scope.orgId,
    farmerId,
  ]);
  return rows[0];
}

export async function selectEncryptedBankAccount(db, scope, farmerId) {
  const { rows } = await db.query(
    "SELECT bank_account_enc FROM farmers WHERE org_id = $1 AND id = $2",
    [scope.orgId, farmerId],
  );
  return rows[0]?.bank_account_enc;
}

/** Orders by code length and then code, so that numeric codes sort as numbers. */
export async function selectFarmers(db, scope, { site_id, search, limit, cursor = [] }) {
  const { rows } = await db.query(
    `${SELECT_FARMERS}
     WHERE f.org_id = $1 AND ($2::uuid[] IS NULL OR f.site_id = ANY($2))
       AND ($3::uuid IS NULL OR f.id = $3)
       AND ($4::uuid IS NULL OR f.site_id = $4)
       AND ($5::text IS NULL OR strpos(lower(f.name), lower($5)) > 0 OR starts_with(f.code_key, $6))
       AND ($7::text IS NULL OR (length(f.code_key), f.code_key, f.id) > (length($7), $7, $8::uuid))
     ORDER BY length(f.code_key), f.code_key, f.id LIMIT $9`,
    [
      scope.orgId,
      scope.siteIds,
      scope.farmerId,
      site_id,
      search,
      search && getFarmerCodeKey(search),
      cursor[0],
      cursor[1],
      limit + 1,
    ],
  );
  return rows;
}

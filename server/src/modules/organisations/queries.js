export async function insertOrganisation(db, { name, currency, default_language, time_zone }) {
  const { rows } = await db.query(
    `INSERT INTO organisations (name, currency, default_language, time_zone)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [name, currency, default_language, time_zone],
  );
  return rows[0].id;
}

export async function selectOrganisation(db, orgId) {
  const { rows } = await db.query("SELECT * FROM organisations WHERE id = $1", [orgId]);
  return rows[0];
}

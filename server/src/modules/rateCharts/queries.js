export async function insertRateChart(db, scope, chart) {
  const { rows } = await db.query(
    `WITH chart AS (
       INSERT INTO rate_charts
         (org_id, name, milk_type, effective_from, min_fat, min_snf, max_water_pct, site_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING *
     ), cells AS (
       INSERT INTO rate_cells (org_id, chart_id, fat_from, fat_to, snf_from, snf_to, rate)
       SELECT chart.org_id, chart.id, fat_from, fat_to, snf_from, snf_to, rate
       FROM chart, json_populate_recordset(NULL::rate_cells, $9)
     )
     SELECT * FROM chart`,
    [
      scope.orgId,
      chart.name,
      chart.milk_type,
      chart.effective_from,
      chart.min_fat,
      chart.min_snf,
      chart.max_water_pct,
      chart.site_id,
      JSON.stringify(chart.cells),
    ],
  );
  return rows[0];
}

/** Returns false if the chart was already archived. */
export async function archiveRateChart(db, scope, chartId) {
  const { rowCount } = await db.query(
    `UPDATE rate_charts SET archived_at = now()
     WHERE org_id = $1 AND id = $2 AND archived_at IS NULL`,
    [scope.orgId, chartId],
  );
  return rowCount === 1;
}

export async function selectRateChart(db, scope, chartId) {
  const { rows } = await db.query("SELECT * FROM rate_charts WHERE org_id = $1 AND id = $2", [
    scope.orgId,
    chartId,
  ]);
  return rows[0];
}

export async function selectRateCharts(db, scope, { limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT * FROM rate_charts
     WHERE org_id = $1 AND archived_at IS NULL
       AND ($2::uuid[] IS NULL OR site_id IS NULL OR site_id = ANY($2))
       AND ($3::date IS NULL OR (effective_from, id) < ($3, $4::uuid))
     ORDER BY effective_from DESC, id DESC LIMIT $5`,
    [scope.orgId, scope.siteIds, cursor[0], cursor[1], limit + 1],
  );
  return rows;
}

/**
 * Selects one row for the organisation $1: `sites` holds the site ids $2 with all their ancestors,
 * and `charts` the live charts that can apply to those.
 */
export const SELECT_SITES_AND_CHARTS = `
  WITH RECURSIVE tree AS (
    SELECT id, parent_id, active, last_synced_at FROM sites WHERE org_id = $1 AND id = ANY($2)
    UNION
    SELECT s.id, s.parent_id, s.active, s.last_synced_at
    FROM sites s JOIN tree ON s.org_id = $1 AND s.id = tree.parent_id
  ), charts AS (
    SELECT id, milk_type, effective_from, min_fat::text, min_snf::text, max_water_pct::text, site_id,
           created_at
    FROM rate_charts
    WHERE org_id = $1 AND archived_at IS NULL AND (site_id IS NULL OR site_id IN (SELECT id FROM tree))
  )
  SELECT to_json(ARRAY(SELECT tree FROM tree)) AS sites,
         to_json(ARRAY(SELECT charts FROM charts)) AS charts`;

export async function selectSitesAndCharts(db, scope, siteIds) {
  const { rows } = await db.query(SELECT_SITES_AND_CHARTS, [scope.orgId, siteIds]);
  return rows[0];
}

export async function selectRateCells(db, scope, chartId) {
  const { rows } = await db.query(
    `SELECT fat_from, fat_to, snf_from, snf_to, rate FROM rate_cells
     WHERE org_id = $1 AND chart_id = $2 ORDER BY fat_from, snf_from`,
    [scope.orgId, chartId],
  );
  return rows;
}

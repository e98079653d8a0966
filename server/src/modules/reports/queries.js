import { listFilterValues } from "./source.js";

const NAMED_TABLES = { site_id: "sites", farmer_id: "farmers" };

function buildSelectList(columns) {
  return Object.entries(columns)
    .map(([name, expression]) => `${expression} AS ${name}`)
    .join(", ");
}

export function isGroupedByRecord(grouping) {
  return grouping.keySql in NAMED_TABLES;
}

/** Returns a FROM clause with the figures as `grouped`, and their site or farmer as `record`. */
function buildRowSource({ keySql, from, columns, isAggregatedPerFarmer }) {
  const select = `SELECT ${keySql} AS key, ${buildSelectList(columns)} FROM ${from}`;
  if (isAggregatedPerFarmer) {
    return `(SELECT * FROM farmers WHERE org_id = $1
               AND ($2::uuid[] IS NULL OR site_id = ANY($2)
                    OR former_site_ids <> '{}' AND former_site_ids && $2)) record,
            LATERAL (${select} WHERE farmer_id = record.id GROUP BY 1) grouped`;
  }
  const grouped = `(${select} GROUP BY 1) grouped`;
  const table = NAMED_TABLES[keySql];
  return table
    ? `${grouped} JOIN ${table} record ON record.org_id = $1 AND record.id = grouped.key`
    : grouped;
}

/**
 * Each row has `key` (an id, date or other group value) and `name`; sites and farmers also have
 * `code`. Without `limit`, the query returns every row.
 */
export function buildReportQuery(scope, grouping, { limit, cursor = [], ...filters }) {
  const labels = isGroupedByRecord(grouping)
    ? { key: "record.id", name: "record.name", code: "record.code" }
    : { key: "grouped.key::text", name: "grouped.key::text" };
  const sortKey = `${labels.name}, ${labels.key}`;
  return {
    text: `SELECT ${buildSelectList({ ...labels, ...grouping.pageColumns })},
                  ${Object.keys(grouping.columns).join(", ")}
           FROM ${buildRowSource(grouping)}
           WHERE $6::text IS NULL OR (${sortKey}) > ($6, $7)
           ORDER BY ${sortKey} LIMIT $8`,
    values: [...listFilterValues(scope, filters), cursor[0], cursor[1], limit && limit + 1],
  };
}

export async function selectReportRows(db, scope, grouping, query) {
  const { rows } = await db.query(buildReportQuery(scope, grouping, query));
  return rows;
}

export async function selectReportTotals(db, scope, { columns, from, totalsFrom = from }, filters) {
  const { rows } = await db.query(
    `SELECT ${buildSelectList(columns)} FROM ${totalsFrom}`,
    listFilterValues(scope, filters),
  );
  return rows[0];
}

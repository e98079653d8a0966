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

/**
 * Each row has `key` (an id, date or other group value) and `name`; sites and farmers also have
 * `code`. Without `limit`, the query returns every row.
 */
export function buildReportQuery(scope, grouping, { limit, cursor = [], ...filters }) {
  const table = NAMED_TABLES[grouping.keySql];
  const nameSql = table ? "record.name" : "grouped.key";
  const labelColumns = {
    name: nameSql,
    ...(table && { code: "record.code" }),
    ...grouping.pageColumns,
  };
  return {
    text: `WITH grouped AS MATERIALIZED (
             SELECT ${grouping.keySql}::text AS key, ${buildSelectList(grouping.columns)}
             FROM ${grouping.from} GROUP BY ${grouping.keySql}
           )
           SELECT grouped.*, ${buildSelectList(labelColumns)}
           FROM grouped
           ${table ? `JOIN ${table} record ON record.org_id = $1 AND record.id = key::uuid` : ""}
           WHERE $6::text IS NULL OR (${nameSql}, key) > ($6, $7)
           ORDER BY ${nameSql}, key LIMIT $8`,
    values: [...listFilterValues(scope, filters), cursor[0], cursor[1], limit && limit + 1],
  };
}

export async function selectReportRows(db, scope, grouping, query) {
  const { rows } = await db.query(buildReportQuery(scope, grouping, query));
  return rows;
}

export async function selectReportTotals(db, scope, grouping, filters) {
  const { rows } = await db.query(
    `SELECT ${buildSelectList(grouping.columns)} FROM ${grouping.from}`,
    listFilterValues(scope, filters),
  );
  return rows[0];
}

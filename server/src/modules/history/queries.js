import { isAcceptedOrPaid } from "@doodhbahi/domain/collectionRules";
import {
  buildCountSum,
  buildLitresSum,
  buildMoneySum,
  listFilterValues,
  SUMMARY_SOURCE,
} from "../reports/source.js";

const JOIN_NAMES = `
  JOIN farmers f ON f.org_id = c.org_id AND f.id = c.farmer_id
  JOIN sites s ON s.org_id = c.org_id AND s.id = c.site_id`;
const LIST_COLUMNS = "c.*, f.code AS farmer_code, f.name AS farmer_name, s.name AS site_name";

// Omits voided collections unless the status filter selects them.
const FILTER_CONDITION = `
  c.org_id = $1 AND ($2::uuid[] IS NULL OR c.site_id = ANY($2)) AND c.date BETWEEN $3 AND $4
  AND ($5::text IS NULL OR c.shift = $5) AND ($6::uuid IS NULL OR c.farmer_id = $6)
  AND (c.status = $7 OR $7 IS NULL AND c.status <> 'voided')`;

export const EXPORT_COLUMNS = {
  date: "c.date",
  shift: "c.shift",
  site: "s.name",
  farmer_code: "f.code",
  farmer_name: "f.name",
  milk_type: "c.milk_type",
  litres: "c.litres",
  fat: "c.fat",
  snf: "c.snf",
  clr: "c.clr",
  water_pct: "c.water_pct",
  rate: "c.rate",
  amount: "c.amount",
  status: "c.status",
  reject_reason: "c.reject_reason",
  source: "c.source",
};

/** The count, millilitres and paise of each status filter, as expressions over shift_summaries. */
const SUMMARY_TOTALS = {
  all: ["accepted_count + rejected_count", "millilitres", "paise"],
  accepted: ["unpaid_count", "unpaid_millilitres", "unpaid_paise"],
  paid: [
    "accepted_count - unpaid_count",
    "millilitres - unpaid_millilitres",
    "paise - unpaid_paise",
  ],
  rejected: ["rejected_count", "rejected_millilitres", "0"],
};

function listRangeValues(scope, { from = "-infinity", to = "infinity", ...filters }) {
  return listFilterValues(scope, { ...filters, from, to });
}

function listHistoryValues(scope, filters) {
  return [...listRangeValues(scope, filters), filters.farmer_id, filters.status];
}

export async function selectCollection(db, scope, collectionId) {
  const { rows } = await db.query(
    `SELECT ${LIST_COLUMNS}, u.name AS operator_name, r.id AS receipt_id
     FROM collections c ${JOIN_NAMES}
     JOIN users u ON u.org_id = c.org_id AND u.id = c.operator_id
     LEFT JOIN receipts r
       ON r.org_id = c.org_id AND r.cycle_id = c.cycle_id AND r.farmer_id = c.farmer_id
     WHERE c.org_id = $1 AND c.id = $2`,
    [scope.orgId, collectionId],
  );
  return rows[0];
}

const AFTER_CURSOR_PAGE = `
  AND ($8::date IS NULL OR (c.date, c.created_at, c.id) < ($8, $9::timestamptz, $10::uuid))
  ORDER BY c.date DESC, c.created_at DESC, c.id DESC LIMIT $11`;

function buildPageQuery({ status, farmer_id }) {
  const select = `SELECT * FROM collections c WHERE ${FILTER_CONDITION}`;
  if (farmer_id || !isAcceptedOrPaid({ status })) return `${select} ${AFTER_CURSOR_PAGE}`;

  // No index separates accepted from paid, so the summaries exclude the days without a match.
  const [matchCount] = SUMMARY_TOTALS[status];
  return `SELECT c.*
          FROM (SELECT DISTINCT date FROM ${SUMMARY_SOURCE} WHERE ${matchCount} > 0
                ORDER BY date DESC) days,
               LATERAL (${select} AND c.date = days.date ${AFTER_CURSOR_PAGE}) c
          ORDER BY days.date DESC, c.created_at DESC, c.id DESC LIMIT $11`;
}

export async function selectCollections(db, scope, { limit, cursor = [], ...filters }) {
  const { rows } = await db.query(
    `SELECT ${LIST_COLUMNS} FROM (${buildPageQuery(filters)}) c ${JOIN_NAMES}
     ORDER BY c.date DESC, c.created_at DESC, c.id DESC`,
    // The cursor's date replaces `to`, so that the index scan starts at the cursor.
    [
      ...listHistoryValues(scope, { ...filters, to: cursor[0] ?? filters.to }),
      cursor[0],
      cursor[1],
      cursor[2],
      limit + 1,
    ],
  );
  return rows;
}

/** Without a status filter, `count` includes rejected collections and `litres` does not. */
export async function selectCollectionTotals(db, scope, filters) {
  if (filters.farmer_id || filters.status === "voided") {
    const { rows } = await db.query(
      `SELECT count(*)::int AS count, coalesce(sum(amount), 0.00) AS amount,
              coalesce(sum(litres) FILTER (WHERE status <> 'rejected' OR status = $7), 0.000) AS litres
       FROM collections c WHERE ${FILTER_CONDITION}`,
      listHistoryValues(scope, filters),
    );
    return rows[0];
  }
  const [count, millilitres, paise] = SUMMARY_TOTALS[filters.status ?? "all"];
  const { rows } = await db.query(
    `SELECT ${buildCountSum(count)} AS count, ${buildMoneySum(paise)} AS amount,
            ${buildLitresSum(millilitres)} AS litres
     FROM ${SUMMARY_SOURCE}`,
    listRangeValues(scope, filters),
  );
  return rows[0];
}

export function buildExportQuery(scope, filters) {
  const selectList = Object.entries(EXPORT_COLUMNS).map(([name, column]) => `${column} AS ${name}`);
  return {
    text: `SELECT ${selectList.join(", ")} FROM collections c ${JOIN_NAMES}
           WHERE ${FILTER_CONDITION} ORDER BY c.date, c.created_at, c.id`,
    values: listHistoryValues(scope, filters),
  };
}

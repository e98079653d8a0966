// A report maps each `group_by` value to `{ keySql, from, columns }`: its rows are
// SELECT keySql, columns FROM from GROUP BY keySql. The first grouping is the default. Its totals
// are the same columns over `totalsFrom`, which defaults to `from`.
import { QUALITY_BAND_STARTS } from "@doodhbahi/domain/qualityBands";
import {
  buildCountSum,
  buildDailySource,
  buildLitresSum,
  buildMoneySum,
  buildWeightedAverage,
  FARMER_SOURCE,
  FILTER_CONDITION,
  PERIOD_CONDITION,
  SUMMARY_SOURCE,
} from "./source.js";

const QUALITY_COLUMNS = {
  litres: buildLitresSum("millilitres"),
  average_fat: buildWeightedAverage("fat_weight"),
  average_snf: buildWeightedAverage("snf_weight"),
};
const PRODUCTION_COLUMNS = {
  ...QUALITY_COLUMNS,
  collection_count: buildCountSum("accepted_count"),
  amount: buildMoneySum("paise"),
};

const DAILY_SOURCE = buildDailySource([
  "millilitres",
  "fat_weight",
  "snf_weight",
  "accepted_count",
  "paise",
]);

/** Reads the collections of only the farmers on one page, and the totals from the summaries. */
function defineFarmerGrouping(columns, from = FARMER_SOURCE, totalsFrom = SUMMARY_SOURCE) {
  return { keySql: "farmer_id", from, totalsFrom, columns, isAggregatedPerFarmer: true };
}

function defineBandGrouping(measurement) {
  const bands = QUALITY_BAND_STARTS[measurement].map((start, index) => ({
    start,
    count: `sum(${measurement}_band_counts[${index + 1}])`,
  }));
  return {
    keySql: "band_start",
    from: `(SELECT ARRAY[${bands.map(({ count }) => count)}] AS counts FROM ${SUMMARY_SOURCE}) total,
           unnest('{${bands.map(({ start }) => start)}}'::text[], counts) AS band (band_start, count)`,
    columns: { collection_count: buildCountSum("count") },
  };
}

const REJECTIONS = {
  from: `(SELECT * FROM collections WHERE ${FILTER_CONDITION} AND status = 'rejected') source`,
  columns: { rejection_count: "count(*)::int", litres: "coalesce(sum(litres), 0.000)" },
};

/**
 * Joins the milk value of the range to the receipts of the cycles that overlap it. A receipt covers
 * both shifts, so the shift filter applies to amount and amount_payable only.
 */
function buildPaymentSource(keySql, milkSource, receiptSelect) {
  return `(SELECT ${keySql}, sum(paise) AS paise, sum(unpaid_paise) AS unpaid_paise
           FROM ${milkSource} GROUP BY 1) milk
          FULL JOIN (
            ${receiptSelect}
            WHERE c.org_id = $1 AND ($2::uuid[] IS NULL OR c.site_id = ANY($2))
              AND c."end" >= $3 AND c.start <= $4 AND c.receipt_count > 0
            GROUP BY 1
          ) receipted (${keySql}, gross, additions, deductions, net, paid_out) USING (${keySql})`;
}

const SITE_PAYMENT_SOURCE = buildPaymentSource(
  "site_id",
  SUMMARY_SOURCE,
  `SELECT site_id, sum(gross), sum(additions), sum(deductions), sum(net), sum(paid_out)
   FROM cycles c`,
);
const FARMER_PAYMENT_SOURCE = buildPaymentSource(
  "farmer_id",
  FARMER_SOURCE,
  `SELECT farmer_id, sum(r.gross), sum(r.additions), sum(r.deductions), sum(r.net),
          sum(r.net) FILTER (WHERE payout_status = 'completed')
   FROM cycles c JOIN receipts r ON r.org_id = c.org_id AND r.cycle_id = c.id`,
);
const PAYMENT_COLUMNS = {
  amount: buildMoneySum("paise"),
  amount_payable: buildMoneySum("unpaid_paise"),
  ...Object.fromEntries(
    ["gross", "additions", "deductions", "net", "paid_out"].map((column) => [
      column,
      `coalesce(sum(${column}), 0.00)`,
    ]),
  ),
};

const OPERATIONS_COLUMNS = {
  collection_count: buildCountSum("accepted_count + rejected_count"),
  manual_pct:
    "round(sum(manual_count) * 100.0 / nullif(sum(accepted_count + rejected_count), 0), 1)",
  edit_count: buildCountSum("edit_count"),
  override_count: buildCountSum("override_count"),
};

export const REPORTS = {
  production: {
    day: { keySql: "date", from: DAILY_SOURCE, columns: PRODUCTION_COLUMNS },
    site: { keySql: "site_id", from: SUMMARY_SOURCE, columns: PRODUCTION_COLUMNS },
    milk_type: { keySql: "milk_type", from: SUMMARY_SOURCE, columns: PRODUCTION_COLUMNS },
    farmer: defineFarmerGrouping(PRODUCTION_COLUMNS),
  },
  quality: {
    fat: defineBandGrouping("fat"),
    snf: defineBandGrouping("snf"),
    site: { keySql: "site_id", from: SUMMARY_SOURCE, columns: QUALITY_COLUMNS },
    farmer: defineFarmerGrouping(QUALITY_COLUMNS),
  },
  payments: {
    site: { keySql: "site_id", from: SITE_PAYMENT_SOURCE, columns: PAYMENT_COLUMNS },
    farmer: defineFarmerGrouping(PAYMENT_COLUMNS, FARMER_PAYMENT_SOURCE, SITE_PAYMENT_SOURCE),
  },
  rejections: {
    reason: { keySql: "reject_reason", ...REJECTIONS },
    site: { keySql: "site_id", ...REJECTIONS },
    farmer: { keySql: "farmer_id", ...REJECTIONS },
  },
  operations: {
    site: {
      keySql: "site_id",
      // Starts from sites, so that one that sent nothing still has a row.
      from: `(SELECT id AS site_id FROM sites
              WHERE org_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2))) sites
             LEFT JOIN ${SUMMARY_SOURCE} USING (site_id)`,
      totalsFrom: SUMMARY_SOURCE,
      columns: OPERATIONS_COLUMNS,
      // These do not add up across shifts, so they are computed for the rows of one page only.
      pageColumns: {
        last_synced_at: "record.last_synced_at",
        farmer_count: `(SELECT count(*)::int FROM (
          SELECT id FROM farmers WHERE org_id = $1 AND site_id = record.id
          UNION ALL
          SELECT id FROM farmers
          WHERE org_id = $1 AND former_site_ids <> '{}' AND record.id = ANY(former_site_ids)
        ) f, LATERAL (
          SELECT FROM collections
          WHERE org_id = $1 AND farmer_id = f.id AND site_id = record.id AND ${PERIOD_CONDITION}
            AND status <> 'voided'
          ORDER BY date LIMIT 1
        ) served)`,
      },
    },
    farmer: defineFarmerGrouping(OPERATIONS_COLUMNS),
  },
};

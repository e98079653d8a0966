// Computes every reported figure from stored collections and receipts. It uses neither
// shift_summaries nor any of the server's SQL.
import { QUALITY_BAND_STARTS } from "@doodhbahi/domain/qualityBands";
import Big from "big.js";

function sumBy(rows, getValue) {
  return rows.reduce((total, row) => total.plus(getValue(row)), Big(0));
}

function sumColumn(rows, column, scale) {
  return sumBy(rows, (row) => row[column]).toFixed(scale);
}

function filterByStatus(collections, ...statuses) {
  return collections.filter(({ status }) => statuses.includes(status));
}

function filterAccepted(collections) {
  return filterByStatus(collections, "accepted", "paid");
}

function recountQuality(collections) {
  const accepted = filterAccepted(collections);
  const litres = sumColumn(accepted, "litres", 3);
  const calculateAverage = (column) => {
    const weightedSum = sumBy(accepted, (row) => Big(row.litres).times(row[column]));
    return accepted.length > 0 ? weightedSum.div(litres).toFixed(2) : null;
  };
  return { litres, average_fat: calculateAverage("fat"), average_snf: calculateAverage("snf") };
}

function recountProduction(collections) {
  return {
    ...recountQuality(collections),
    collection_count: filterAccepted(collections).length,
    amount: sumColumn(filterAccepted(collections), "amount", 2),
  };
}

function recountRejections(rejected) {
  return { rejection_count: rejected.length, litres: sumColumn(rejected, "litres", 3) };
}

function recountOperations(collections) {
  const manualCount = collections.filter(({ source }) => source === "manual").length;
  return {
    collection_count: collections.length,
    manual_pct:
      collections.length > 0
        ? Big(manualCount).times(100).div(collections.length).toFixed(1)
        : null,
    edit_count: Number(sumColumn(collections, "edit_count", 0)),
    override_count: collections.filter(({ is_override }) => is_override).length,
  };
}

/** `rows` holds collections, and receipts with the `paid_amount` of their collections. */
function recountPayments(rows) {
  const receipts = rows.filter((row) => "paid_amount" in row);
  const calculateNet = (row) => Big(row.paid_amount).plus(row.additions).minus(row.deductions);
  const paidOut = receipts.filter(({ payout_status }) => payout_status === "completed");
  return {
    amount: sumColumn(filterAccepted(rows), "amount", 2),
    amount_payable: sumColumn(filterByStatus(rows, "accepted"), "amount", 2),
    gross: sumColumn(receipts, "paid_amount", 2),
    additions: sumColumn(receipts, "additions", 2),
    deductions: sumColumn(receipts, "deductions", 2),
    net: sumBy(receipts, calculateNet).toFixed(2),
    paid_out: sumBy(paidOut, calculateNet).toFixed(2),
  };
}

/** Returns `{ totals, groups }`, where `groups` maps each of `keys` to its figures. */
function recountGroups(rows, column, recount, keys = rows.map((row) => row[column])) {
  const groups = keys.map((key) => [key, recount(rows.filter((row) => row[column] === key))]);
  return { totals: recount(rows), groups: Object.fromEntries(groups) };
}

function recountBands(collections, column) {
  const starts = QUALITY_BAND_STARTS[column];
  const rows = filterAccepted(collections).map((row) => ({
    band: starts.findLast((start) => Big(row[column]).gte(start)),
  }));
  return recountGroups(rows, "band", ({ length }) => ({ collection_count: length }), starts);
}

function recountSiteOperations(collections, siteIds) {
  const recountSite = (rows) => ({
    ...recountOperations(rows),
    farmer_count: new Set(rows.map(({ farmer_id }) => farmer_id)).size,
  });
  const { groups } = recountGroups(collections, "site_id", recountSite, siteIds);
  return { totals: recountOperations(collections), groups };
}

/** `collections` are those that match the filters and are not voided. */
export function recountReports({ collections, receipts, dates, siteIds }) {
  const rejected = filterByStatus(collections, "rejected");
  const groupBySiteAndFarmer = (rows, recount) => ({
    site: recountGroups(rows, "site_id", recount),
    farmer: recountGroups(rows, "farmer_id", recount),
  });
  return {
    production: {
      day: recountGroups(collections, "date", recountProduction, dates),
      milk_type: recountGroups(collections, "milk_type", recountProduction),
      ...groupBySiteAndFarmer(collections, recountProduction),
    },
    quality: {
      fat: recountBands(collections, "fat"),
      snf: recountBands(collections, "snf"),
      ...groupBySiteAndFarmer(collections, recountQuality),
    },
    payments: groupBySiteAndFarmer([...collections, ...receipts], recountPayments),
    rejections: {
      reason: recountGroups(rejected, "reject_reason", recountRejections),
      ...groupBySiteAndFarmer(rejected, recountRejections),
    },
    operations: {
      site: recountSiteOperations(collections, siteIds),
      farmer: recountGroups(collections, "farmer_id", recountOperations),
    },
  };
}

export function recountDashboard({ collections, dates }) {
  const { totals, groups } = recountGroups(collections, "date", recountQuality, dates);
  return {
    total_litres: totals.litres,
    average_fat: totals.average_fat,
    average_snf: totals.average_snf,
    rejection_count: filterByStatus(collections, "rejected").length,
    amount_payable: recountPayments(collections).amount_payable,
    trend: dates.map((date) => ({ date, litres: groups[date].litres })),
  };
}

export function recountHistoryTotals({ collections }, status) {
  const rows = filterByStatus(collections, status);
  return {
    count: rows.length,
    litres: sumColumn(rows, "litres", 3),
    amount: sumColumn(rows, "amount", 2),
  };
}

import { isPayableDate } from "@doodhbahi/domain/cycleWindows";
import { sumField } from "@doodhbahi/domain/decimals";
import { applyLedger, isAddition } from "@doodhbahi/domain/ledger";
import { groupRecords, listDistinct } from "@doodhbahi/domain/records";
import { getDateInZone } from "../../clock.js";
import { selectOpenLedgerEntries } from "../ledger/queries.js";
import {
  selectCandidateDates,
  selectFarmerTotals,
  selectSiteCycles,
  selectSiteReadiness,
} from "./queries.js";

export function sumPayments(items) {
  return {
    receipt_count: items.length,
    litres: sumField(items, "litres", 3),
    gross: sumField(items, "gross"),
    arrears: sumField(items, "arrears"),
    additions: sumField(items, "additions"),
    deductions: sumField(items, "deductions"),
    net: sumField(items, "net"),
  };
}

/** Returns the dates whose unpaid collections `cycle` (`{ site_id, start, end }`) pays. */
async function listPayableDates(db, scope, cycle) {
  const siteCycles = [cycle, ...(await selectSiteCycles(db, scope, cycle.site_id))];
  const candidateDates = await selectCandidateDates(db, scope, cycle);
  return candidateDates.filter((date) => isPayableDate(date, cycle, siteCycles));
}

/** Returns `{ dates, items }`: what finalising `cycle` now would pay, with one item per farmer. */
export async function calculatePayments(db, scope, cycle) {
  const dates = await listPayableDates(db, scope, cycle);
  const ledgerEntries = await selectOpenLedgerEntries(db, scope, cycle);
  const entriesByFarmerId = groupRecords(ledgerEntries, (entry) => entry.farmer_id);
  // A farmer who is owed an addition gets a receipt even without milk in this cycle.
  const owedFarmerIds = listDistinct(ledgerEntries.filter(isAddition), "farmer_id");
  const totals = await selectFarmerTotals(db, scope, cycle, dates, owedFarmerIds);
  return {
    dates,
    items: totals.map((total) => ({
      ...total,
      ...applyLedger(total.gross, entriesByFarmerId.get(total.farmer_id) ?? []),
    })),
  };
}

/** Returns the codes of the reasons to believe that the collections of `cycle` are incomplete. */
export async function listWarnings(db, scope, cycle) {
  const site = await selectSiteReadiness(db, scope, cycle.site_id);
  const isSynced =
    site.last_synced_at && getDateInZone(site.last_synced_at, scope.timeZone) > cycle.end;
  const warnings = [];
  if (site.has_farmers && !isSynced) warnings.push("not_synced");
  if (site.has_open_requests) warnings.push("open_override_requests");
  return warnings;
}

import { addDaysToDate } from "@doodhbahi/domain/dates";
import { reviewPayments } from "@doodhbahi/domain/paymentReview";
import { groupRecords, listDistinct } from "@doodhbahi/domain/records";
import { getDateInZone } from "../../clock.js";
import { calculatePayments } from "../cycles/payments.js";
import { getCycle } from "../cycles/service.js";
import { decryptBankAccount } from "../encryption/bankAccountCipher.js";
import { repriceSite } from "../repricing/service.js";
import { selectBankDetails, selectReviewCollections } from "./queries.js";

const HISTORY_DAY_COUNT = 20;

/** A change is recent if it was made since `cycle` started, or if no receipt has followed it. */
function hasRecentBankChange({ bank_changed_at, last_paid_at }, cycle, timeZone) {
  if (!bank_changed_at) return false;
  const isPaidSinceChange = last_paid_at !== null && last_paid_at > bank_changed_at;
  return !isPaidSinceChange || getDateInZone(bank_changed_at, timeZone) >= cycle.start;
}

/** Returns a Map from farmer id to `{ is_bank_changed, is_account_shared }`. */
async function loadBankFlags({ pool, config }, scope, farmerIds, cycle) {
  const farmers = await selectBankDetails(pool, scope, farmerIds);
  const farmersByAccount = groupRecords(farmers, ({ id, bank_account_enc }) =>
    decryptBankAccount(config.encryptionKeys, id, bank_account_enc),
  );
  const flags = new Map();
  for (const holders of farmersByAccount.values()) {
    for (const farmer of holders) {
      flags.set(farmer.id, {
        is_bank_changed: hasRecentBankChange(farmer, cycle, scope.timeZone),
        is_account_shared: holders.length > 1,
      });
    }
  }
  return flags;
}

/** Returns the findings of a draft cycle. A finalised cycle has none. */
export async function reviewCycle(context, scope, cycleId) {
  const { pool } = context;
  const cycle = await getCycle(pool, scope, cycleId);
  if (cycle.status === "finalised") return [];

  await repriceSite(pool, scope, cycle.site_id);
  const { dates, items } = await calculatePayments(pool, scope, cycle);
  const sinceDate = addDaysToDate(cycle.start, -HISTORY_DAY_COUNT);
  const history = await selectReviewCollections(pool, scope, cycle, sinceDate, dates);
  const bankFlags = await loadBankFlags(context, scope, listDistinct(items, "farmer_id"), cycle);

  const itemsByFarmerId = new Map(items.map((item) => [item.farmer_id, item]));
  const findings = reviewPayments({
    payments: items.map((item) => ({ ...item, ...bankFlags.get(item.farmer_id) })),
    collections: history.filter(
      ({ status, date, farmer_id }) =>
        status === "accepted" && dates.includes(date) && itemsByFarmerId.has(farmer_id),
    ),
    history,
  });
  return findings.map((finding) => {
    const { farmer_code, farmer_name } = itemsByFarmerId.get(finding.farmer_id);
    return { ...finding, farmer_code, farmer_name };
  });
}

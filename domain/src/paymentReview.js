import Big from "big.js";
import { sumField } from "./decimals.js";
import { groupRecords } from "./records.js";

const MIN_HISTORY_COUNT = 5;
/** Litres are unusual when they differ from the median by both this share and this quantity. */
const UNUSUAL_LITRES = { share: "0.5", litres: "2" };
const UNUSUAL_FAT_DIFFERENCE = "1.5";

/** Returns the lower median of `field`, or null if there are too few `collections` to trust it. */
function findMedian(collections = [], field) {
  if (collections.length < MIN_HISTORY_COUNT) return null;
  const values = collections
    .map((collection) => collection[field])
    .sort((first, second) => first - second);
  return Big(values[Math.floor((values.length - 1) / 2)]);
}

/** Morning and evening yields differ, so each shift has its own medians. */
function calculateMedians(history) {
  const groups = groupRecords(history, ({ farmer_id, shift }) => `${farmer_id}/${shift}`);
  return new Map(
    [...groups].map(([key, group]) => [
      key,
      {
        litres: findMedian(group, "litres"),
        fat: findMedian(group, "fat"),
        rate: findMedian(group, "rate"),
      },
    ]),
  );
}

/** Returns the money at stake under each kind of finding that applies to `collection`. */
function assessCollection(collection, median, isBoxSite) {
  const stakes = {};
  const editDifference = Big(collection.edit_difference ?? 0);
  if (editDifference.gt(0)) stakes.edited_upward = editDifference;
  if (isBoxSite && collection.source === "manual") stakes.manual_entry = Big(collection.amount);
  if (!median?.litres) return stakes;

  const litresDifference = median.litres.minus(collection.litres).abs();
  if (
    litresDifference.gt(median.litres.times(UNUSUAL_LITRES.share)) &&
    litresDifference.gte(UNUSUAL_LITRES.litres)
  ) {
    stakes.unusual_litres = litresDifference.times(collection.rate);
  }
  if (median.fat.minus(collection.fat).abs().gte(UNUSUAL_FAT_DIFFERENCE)) {
    stakes.unusual_fat = median.rate.minus(collection.rate).abs().times(collection.litres);
  }
  return stakes;
}

function findCollectionFindings(collections, history) {
  const medians = calculateMedians(history);
  const isBoxSite = history.filter(({ source }) => source === "device").length * 2 > history.length;
  const flags = collections.flatMap((collection) => {
    const stakes = assessCollection(
      collection,
      medians.get(`${collection.farmer_id}/${collection.shift}`),
      isBoxSite,
    );
    return Object.entries(stakes).map(([kind, stake]) => ({
      kind,
      stake: stake.round(2),
      collection,
    }));
  });
  const groups = groupRecords(flags, ({ kind, collection }) => `${kind}/${collection.farmer_id}`);
  return [...groups.values()].map((group) => ({
    kind: group[0].kind,
    farmer_id: group[0].collection.farmer_id,
    amount: sumField(group, "stake"),
    collection_ids: group.map(({ collection }) => collection.id),
  }));
}

/**
 * Returns `{ kind, farmer_id, amount, collection_ids }` for each thing worth checking before a cycle
 * is paid, with the most money at stake first.
 * @param payments `{ farmer_id, net, is_bank_changed, is_account_shared }` per farmer
 * @param collections those that the cycle pays; `edit_difference` is what edits added to the amount
 * @param history the site's recent accepted and paid collections
 */
export function reviewPayments({ payments, collections, history }) {
  const findBankFindings = (kind, flag) =>
    payments
      .filter((payment) => payment[flag])
      .map(({ farmer_id, net }) => ({ kind, farmer_id, amount: net, collection_ids: [] }));
  return [
    ...findBankFindings("bank_changed", "is_bank_changed"),
    ...findBankFindings("shared_account", "is_account_shared"),
    ...findCollectionFindings(collections, history),
  ].sort((first, second) => Big(second.amount).cmp(first.amount));
}

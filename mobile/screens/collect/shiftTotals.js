import { isAcceptedOrPaid } from "@doodhbahi/domain/collectionRules";
import { sumField } from "@doodhbahi/domain/decimals";
import Big from "big.js";

/** Fat and SNF are averages weighted by litres, or null without accepted milk. */
export function calculateShiftTotals(collections) {
  const accepted = collections.filter(isAcceptedOrPaid);
  const litres = sumField(accepted, "litres", 3);
  const calculateAverage = (field) =>
    accepted.length === 0
      ? null
      : accepted
          .reduce(
            (total, collection) => total.plus(Big(collection.litres).times(collection[field])),
            Big(0),
          )
          .div(litres)
          .toFixed(2);
  return {
    litres,
    amount: sumField(accepted, "amount"),
    fat: calculateAverage("fat"),
    snf: calculateAverage("snf"),
    acceptedCount: accepted.length,
    rejectedCount: collections.length - accepted.length,
  };
}

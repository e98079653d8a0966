import Big from "big.js";
import { sumField } from "./decimals.js";
import { findAcceptedPrice } from "./pricing.js";

/** Returns the paid collections that are dated inside the receipt's window. */
export function listWindowCollections(receipt) {
  return receipt.collections.filter(({ status, is_arrears }) => status === "paid" && !is_arrears);
}

/**
 * Splits the change in net from `previousReceipt` to `receipt` into the non-zero `parts`, which sum
 * exactly to `difference`. `previousCharts` maps a milk type to the chart that last priced it on
 * the previous receipt.
 */
export function explainPayChange(receipt, previousReceipt, previousCharts) {
  const collections = listWindowCollections(receipt);
  const previousCollections = listWindowCollections(previousReceipt);
  const milkValue = Big(sumField(collections, "amount"));
  const previousMilkValue = Big(sumField(previousCollections, "amount"));
  const previousLitres = Big(sumField(previousCollections, "litres", 3));

  // A collection that the previous chart cannot price keeps its amount, and so counts as quality.
  const repricedCollections = collections.map(
    (collection) =>
      findAcceptedPrice(collection, previousCharts[collection.milk_type]) ?? collection,
  );
  const rateChart = milkValue.minus(sumField(repricedCollections, "amount"));
  const quantity = previousLitres.eq(0)
    ? milkValue.minus(rateChart)
    : Big(sumField(collections, "litres", 3))
        .minus(previousLitres)
        .times(previousMilkValue)
        .div(previousLitres)
        .round(2, Big.roundHalfUp);

  const getChange = (field) => Big(receipt[field]).minus(previousReceipt[field]);
  const amounts = {
    quantity,
    quality: milkValue.minus(previousMilkValue).minus(quantity).minus(rateChart),
    rate_chart: rateChart,
    arrears: getChange("arrears"),
    additions: getChange("additions"),
    deductions: getChange("deductions").neg(),
  };
  return {
    difference: getChange("net").toFixed(2),
    parts: Object.entries(amounts)
      .filter(([, amount]) => !amount.eq(0))
      .map(([cause, amount]) => ({ cause, amount: amount.toFixed(2) })),
  };
}

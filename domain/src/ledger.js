import Big from "big.js";
import { sumField } from "./decimals.js";

export const LEDGER_KINDS = ["advance", "feed", "other", "bonus"];
const OPERATOR_LEDGER_KINDS = ["advance", "feed"];

export function listLedgerKinds(role) {
  return role === "admin" ? LEDGER_KINDS : OPERATOR_LEDGER_KINDS;
}

export function isAddition({ kind }) {
  return kind === "bonus";
}

function getRemainder(entry) {
  return Big(entry.amount).minus(entry.applied_amount);
}

function getMinimum(...values) {
  return values.reduce((minimum, value) => (value.lt(minimum) ? value : minimum));
}

function buildLine({ id, kind, date, note }, amount) {
  return { ledger_entry_id: id, kind, date, note, amount: amount.toFixed(2) };
}

/**
 * Applies a farmer's ledger `entries` (oldest first) to the `gross` of one cycle. Additions are paid
 * in full; each debt is recovered up to its instalment, and never below a net of 0.
 * `balance` is the debt that is carried forward.
 */
export function applyLedger(gross, entries) {
  const additionLines = entries
    .filter(isAddition)
    .map((entry) => buildLine(entry, getRemainder(entry)));
  const additions = sumField(additionLines, "amount");

  const deductionLines = [];
  let net = Big(gross).plus(additions);
  let balance = Big(0);
  for (const debt of entries.filter((entry) => !isAddition(entry))) {
    const remainder = getRemainder(debt);
    const recovered = getMinimum(remainder, Big(debt.instalment_amount ?? remainder), net);
    if (recovered.gt(0)) deductionLines.push(buildLine(debt, recovered));
    net = net.minus(recovered);
    balance = balance.plus(remainder).minus(recovered);
  }
  return {
    additions,
    deductions: sumField(deductionLines, "amount"),
    net: net.toFixed(2),
    balance: balance.toFixed(2),
    ledger_lines: [...additionLines, ...deductionLines],
  };
}

// A receipt never changes. A correction of one of its collections is stored in corrected_values, and
// a ledger entry pays or recovers the difference.
import { mergeCorrectedValues } from "@doodhbahi/domain/collectionRules";
import { MEASUREMENTS } from "@doodhbahi/domain/constants";
import Big from "big.js";
import { recordChange } from "../collections/batchState.js";
import { buildCorrectedCollection, createCorrectionError } from "../collections/operations.js";
import { selectCorrectionTotal } from "../ledger/queries.js";
import { recordLedgerEntries } from "../ledger/service.js";

const CORRECTED_FIELDS = [
  ...Object.keys(MEASUREMENTS),
  "chart_id",
  "rate",
  "amount",
  "status",
  "reject_reason",
];

/** Applies the update or void `operation` on top of the earlier corrections of `stored`. */
export function correctReceiptedCollection(state, stored, operation) {
  if (state.appliedOperationIds.has(operation.operation_id)) return;
  const current = mergeCorrectedValues(stored);
  if (current.status === "voided") throw createCorrectionError("collection_voided", stored.id);

  const corrected = buildCorrectedCollection(state, current, operation);
  recordChange(state, operation, {
    ...stored,
    corrected_values: Object.fromEntries(
      CORRECTED_FIELDS.map((field) => [field, corrected[field]]),
    ),
  });
}

/** Adds the ledger entry that brings the total paid for `collection` to its corrected amount. */
async function recordDifference({ client, scope, farmersById }, collection, note) {
  const { status, amount } = collection.corrected_values;
  const difference = Big(status === "accepted" ? amount : 0)
    .minus(collection.amount)
    .minus(await selectCorrectionTotal(client, scope, collection));
  if (difference.eq(0)) return;
  const entry = {
    farmer_id: collection.farmer_id,
    kind: difference.gt(0) ? "bonus" : "other",
    amount: difference.abs().toFixed(2),
    date: collection.date,
    collection_id: collection.id,
    note,
  };
  await recordLedgerEntries(client, scope, [entry], farmersById);
}

/** Adds at most one ledger entry for each receipted collection that the batch `state` corrected. */
export async function recordDifferences(state) {
  const lastReasonsById = new Map(
    state.changes
      .filter(({ collection }) => collection.cycle_id)
      .map(({ operation }) => [operation.id, operation.reason]),
  );
  for (const [id, reason] of lastReasonsById)
    await recordDifference(state, state.collectionsById.get(id), reason);
}

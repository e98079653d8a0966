import { isAcceptedOrPaid, isCorrection } from "@doodhbahi/domain/collectionRules";
import { listDistinct } from "@doodhbahi/domain/records";
import Big from "big.js";
import { createFieldError } from "../../http/errors.js";
import { loadBatchState, saveBatchState } from "../collections/batchState.js";
import { applyOperation, buildUpdatedCollection } from "../collections/operations.js";
import { insertAppliedOperationIds } from "../collections/queries.js";
import { selectCorrectionTotal } from "../ledger/queries.js";
import { recordLedgerEntries } from "../ledger/service.js";

/** Adds the ledger entry that brings the total paid for `collection` to `correctAmount`. */
async function recordDifference({ client, scope, farmersById }, collection, correctAmount, note) {
  const earlierCorrections = await selectCorrectionTotal(client, scope, collection);
  const difference = Big(correctAmount).minus(collection.amount).minus(earlierCorrections);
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

/** A receipt never changes, so `operations` on its collection become one ledger entry. */
async function correctReceiptedCollection(state, stored, operations) {
  const corrections = operations.filter(
    (operation) =>
      isCorrection(operation) && !state.appliedOperationIds.has(operation.operation_id),
  );
  if (corrections.length === 0) return;

  let corrected = stored;
  for (const correction of corrections) {
    corrected =
      correction.operation === "void"
        ? { ...corrected, amount: "0.00" }
        : await buildUpdatedCollection(state, corrected, correction);
  }
  await recordDifference(state, stored, corrected.amount, corrections.at(-1).reason);
  await insertAppliedOperationIds(
    state.client,
    state.scope,
    listDistinct(corrections, "operation_id"),
  );
}

async function removeCollection(state, collection, reason) {
  if (collection.cycle_id) await recordDifference(state, collection, "0.00", reason);
  else await applyOperation(state, { operation: "void", id: collection.id, reason });
}

/** Applies the operations of `request` with an admin's rights. Call it under the site lock. */
export async function applyApprovedRequest(client, scope, clock, request, { resolution, note }) {
  const operations = request.operations.map((operation) => ({
    ...operation,
    is_override: true,
    operator_id: request.requested_by,
  }));
  const collectionId = operations[0].id;
  const state = await loadBatchState(client, scope, clock, operations);

  const otherCollections = request.collections.filter(
    (collection) => collection.id !== collectionId && isAcceptedOrPaid(collection),
  );
  if (otherCollections.length > 0 && !resolution) {
    throw createFieldError(
      "resolution",
      "required",
      "is required, because the farmer has another collection in this shift",
    );
  }
  if (resolution === "replace") {
    for (const collection of otherCollections)
      await removeCollection(state, collection, note ?? request.note);
  }

  const stored = state.collectionsById.get(collectionId);
  if (stored?.cycle_id) await correctReceiptedCollection(state, stored, operations);
  else for (const operation of operations) await applyOperation(state, operation);
  await saveBatchState(state);
}

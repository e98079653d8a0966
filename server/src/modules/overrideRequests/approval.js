import {
  getFarmerShiftKey,
  isAcceptedOrPaid,
  isCorrection,
  mergeCorrectedValues,
} from "@doodhbahi/domain/collectionRules";
import { createFieldError } from "../../http/errors.js";
import { loadBatchState, saveBatchState } from "../collections/batchState.js";
import { applyOperation } from "../collections/operations.js";
import { correctReceiptedCollection, recordDifferences } from "./receiptedCorrections.js";

function applyApprovedOperation(state, operation) {
  const stored = state.collectionsById.get(operation.id);
  return isCorrection(operation) && stored?.cycle_id
    ? correctReceiptedCollection(state, stored, operation)
    : applyOperation(state, operation);
}

/** Returns the ids of the collections for which the farmer is paid in the shift of `request`. */
function listAcceptedIds(state, request) {
  return [...state.collectionsById.values()]
    .filter((collection) => getFarmerShiftKey(collection) === getFarmerShiftKey(request))
    .filter((collection) => isAcceptedOrPaid(mergeCorrectedValues(collection)))
    .map(({ id }) => id);
}

/** Applies the operations of `request` with an admin's rights, under the farmer's site locks. */
export async function applyApprovedRequest(client, scope, clock, request, { resolution, note }) {
  const operations = request.operations.map((operation) => ({
    ...operation,
    is_override: true,
    operator_id: request.requested_by,
  }));
  const state = await loadBatchState(client, scope, clock, operations);

  const earlierIds = listAcceptedIds(state, request);
  for (const operation of operations) applyApprovedOperation(state, operation);

  // `resolution` applies only if the request added milk, so that nothing is replaced by nothing.
  const isDuplicate =
    earlierIds.length > 0 && listAcceptedIds(state, request).length > earlierIds.length;
  if (isDuplicate && !resolution) {
    throw createFieldError(
      "resolution",
      "required",
      "is required, because the farmer has another collection in this shift",
    );
  }
  if (isDuplicate && resolution === "replace") {
    for (const id of earlierIds)
      applyApprovedOperation(state, { operation: "void", id, reason: note ?? request.note });
  }

  await saveBatchState(state);
  await recordDifferences(state);
}

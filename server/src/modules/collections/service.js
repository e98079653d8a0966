import { listDistinct } from "@doodhbahi/domain/records";
import { operationSchema } from "@doodhbahi/domain/schemas/collections";
import { runInTransaction } from "../../db/transaction.js";
import { convertToRefusal } from "../../http/errorHandler.js";
import { parseInput } from "../../http/validation.js";
import { updateLastSync } from "../sync/queries.js";
import { loadBatchState, saveBatchState } from "./batchState.js";
import { applyOperation } from "./operations.js";

/** Returns a Map from each of `operations` to `{ collection, isReplay }` or `{ error }`. */
function applyOperations({ pool, clock }, scope, operations) {
  return runInTransaction(pool, async (client) => {
    const state = await loadBatchState(client, scope, clock, operations);
    const results = new Map();
    for (const operation of operations) {
      results.set(operation, await applyOperation(state, operation).catch(convertToRefusal));
    }
    await saveBatchState(state);
    const creations = operations.filter(
      (operation) => operation.site_id && !results.get(operation).error,
    );
    await updateLastSync(client, scope, listDistinct(creations, "site_id"), state.now);
    return results;
  });
}

export async function applySingleOperation(context, scope, operation) {
  const result = (await applyOperations(context, scope, [operation])).get(operation);
  if (result.error) throw result.error;
  return result;
}

function parseItem(item) {
  try {
    return { operation: parseInput(operationSchema, item) };
  } catch (error) {
    return convertToRefusal(error);
  }
}

/** Validates and applies `items` in order. A refused item does not affect the others. */
export async function applyBatch(context, scope, items) {
  const parsedItems = items.map(parseItem);
  const operations = parsedItems.flatMap(({ operation }) => operation ?? []);
  const results = await applyOperations(context, scope, operations);
  return parsedItems.map((parsedItem, index) => {
    const { collection, error } = results.get(parsedItem.operation) ?? parsedItem;
    return { id: items[index]?.id ?? null, collection, error };
  });
}

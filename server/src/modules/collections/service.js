import { listDistinct } from "@doodhbahi/domain/records";
import { operationSchema } from "@doodhbahi/domain/schemas/collections";
import { z } from "zod";
import { runInTransaction } from "../../db/transaction.js";
import { catchRefusal } from "../../http/errorHandler.js";
import { parseInput } from "../../http/validation.js";
import { updateLastSync } from "../sync/queries.js";
import { loadBatchState, saveBatchState } from "./batchState.js";
import { applyOperation } from "./operations.js";

const UNIQUE_VIOLATION = "23505";
const LAST_SYNC_RESOLUTION_MS = 60_000;

const compiledOperationSchema = z.compile(operationSchema, { strict: true });

/** Omits the sites that were marked moments ago, which saves most uploads a statement. */
function listSitesToMarkSynced({ changes, pricingData, now }) {
  const created = changes.filter(({ previous }) => !previous).map(({ collection }) => collection);
  return listDistinct(created, "site_id").filter((siteId) => {
    const { last_synced_at } = pricingData.sitesById.get(siteId);
    return (
      !last_synced_at || Date.parse(now) - Date.parse(last_synced_at) > LAST_SYNC_RESOLUTION_MS
    );
  });
}

function runBatchTransaction({ pool, clock }, scope, operations) {
  return runInTransaction(pool, async (client) => {
    const state = await loadBatchState(client, scope, clock, operations);
    const results = new Map();
    for (const operation of operations) {
      results.set(
        operation,
        catchRefusal(() => applyOperation(state, operation)),
      );
    }
    await saveBatchState(state);
    await updateLastSync(client, scope, listSitesToMarkSynced(state), state.now);
    return results;
  });
}

/** Returns a Map from each of `operations` to `{ collection, isReplay }` or `{ error }`. */
async function applyOperations(context, scope, operations) {
  try {
    return await runBatchTransaction(context, scope, operations);
  } catch (error) {
    if (error.code !== UNIQUE_VIOLATION) throw error;
    // Uploads at two sites hold different locks, so only a unique index detects that they share an
    // id or a moved farmer's shift. A second attempt reads the other row and refuses that item.
    return runBatchTransaction(context, scope, operations);
  }
}

export async function applySingleOperation(context, scope, operation) {
  const result = (await applyOperations(context, scope, [operation])).get(operation);
  if (result.error) throw result.error;
  return result;
}

function parseItem(item) {
  return catchRefusal(() => ({ operation: parseInput(compiledOperationSchema, item) }));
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

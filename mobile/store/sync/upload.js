import { baseApi } from "../../api/baseApi";
import { AppError } from "../../utils/AppError";
import { cacheKeys, saveToCache } from "../offlineCache";
import {
  operationsFailed,
  operationsRemoved,
  pricesChanged,
  selectFailedOperations,
  selectPendingOperations,
} from "./syncQueue";

const UPLOAD_BATCH_SIZE = 200;

/** A batch ends before a second operation on one collection, which needs the first one's result. */
function takeBatch(pendingOperations) {
  const collectionIds = new Set();
  const batch = [];
  for (const record of pendingOperations.slice(0, UPLOAD_BATCH_SIZE)) {
    if (collectionIds.has(record.operation.id)) break;
    collectionIds.add(record.operation.id);
    batch.push(record);
  }
  return batch;
}

function failRecords(records) {
  return async (dispatch, _getState, { queueStorage }) => {
    await queueStorage.rewrite(records);
    dispatch(operationsFailed(records));
  };
}

/** Returns the pending records whose collection has a failed operation, each with that error. */
function findBlockedRecords(state) {
  const errorsById = new Map(
    selectFailedOperations(state).map(({ operation, error }) => [operation.id, error]),
  );
  return selectPendingOperations(state)
    .filter(({ operation }) => errorsById.has(operation.id))
    .map((record) => ({ ...record, error: errorsById.get(record.operation.id) }));
}

function confirmRecords(confirmations) {
  return async (dispatch, _getState, { queueStorage }) => {
    const records = confirmations.map(({ record }) => record);
    const collections = confirmations.map(({ record, result }) => ({
      ...record.collection,
      ...result.collection,
      phone_amount: record.collection.amount,
    }));
    await dispatch(
      saveToCache(
        Object.fromEntries(
          collections.map((collection) => [
            cacheKeys.uploadedCollection(collection.site_id, collection.id),
            collection,
          ]),
        ),
      ),
    );
    await queueStorage.remove(records);
    dispatch(operationsRemoved(records));
    dispatch(
      pricesChanged(
        collections.filter(
          ({ status, amount, phone_amount }) =>
            status !== "voided" && phone_amount && phone_amount !== amount,
        ),
      ),
    );
    dispatch(baseApi.util.invalidateTags(["Collections"]));
  };
}

function uploadBatch(batch) {
  return async (dispatch, _getState, { http }) => {
    const reply = await http.post("/collections/batch", {
      items: batch.map(({ operation }) => operation),
    });
    // An operation leaves the queue only if the reply names its id and says what became of it.
    const outcomes = batch
      .map((record, index) => ({ record, result: reply?.items?.[index] }))
      .filter(({ record, result }) => result?.id === record.operation.id);
    const refusals = outcomes.filter(({ result }) => result.error);
    const confirmations = outcomes.filter(({ result }) => result.collection);

    await dispatch(
      failRecords(refusals.map(({ record, result }) => ({ ...record, error: result.error }))),
    );
    await dispatch(confirmRecords(confirmations));
    const resultCount = refusals.length + confirmations.length;
    if (resultCount < batch.length) {
      throw new AppError("server_error", {
        message: `The batch reply has results for ${resultCount} of ${batch.length} operations`,
      });
    }
  };
}

/** Uploads in order until the queue is empty. Rejects at the first request that fails as a whole. */
export function uploadPendingOperations() {
  return async (dispatch, getState) => {
    while (selectPendingOperations(getState()).length > 0 && !getState().session.isEnding) {
      const blockedRecords = findBlockedRecords(getState());
      if (blockedRecords.length > 0) await dispatch(failRecords(blockedRecords));
      else await dispatch(uploadBatch(takeBatch(selectPendingOperations(getState()))));
    }
  };
}

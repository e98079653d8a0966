import { isCorrection } from "@doodhbahi/domain/collectionRules";
import { pickFields } from "@doodhbahi/domain/records";
import { v4 as generateUuid } from "uuid";
import { AppError } from "../../utils/AppError";
import { selectActiveAccount } from "../session";
import { requestSync } from "./requestSync";
import { operationQueued, operationsRemoved, selectFailedOperations } from "./syncQueue";

const CREATION_FIELDS = [
  "id",
  "site_id",
  "farmer_id",
  "date",
  "shift",
  "milk_type",
  "source",
  "chart_id",
  "created_at",
  "is_override",
];

function pickMeasurements({
  litres,
  fat = null,
  snf = null,
  clr = null,
  water_pct = null,
  reject_reason = null,
}) {
  return { litres, fat, snf, clr, water_pct, reject_reason };
}

function buildCreation(collection) {
  return { ...pickFields(collection, CREATION_FIELDS), ...pickMeasurements(collection) };
}

function buildCorrection(operation, { id }, reason) {
  return {
    id,
    operation,
    operation_id: generateUuid(),
    performed_at: new Date().toISOString(),
    reason,
  };
}

/** Resolves once the operation is in durable storage. It never waits for the network. */
function enqueueOperation(operation, { sync_state, edits, ...collection }) {
  return async (dispatch, _getState, { adapters, queueStorage }) => {
    let record;
    try {
      record = await queueStorage.append(operation, collection);
    } catch (error) {
      adapters.crashReporter.captureError(error);
      throw new AppError("storage_failed");
    }
    dispatch(operationQueued(record));
    dispatch(requestSync());
    return collection;
  };
}

/** `values` holds the measurements, the phone's price, and the farmer's id, code and name. */
export function saveCollection(values) {
  return (dispatch, getState) => {
    const collection = {
      ...values,
      id: generateUuid(),
      operator_id: selectActiveAccount(getState()).user.id,
      created_at: new Date().toISOString(),
    };
    return dispatch(enqueueOperation(buildCreation(collection), collection));
  };
}

export function updateCollection(collection, reason) {
  return enqueueOperation(
    { ...buildCorrection("update", collection, reason), ...pickMeasurements(collection) },
    collection,
  );
}

export function voidCollection(collection, reason) {
  return enqueueOperation(buildCorrection("void", collection, reason), {
    ...collection,
    status: "voided",
  });
}

export function filterByCollectionId(records, collectionId) {
  return records.filter(({ operation }) => operation.id === collectionId);
}

export function discardFailedOperations(collectionId) {
  return async (dispatch, getState, { queueStorage }) => {
    const records = filterByCollectionId(selectFailedOperations(getState()), collectionId);
    await queueStorage.remove(records);
    dispatch(operationsRemoved(records));
  };
}

/**
 * Replaces the failed operations on `collection` by one pending operation with its values. The
 * first record is overwritten in place, so the entry is in storage at every moment.
 */
export function correctFailedOperations(collection) {
  return async (dispatch, getState, { queueStorage }) => {
    const [first, ...laterRecords] = filterByCollectionId(
      selectFailedOperations(getState()),
      collection.id,
    );
    const operation = isCorrection(first.operation)
      ? { ...first.operation, operation: "update", ...pickMeasurements(collection) }
      : buildCreation(collection);
    const record = { key: first.key, operation, collection };
    await queueStorage.rewrite([record]);
    await queueStorage.remove(laterRecords);
    dispatch(operationsRemoved([first, ...laterRecords]));
    dispatch(operationQueued(record));
    dispatch(requestSync());
  };
}

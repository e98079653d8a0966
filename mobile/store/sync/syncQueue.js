import { createSlice, original } from "@reduxjs/toolkit";

function omitRecords(records, omittedRecords) {
  const omittedKeys = new Set(omittedRecords.map(({ key }) => key));
  return original(records).filter(({ key }) => !omittedKeys.has(key));
}

/**
 * Mirrors queueStorage. A record is `{ key, operation, collection, error? }`: `operation` is the
 * item for the batch route, and `collection` is the phone's view of the entry after it.
 */
export const syncQueueSlice = createSlice({
  name: "syncQueue",
  initialState: {
    pendingOperations: [],
    failedOperations: [],
    // Uploaded collections that the server priced differently; each also has `phone_amount`.
    priceChanges: [],
    quarantinedCount: 0,
    isRefreshRequested: false,
    lastErrorCode: null,
  },
  reducers: {
    queueLoaded: (state, { payload }) => ({ ...state, ...payload }),
    operationQueued(state, { payload }) {
      state.pendingOperations = Object.freeze([...original(state.pendingOperations), payload]);
    },
    operationsFailed(state, { payload }) {
      state.pendingOperations = omitRecords(state.pendingOperations, payload);
      state.failedOperations.push(...payload);
    },
    operationsRemoved(state, { payload }) {
      state.pendingOperations = omitRecords(state.pendingOperations, payload);
      state.failedOperations = omitRecords(state.failedOperations, payload);
    },
    pricesChanged(state, { payload }) {
      state.priceChanges.push(...payload);
    },
    priceChangesDismissed(state) {
      state.priceChanges = [];
    },
    refreshRequestChanged(state, { payload }) {
      state.isRefreshRequested = payload;
    },
    syncEnded(state, { payload }) {
      state.lastErrorCode = payload;
    },
  },
  selectors: {
    selectSyncQueue: (state) => state,
    selectPendingOperations: (state) => state.pendingOperations,
    selectFailedOperations: (state) => state.failedOperations,
    selectUnsentCount: (state) => state.pendingOperations.length + state.failedOperations.length,
  },
});

export const {
  queueLoaded,
  operationQueued,
  operationsFailed,
  operationsRemoved,
  pricesChanged,
  priceChangesDismissed,
  refreshRequestChanged,
  syncEnded,
} = syncQueueSlice.actions;
export const {
  selectSyncQueue,
  selectPendingOperations,
  selectFailedOperations,
  selectUnsentCount,
} = syncQueueSlice.selectors;

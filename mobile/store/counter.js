// What the collection screen knows without a network: the cached snapshot of its site, overlaid by
// the collections uploaded since, and then by the sync queue.
import { getFarmerCodeKey } from "@doodhbahi/domain/farmerCodes";
import { findRateChart } from "@doodhbahi/domain/pricing";
import { indexById } from "@doodhbahi/domain/records";
import { createSelector, createSlice } from "@reduxjs/toolkit";
import { cacheKeys, listCacheKeys, selectCachedData } from "./offlineCache";
import { selectFailedOperations, selectPendingOperations } from "./sync/syncQueue";

export const counterSlice = createSlice({
  name: "counter",
  // shiftChoice is `{ date, shift, lastUsedAtMs }` once the operator has chosen a date or shift.
  initialState: { shiftChoice: null },
  reducers: {
    shiftChosen: {
      prepare: ({ date, shift }) => ({ payload: { date, shift, lastUsedAtMs: Date.now() } }),
      reducer: (_state, { payload }) => ({ shiftChoice: payload }),
    },
  },
  selectors: { selectShiftChoice: (state) => state.shiftChoice },
});

export const { shiftChosen } = counterSlice.actions;
export const { selectShiftChoice } = counterSlice.selectors;

/** The site chosen on this phone, or else the first active village center, or any active site. */
export const selectCurrentSite = createSelector(
  [(state) => selectCachedData(state, cacheKeys.sites), (state) => state.settings.siteId],
  (sites = [], siteId) =>
    sites.find(({ id }) => id === siteId) ??
    sites.find(({ active, type }) => active && type === "vlcc") ??
    sites.find(({ active }) => active),
);

export function selectSnapshot(state, siteId) {
  return selectCachedData(state, cacheKeys.snapshot(siteId));
}

export const selectFarmerIndex = createSelector([selectSnapshot], (snapshot) => {
  const farmers = snapshot?.farmers ?? [];
  return {
    farmers,
    byId: indexById(farmers),
    byCodeKey: new Map(farmers.map((farmer) => [getFarmerCodeKey(farmer.code), farmer])),
  };
});

/** Returns the cached chart, with cells, that prices `milk_type` at `site_id` on `date`. */
export function selectChartInForce(state, { site_id, milk_type, date }) {
  const snapshot = selectSnapshot(state, site_id);
  const chart =
    snapshot &&
    findRateChart(snapshot.charts, { milkType: milk_type, date, sitePath: snapshot.site_path });
  return chart && selectCachedData(state, cacheKeys.rateChart(chart.id));
}

const selectUploadedCollections = createSelector(
  [(state) => state.offlineCache, selectFarmerIndex, (_state, siteId) => siteId],
  (offlineCache, { byId }, siteId) => {
    const snapshotCollections = offlineCache[cacheKeys.snapshot(siteId)]?.data.collections ?? [];
    const laterCollections = listCacheKeys(
      offlineCache,
      cacheKeys.uploadedCollection(siteId, ""),
    ).map((key) => offlineCache[key].data);
    return [...snapshotCollections, ...laterCollections].map((collection) => {
      const farmer = byId.get(collection.farmer_id);
      return { farmer_code: farmer?.code, farmer_name: farmer?.name, ...collection };
    });
  },
);

function listQueuedCollections(records, isIncluded, sync_state) {
  return records
    .filter(({ collection }) => isIncluded(collection))
    .map(({ collection }) => ({ ...collection, sync_state }));
}

/**
 * Returns the phone's view of one shift, without voided collections. One that the server has not
 * confirmed has the `sync_state` pending_sync or failed.
 */
export const selectShiftCollections = createSelector(
  [
    (state, { site_id }) => selectUploadedCollections(state, site_id),
    selectFailedOperations,
    selectPendingOperations,
    (_state, shiftKey) => shiftKey,
  ],
  (uploadedCollections, failedOperations, pendingOperations, { site_id, date, shift }) => {
    const isInShift = (collection) =>
      collection.date === date && collection.shift === shift && collection.site_id === site_id;
    // A refused correction changed nothing, so the server's version replaces a failed one.
    const collectionsById = indexById([
      ...listQueuedCollections(failedOperations, isInShift, "failed"),
      ...uploadedCollections.filter(isInShift),
      ...listQueuedCollections(pendingOperations, isInShift, "pending_sync"),
    ]);
    return [...collectionsById.values()].filter(({ status }) => status !== "voided");
  },
);

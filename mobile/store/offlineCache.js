import { createSlice } from "@reduxjs/toolkit";

export const cacheKeys = {
  sites: "sites",
  snapshot: (siteId) => `snapshot/${siteId}`,
  rateChart: (chartId) => `rateChart/${chartId}`,
  // A collection that the server confirmed after the snapshot of its site was taken.
  uploadedCollection: (siteId, collectionId) => `uploaded/${siteId}/${collectionId}`,
  farmerHome: "farmerHome",
  articles: (language) => `articles/${language}`,
  article: (articleId) => `article/${articleId}`,
};

/** Maps each cache key to `{ data, savedAtMs }`. */
export const offlineCacheSlice = createSlice({
  name: "offlineCache",
  initialState: {},
  reducers: {
    entriesChanged(state, { payload }) {
      for (const [key, entry] of Object.entries(payload)) {
        if (entry) state[key] = entry;
        else delete state[key];
      }
    },
  },
});

export function selectCachedData(state, key) {
  return state.offlineCache[key]?.data;
}

export function listCacheKeys(offlineCache, prefix) {
  return Object.keys(offlineCache).filter((key) => key.startsWith(prefix));
}

/** Stores `dataByKey` and deletes `removedKeys`. A storage failure is reported, never thrown. */
export function saveToCache(dataByKey, removedKeys = []) {
  return (dispatch, _getState, { adapters, cacheStorage }) => {
    const entries = Object.fromEntries([
      ...removedKeys.map((key) => [key, null]),
      ...Object.entries(dataByKey).map(([key, data]) => [key, { data, savedAtMs: Date.now() }]),
    ]);
    dispatch(offlineCacheSlice.actions.entriesChanged(entries));
    return cacheStorage.write(entries).catch(adapters.crashReporter.captureError);
  };
}

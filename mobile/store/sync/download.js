import { fetchAllPages } from "../../api/httpClient";
import { selectCurrentSite, selectShiftChoice, selectSnapshot } from "../counter";
import { cacheKeys, listCacheKeys, saveToCache, selectCachedData } from "../offlineCache";

/** A user with more sites than this, such as a network's admin, keeps only the current one. */
const MAX_OFFLINE_SITE_COUNT = 20;
const OTHER_SITE_REFRESH_INTERVAL_MS = 15 * 60 * 1000;

function refreshSnapshot(siteId) {
  return async (dispatch, getState, { http }) => {
    const snapshot = await http.post(`/sites/${siteId}/sync`, {
      date: selectShiftChoice(getState())?.date,
    });
    // Charts are stored first, so a snapshot never names a missing one. A chart never changes.
    for (const { id } of snapshot.charts) {
      const key = cacheKeys.rateChart(id);
      if (!selectCachedData(getState(), key))
        await dispatch(saveToCache({ [key]: await http.get(`/rate-charts/${id}`) }));
    }
    const supersededKeys = listCacheKeys(
      getState().offlineCache,
      cacheKeys.uploadedCollection(siteId, ""),
    );
    await dispatch(saveToCache({ [cacheKeys.snapshot(siteId)]: snapshot }, supersededKeys));
  };
}

function listUnusedKeys(state, sites) {
  const usedPrefixes = sites.flatMap(({ id }) => [
    cacheKeys.snapshot(id),
    cacheKeys.uploadedCollection(id, ""),
    ...selectSnapshot(state, id).charts.map((chart) => cacheKeys.rateChart(chart.id)),
  ]);
  return Object.keys(state.offlineCache).filter(
    (key) =>
      /^(snapshot|uploaded|rateChart)\//.test(key) &&
      !usedPrefixes.some((prefix) => key.startsWith(prefix)),
  );
}

/** Downloads what the collection screen needs offline, the current site first. */
export function refreshCounterData() {
  return async (dispatch, getState, { http }) => {
    const sites = await fetchAllPages(http, "/sites");
    await dispatch(saveToCache({ [cacheKeys.sites]: sites }));
    const currentSite = selectCurrentSite(getState());
    const otherSites =
      sites.length > MAX_OFFLINE_SITE_COUNT ? [] : sites.filter(({ id }) => id !== currentSite?.id);

    if (currentSite) await dispatch(refreshSnapshot(currentSite.id));
    for (const { id } of otherSites) {
      const savedAtMs = getState().offlineCache[cacheKeys.snapshot(id)]?.savedAtMs ?? 0;
      if (Math.abs(Date.now() - savedAtMs) > OTHER_SITE_REFRESH_INTERVAL_MS)
        await dispatch(refreshSnapshot(id));
    }
    await dispatch(
      saveToCache({}, listUnusedKeys(getState(), [currentSite, ...otherSites].filter(Boolean))),
    );
  };
}

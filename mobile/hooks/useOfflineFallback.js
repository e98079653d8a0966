import { useSelector } from "react-redux";

/** Returns `query` with the cached data of `cacheKey` until a response arrives, and `savedAtMs`. */
export function useOfflineFallback(query, cacheKey) {
  const entry = useSelector((state) => state.offlineCache[cacheKey]);
  return { ...query, currentData: entry?.data ?? query.currentData, savedAtMs: entry?.savedAtMs };
}

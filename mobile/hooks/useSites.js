import { indexById } from "@doodhbahi/domain/records";
import { useMemo } from "react";
import { useGetAllSitesQuery } from "../api/sites";
import { cacheKeys } from "../store/offlineCache";
import { useOfflineFallback } from "./useOfflineFallback";

const MAX_AGE_SECONDS = 60;

/** Returns every site that the user may see, also offline. */
export function useSites() {
  const query = useOfflineFallback(
    useGetAllSitesQuery(undefined, { refetchOnMountOrArgChange: MAX_AGE_SECONDS }),
    cacheKeys.sites,
  );
  const derived = useMemo(() => {
    const sites = query.currentData ?? [];
    return {
      sites,
      sitesById: indexById(sites),
      siteOptions: sites.map(({ id, name, code }) => ({ value: id, label: name, detail: code })),
    };
  }, [query.currentData]);
  return { query, ...derived };
}

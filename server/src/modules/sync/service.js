import { addDaysToDate } from "@doodhbahi/domain/dates";
import { getSitePath } from "@doodhbahi/domain/siteTree";
import { getToday } from "../../clock.js";
import { loadPricingData } from "../rateCharts/pricingData.js";
import { getSiteInScope } from "../sites/access.js";
import { selectCounterCollections, selectCounterFarmers, updateLastSync } from "./queries.js";

/**
 * Returns what a phone needs to collect at the site offline: its farmers, its charts (without
 * cells), and the collections from yesterday to tomorrow and of the optional `extraDate`.
 * A phone calls this when its sync queue is empty, so the call also records the site as synced.
 */
export async function syncSite({ pool, clock }, scope, siteId, extraDate) {
  await getSiteInScope(pool, scope, siteId);
  const today = getToday(clock, scope.timeZone);
  const dates = [
    ...new Set([addDaysToDate(today, -1), today, addDaysToDate(today, 1), extraDate ?? today]),
  ];
  const [{ charts, sitesById }, farmers, collections] = await Promise.all([
    loadPricingData(pool, scope, [siteId]),
    selectCounterFarmers(pool, scope, siteId, today),
    selectCounterCollections(pool, scope, siteId, dates),
  ]);

  // An admin who only looks at a site says nothing about the phone that collects there.
  if (
    scope.role === "operator" ||
    collections.some(({ operator_id }) => operator_id === scope.userId)
  ) {
    await updateLastSync(pool, scope, [siteId], clock.now());
  }
  return {
    site_id: siteId,
    site_path: getSitePath(sitesById, siteId),
    dates,
    charts,
    farmers,
    collections,
  };
}

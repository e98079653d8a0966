// A chart change only marks its sites, because repricing a whole network can outlast a request.
// The request reprices what it has time for, a job does the rest, and a cycle reprices its own
// site before it reads any amount.
import { findAcceptedPrice } from "@doodhbahi/domain/pricing";
import { runWithLockedSite } from "../../db/locks.js";
import { updateCollections } from "../collections/queries.js";
import { loadChartInForce, loadPricingData } from "../rateCharts/pricingData.js";
import * as queries from "./queries.js";

/** Reprices the site's unpaid collections if it is marked. Call it under the site lock. */
export async function repriceLockedSite(client, scope, siteId) {
  const fromDate = await queries.selectRepriceFrom(client, scope, siteId);
  if (!fromDate) return;

  const pricingData = await loadPricingData(client, scope, [siteId]);
  const repricedCollections = [];
  for (const collection of await queries.selectUnpaidCollections(client, scope, siteId, fromDate)) {
    const chart = await loadChartInForce(pricingData, collection);
    // Milk that the chart would reject or cannot price was accepted, so it keeps its price.
    const price = chart?.id !== collection.chart_id && findAcceptedPrice(collection, chart);
    if (price) repricedCollections.push({ ...collection, ...price });
  }
  await updateCollections(client, scope, repricedCollections);
  await queries.clearRepriceFrom(client, scope, siteId);
}

export async function repriceSite(pool, scope, siteId) {
  if (!(await queries.selectRepriceFrom(pool, scope, siteId))) return;
  await runWithLockedSite(pool, scope, siteId, (client) =>
    repriceLockedSite(client, scope, siteId),
  );
}

/** Reprices marked sites, of `orgId` if given, and starts no further one after `timeLimitMs`. */
export async function repriceMarkedSites(pool, { orgId, timeLimitMs }) {
  const deadlineMs = performance.now() + timeLimitMs;
  for (const site of await queries.selectSitesToReprice(pool, orgId)) {
    if (performance.now() > deadlineMs) return;
    await repriceSite(pool, { orgId: site.org_id }, site.id);
  }
}

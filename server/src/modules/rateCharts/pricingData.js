import { findRateChart } from "@doodhbahi/domain/pricing";
import { indexById } from "@doodhbahi/domain/records";
import { getSitePath } from "@doodhbahi/domain/siteTree";
import { attachCells } from "./cells.js";
import { selectSitesAndCharts } from "./queries.js";

export function createPricingData(db, scope, { sites, charts }) {
  return { db, scope, sitesById: indexById(sites), charts };
}

/** Loads the sites and charts that price milk at `siteIds`. */
export async function loadPricingData(db, scope, siteIds) {
  return createPricingData(db, scope, await selectSitesAndCharts(db, scope, siteIds));
}

export function findChartInForce({ charts, sitesById }, { site_id, milk_type, date }) {
  return findRateChart(charts, {
    milkType: milk_type,
    date,
    sitePath: getSitePath(sitesById, site_id),
  });
}

/** Returns the chart, with cells, for the site, milk type and date of `collection`. */
export async function loadChartInForce(pricingData, collection) {
  const chart = findChartInForce(pricingData, collection);
  return chart && attachCells(pricingData.db, pricingData.scope, chart);
}

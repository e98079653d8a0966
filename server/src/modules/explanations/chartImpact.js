import { addDaysToDate } from "@doodhbahi/domain/dates";
import { findAutoRejectReason, findRateCell } from "@doodhbahi/domain/pricing";
import { getToday } from "../../clock.js";
import { findChartInForce, loadPricingData } from "../rateCharts/pricingData.js";
import { getRateChart, listChartSiteIds } from "../rateCharts/service.js";
import { getSiteInScope } from "../sites/access.js";
import { selectSiteTree } from "../sites/queries.js";
import { selectDistinctQualities, selectImpact } from "./queries.js";

const REPLAYED_DAY_COUNT = 10;

/** Returns the sites that `chart` would price: those where no nearer site has its own chart. */
async function listPricedSiteIds(db, scope, { replaces_id, ...chart }, today) {
  const siteIds = listChartSiteIds(await selectSiteTree(db, scope), [chart]);
  const { charts, sitesById } = await loadPricingData(db, scope, siteIds);
  const date = [today, chart.effective_from].sort().at(-1);
  const candidate = { ...chart, effective_from: date, created_at: new Date() };
  const pricingData = {
    sitesById,
    charts: [candidate, ...charts.filter(({ id }) => id !== replaces_id)],
  };
  return siteIds.filter(
    (site_id) =>
      findChartInForce(pricingData, { site_id, milk_type: chart.milk_type, date }) === candidate,
  );
}

/** Replays the accepted milk of the last 10 days under the unsaved `chart`. It saves nothing. */
export async function calculateChartImpact(context, scope, chart) {
  const { pool, clock } = context;
  if (chart.site_id) await getSiteInScope(pool, scope, chart.site_id);
  if (chart.replaces_id) await getRateChart(context, scope, chart.replaces_id);
  const to = getToday(clock, scope.timeZone);
  const from = addDaysToDate(to, 1 - REPLAYED_DAY_COUNT);
  const filters = {
    siteIds: await listPricedSiteIds(pool, scope, chart, to),
    from,
    to,
    milkType: chart.milk_type,
  };

  // The domain prices each distinct quality once; PostgreSQL applies the rates to the collections.
  const outcomes = (await selectDistinctQualities(pool, scope, filters)).map((quality) => {
    const reject_reason = findAutoRejectReason(chart, quality);
    return {
      ...quality,
      reject_reason,
      rate: reject_reason ? null : findRateCell(chart.cells, quality)?.rate,
    };
  });
  return { from, to, ...(await selectImpact(pool, scope, filters, outcomes)) };
}

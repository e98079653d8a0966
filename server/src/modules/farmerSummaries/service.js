import { addDaysToDate } from "@doodhbahi/domain/dates";
import { getToday } from "../../clock.js";
import { resolveRecordFilters } from "../../http/filters.js";
import { getFarmerInScope } from "../farmers/access.js";
import { selectCollections, selectCollectionTotals } from "../history/queries.js";
import { findChartInForce, loadPricingData } from "../rateCharts/pricingData.js";
import { selectReceipts } from "../receipts/queries.js";
import { selectFarmerTrend, selectOutstandingDebt } from "./queries.js";

const TREND_DAY_COUNT = 14;
const MAX_COLLECTIONS_PER_DAY = 20;

/** Returns what a farmer's home screen shows. The farmer's account number is always masked. */
export async function getFarmerSummary({ pool, clock }, scope, farmerId) {
  const farmer = await getFarmerInScope(pool, scope, farmerId);
  const filters = await resolveRecordFilters(pool, scope, { farmer_id: farmerId });
  const date = getToday(clock, scope.timeZone);
  const [collections, unpaid, outstanding_debt, [lastReceipt], trend, pricingData] =
    await Promise.all([
      selectCollections(pool, scope, {
        ...filters,
        from: date,
        to: date,
        limit: MAX_COLLECTIONS_PER_DAY,
      }),
      selectCollectionTotals(pool, scope, { ...filters, status: "accepted" }),
      selectOutstandingDebt(pool, scope, farmerId),
      selectReceipts(pool, scope, { ...filters, limit: 1 }),
      selectFarmerTrend(pool, scope, {
        ...filters,
        from: addDaysToDate(date, 1 - TREND_DAY_COUNT),
        to: date,
      }),
      loadPricingData(pool, scope, [farmer.site_id]),
    ]);
  return {
    farmer,
    date,
    collections,
    unpaid,
    outstanding_debt,
    last_receipt: lastReceipt ?? null,
    trend,
    rate_chart_id: findChartInForce(pricingData, { ...farmer, date })?.id ?? null,
  };
}

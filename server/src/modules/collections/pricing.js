import { findAcceptedPrice, priceCollection } from "@doodhbahi/domain/pricing";
import { ApiError, requireRecord } from "../../http/errors.js";
import { attachCells } from "../rateCharts/cells.js";
import { loadChartInForce } from "../rateCharts/pricingData.js";
import { selectRateChart } from "../rateCharts/queries.js";

/** Unlike `charts`, which are live, the chart `chartId` may be archived. */
async function loadChart({ db, scope, charts }, chartId) {
  const chart =
    charts.find(({ id }) => id === chartId) ?? (await selectRateChart(db, scope, chartId));
  return attachCells(db, scope, requireRecord(chart, "rate chart", chartId));
}

/**
 * Prices `collection` by the chart in force. Milk that was accepted under `earlierChartId` is
 * already in the tank, so if the chart in force does not accept it, it is never silently rejected:
 * the earlier chart prices it if `isEarlierChartAllowed`, and otherwise it is refused.
 */
export async function calculatePrice(
  pricingData,
  collection,
  { earlierChartId, isEarlierChartAllowed },
) {
  // A collection on a receipt is never repriced, so its corrections use the receipt's chart.
  if (collection.cycle_id && earlierChartId)
    return priceCollection(collection, await loadChart(pricingData, earlierChartId));

  const chart = await loadChartInForce(pricingData, collection);
  if (!earlierChartId || earlierChartId === chart?.id) return priceCollection(collection, chart);

  const earlierChart = await loadChart(pricingData, earlierChartId);
  const earlierPrice =
    !findAcceptedPrice(collection, chart) && findAcceptedPrice(collection, earlierChart);
  if (!earlierPrice) return priceCollection(collection, chart);
  if (isEarlierChartAllowed) return earlierPrice;
  throw new ApiError(
    409,
    "chart_changed",
    `rate chart ${earlierChartId} is outdated, and the current chart does not accept these values`,
  );
}

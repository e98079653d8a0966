import { MILK_TYPES } from "@doodhbahi/domain/constants";
import { findAcceptedPrice, priceCollection } from "@doodhbahi/domain/pricing";
import { ApiError, requireRecord } from "../../http/errors.js";
import { attachCells } from "../rateCharts/cells.js";
import { findChartInForce } from "../rateCharts/pricingData.js";
import { selectRateChart } from "../rateCharts/queries.js";

function listChartIdsInForce(pricingData, keys) {
  const keysBySiteDate = new Map(keys.map((key) => [`${key.site_id}/${key.date}`, key]));
  return [...keysBySiteDate.values()].flatMap(({ site_id, date }) =>
    MILK_TYPES.flatMap(
      (milk_type) => findChartInForce(pricingData, { site_id, milk_type, date })?.id ?? [],
    ),
  );
}

/**
 * Returns a Map of charts with their cells: those in force at the site and date of each of `keys`,
 * and those of `earlierChartIds` that exist, even if archived.
 */
export async function loadChartsById(pricingData, keys, earlierChartIds) {
  const { db, scope, charts } = pricingData;
  const chartsById = new Map();
  for (const chartId of new Set([...listChartIdsInForce(pricingData, keys), ...earlierChartIds])) {
    const chart =
      charts.find(({ id }) => id === chartId) ?? (await selectRateChart(db, scope, chartId));
    if (chart) chartsById.set(chartId, await attachCells(db, scope, chart));
  }
  return chartsById;
}

/**
 * Prices `collection` by the chart in force. Milk that was accepted under `earlierChartId` is
 * already in the tank, so if the chart in force does not accept it, it is never silently rejected:
 * the earlier chart prices it if `isEarlierChartAllowed`, and otherwise it is refused.
 */
export function calculatePrice(
  { pricingData, chartsById },
  collection,
  { earlierChartId, isEarlierChartAllowed },
) {
  const earlierChart =
    earlierChartId && requireRecord(chartsById.get(earlierChartId), "rate chart", earlierChartId);
  // A collection on a receipt is never repriced, so its corrections use the receipt's chart.
  if (collection.cycle_id && earlierChart) return priceCollection(collection, earlierChart);

  const chart = chartsById.get(findChartInForce(pricingData, collection)?.id);
  if (!earlierChart || earlierChart === chart) return priceCollection(collection, chart);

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

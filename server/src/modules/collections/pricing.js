import { RuleError } from "@doodhbahi/domain/errors";
import { findRateChart, priceCollection } from "@doodhbahi/domain/pricing";
import { getSitePath } from "@doodhbahi/domain/siteTree";
import { ApiError, requireRecord } from "../../http/errors.js";
import { attachCells } from "../rateCharts/cells.js";

async function loadChartInForce({ client, scope, charts, sitesById }, collection) {
  const chart = findRateChart(charts, {
    milkType: collection.milk_type,
    date: collection.date,
    sitePath: getSitePath(sitesById, collection.site_id),
  });
  return chart && attachCells(client, scope, chart);
}

function isAcceptedByChart(collection, chart) {
  try {
    return priceCollection(collection, chart).status === "accepted";
  } catch (error) {
    if (error instanceof RuleError) return false;
    throw error;
  }
}

/**
 * Prices `collection` by the chart in force. Milk that the phone accepted under `phoneChartId` is
 * already in the tank, so it is refused as `chart_changed` instead of being silently rejected.
 */
export async function calculatePrice(state, collection, phoneChartId) {
  const chart = await loadChartInForce(state, collection);
  if (phoneChartId && phoneChartId !== chart?.id) {
    const phoneChart = requireRecord(
      state.charts.find(({ id }) => id === phoneChartId),
      "rate chart",
      phoneChartId,
    );
    if (
      !isAcceptedByChart(collection, chart) &&
      isAcceptedByChart(collection, await attachCells(state.client, state.scope, phoneChart))
    ) {
      throw new ApiError(
        409,
        "chart_changed",
        `rate chart ${phoneChartId} is outdated, and the current chart does not accept these values`,
      );
    }
  }
  return priceCollection(collection, chart);
}

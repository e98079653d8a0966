import { findRateChart } from "@doodhbahi/domain/pricing";
import { getSitePath } from "@doodhbahi/domain/siteTree";

/** Returns the one of `charts` that is in force `today` for the site and milk type of `chart`. */
export function findChartInForceFor(chart, charts, sitesById, today) {
  return findRateChart(charts, {
    milkType: chart.milk_type,
    date: today,
    sitePath: getSitePath(sitesById, chart.site_id),
  });
}

export function getChartStatus(chart, charts, sitesById, today) {
  if (chart.effective_from > today) return "upcoming";
  return findChartInForceFor(chart, charts, sitesById, today)?.id === chart.id
    ? "in_force"
    : "earlier";
}

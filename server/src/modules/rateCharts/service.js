import { runInTransaction } from "../../db/transaction.js";
import { ApiError, requireRecord } from "../../http/errors.js";
import { assertSiteAccess } from "../../http/scope.js";
import { getSiteInScope } from "../sites/access.js";
import { selectSitesWithAncestors } from "../sites/queries.js";
import { attachCells } from "./cells.js";
import { archiveRateChart, insertRateChart, selectRateChart, selectRateCharts } from "./queries.js";

/** Extends `scope` to the ancestors of its sites, whose charts also price the caller's milk. */
async function getChartScope(db, scope) {
  if (!scope.siteIds) return scope;
  const sites = await selectSitesWithAncestors(db, scope, scope.siteIds);
  return { ...scope, siteIds: sites.map(({ id }) => id) };
}

export async function listRateCharts({ pool }, scope, query) {
  return selectRateCharts(pool, await getChartScope(pool, scope), query);
}

export async function getRateChart({ pool }, scope, chartId) {
  const chart = requireRecord(await selectRateChart(pool, scope, chartId), "rate chart", chartId);
  if (chart.site_id) assertSiteAccess(await getChartScope(pool, scope), chart.site_id);
  return attachCells(pool, scope, chart);
}

async function saveRateChart(client, scope, chart) {
  if (chart.site_id) await getSiteInScope(client, scope, chart.site_id);
  return attachCells(client, scope, await insertRateChart(client, scope, chart));
}

export function createRateChart({ pool }, scope, chart) {
  return runInTransaction(pool, (client) => saveRateChart(client, scope, chart));
}

export async function replaceRateChart(context, scope, chartId, changes) {
  const chart = await getRateChart(context, scope, chartId);
  return runInTransaction(context.pool, async (client) => {
    if (!(await archiveRateChart(client, scope, chartId))) {
      throw new ApiError(
        409,
        "chart_archived",
        `rate chart ${chartId} was already replaced or deleted`,
      );
    }
    return saveRateChart(client, scope, { ...chart, ...changes });
  });
}

export async function deleteRateChart(context, scope, chartId) {
  await getRateChart(context, scope, chartId);
  await archiveRateChart(context.pool, scope, chartId);
}

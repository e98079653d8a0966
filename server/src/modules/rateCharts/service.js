import { getSitePath } from "@doodhbahi/domain/siteTree";
import { lockSites, runWithLockedOrganisation } from "../../db/locks.js";
import { ApiError, requireRecord } from "../../http/errors.js";
import { assertSiteAccess } from "../../http/scope.js";
import { diffFields } from "../audit/diff.js";
import { insertAuditEvents } from "../audit/queries.js";
import { getFarmerInScope } from "../farmers/access.js";
import { insertNotifications } from "../notifications/queries.js";
import { selectFarmerUserIds, selectOperatorIds } from "../notifications/recipients.js";
import { markSitesForRepricing } from "../repricing/queries.js";
import { repriceMarkedSites } from "../repricing/service.js";
import { getSiteInScope } from "../sites/access.js";
import { selectSiteTree } from "../sites/queries.js";
import { attachCells } from "./cells.js";
import { findChartInForce, loadPricingData } from "./pricingData.js";
import { archiveRateChart, insertRateChart, selectRateChart, selectRateCharts } from "./queries.js";

const AUDITED_FIELDS = [
  "name",
  "milk_type",
  "effective_from",
  "min_fat",
  "min_snf",
  "max_water_pct",
  "site_id",
];
const REPRICING_TIME_LIMIT_MS = 2000;

/** Extends `scope` to its sites' ancestors, whose charts apply too, and a farmer's milk type. */
async function getChartScope(db, scope) {
  if (!scope.siteIds) return scope;
  const { sitesById } = await loadPricingData(db, scope, scope.siteIds);
  const farmer = scope.farmerId && (await getFarmerInScope(db, scope, scope.farmerId));
  return { ...scope, siteIds: [...sitesById.keys()], milkType: farmer?.milk_type };
}

export async function listRateCharts({ pool }, scope, query) {
  return selectRateCharts(pool, await getChartScope(pool, scope), query);
}

export async function getRateChart({ pool }, scope, chartId) {
  const chart = requireRecord(await selectRateChart(pool, scope, chartId), "rate chart", chartId);
  const chartScope = await getChartScope(pool, scope);
  if (chart.site_id) assertSiteAccess(chartScope, chart.site_id);
  if (chartScope.milkType && chartScope.milkType !== chart.milk_type) {
    throw new ApiError(403, "forbidden", `rate chart ${chartId} is for another milk type`);
  }
  return attachCells(pool, scope, chart);
}

/** Returns the ids of the sites to which at least one of `charts` applies. */
export function listChartSiteIds(sitesById, charts) {
  return [...sitesById.keys()].filter((siteId) =>
    charts.some(
      (chart) => !chart.site_id || getSitePath(sitesById, siteId).includes(chart.site_id),
    ),
  );
}

async function notifyOfNewRates(client, scope, chart, siteIds) {
  const { id, milk_type, effective_from } = chart;
  const pricingData = await loadPricingData(client, scope, siteIds);
  const pricedSiteIds = siteIds.filter(
    (site_id) =>
      findChartInForce(pricingData, { site_id, milk_type, date: effective_from })?.id === id,
  );
  const userIds = [
    ...(await selectOperatorIds(client, scope, pricedSiteIds)),
    ...(await selectFarmerUserIds(client, scope, pricedSiteIds, milk_type)),
  ];
  await insertNotifications(
    client,
    scope,
    userIds.map((user_id) => ({
      user_id,
      event: "new_rates",
      record_id: id,
      params: { milk_type, date: effective_from },
    })),
  );
}

/** Archives `oldChart` and stores `newValues`; either may be absent. Returns the new chart. */
async function changeRateCharts({ pool }, scope, { action, oldChart, newValues }) {
  const savedChart = await runWithLockedOrganisation(pool, scope, async (client) => {
    if (newValues?.site_id) await getSiteInScope(client, scope, newValues.site_id);
    if (oldChart && !(await archiveRateChart(client, scope, oldChart.id))) {
      throw new ApiError(
        409,
        "chart_archived",
        `rate chart ${oldChart.id} was already replaced or deleted`,
      );
    }
    const newChart = newValues && (await insertRateChart(client, scope, newValues));
    const charts = [newChart, oldChart].filter(Boolean);
    await insertAuditEvents(client, scope, [
      {
        record_type: "rate_chart",
        record_id: charts[0].id,
        record_name: charts[0].name,
        action,
        ...diffFields(oldChart ?? {}, newChart ?? {}, AUDITED_FIELDS),
      },
    ]);

    const siteIds = listChartSiteIds(await selectSiteTree(client, scope), charts);
    await lockSites(client, scope, siteIds);
    const [earliestDate] = charts.map(({ effective_from }) => effective_from).sort();
    await markSitesForRepricing(client, scope, siteIds, earliestDate);
    if (newChart) await notifyOfNewRates(client, scope, newChart, siteIds);
    return newChart;
  });
  await repriceMarkedSites(pool, { orgId: scope.orgId, timeLimitMs: REPRICING_TIME_LIMIT_MS });
  return savedChart && attachCells(pool, scope, savedChart);
}

export function createRateChart(context, scope, newValues) {
  return changeRateCharts(context, scope, { action: "created", newValues });
}

export async function replaceRateChart(context, scope, chartId, changes) {
  const oldChart = await getRateChart(context, scope, chartId);
  return changeRateCharts(context, scope, {
    action: "updated",
    oldChart,
    newValues: { ...oldChart, ...changes },
  });
}

export async function deleteRateChart(context, scope, chartId) {
  const oldChart = await getRateChart(context, scope, chartId);
  await changeRateCharts(context, scope, { action: "deleted", oldChart });
}

import { addDaysToDate, countDays } from "@doodhbahi/domain/dates";
import { getToday } from "../../clock.js";
import { buildPage } from "../../http/pagination.js";
import { selectSiteTree } from "../sites/queries.js";
import { resolveSiteFilter } from "../sites/service.js";
import { selectPeriodTotals, selectSiteCounts } from "./dashboardQueries.js";
import {
  buildReportQuery,
  isGroupedByRecord,
  selectReportRows,
  selectReportTotals,
} from "./queries.js";

/** Returns `query` with the `siteIds` that its site filters select within `scope`. */
async function resolveFilters(db, scope, query) {
  let siteIds = await resolveSiteFilter(db, scope, query.site_id);
  if (query.site_id && query.include_descendants === false) siteIds = [query.site_id];
  if (query.site_type) {
    const sitesById = await selectSiteTree(db, scope);
    siteIds = (siteIds ?? [...sitesById.keys()]).filter(
      (id) => sitesById.get(id)?.type === query.site_type,
    );
  }
  return { ...query, siteIds };
}

export async function getDashboard({ pool, clock }, scope, query) {
  const filters = await resolveFilters(pool, scope, query);
  const { from, to } = filters;
  const previousRange = {
    from: addDaysToDate(from, -countDays(from, to)),
    to: addDaysToDate(from, -1),
  };
  const [reportingDate] = [to, getToday(clock, scope.timeZone)].sort();

  const [totals, { trend, ...previousTotals }, siteCounts] = await Promise.all([
    selectPeriodTotals(pool, scope, filters),
    selectPeriodTotals(pool, scope, { ...filters, ...previousRange }),
    selectSiteCounts(pool, scope, filters, reportingDate),
  ]);
  return {
    ...totals,
    ...siteCounts,
    reporting_date: reportingDate,
    previous: { ...previousRange, ...previousTotals },
  };
}

export async function getReport({ pool }, scope, grouping, query) {
  const filters = await resolveFilters(pool, scope, query);
  const [rows, totals] = await Promise.all([
    selectReportRows(pool, scope, grouping, filters),
    selectReportTotals(pool, scope, grouping, filters),
  ]);
  return { ...buildPage(rows, query.limit, (row) => [row.name, row.key]), totals };
}

/** Returns the whole report as a file for sendCsv. */
export async function prepareReportFile(
  { pool },
  scope,
  reportName,
  grouping,
  { limit, cursor, ...query },
) {
  const { group_by, from, to } = query;
  return {
    fileName: `${reportName}-by-${group_by}-${from}-${to}.csv`,
    query: buildReportQuery(scope, grouping, await resolveFilters(pool, scope, query)),
    columns: [
      ...(isGroupedByRecord(grouping) ? ["code"] : []),
      group_by,
      ...Object.keys({ ...grouping.columns, ...grouping.pageColumns }),
    ],
    mapRow: (row) => ({ ...row, [group_by]: row.name }),
  };
}

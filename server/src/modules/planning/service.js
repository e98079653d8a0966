import { KILOGRAMS_PER_LITRE, MILK_TYPES, SHIFTS } from "@doodhbahi/domain/constants";
import { addDaysToDate } from "@doodhbahi/domain/dates";
import { sumField } from "@doodhbahi/domain/decimals";
import { FORECAST_HISTORY_DAYS, forecastLitres } from "@doodhbahi/domain/forecast";
import { groupRecords } from "@doodhbahi/domain/records";
import { getSitePath } from "@doodhbahi/domain/siteTree";
import Big from "big.js";
import { getToday } from "../../clock.js";
import { selectPeriodTotals } from "../reports/dashboardQueries.js";
import { selectSiteTree } from "../sites/queries.js";
import { resolveSiteFilter } from "../sites/service.js";
import { selectDaySummaries, selectUnreportedShifts } from "./queries.js";

// A week more than the forecast needs tells a day without milk from the start of collection.
const HISTORY_DAY_COUNT = FORECAST_HISTORY_DAYS + 7;

/** Returns the exact sum of the bigint column `field` as a Big. */
function sumIntegers(summaries, field) {
  return Big(summaries.reduce((total, summary) => total + BigInt(summary[field]), 0n).toString());
}

function sumIntake(summaries = []) {
  // A weight is millilitres times tenths of a percent, which is microlitres of fat or SNF.
  const sumKilograms = (field) =>
    sumIntegers(summaries, field).times("0.000001").times(KILOGRAMS_PER_LITRE).toFixed(3);
  return {
    litres: sumIntegers(summaries, "millilitres").times("0.001").toFixed(3),
    fat_kg: sumKilograms("fat_weight"),
    snf_kg: sumKilograms("snf_weight"),
  };
}

function sumEstimates(unreportedSites = []) {
  return sumField(unreportedSites, "estimated_litres", 3);
}

/** Returns a Map from each site id to the `rows` of that site and of its descendants. */
function groupBySubtree(rows, sitesById) {
  const rowsBySiteId = new Map();
  for (const row of rows) {
    for (const siteId of getSitePath(sitesById, row.site_id)) {
      if (!rowsBySiteId.has(siteId)) rowsBySiteId.set(siteId, []);
      rowsBySiteId.get(siteId).push(row);
    }
  }
  return rowsBySiteId;
}

function buildShiftPlan(summaries, unreportedSites, sitesById) {
  const summariesBySite = groupBySubtree(summaries, sitesById);
  const unreportedBySite = groupBySubtree(unreportedSites, sitesById);
  const summariesByMilkType = groupRecords(summaries, (summary) => summary.milk_type);
  return {
    ...sumIntake(summaries),
    estimated_litres: sumEstimates(unreportedSites),
    milk_types: MILK_TYPES.filter((milkType) => summariesByMilkType.has(milkType)).map(
      (milk_type) => ({ milk_type, ...sumIntake(summariesByMilkType.get(milk_type)) }),
    ),
    sites: [...sitesById.values()]
      .filter(({ id }) => summariesBySite.has(id) || unreportedBySite.has(id))
      .map((site) => ({
        ...site,
        ...sumIntake(summariesBySite.get(site.id)),
        estimated_litres: sumEstimates(unreportedBySite.get(site.id)),
      })),
    unreported_sites: unreportedSites,
  };
}

/** Each of a shift's `sites` includes the milk of its descendants. */
export async function getPlan({ pool, clock }, scope, siteId) {
  const siteIds = await resolveSiteFilter(pool, scope, siteId);
  const date = getToday(clock, scope.timeZone);
  const [allSitesById, summaries, unreportedShifts, history] = await Promise.all([
    selectSiteTree(pool, scope),
    selectDaySummaries(pool, scope, siteIds, date),
    selectUnreportedShifts(pool, scope, siteIds, date),
    selectPeriodTotals(pool, scope, {
      siteIds,
      from: addDaysToDate(date, -HISTORY_DAY_COUNT),
      to: addDaysToDate(date, -1),
    }),
  ]);
  const sitesById = new Map([...allSitesById].filter(([id]) => !siteIds || siteIds.includes(id)));
  const shifts = SHIFTS.map((shift) => {
    const isInShift = (row) => row.shift === shift;
    return {
      shift,
      ...buildShiftPlan(summaries.filter(isInShift), unreportedShifts.filter(isInShift), sitesById),
    };
  });
  return { date, shifts, forecast: forecastLitres(history.trend) };
}

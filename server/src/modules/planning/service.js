import { KILOGRAMS_PER_LITRE, SHIFTS } from "@doodhbahi/domain/constants";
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

function sumIntake(summaries = [], unreportedSites = []) {
  const sumKilograms = (field) =>
    Big(sumField(summaries, field, 6))
      .times(KILOGRAMS_PER_LITRE)
      .toFixed(3);
  return {
    litres: sumField(summaries, "litres", 3),
    fat_kg: sumKilograms("fat_litres"),
    snf_kg: sumKilograms("snf_litres"),
    estimated_litres: sumField(unreportedSites, "estimated_litres", 3),
  };
}

/** Returns a Map from each site id to the `rows` of that site and of its descendants. */
function groupBySubtree(rows, sitesById) {
  const rolledUpRows = rows.flatMap((row) =>
    getSitePath(sitesById, row.site_id).map((site_id) => ({ ...row, site_id })),
  );
  return groupRecords(rolledUpRows, (row) => row.site_id);
}

function buildShiftPlan(summaries, unreportedSites, sitesById) {
  const summariesBySite = groupBySubtree(summaries, sitesById);
  const unreportedBySite = groupBySubtree(unreportedSites, sitesById);
  return {
    ...sumIntake(summaries, unreportedSites),
    milk_types: [...groupRecords(summaries, (summary) => summary.milk_type)].map(
      ([milk_type, rows]) => {
        const { estimated_litres, ...intake } = sumIntake(rows);
        return { milk_type, ...intake };
      },
    ),
    sites: [...sitesById.values()]
      .filter(({ id }) => summariesBySite.has(id) || unreportedBySite.has(id))
      .map((site) => ({
        ...site,
        ...sumIntake(summariesBySite.get(site.id), unreportedBySite.get(site.id)),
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

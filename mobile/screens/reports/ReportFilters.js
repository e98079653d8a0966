import { ChipBar } from "../../components/Chips";
import { ShiftFilter, SiteFilter, SiteTypeFilter } from "../../components/filters";
import PeriodFilter, { resolvePeriod } from "../../components/PeriodFilter";
import { useFilters } from "../../hooks/useFilters";
import { useToday } from "../../hooks/useToday";

/** Returns the `filters` of a report, their `bindFilter`, and the request `params` they stand for. */
export function useReportFilters(initialFilters) {
  const today = useToday();
  const [filters, bindFilter] = useFilters({ period: "last7Days", ...initialFilters });
  const { period, ...otherFilters } = filters;
  return { filters, bindFilter, params: { ...otherFilters, ...resolvePeriod(period, today) } };
}

export default function ReportFilters({ bindFilter }) {
  return (
    <ChipBar>
      <PeriodFilter {...bindFilter("period")} />
      <SiteFilter {...bindFilter("site_id")} />
      <ShiftFilter {...bindFilter("shift")} />
      <SiteTypeFilter {...bindFilter("site_type")} />
    </ChipBar>
  );
}

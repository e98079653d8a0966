import { addDaysToDate, countDays } from "@doodhbahi/domain/dates";
import { QUALITY_BAND_STARTS } from "@doodhbahi/domain/qualityBands";
import { MAX_BOUNDS } from "@doodhbahi/domain/rateGrid";
import { useState } from "react";
import { useListReportInfiniteQuery } from "../../api/reports";
import AppText from "../../components/AppText";
import { BarsCard, TrendCard } from "../../components/ChartCard";
import { ChoiceChips } from "../../components/Chips";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import { listQueryItems, QueryList } from "../../components/List";
import Screen from "../../components/Screen";
import { useDocuments } from "../../hooks/useDocuments";
import { useLocale } from "../../hooks/useLocale";
import { buildOptions, describeRejectReason, joinParts } from "../../utils/labels";
import { formatBand } from "../rates/RateGrid";
import { REPORTS } from "./reportDefinitions";
import ReportFilters, { useReportFilters } from "./ReportFilters";
import ReportRow from "./ReportRow";

const MAX_BAR_COUNT = 8;
const PAGE_SIZE = 100;

function getRowLabel(grouping, { key, code, name }, locale) {
  const bandStarts = QUALITY_BAND_STARTS[grouping];
  if (bandStarts)
    return formatBand([...bandStarts, MAX_BOUNDS[grouping]], bandStarts.indexOf(key), locale);
  if (grouping === "day") return locale.formatDate(key);
  if (grouping === "milk_type") return locale.t(`milkTypes.${key}`);
  if (grouping === "reason") return describeRejectReason(locale.t, key);
  return grouping === "farmer" ? joinParts(code, name) : name;
}

function fillMissingDays(rows) {
  const litresByDate = new Map(rows.map(({ key, litres }) => [key, litres]));
  return Array.from({ length: countDays(rows[0].key, rows.at(-1).key) }, (_, index) => {
    const date = addDaysToDate(rows[0].key, index);
    return { date, litres: litresByDate.get(date) ?? 0 };
  });
}

function ReportChart({ reportName, grouping, rows }) {
  const locale = useLocale();
  const { t } = locale;
  if (grouping === "day")
    return <TrendCard title={t("dashboard.trend")} days={fillMissingDays(rows)} field="litres" />;

  const isDistribution = grouping in QUALITY_BAND_STARTS;
  const figure = isDistribution ? "collection_count" : REPORTS[reportName].figure;
  const chartedRows = isDistribution
    ? rows
    : [...rows].sort((first, second) => second[figure] - first[figure]).slice(0, MAX_BAR_COUNT);
  return (
    <BarsCard
      title={t(`reportColumns.${figure}`)}
      bars={chartedRows.map((row) => ({
        label: getRowLabel(grouping, row, locale),
        value: row[figure],
      }))}
    />
  );
}

export default function ReportScreen({ navigation, route }) {
  const { name, initialFilters, drilledSiteId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { shareServerCsv } = useDocuments();
  const { filters, bindFilter, params: filterParams } = useReportFilters(initialFilters);
  const [grouping, setGrouping] = useState(route.params.grouping ?? REPORTS[name].groupings[0]);
  // A site's row holds its own milk only, so its drill-down must leave out its descendants too.
  const params = {
    ...filterParams,
    group_by: grouping,
    include_descendants: !drilledSiteId || drilledSiteId !== filters.site_id,
  };
  const query = useListReportInfiniteQuery({ ...params, name, limit: PAGE_SIZE });
  const rows = listQueryItems(query);

  const drillDownHandlers = {
    day: ({ key }) =>
      navigation.push("Report", {
        name,
        grouping: "site",
        initialFilters: { ...filters, period: { from: key, to: key } },
      }),
    site: ({ key }) =>
      navigation.push("Report", {
        name,
        grouping: "farmer",
        drilledSiteId: key,
        initialFilters: { ...filters, site_id: key },
      }),
    farmer: (row) =>
      navigation.push("History", {
        farmer: { id: row.key, name: row.name },
        showsReceipts: name === "payments",
        initialFilters: { ...filters, status: name === "rejections" ? "rejected" : undefined },
      }),
  };
  const drillDown = drillDownHandlers[grouping];

  const header = (
    <>
      <ReportFilters bindFilter={bindFilter} />
      <ChoiceChips
        isScrollable
        options={buildOptions(REPORTS[name].groupings, (value) => t(`groupings.${value}`))}
        value={grouping}
        onChange={setGrouping}
      />
      {rows.length > 0 && <ReportChart reportName={name} grouping={grouping} rows={rows} />}
      {rows.length > 0 && query.hasNextPage && (
        <AppText variant="detail">{t("reports.partialChart")}</AppText>
      )}
      {rows.length > 0 && (
        <ReportRow isTotal title={t("common.total")} row={query.currentData.pages[0].totals} />
      )}
    </>
  );
  const exportReport = () =>
    shareServerCsv(`${name}-${params.from}-${params.to}.csv`, `/reports/${name}`, {
      ...params,
      format: "csv",
    });
  return (
    <Screen
      title={t(`reportNames.${name}`)}
      actions={
        <IconButton icon="download-outline" label={t("common.exportCsv")} onPress={exportReport} />
      }
    >
      <QueryList
        query={query}
        header={header}
        getKey={(row) => row.key}
        renderItem={(row) => (
          <ReportRow
            title={getRowLabel(grouping, row, locale)}
            row={row}
            onPress={drillDown && (() => drillDown(row))}
          />
        )}
        empty={
          <EmptyState
            icon="bar-chart-outline"
            title={t("history.empty")}
            message={t("history.emptyHint")}
          />
        }
      />
    </Screen>
  );
}

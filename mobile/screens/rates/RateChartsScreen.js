import { useGetAllRateChartsQuery } from "../../api/rateCharts";
import IconButton from "../../components/IconButton";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { useToday } from "../../hooks/useToday";
import { joinLines, joinParts } from "../../utils/labels";
import { getChartStatus } from "./chartStatus";
import NoRateCharts from "./NoRateCharts";

const STATUS_TINTS = { in_force: "success", upcoming: "info", earlier: "neutral" };

export default function RateChartsScreen({ navigation }) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { isAdmin } = useAccount();
  const { sitesById } = useSites();
  const query = useGetAllRateChartsQuery();

  function renderChart(chart) {
    const status = getChartStatus(chart, query.currentData, sitesById, today);
    const scope = joinParts(
      t(`milkTypes.${chart.milk_type}`),
      chart.site_id ? sitesById.get(chart.site_id)?.name : t("filters.allSites"),
    );
    return (
      <ListRow
        title={chart.name}
        detail={joinLines(scope, t("rates.from", { date: formatDate(chart.effective_from) }))}
        pill={{ label: t(`chartStatuses.${status}`), tint: STATUS_TINTS[status] }}
        onPress={() => navigation.navigate("RateChart", { id: chart.id })}
      />
    );
  }

  const addButton = (
    <IconButton
      icon="add"
      tint="success"
      label={t("rates.create")}
      onPress={() => navigation.navigate("NewRateChart")}
    />
  );
  return (
    <Screen
      title={t("rates.title")}
      actions={isAdmin && query.currentData?.length > 0 && addButton}
    >
      <QueryList query={query} renderItem={renderChart} empty={<NoRateCharts />} />
    </Screen>
  );
}

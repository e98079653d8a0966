import { BYTE_ORDER_MARK, formatCsvRows } from "@doodhbahi/domain/csv";
import { convertCellsToGrid, convertGridToRows } from "@doodhbahi/domain/rateGrid";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import {
  useDeleteRateChartMutation,
  useGetAllRateChartsQuery,
  useGetRateChartQuery,
} from "../../api/rateCharts";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import DeleteButton from "../../components/DeleteButton";
import IconButton from "../../components/IconButton";
import { Columns, Stack } from "../../components/layout";
import { QueryScreen } from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useAdapters } from "../../hooks/useAdapters";
import { useLocale } from "../../hooks/useLocale";
import { useSites } from "../../hooks/useSites";
import { useToday } from "../../hooks/useToday";
import { spacing } from "../../theme";
import { joinParts } from "../../utils/labels";
import { findChartInForceFor } from "./chartStatus";
import RateGrid from "./RateGrid";

const LIMIT_FIELDS = ["min_fat", "min_snf", "max_water_pct"];

function DeleteChartButton({ chart }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useToday();
  const { sitesById } = useSites();
  const { data: charts = [] } = useGetAllRateChartsQuery();
  const [deleteRateChart] = useDeleteRateChartMutation();
  const otherCharts = charts.filter(({ id }) => id !== chart.id);
  const isOnlyChartInForce =
    chart.effective_from <= today && !findChartInForceFor(chart, otherCharts, sitesById, today);

  async function handleDelete() {
    await deleteRateChart(chart.id).unwrap();
    navigation.goBack();
  }

  const message = isOnlyChartInForce ? t("rates.deleteOnlyChart") : t("rates.deleteHint");
  return <DeleteButton name={chart.name} message={message} onDelete={handleDelete} />;
}

function RateChartView({ chart }) {
  const navigation = useNavigation();
  const { t, formatDate, formatQuality } = useLocale();
  const { files } = useAdapters();
  const { isAdmin, isFarmer } = useAccount();
  const { id, cells, effective_from, ...details } = chart;
  const grid = useMemo(() => convertCellsToGrid(cells), [cells]);
  const canChange = isAdmin && !chart.archived_at;

  const actions = (
    <>
      {!isFarmer && (
        <IconButton
          icon="download-outline"
          label={t("common.exportCsv")}
          onPress={() =>
            files.shareCsv(
              `${chart.name}.csv`,
              BYTE_ORDER_MARK + formatCsvRows(convertGridToRows(grid)),
            )
          }
        />
      )}
      {canChange && <DeleteChartButton chart={chart} />}
    </>
  );
  const footer = canChange && (
    <Columns>
      <Button
        variant="secondary"
        label={t("rates.copy")}
        onPress={() => navigation.navigate("RateChartEditor", { grid, details })}
      />
      <Button
        label={t("common.edit")}
        onPress={() =>
          navigation.navigate("RateChartEditor", {
            grid,
            details: { ...details, effective_from },
            replacesId: id,
          })
        }
      />
    </Columns>
  );
  return (
    <Screen title={t("rates.chart")} actions={actions} footer={footer}>
      <Stack style={styles.summary}>
        {chart.archived_at && <Banner title={t("errors.chart_archived")} />}
        <AppText variant="strong">{chart.name}</AppText>
        <AppText variant="detail">
          {joinParts(
            t(`milkTypes.${chart.milk_type}`),
            t("rates.from", { date: formatDate(effective_from) }),
            ...LIMIT_FIELDS.map(
              (field) => `${t(`fields.${field}`)} ${formatQuality(chart[field])}`,
            ),
          )}
        </AppText>
      </Stack>
      <RateGrid grid={grid} />
    </Screen>
  );
}

export default function RateChartScreen({ route }) {
  const { t } = useLocale();
  const query = useGetRateChartQuery(route.params.id);
  return (
    <QueryScreen title={t("rates.chart")} query={query}>
      {(chart) => <RateChartView chart={chart} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.tiny, paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
});

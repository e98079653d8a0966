import { useWindowDimensions } from "react-native";
import { BarChart, LineChart } from "react-native-chart-kit/v2";
import { useLocale } from "../hooks/useLocale";
import { colors, fonts, spacing } from "../theme";
import { Card } from "./layout";

const CHART_HEIGHT = 190;
const BAR_HEIGHT = 30;
const MAX_POINTS_WITH_DOTS = 16;
const MAX_BAR_LABEL_LENGTH = 14;

const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.secondary,
  series: [colors.accent],
  typography: { fontFamily: fonts.regular },
};

function useChartProps(title) {
  const { formatNumber } = useLocale();
  const width = useWindowDimensions().width - 2 * (spacing.screen + spacing.card);
  return {
    width,
    xKey: "label",
    yKey: "value",
    theme: CHART_THEME,
    formatYLabel: formatNumber,
    accessibilityLabel: title,
  };
}

/** Plots `field` of `days` (each with `date`). A null value leaves a gap. */
export function TrendCard({ title, days, field }) {
  const { formatShortDate } = useLocale();
  const chartProps = useChartProps(title);
  const data = days.map((day) => ({
    label: day.date,
    value: day[field] === null ? null : Number(day[field]),
  }));
  return (
    <Card title={title}>
      <LineChart
        {...chartProps}
        data={data}
        height={CHART_HEIGHT}
        formatXLabel={formatShortDate}
        showDots={days.length <= MAX_POINTS_WITH_DOTS}
        showHorizontalGridLines
        labelStrategy="skip"
      />
    </Card>
  );
}

/** Plots `bars` (`{ label, value }`) horizontally. */
export function BarsCard({ title, bars }) {
  const chartProps = useChartProps(title);
  // Indexes are the categories, because two bars may have the same label.
  const data = bars.map(({ value }, index) => ({ label: String(index), value: Number(value) }));

  function formatLabel(index) {
    const { label } = bars[index];
    return label.length > MAX_BAR_LABEL_LENGTH
      ? `${label.slice(0, MAX_BAR_LABEL_LENGTH - 1)}…`
      : label;
  }

  return (
    <Card title={title}>
      <BarChart
        {...chartProps}
        data={data}
        orientation="horizontal"
        height={(bars.length + 2) * BAR_HEIGHT}
        yTickCount={3}
        formatXLabel={formatLabel}
      />
    </Card>
  );
}

import Big from "big.js";
import { SummaryCard } from "../../components/cards";
import { Columns } from "../../components/layout";
import { useLocale } from "../../hooks/useLocale";

const CARD_ROWS = [
  [
    {
      figure: "total_litres",
      formatter: "formatNumber",
      icon: "water-outline",
      tint: "success",
      report: "production",
    },
    // The previous period's milk is mostly paid, so comparing what is still payable would mislead.
    {
      figure: "amount_payable",
      formatter: "formatMoney",
      icon: "wallet-outline",
      tint: "warning",
      report: "payments",
      omitsChange: true,
    },
  ],
  [
    {
      figure: "average_fat",
      formatter: "formatQuality",
      icon: "flask-outline",
      tint: "info",
      report: "quality",
    },
    {
      figure: "average_snf",
      formatter: "formatQuality",
      icon: "beaker-outline",
      tint: "violet",
      report: "quality",
      grouping: "snf",
    },
  ],
  [
    {
      figure: "rejection_count",
      formatter: "formatInteger",
      icon: "close-circle-outline",
      tint: "danger",
      report: "rejections",
    },
    {
      figure: "active_site_count",
      formatter: "formatInteger",
      icon: "business-outline",
      tint: "neutral",
      report: "operations",
      omitsChange: true,
    },
  ],
];

export default function DashboardCards({ dashboard, onOpenReport }) {
  const locale = useLocale();
  const { t } = locale;

  function describeChange({ figure, formatter, omitsChange }) {
    if (omitsChange || dashboard[figure] === null || dashboard.previous[figure] === null)
      return undefined;
    const change = Big(dashboard[figure]).minus(dashboard.previous[figure]);
    if (change.eq(0)) return t("dashboard.noChange");
    return t(change.gt(0) ? "dashboard.up" : "dashboard.down", {
      value: locale[formatter](change.abs()),
    });
  }

  return CARD_ROWS.map((cards) => (
    <Columns key={cards[0].figure}>
      {cards.map((card) => (
        <SummaryCard
          key={card.figure}
          icon={card.icon}
          tint={card.tint}
          label={t(`figures.${card.figure}`)}
          value={locale[card.formatter](dashboard[card.figure])}
          detail={describeChange(card)}
          onPress={() => onOpenReport(card.report, card.grouping)}
        />
      ))}
    </Columns>
  ));
}

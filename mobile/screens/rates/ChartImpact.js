import { useGetChartImpactQuery } from "../../api/rateCharts";
import Banner from "../../components/Banner";
import { BalanceCard } from "../../components/cards";
import EmptyState from "../../components/EmptyState";
import { Card, SectionTitle, ValueRow } from "../../components/layout";
import ListRow from "../../components/ListRow";
import { QueryContent } from "../../components/QueryState";
import { useLocale } from "../../hooks/useLocale";
import { describeFarmer, describeRejectReason, joinLines, joinParts } from "../../utils/labels";

function FarmerChanges({ title, farmers }) {
  const { formatMoneyChange } = useLocale();
  if (farmers.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {farmers.map((farmer) => (
        <ListRow
          key={farmer.farmer_id}
          title={describeFarmer(farmer)}
          detail={farmer.site_name}
          value={formatMoneyChange(farmer.change)}
        />
      ))}
    </>
  );
}

function ImpactFigures({ impact }) {
  const { t, formatInteger, formatMilk, formatMoney, formatMoneyChange, formatShift } = useLocale();
  const describeChange = (oldAmount, newAmount) =>
    `${formatMoney(oldAmount)} → ${formatMoney(newAmount)}`;
  return (
    <>
      <BalanceCard
        label={t("impact.costChange")}
        amount={formatMoneyChange(impact.change)}
        detail={t("impact.basis")}
      />
      <Card>
        <ValueRow
          label={t("impact.totalCost")}
          value={describeChange(impact.old_amount, impact.new_amount)}
        />
        <ValueRow
          label={t("impact.averageRate")}
          value={describeChange(impact.old_average_rate, impact.new_average_rate)}
        />
      </Card>
      <FarmerChanges title={t("impact.gainMost")} farmers={impact.gaining_farmers} />
      <FarmerChanges title={t("impact.loseMost")} farmers={impact.losing_farmers} />
      {impact.unaccepted_collections.length > 0 && (
        <Banner
          title={t("impact.unaccepted", {
            rejected: formatInteger(impact.rejected_count),
            unpriced: formatInteger(impact.unpriced_count),
          })}
          detail={t("impact.unacceptedHint")}
        />
      )}
      {impact.unaccepted_collections.map((collection) => (
        <ListRow
          key={collection.id}
          title={describeFarmer(collection)}
          detail={joinLines(
            joinParts(formatShift(collection), collection.site_name),
            formatMilk(collection),
            describeRejectReason(t, collection.reject_reason) ?? t("errors.no_rate"),
          )}
        />
      ))}
    </>
  );
}

export default function ChartImpact({ chart }) {
  const { t } = useLocale();
  const query = useGetChartImpactQuery(chart);
  const nothingToCompare = (
    <EmptyState
      icon="checkmark-circle-outline"
      title={t("impact.ready")}
      message={t("impact.noMilk")}
    />
  );
  return (
    <QueryContent query={query}>
      {(impact) =>
        impact.collection_count > 0 ? <ImpactFigures impact={impact} /> : nothingToCompare
      }
    </QueryContent>
  );
}

import { useLocale } from "../hooks/useLocale";
import { describeFarmer, describeRejectReason, joinParts } from "../utils/labels";
import AppText from "./AppText";
import { Card, Fill, Row, ValueRow } from "./layout";
import Pill from "./Pill";
import { getCollectionPill } from "./records";

const QUALITY_FIELDS = ["fat", "snf", "clr", "water_pct"];

export default function CollectionCard({ collection }) {
  const { t, formatDate, formatMoney, formatNumber, formatQuality } = useLocale();
  return (
    <Card title={describeFarmer(collection)}>
      <Row>
        <Fill>
          <AppText variant="amount">{formatMoney(collection.amount)}</AppText>
        </Fill>
        <Pill {...getCollectionPill(t, collection)} />
      </Row>
      <ValueRow
        label={t("fields.reject_reason")}
        value={describeRejectReason(t, collection.reject_reason)}
      />
      <ValueRow
        label={t("fields.date")}
        value={joinParts(formatDate(collection.date), t(`shifts.${collection.shift}`))}
      />
      <ValueRow label={t("fields.litres")} value={formatNumber(collection.litres)} />
      {QUALITY_FIELDS.map((field) => (
        <ValueRow
          key={field}
          label={t(`fields.${field}`)}
          value={collection[field] && formatQuality(collection[field])}
        />
      ))}
      <ValueRow label={t("fields.rate")} value={formatMoney(collection.rate)} />
      <ValueRow label={t("history.source")} value={t(`sources.${collection.source}`)} />
      <ValueRow label={t("fields.site_id")} value={collection.site_name} />
      <ValueRow label={t("history.recordedBy")} value={collection.operator_name} />
    </Card>
  );
}

import { useLocale } from "../hooks/useLocale";
import { useSites } from "../hooks/useSites";
import { describeRejectReason, joinParts } from "../utils/labels";
import AppText from "./AppText";
import { Card, ValueRow } from "./layout";

function createValueFormatters(
  { t, formatDate, formatMoney, formatNumber, formatQuality },
  sitesById,
) {
  const formatSite = (id) => sitesById.get(id)?.name ?? t("sites.deleted");
  const assignFormatter = (formatter, fields) =>
    Object.fromEntries(fields.map((field) => [field, formatter]));
  return {
    ...assignFormatter(formatDate, ["date", "effective_from", "start", "end"]),
    litres: formatNumber,
    ...assignFormatter(formatQuality, [
      "fat",
      "snf",
      "clr",
      "water_pct",
      "min_fat",
      "min_snf",
      "max_water_pct",
    ]),
    ...assignFormatter(formatMoney, ["rate", "amount", "instalment_amount", "net"]),
    site_id: formatSite,
    site_ids: (ids) => ids.map(formatSite).join(", "),
    active: (isActive) => (isActive ? t("common.yes") : t("common.no")),
    role: (role) => t(`roles.${role}`),
    kind: (kind) => t(`ledgerKinds.${kind}`),
    method: (method) => t(`payoutMethods.${method}`),
    milk_type: (milkType) => t(`milkTypes.${milkType}`),
    status: (status) => t(`collectionStatuses.${status}`),
    reject_reason: (reason) => describeRejectReason(t, reason),
  };
}

export default function AuditEventCard({ event }) {
  const locale = useLocale();
  const { t, formatDateTime } = locale;
  const formatters = createValueFormatters(locale, useSites().sitesById);

  // The server's JSON storage does not keep the order of keys.
  const fieldOrder = Object.keys(formatters);
  const fields = Object.keys({ ...event.old_values, ...event.new_values }).sort(
    (first, second) => fieldOrder.indexOf(first) - fieldOrder.indexOf(second),
  );

  function describeChange(field) {
    const [oldText, newText] = [event.old_values, event.new_values].map((values) => {
      const value = values?.[field] ?? null;
      return value === null ? "" : (formatters[field] ?? String)(value);
    });
    // Two different account numbers can have the same masked form.
    if (oldText === newText) return field === "bank_account" ? newText : null;
    return oldText ? `${oldText} → ${newText || "–"}` : newText;
  }

  return (
    <Card title={joinParts(t(`recordTypes.${event.record_type}`), event.record_name)}>
      <AppText variant="detail">
        {joinParts(
          t(`auditActions.${event.action}`),
          event.user_name,
          formatDateTime(event.created_at),
        )}
      </AppText>
      {fields.map((field) => (
        <ValueRow key={field} label={t(`fields.${field}`)} value={describeChange(field)} />
      ))}
      <ValueRow label={t("fields.reason")} value={event.reason} />
    </Card>
  );
}

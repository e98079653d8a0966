import { REJECT_REASONS } from "@doodhbahi/domain/collectionRules";
import { createFormatters } from "@doodhbahi/domain/format";
import { LRUCache } from "lru-cache";
import { getTranslator } from "../../i18n/index.js";

/** The `kind` of each event, and the type of the record that its `record_id` names. */
export const NOTIFICATION_EVENTS = {
  collection_accepted: { kind: "collection", record_type: "collection" },
  collection_rejected: { kind: "collection", record_type: "collection" },
  collection_updated: { kind: "collection", record_type: "collection" },
  collection_voided: { kind: "collection", record_type: "collection" },
  ledger_created: { kind: "payment", record_type: "passbook" },
  ledger_updated: { kind: "payment", record_type: "passbook" },
  ledger_deleted: { kind: "payment", record_type: "passbook" },
  receipt_issued: { kind: "payment", record_type: "receipt" },
  payout_completed: { kind: "payment", record_type: "receipt" },
  payout_returned: { kind: "payment", record_type: "receipt" },
  cycle_finalised: { kind: "payment", record_type: "cycle" },
  new_rates: { kind: "alert", record_type: "rate_chart" },
  bank_changed: { kind: "alert", record_type: "farmer" },
  override_requested: { kind: "alert", record_type: "override_request" },
  override_approved: { kind: "alert", record_type: "override_request" },
  override_declined: { kind: "alert", record_type: "override_request" },
  shift_digest: { kind: "alert", record_type: "planning" },
  new_message: { kind: "message", record_type: "thread" },
};

// Constructing Intl formatters costs far more than using them.
const formatterCache = new LRUCache({
  max: 100,
  memoMethod: (key) => createFormatters(JSON.parse(key)),
});

function describeSites({ names, count }, t) {
  const list = names.join(", ");
  return count > names.length ? t("sitesAndMore", { list, moreCount: count - names.length }) : list;
}

function describeRejectReason(reason, t) {
  return REJECT_REASONS.includes(reason) ? t(`rejectReasons.${reason}`) : reason;
}

function describeMilk({ litres, fat, snf, amount, reject_reason }, t, formatters) {
  const milk = t("milk", {
    litres: formatters.formatNumber(litres),
    fat: formatters.formatQuality(fat),
    snf: formatters.formatQuality(snf),
    amount: formatters.formatMoney(amount),
  });
  if (!reject_reason) return milk;
  return t("rejectedMilk", { milk, reject_reason: describeRejectReason(reject_reason, t) });
}

/** Returns the display text of each placeholder that `params` can fill. */
function formatParams(params, t, formatters) {
  const { formatMoney, formatNumber, formatShortDate, formatDateRange } = formatters;
  const digestLines = ["unreported", "rejecting"]
    .filter((topic) => params[topic]?.count > 0)
    .map((topic) => t(`digest.${topic}`, { sites: describeSites(params[topic], t) }));
  return {
    ...params,
    date: params.date && formatShortDate(params.date),
    window: params.start && formatDateRange(params.start, params.end),
    shift: params.shift && t(`shifts.${params.shift}`),
    milk_type: params.milk_type && t(`milkTypes.${params.milk_type}`),
    kind: params.kind && t(`ledgerKinds.${params.kind}`),
    method: params.method && t(`payoutMethods.${params.method}`),
    reject_reason: describeRejectReason(params.reject_reason, t),
    bank_account: params.bank_account ?? "–",
    litres: formatNumber(params.litres),
    amount: formatMoney(params.amount),
    milk: params.litres && describeMilk(params, t, formatters),
    previous: params.previous && describeMilk(params.previous, t, formatters),
    digest: digestLines.join("\n"),
  };
}

/** Returns the API record of a stored notification, with its text in `language`. */
export function renderNotification(
  { id, user_id, event, record_id, params, read, created_at },
  { language, currency },
) {
  const t = getTranslator(language);
  const replace = formatParams(
    params,
    t,
    formatterCache.memo(JSON.stringify({ language, currency })),
  );
  return {
    id,
    user_id,
    event,
    ...NOTIFICATION_EVENTS[event],
    record_id,
    title: t(`notifications.${event}.title`, { replace }),
    body: t(`notifications.${event}.body`, { replace }),
    read,
    created_at,
  };
}

// Builds the audit event and the notification of a change `{ operation, previous, collection }`.

function pickAuditedValues({
  litres,
  fat,
  snf,
  clr,
  water_pct,
  rate,
  amount,
  status,
  reject_reason,
}) {
  return { litres, fat, snf, clr, water_pct, rate, amount, status, reject_reason };
}

function getAction({ previous, collection }) {
  if (!previous) return "created";
  return collection.status === "voided" ? "voided" : "updated";
}

export function isAudited({ previous, collection }) {
  return Boolean(previous) || collection.is_override;
}

export function buildAuditEvent(change) {
  const { operation, previous, collection, farmer } = change;
  return {
    record_type: "collection",
    record_id: collection.id,
    record_name: farmer.name,
    action: getAction(change),
    old_values: previous && pickAuditedValues(previous),
    new_values: pickAuditedValues(collection),
    reason: operation.reason,
  };
}

export function buildNotification(change) {
  const { previous, collection, farmer } = change;
  const { date, shift, litres, fat, snf, amount, reject_reason } = collection;
  return {
    user_id: farmer.user_id,
    event: `collection_${previous ? getAction(change) : collection.status}`,
    record_id: collection.id,
    params: {
      date,
      shift,
      litres,
      fat,
      snf,
      amount,
      reject_reason,
      previous: previous && pickAuditedValues(previous),
    },
  };
}

const OPERATOR_CORRECTION_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Returns the key under which a farmer may have one accepted collection. */
export function getFarmerShiftKey({ farmer_id, date, shift }) {
  return `${farmer_id}/${date}/${shift}`;
}

export function isAcceptedOrPaid({ status }) {
  return status === "accepted" || status === "paid";
}

/** Returns the error code that forbids `user` to edit or void `collection`, or null. */
export function findCorrectionErrorCode(collection, user, performedAt) {
  // A rejected collection that a receipt lists also has a cycle_id, and a receipt never changes.
  if (collection.cycle_id) return "collection_paid";
  if (collection.status === "voided") return "collection_voided";
  if (user.role === "admin") return null;
  if (collection.operator_id !== user.id) return "not_own_collection";
  const ageMs = new Date(performedAt) - new Date(collection.created_at);
  return ageMs > OPERATOR_CORRECTION_WINDOW_MS ? "correction_expired" : null;
}

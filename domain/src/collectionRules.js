import { MEASUREMENTS } from "./constants.js";
import { AUTO_REJECT_REASONS } from "./pricing.js";
import { pickFields } from "./records.js";

export const MANUAL_REJECT_REASONS = ["sour", "dirty", "bad_smell", "adulterated", "antibiotics"];
/** The reasons that have translations. Any other `reject_reason` is the operator's own text. */
export const REJECT_REASONS = [...AUTO_REJECT_REASONS, ...MANUAL_REJECT_REASONS];

const FIELD_BY_AUTO_REJECT_REASON = { low_fat: "fat", low_snf: "snf", high_water: "water_pct" };
const OPERATOR_CORRECTION_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Returns the key under which a farmer may have one accepted collection. */
export function getFarmerShiftKey({ farmer_id, date, shift }) {
  return `${farmer_id}/${date}/${shift}`;
}

export function isAcceptedOrPaid({ status }) {
  return status === "accepted" || status === "paid";
}

/** Returns `collection` with the corrections that were approved after a receipt listed it. */
export function mergeCorrectedValues(collection) {
  const { corrected_values } = collection;
  return corrected_values ? { ...collection, ...corrected_values } : collection;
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

export function isCorrection({ operation }) {
  return operation === "update" || operation === "void";
}

/** Returns `stored` with the measurements of `update`. The result needs to be priced again. */
export function mergeUpdate(stored, update) {
  const changedFields = Object.keys(MEASUREMENTS).filter(
    (field) => update[field] !== undefined && update[field] !== stored[field],
  );
  // An automatic rejection is checked again only if the value that caused it is corrected. A manual
  // rejection stays until it is cleared.
  const isRechecked = changedFields.includes(FIELD_BY_AUTO_REJECT_REASON[stored.reject_reason]);
  const keptRejectReason = isRechecked ? null : stored.reject_reason;
  return {
    ...stored,
    ...pickFields(update, changedFields),
    reject_reason: update.reject_reason === undefined ? keptRejectReason : update.reject_reason,
    source: changedFields.length > 0 ? "manual" : stored.source,
  };
}

import { REJECT_REASONS } from "@doodhbahi/domain/collectionRules";

export const APP_NAME = "DoodhBahi";

/** Each language is named in its own script, whatever the current language is. */
export const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "hi", label: "हिन्दी" },
  { value: "mr", label: "मराठी" },
  { value: "gu", label: "ગુજરાતી" },
];

export function translateError(t, error) {
  return t([`errors.${error?.code}`, "errors.unexpected"], { replace: error?.details });
}

/** Returns `{ value, label }` for each of `values`, with labels from `getLabel(value)`. */
export function buildOptions(values, getLabel) {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

export function joinParts(...parts) {
  return parts.filter(Boolean).join(" · ");
}

export function joinLines(...lines) {
  return lines.filter(Boolean).join("\n");
}

export function describeFarmer({ farmer_code, farmer_name }) {
  return joinParts(farmer_code, farmer_name);
}

export function describeRejectReason(t, reason) {
  return REJECT_REASONS.includes(reason) ? t(`rejectReasons.${reason}`) : reason;
}

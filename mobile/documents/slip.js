import { describeFarmer, describeRejectReason, joinLines, joinParts } from "../utils/labels";
import { markup, renderDocument } from "./html";

export function describeOutcome({ status, reject_reason, rate, amount }, { t, formatMoney }) {
  if (status === "rejected")
    return t("collect.rejectedFor", { reason: describeRejectReason(t, reject_reason) });
  return t("collect.slipPrice", { rate: formatMoney(rate), amount: formatMoney(amount) });
}

/** Returns the text of a collection's slip, for printing, sharing and SMS. */
export function formatSlip(collection, organisation, locale) {
  const { t, formatDate, formatMilk } = locale;
  return joinLines(
    organisation.name,
    describeFarmer(collection),
    joinParts(formatDate(collection.date), t(`shifts.${collection.shift}`)),
    formatMilk(collection),
    describeOutcome(collection, locale),
  );
}

export function renderSlip(collection, organisation, locale) {
  return renderDocument(
    locale.language,
    markup`@page { margin: 4mm; } p { white-space: pre-line; }`,
    markup`<p>${formatSlip(collection, organisation, locale)}</p>`,
  );
}

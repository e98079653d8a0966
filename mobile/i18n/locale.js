import { createFormatters } from "@doodhbahi/domain/format";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { joinParts } from "../utils/labels";
import { i18n } from ".";

const createLocale = weakMapMemoize((language, currency, utcOffsetMinutes) => {
  const t = i18n.getFixedT(language);
  const formatters = createFormatters({ language, currency, utcOffsetMinutes });
  const { formatMoney, formatNumber, formatQuality, formatShortDate } = formatters;
  const formatLitres = (litres) => t("units.litres", { value: formatNumber(litres) });
  const formatFatAndSnf = (fat, snf) =>
    t("units.quality", { fat: formatQuality(fat), snf: formatQuality(snf) });
  return {
    ...formatters,
    language,
    t,
    formatLitres,
    formatFatAndSnf,
    formatKilograms: (kilograms) => t("units.kilograms", { value: formatQuality(kilograms) }),
    formatMoneyChange: (amount) =>
      Number(amount) > 0 ? `+${formatMoney(amount)}` : formatMoney(amount),
    formatSpokenEntry: ({ status, litres, amount }) =>
      t(status === "rejected" ? "speech.rejected" : "speech.accepted", {
        litres: formatNumber(litres),
        amount: formatMoney(amount),
      }),
    formatMilk: ({ litres, fat, snf }) =>
      joinParts(formatLitres(litres), fat && formatFatAndSnf(fat, snf)),
    formatShift: ({ date, shift }) => joinParts(formatShortDate(date), t(`shifts.${shift}`)),
  };
});

/** Returns `t` and every formatter for `language`, in the organisation's currency and zone. */
export function getLocale(language, organisation) {
  return createLocale(language, organisation?.currency ?? "INR", organisation?.utc_offset_minutes);
}

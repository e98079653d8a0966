import { getWallClock } from "./dates.js";

/** Returns display formatters. Rupee amounts use Indian digit grouping in every language. */
export function createFormatters({ language, currency, utcOffsetMinutes = 0 }) {
  const locale = currency === "INR" ? `${language}-IN` : language;
  // The currency pattern of mr-IN groups by thousands. This locale has the same digits, in lakhs.
  const numberLocale = locale === "mr-IN" ? "hi-IN-u-nu-deva" : locale;

  function createNumberFormatter(options) {
    const formatter = new Intl.NumberFormat(numberLocale, options);
    return (value) =>
      value === null || value === undefined ? "–" : formatter.format(Number(value));
  }

  // A business date parses as UTC midnight, so formatting in UTC shows it unchanged in any zone.
  function createDateFormatter(options) {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
    return (date) => formatter.format(new Date(date));
  }

  function createInstantFormatter(options) {
    const formatWallClock = createDateFormatter({ hour: "numeric", minute: "2-digit", ...options });
    return (instant) => formatWallClock(getWallClock(new Date(instant), utcOffsetMinutes));
  }

  const formatDate = createDateFormatter({ day: "numeric", month: "short", year: "numeric" });
  const formatShortDate = createDateFormatter({ day: "numeric", month: "short" });
  return {
    formatMoney: createNumberFormatter({
      style: "currency",
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
    formatRate: createNumberFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 2 }),
    formatNumber: createNumberFormatter({ maximumFractionDigits: 3 }),
    formatInteger: createNumberFormatter({ maximumFractionDigits: 0 }),
    formatQuality: createNumberFormatter({ minimumFractionDigits: 1, maximumFractionDigits: 2 }),
    formatDate,
    formatShortDate,
    formatDateRange: (start, end) =>
      start === end ? formatDate(end) : `${formatShortDate(start)} – ${formatDate(end)}`,
    formatTime: createInstantFormatter(),
    formatDateTime: createInstantFormatter({ day: "numeric", month: "short" }),
  };
}

import assert from "node:assert/strict";
import { test } from "node:test";
import { createFormatters } from "../src/format.js";

for (const [language, expectedText] of [
  ["en", "₹12,34,567.50"],
  ["hi", "₹12,34,567.50"],
  ["gu", "₹12,34,567.50"],
  ["mr", "₹१२,३४,५६७.५०"],
]) {
  test(`groups rupees in lakhs in the language ${language}`, () => {
    const { formatMoney } = createFormatters({ language, currency: "INR" });

    assert.equal(formatMoney("1234567.50"), expectedText);
  });
}

test("groups another currency in thousands", () => {
  const { formatMoney } = createFormatters({ language: "en", currency: "USD" });

  assert.equal(formatMoney("1234567.50"), "$1,234,567.50");
});

test("formats a business date without shifting it to the process's time zone", () => {
  const { formatShortDate } = createFormatters({ language: "en", currency: "INR" });

  assert.equal(formatShortDate("2026-05-01"), "1 May");
});

test("formats an instant at the organisation's UTC offset", () => {
  const { formatDateTime } = createFormatters({
    language: "en",
    currency: "INR",
    utcOffsetMinutes: 330,
  });

  assert.match(formatDateTime("2026-05-10T23:30:00Z"), /^11 May.*5:00\sam$/);
});

import { renderCashSheet } from "../documents/cashSheet";
import { renderFarmerCards } from "../documents/farmerCards";
import { renderReceipts } from "../documents/receipts";
import { renderSlip } from "../documents/slip";
import { getLocale } from "../i18n/locale";

const NAME = "<b>=1+1";
const organisation = { name: "Test Dairy", currency: "INR", default_language: "en" };
const collection = {
  farmer_code: "1",
  farmer_name: NAME,
  date: "2026-06-05",
  shift: "morning",
  litres: "10.000",
  fat: "4.2",
  snf: "8.6",
  rate: "42.00",
  amount: "420.00",
  status: "paid",
};
const receipt = {
  ...collection,
  number: "RMP-1",
  language: "en",
  start: "2026-06-01",
  end: "2026-06-10",
  gross: "123556.50",
  arrears: "0.00",
  net: "123456.50",
  balance: "900.00",
  ledger_lines: [{ kind: "feed", date: "2026-06-02", amount: "100.00" }],
  collections: [collection],
};

test.each([
  ["receipt", () => renderReceipts([receipt], organisation)],
  ["cash sheet", () => renderCashSheet([receipt], organisation, getLocale("en"))],
  ["code card", () => renderFarmerCards([{ code: "1", name: NAME }], "Rampur", organisation)],
  ["slip", () => renderSlip(collection, organisation, getLocale("en"))],
])("a farmer's name is plain text in a %s", (_name, renderHtml) => {
  expect(renderHtml()).toContain("&lt;b&gt;=1+1");
  expect(renderHtml()).not.toContain(NAME);
});

test("a receipt prints its net once, with Indian digit grouping", () => {
  expect(renderReceipts([receipt], organisation).match(/₹1,23,456\.50/g)).toHaveLength(1);
});

test("a receipt lists each deduction and the balance carried forward", () => {
  expect(renderReceipts([receipt], organisation)).toMatch(
    /Cattle feed · 2 Jun.*− ₹100\.00.*Balance carried forward.*₹900\.00/,
  );
});

test("each receipt of a cycle is in its own farmer's language", () => {
  expect(renderReceipts([receipt, { ...receipt, language: "hi" }], organisation)).toMatch(
    /Morning[^]*सुबह/,
  );
});

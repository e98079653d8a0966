import { isAddition } from "@doodhbahi/domain/ledger";
import { getLocale } from "../i18n/locale";
import { describeFarmer, joinParts } from "../utils/labels";
import { markup, renderDocument, renderRow, renderTable } from "./html";

const STYLES = markup`
  td + td { text-align: right; white-space: nowrap; }
  .totals { width: 70%; margin-left: auto; break-inside: avoid; }`;

/** Returns the `{ label, value, isStrong }` rows that lead from a receipt's milk to its net. */
export function listReceiptTotals(receipt, { t, formatLitres, formatMoney, formatShortDate }) {
  const ledgerRows = receipt.ledger_lines.map((line) => ({
    label: joinParts(t(`ledgerKinds.${line.kind}`), formatShortDate(line.date), line.note),
    value: `${isAddition(line) ? "+" : "−"} ${formatMoney(line.amount)}`,
  }));
  return [
    { label: t("receipt.totalMilk"), value: formatLitres(receipt.litres) },
    { label: t("receipt.gross"), value: formatMoney(receipt.gross) },
    Number(receipt.arrears) > 0 && {
      label: t("receipt.includedArrears"),
      value: formatMoney(receipt.arrears),
    },
    ...ledgerRows,
    { label: t("fields.net"), value: formatMoney(receipt.net), isStrong: true },
    Number(receipt.balance) > 0 && {
      label: t("receipt.balance"),
      value: formatMoney(receipt.balance),
    },
  ].filter(Boolean);
}

function renderReceipt(receipt, locale) {
  const { t, formatDateRange, formatNumber, formatQuality, formatRate, formatShift } = locale;
  const headers = [
    t("fields.date"),
    t("fields.litres"),
    t("fields.fat"),
    t("fields.snf"),
    t("fields.rate"),
    t("fields.amount"),
  ];
  const rows = receipt.collections.map((collection) => [
    joinParts(
      formatShift(collection),
      collection.is_arrears && t("receipt.arrears"),
      collection.status === "rejected" && t("collectionStatuses.rejected"),
    ),
    formatNumber(collection.litres),
    formatQuality(collection.fat),
    formatQuality(collection.snf),
    formatRate(collection.rate),
    formatRate(collection.amount),
  ]);
  const totals = listReceiptTotals(receipt, locale).map(({ label, value, isStrong }) =>
    renderRow([label, value], isStrong && "total"),
  );
  return markup`<section lang="${locale.language}">
    <h1>${receipt.organisation_name}</h1>
    <p>${joinParts(t("receipt.titleWithNumber", { number: receipt.number }), receipt.site_name, formatDateRange(receipt.start, receipt.end))}</p>
    <p><b>${describeFarmer(receipt)}</b></p>
    ${receipt.bank_account && markup`<p>${t("fields.bank_account")}: ${receipt.bank_account}</p>`}
    ${renderTable(headers, rows)}
    <table class="totals">${totals}</table>
  </section>`;
}

/** Each receipt starts a new page, and is in the language of its farmer. */
export function renderReceipts(receipts, organisation) {
  return renderDocument(
    organisation.default_language,
    STYLES,
    receipts.map((receipt) => renderReceipt(receipt, getLocale(receipt.language, organisation))),
  );
}

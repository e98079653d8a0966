import { sumField } from "@doodhbahi/domain/decimals";
import { groupRecords } from "@doodhbahi/domain/records";
import { describeFarmer, joinParts } from "../utils/labels";
import { markup, renderDocument, renderTable } from "./html";

const STYLES = markup`
  tbody td { height: 30pt; }
  td:nth-child(3) { text-align: right; white-space: nowrap; }
  td:nth-child(4) { width: 30%; padding-left: 16pt; }`;

/** Returns one sheet per site, with an empty column for each farmer's signature. */
export function renderCashSheet(receipts, organisation, { t, language, formatMoney }) {
  const headers = [
    t("receipt.title"),
    t("fields.farmer_id"),
    t("fields.net"),
    t("payouts.signature"),
  ];
  const sections = [...groupRecords(receipts, ({ site_id }) => site_id).values()].map(
    (siteReceipts) => markup`<section>
      <h1>${organisation.name}</h1>
      <p>${joinParts(t("payouts.cashSheet"), siteReceipts[0].site_name)}</p>
      ${renderTable(
        headers,
        siteReceipts.map((receipt) => [
          receipt.number,
          describeFarmer(receipt),
          formatMoney(receipt.net),
          "",
        ]),
      )}
      <p class="total">${t("common.total")}: ${formatMoney(sumField(siteReceipts, "net"))}</p>
    </section>`,
  );
  return renderDocument(language, STYLES, sections);
}

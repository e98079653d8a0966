import { isDateInWindow } from "@doodhbahi/domain/cycleWindows";
import { groupRecords } from "@doodhbahi/domain/records";
import { requireRecord } from "../../http/errors.js";
import { resolveRecordFilters } from "../../http/filters.js";
import { assertRole, requireRecordInScope } from "../../http/scope.js";
import { getCycle } from "../cycles/service.js";
import { selectPayoutBatch } from "../payouts/batchQueries.js";
import { selectReceipt, selectReceiptCollections } from "./queries.js";

export async function resolveReceiptFilters(db, scope, filters) {
  const { cycle_id, payout_batch_id } = filters;
  if (cycle_id) await getCycle(db, scope, cycle_id);
  if (payout_batch_id) {
    assertRole(scope, "admin");
    requireRecord(
      await selectPayoutBatch(db, scope, payout_batch_id),
      "payout batch",
      payout_batch_id,
    );
  }
  return resolveRecordFilters(db, scope, filters);
}

/** Omits corrected_values, because a receipt never changes. */
function buildReceiptLine(receipt, { corrected_values, ...collection }) {
  return { ...collection, is_arrears: !isDateInWindow(collection.date, receipt) };
}

export async function attachCollections(db, scope, receipts) {
  const getKey = ({ cycle_id, farmer_id }) => `${cycle_id}/${farmer_id}`;
  const collectionsByReceipt = groupRecords(
    await selectReceiptCollections(db, scope, receipts),
    getKey,
  );
  return receipts.map((receipt) => ({
    ...receipt,
    collections: (collectionsByReceipt.get(getKey(receipt)) ?? []).map((collection) =>
      buildReceiptLine(receipt, collection),
    ),
  }));
}

export async function getReceipt(db, scope, receiptId) {
  const receipt = requireRecordInScope(
    scope,
    await selectReceipt(db, scope, receiptId),
    "receipt",
    receiptId,
  );
  const [receiptWithCollections] = await attachCollections(db, scope, [receipt]);
  return receiptWithCollections;
}

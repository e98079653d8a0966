import {
  createCollection,
  createDairy,
  createFarmer,
  createFinalisedCycle,
  readBody,
} from "./fixtures.js";

export const BANK_DETAILS = {
  bank_holder: "Test Holder",
  bank_account: "000123456789012345",
  bank_branch_code: "TEST0000001",
};
export const PAYOUT_DATE = "2026-06-12";

/** Finalises a cycle with RMP-1 (210.00, no bank details) and RMP-2 (420.00, BANK_DETAILS). */
export async function createPendingPayouts(server, bankFarmerValues) {
  const { admin, site, farmer } = await createDairy(server);
  const bankFarmer = await createFarmer(admin, site, {
    code: "2",
    ...BANK_DETAILS,
    ...bankFarmerValues,
  });
  await createCollection(admin, farmer, { litres: "5" });
  await createCollection(admin, bankFarmer);
  const { cycle, receipts } = await createFinalisedCycle(admin, site);
  return { admin, site, bankFarmer, cycle, cashReceipt: receipts[0], bankReceipt: receipts[1] };
}

export function postPayoutBatch(admin, cycles, values) {
  return admin.post("/payout-batches", { cycle_ids: cycles.map(({ id }) => id), ...values });
}

export function createPayoutBatch(admin, cycles, values) {
  return readBody(postPayoutBatch(admin, cycles, values));
}

export function postCashPayout(admin, receipts, values) {
  const receipt_ids = receipts.map(({ id }) => id);
  return admin.post("/payouts", { receipt_ids, method: "cash", date: PAYOUT_DATE, ...values });
}

/** Returns the `[status, method, date, reference]` of the payout of `receipt`. */
export async function readPayout(admin, receipt) {
  const body = await readBody(admin.get(`/receipts/${receipt.id}`));
  return [body.payout_status, body.payout_method, body.payout_date, body.payout_reference];
}

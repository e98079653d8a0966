import { randomUUID } from "node:crypto";
import {
  createCollection,
  createCycle,
  createFarmer,
  createFinalisedCycle,
  createSite,
  readBody,
} from "../fixtures.js";
import { BANK_DETAILS, buildForRecord } from "./fixture.js";
import { ADMIN, ADMIN_AND_OPERATOR, ALL_BUT_PROCESSOR, ALL_ROLES } from "./roles.js";

const WINDOW = { type: "d10", start: "2026-06-01" };
const PAYOUT = { date: "2026-06-12", reference: "UTR 4471" };
const ADVANCE = {
  kind: "advance",
  amount: "100.00",
  date: "2026-06-12",
  instalment_amount: "50.00",
  note: "Fodder",
};

const buildForReceipt = buildForRecord(({ receipt }) => receipt);

function createLedgerEntry({ clients, farmer }) {
  return readBody(clients.operator.post("/ledger-entries", { farmer_id: farmer.id, ...ADVANCE }));
}

/** Returns a new child of the fixture's site that owes one farmer 420.00 for WINDOW. */
async function createUnpaidSite({ admin, site }) {
  const childSite = await createSite(admin, { parent_id: site.id });
  await createCollection(admin, await createFarmer(admin, childSite, BANK_DETAILS));
  return childSite;
}

async function createDraftCycle(fixture) {
  return createCycle(fixture.admin, await createUnpaidSite(fixture));
}

async function createPendingReceipt(fixture) {
  const { receipts } = await createFinalisedCycle(fixture.admin, await createUnpaidSite(fixture));
  return receipts[0];
}

async function buildPayoutBody(fixture) {
  return { receipt_ids: [(await createPendingReceipt(fixture)).id], method: "cash", ...PAYOUT };
}

async function buildPayoutBatchBody(fixture) {
  return { id: randomUUID(), cycle_ids: [(await createPendingReceipt(fixture)).cycle_id] };
}

async function createPayoutBatch(fixture) {
  return readBody(fixture.admin.post("/payout-batches", await buildPayoutBatchBody(fixture)));
}

function buildReceiptFilters({ site, cycle, farmer }) {
  const ids = { site_id: site.id, cycle_id: cycle.id, farmer_id: farmer.id };
  return { ...ids, from: "2026-06-01", to: "2026-06-30", search: "Test" };
}

export const PAYMENT_ROWS = [
  {
    route: "POST /ledger-entries",
    roles: ADMIN_AND_OPERATOR,
    build: ({ farmer }) => ({ body: { id: randomUUID(), farmer_id: farmer.id, ...ADVANCE } }),
  },
  {
    route: "GET /ledger-entries",
    roles: ALL_BUT_PROCESSOR,
    build: async (fixture) => ({
      query: { limit: 50, farmer_id: (await createLedgerEntry(fixture)).farmer_id },
    }),
  },
  {
    route: "GET /ledger-entries/:id",
    roles: ALL_BUT_PROCESSOR,
    build: buildForRecord(createLedgerEntry),
  },
  {
    route: "PATCH /ledger-entries/:id",
    roles: ADMIN_AND_OPERATOR,
    build: buildForRecord(createLedgerEntry, { body: { ...ADVANCE, amount: "200.00" } }),
  },
  {
    route: "DELETE /ledger-entries/:id",
    roles: ADMIN_AND_OPERATOR,
    build: buildForRecord(createLedgerEntry),
  },
  {
    route: "GET /cycles",
    roles: ADMIN_AND_OPERATOR,
    build: ({ site }) => ({
      query: { limit: 50, site_id: site.id, status: "finalised", payout_status: "pending" },
    }),
  },
  {
    route: "POST /cycles",
    roles: ADMIN,
    build: async ({ admin }) => ({ body: { site_id: (await createSite(admin)).id, ...WINDOW } }),
  },
  {
    route: "GET /cycles/:id",
    roles: ADMIN_AND_OPERATOR,
    build: buildForRecord(({ cycle }) => cycle),
  },
  { route: "DELETE /cycles/:id", roles: ADMIN, build: buildForRecord(createDraftCycle) },
  { route: "GET /cycles/:id/preview", roles: ADMIN, build: buildForRecord(createDraftCycle) },
  { route: "GET /cycles/:id/review", roles: ADMIN, build: buildForRecord(createDraftCycle) },
  {
    route: "POST /cycles/:id/finalise",
    roles: ADMIN,
    build: buildForRecord(createDraftCycle, { body: { expected_net: "420.00" } }),
  },
  {
    route: "GET /payment-runs/preview",
    roles: ADMIN,
    build: () => ({ query: { ...WINDOW, limit: 10 } }),
  },
  {
    route: "POST /payment-runs/finalise",
    roles: ADMIN,
    async build(fixture) {
      const site = await createUnpaidSite(fixture);
      return { body: { ...WINDOW, sites: [{ site_id: site.id, expected_net: "420.00" }] } };
    },
  },
  {
    route: "GET /receipts",
    roles: ALL_ROLES,
    build: (fixture) => ({
      query: { ...buildReceiptFilters(fixture), limit: 50, include: "collections" },
    }),
  },
  {
    route: "GET /receipts",
    variant: "payout batch",
    roles: ADMIN,
    build: async (fixture) => ({
      query: { payout_batch_id: (await createPayoutBatch(fixture)).id },
    }),
  },
  {
    route: "GET /receipts/totals",
    roles: ALL_ROLES,
    build: (fixture) => ({ query: buildReceiptFilters(fixture) }),
  },
  { route: "GET /receipts/:id", roles: ALL_ROLES, build: buildForReceipt },
  { route: "GET /receipts/:id/pay-change", roles: ALL_ROLES, build: buildForReceipt },
  {
    route: "POST /payouts/preview",
    roles: ADMIN,
    build: ({ cycle }) => ({ body: { cycle_ids: [cycle.id] } }),
  },
  {
    route: "POST /payouts/cash-sheet",
    roles: ADMIN,
    build: ({ cycle }) => ({ body: { cycle_ids: [cycle.id] } }),
  },
  {
    route: "POST /payouts",
    roles: ADMIN,
    build: async (fixture) => ({ body: await buildPayoutBody(fixture) }),
  },
  {
    route: "DELETE /receipts/:id/payout",
    roles: ADMIN,
    async build(fixture) {
      const payout = await buildPayoutBody(fixture);
      await readBody(fixture.admin.post("/payouts", payout));
      return { id: payout.receipt_ids[0] };
    },
  },
  {
    route: "POST /payout-batches",
    roles: ADMIN,
    build: async (fixture) => ({ body: await buildPayoutBatchBody(fixture) }),
  },
  {
    route: "GET /payout-batches",
    roles: ADMIN,
    async build(fixture) {
      await createPayoutBatch(fixture);
      return { query: { limit: 50 } };
    },
  },
  { route: "GET /payout-batches/:id", roles: ADMIN, build: buildForRecord(createPayoutBatch) },
  { route: "GET /payout-batches/:id/file", roles: ADMIN, build: buildForRecord(createPayoutBatch) },
  {
    route: "POST /payout-batches/:id/complete",
    roles: ADMIN,
    build: buildForRecord(createPayoutBatch, { body: PAYOUT }),
  },
  {
    route: "POST /payout-batches/:id/cancel",
    roles: ADMIN,
    build: buildForRecord(createPayoutBatch),
  },
];

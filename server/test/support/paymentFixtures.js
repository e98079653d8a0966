import { randomUUID } from "node:crypto";
import { createDairy, createFinalisedCycle, createStaffClient, readBody } from "./fixtures.js";
import { readAllItems } from "./lists.js";

/** The 10-day windows after the default one of createCycle. */
export const SECOND_WINDOW = { start: "2026-06-11" };
export const THIRD_WINDOW = { start: "2026-06-21" };

/** Returns `[status, error code]` of the response to `request`. */
export async function readRefusal(request) {
  const { status, body } = await request;
  return [status, body.error?.code];
}

/** Returns `[status, error fields]` of the response to `request`. */
export async function readFieldErrors(request) {
  const { status, body } = await request;
  return [status, body.error?.fields];
}

/** Fixes the server's clock at `instant` until the test `context` ends. */
export function setTimeForTest(context, server, instant) {
  server.clock.setTime(instant);
  context.after(() => server.clock.setTime(null));
}

export async function createDairyWithOperator(server) {
  const dairy = await createDairy(server);
  return { ...dairy, operator: await createStaffClient(dairy.admin, "operator", [dairy.site]) };
}

/** Returns one cell that pays `rate` for the default collection. */
export function buildCells(rate) {
  return [{ fat_from: "4.0", fat_to: "5.0", snf_from: "8.5", snf_to: "9.0", rate }];
}

export function buildUpdate({ id }, values) {
  return {
    id,
    operation: "update",
    operation_id: randomUUID(),
    performed_at: new Date().toISOString(),
    reason: "Typing error",
    ...values,
  };
}

export function buildVoid(collection, values) {
  return buildUpdate(collection, { operation: "void", ...values });
}

/** Uploads one batch and returns, per item, its error code or the status of its collection. */
export async function uploadBatch(client, items) {
  const body = await readBody(client.post("/collections/batch", { items }));
  return body.items.map(({ error, collection }) => error?.code ?? collection.status);
}

export function readCollection(client, { id }) {
  return readBody(client.get(`/collections/${id}`));
}

/** Returns the amounts of the unpaid accepted collections, sorted as text. */
export async function readUnpaidAmounts(client) {
  const collections = await readAllItems(client, "/collections", { status: "accepted" });
  return collections.map(({ amount }) => amount).sort();
}

export function moveFarmer(admin, farmer, site) {
  return readBody(admin.patch(`/farmers/${farmer.id}`, { site_id: site.id }));
}

export function buildOverrideRequest(operations, error_code = "duplicate_collection") {
  return { id: randomUUID(), error_code, operations };
}

export function requestOverride(client, operations, errorCode) {
  return readBody(client.post("/override-requests", buildOverrideRequest(operations, errorCode)));
}

export function postApproval(admin, request, decision) {
  return admin.post(`/override-requests/${request.id}/approve`, decision);
}

/** Sends `operations` as the operator's override request, and approves it as the admin. */
export async function applyOverride(
  { admin, operator },
  operations,
  { errorCode, resolution } = {},
) {
  const request = await requestOverride(operator, operations, errorCode);
  return readBody(postApproval(admin, request, { resolution }));
}

export function buildLedgerEntry(farmer, values) {
  return { farmer_id: farmer.id, kind: "advance", amount: "100", date: "2026-06-02", ...values };
}

export function createLedgerEntry(client, farmer, values) {
  return readBody(client.post("/ledger-entries", buildLedgerEntry(farmer, values)));
}

/** Finalises a cycle and returns its first receipt, or undefined if it issued none. */
export async function issueReceipt(admin, site, window) {
  const { receipts } = await createFinalisedCycle(admin, site, window);
  return receipts[0];
}

import { getCycleWindow } from "@doodhbahi/domain/cycleWindows";
import { listDistinct } from "@doodhbahi/domain/records";
import { runWithLockedSite } from "../../db/locks.js";
import { ApiError, mapConstraintError, requireRecord } from "../../http/errors.js";
import { assertSiteAccess } from "../../http/scope.js";
import { insertAuditEvents } from "../audit/queries.js";
import { addAppliedAmounts } from "../ledger/queries.js";
import { insertNotifications } from "../notifications/queries.js";
import { selectOperatorIds } from "../notifications/recipients.js";
import { insertReceipts, selectCycleReceipts } from "../receipts/queries.js";
import { repriceLockedSite, repriceSite } from "../repricing/service.js";
import { markShiftSummariesPaid } from "../shiftSummaries/queries.js";
import { calculatePayments, listWarnings, sumPayments } from "./payments.js";
import * as queries from "./queries.js";

export async function getCycle(db, scope, cycleId) {
  const cycle = requireRecord(await queries.selectCycle(db, scope, cycleId), "cycle", cycleId);
  assertSiteAccess(scope, cycle.site_id);
  return cycle;
}

/** Runs `callback(client, cycle)` under the site lock, with the cycle as it is after the lock. */
async function runWithLockedCycle(pool, scope, cycleId, callback) {
  const { site_id } = await getCycle(pool, scope, cycleId);
  return runWithLockedSite(pool, scope, site_id, async (client) =>
    callback(client, await getCycle(client, scope, cycleId)),
  );
}

function auditCycle(client, scope, { id, site_name, start, end }, action, net) {
  return insertAuditEvents(client, scope, [
    {
      record_type: "cycle",
      record_id: id,
      record_name: site_name,
      action,
      new_values: { start, end, net },
    },
  ]);
}

export async function createDraftCycle(client, scope, { site_id, type, start }) {
  const window = getCycleWindow(type, start);
  const cycle = await mapConstraintError(
    queries.insertCycle(client, scope, { site_id, type, ...window }),
    "cycles_overlap_exclusion",
    () =>
      new ApiError(
        409,
        "cycle_overlap",
        `${window.start} to ${window.end} overlaps another cycle of this site`,
      ),
  );
  await auditCycle(client, scope, cycle, "created");
  return cycle;
}

export function createCycle({ pool }, scope, values) {
  return runWithLockedSite(pool, scope, values.site_id, (client) =>
    createDraftCycle(client, scope, values),
  );
}

export function deleteCycle({ pool }, scope, cycleId) {
  return runWithLockedCycle(pool, scope, cycleId, async (client, cycle) => {
    if (cycle.status === "finalised")
      throw new ApiError(409, "cycle_finalised", `cycle ${cycleId} is finalised`);
    await queries.deleteCycle(client, scope, cycleId);
    await auditCycle(client, scope, cycle, "deleted");
  });
}

export async function previewCycle({ pool }, scope, cycleId) {
  const cycle = await getCycle(pool, scope, cycleId);
  if (cycle.status === "finalised") {
    const items = await selectCycleReceipts(pool, scope, cycleId);
    return { items, ...sumPayments(items), warnings: [] };
  }
  await repriceSite(pool, scope, cycle.site_id);
  const { items } = await calculatePayments(pool, scope, cycle);
  return { items, ...sumPayments(items), warnings: await listWarnings(pool, scope, cycle) };
}

async function notifyOfReceipts(client, scope, cycle, receipts, net) {
  const { id, site_id, site_name, start, end } = cycle;
  const operatorIds = await selectOperatorIds(client, scope, [site_id]);
  await insertNotifications(client, scope, [
    ...receipts.map((receipt) => ({
      user_id: receipt.user_id,
      event: "receipt_issued",
      record_id: receipt.id,
      params: { start, end, litres: receipt.litres, amount: receipt.net },
    })),
    ...operatorIds.map((user_id) => ({
      user_id,
      event: "cycle_finalised",
      record_id: id,
      params: { site_name, start, end, amount: net },
    })),
  ]);
}

/** Finalises the draft `cycle` and returns its receipts. Call it under the site lock. */
export async function finaliseDraftCycle(client, scope, cycle, { expectedNet, now }) {
  await repriceLockedSite(client, scope, cycle.site_id);
  const { dates, items } = await calculatePayments(client, scope, cycle);
  const totals = sumPayments(items);
  if (expectedNet && expectedNet !== totals.net) {
    throw new ApiError(
      409,
      "preview_outdated",
      `expected_net is ${expectedNet}, but the net is now ${totals.net}`,
    );
  }

  await insertReceipts(client, scope, cycle, items);
  await queries.markCollectionsPaid(client, scope, cycle, dates, listDistinct(items, "farmer_id"));
  await markShiftSummariesPaid(client, scope, cycle.site_id, dates);
  await addAppliedAmounts(
    client,
    scope,
    items.flatMap((item) => item.ledger_lines),
  );
  await queries.markCycleFinalised(client, scope, cycle.id, totals, now);

  const receipts = await selectCycleReceipts(client, scope, cycle.id);
  await auditCycle(client, scope, cycle, "finalised", totals.net);
  await notifyOfReceipts(client, scope, cycle, receipts, totals.net);
  return receipts;
}

/** Returns the cycle's receipts. Finalising a finalised cycle changes nothing. */
export function finaliseCycle({ pool, clock }, scope, cycleId, expectedNet) {
  return runWithLockedCycle(pool, scope, cycleId, (client, cycle) =>
    cycle.status === "draft"
      ? finaliseDraftCycle(client, scope, cycle, { expectedNet, now: clock.now() })
      : selectCycleReceipts(client, scope, cycleId),
  );
}

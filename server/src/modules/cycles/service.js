import { getCycleWindow, isPayableDate } from "@doodhbahi/domain/cycleWindows";
import { sumField } from "@doodhbahi/domain/decimals";
import { lockSites } from "../../db/lockSites.js";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError, mapConstraintError, requireRecord } from "../../http/errors.js";
import { insertReceipts, selectCycleReceipts } from "../receipts/queries.js";
import { markShiftSummariesPaid } from "../shiftSummaries/queries.js";
import * as queries from "./queries.js";

export async function getCycle(db, scope, cycleId) {
  return requireRecord(await queries.selectCycle(db, scope, cycleId), "cycle", cycleId);
}

/** Runs `callback(client, cycle)` under the site lock, with the cycle as it is after the lock. */
async function runWithLockedCycle(pool, scope, cycleId, callback) {
  const { site_id } = await getCycle(pool, scope, cycleId);
  return runInTransaction(pool, async (client) => {
    await lockSites(client, scope, [site_id]);
    return callback(client, await getCycle(client, scope, cycleId));
  });
}

export function createCycle({ pool }, scope, { site_id, type, start }) {
  const window = getCycleWindow(type, start);
  return runInTransaction(pool, async (client) => {
    const [lockedSiteId] = await lockSites(client, scope, [site_id]);
    requireRecord(lockedSiteId, "site", site_id);
    return mapConstraintError(
      queries.insertCycle(client, scope, { site_id, type, ...window }),
      "cycles_overlap_exclusion",
      () =>
        new ApiError(
          409,
          "cycle_overlap",
          `${window.start} to ${window.end} overlaps another cycle of this site`,
        ),
    );
  });
}

export function deleteCycle({ pool }, scope, cycleId) {
  return runWithLockedCycle(pool, scope, cycleId, async (client, cycle) => {
    if (cycle.status === "finalised")
      throw new ApiError(409, "cycle_finalised", `cycle ${cycleId} is finalised`);
    await queries.deleteCycle(client, scope, cycleId);
  });
}

async function calculatePayments(db, scope, cycle) {
  const siteCycles = await queries.selectSiteCycles(db, scope, cycle.site_id);
  const candidateDates = await queries.selectCandidateDates(db, scope, cycle);
  const dates = candidateDates.filter((date) => isPayableDate(date, cycle, siteCycles));
  const totals = await queries.selectFarmerTotals(db, scope, cycle, dates);
  return { dates, items: totals.map((total) => ({ ...total, net: total.gross })) };
}

export async function previewCycle({ pool }, scope, cycleId) {
  const cycle = await getCycle(pool, scope, cycleId);
  const items =
    cycle.status === "finalised"
      ? await selectCycleReceipts(pool, scope, cycleId)
      : (await calculatePayments(pool, scope, cycle)).items;
  return { items, net: sumField(items, "net") };
}

/** Returns the cycle's receipts. Finalising a finalised cycle changes nothing. */
export function finaliseCycle({ pool, clock }, scope, cycleId, expectedNet) {
  return runWithLockedCycle(pool, scope, cycleId, async (client, cycle) => {
    if (cycle.status === "draft") {
      const { dates, items } = await calculatePayments(client, scope, cycle);
      const net = sumField(items, "net");
      if (expectedNet && expectedNet !== net) {
        throw new ApiError(
          409,
          "preview_outdated",
          `expected_net is ${expectedNet}, but the net is now ${net}`,
        );
      }
      await insertReceipts(client, scope, cycle, items);
      await queries.markCollectionsPaid(
        client,
        scope,
        cycle,
        dates,
        items.map(({ farmer_id }) => farmer_id),
      );
      await markShiftSummariesPaid(client, scope, cycle.site_id, dates);
      await queries.markCycleFinalised(client, scope, cycleId, clock.now());
    }
    return selectCycleReceipts(client, scope, cycleId);
  });
}

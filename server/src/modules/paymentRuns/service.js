// A payment run previews and finalises one window for many sites. It stores nothing of its own:
// its progress is the set of finalised cycles, so an interrupted run resumes by starting again.
import { getCycleWindow, hasOverlap } from "@doodhbahi/domain/cycleWindows";
import { runWithLockedSite } from "../../db/locks.js";
import { isDatabaseUnavailable } from "../../db/pool.js";
import { ApiError } from "../../http/errors.js";
import { calculatePayments, listWarnings, sumPayments } from "../cycles/payments.js";
import { selectSiteCycles } from "../cycles/queries.js";
import { createDraftCycle, finaliseDraftCycle } from "../cycles/service.js";
import { repriceSite } from "../repricing/service.js";

const SITE_CONCURRENCY = 4;
const TIME_LIMIT_MS = 5000;

/**
 * Maps a prefix of `sites`, in order. It starts no further site after TIME_LIMIT_MS, so that the
 * response precedes the app's request timeout; the client requests the remaining sites again.
 */
async function mapSitesWithinTimeLimit(sites, mapSite) {
  const deadlineMs = performance.now() + TIME_LIMIT_MS;
  const results = [];
  let nextIndex = 0;
  async function runWorker() {
    while (nextIndex < sites.length && performance.now() < deadlineMs) {
      const index = nextIndex++;
      results[index] = await mapSite(sites[index]);
    }
  }
  await Promise.all(Array.from({ length: SITE_CONCURRENCY }, runWorker));
  return results;
}

function findCycle(siteCycles, { type, start }) {
  return siteCycles.find((cycle) => cycle.type === type && cycle.start === start);
}

/** `status` is finalised, overlap (another window's cycle), empty (nothing to pay) or ready. */
async function previewSite(pool, scope, site, selection) {
  const window = { site_id: site.id, ...getCycleWindow(selection.type, selection.start) };
  const siteCycles = await selectSiteCycles(pool, scope, site.id);
  const cycle = findCycle(siteCycles, selection);
  const buildItem = (status, { receipt_count, litres, net }, warnings = []) => ({
    site_id: site.id,
    site_name: site.name,
    cycle_id: cycle?.id ?? null,
    status,
    receipt_count,
    litres,
    net,
    warnings,
  });
  if (cycle?.status === "finalised") return buildItem("finalised", cycle);
  if (!cycle && hasOverlap(window, siteCycles)) return buildItem("overlap", sumPayments([]));

  await repriceSite(pool, scope, site.id);
  const { items } = await calculatePayments(pool, scope, window);
  return buildItem(
    items.length > 0 ? "ready" : "empty",
    sumPayments(items),
    await listWarnings(pool, scope, window),
  );
}

export function previewSites({ pool }, scope, sites, selection) {
  return mapSitesWithinTimeLimit(sites, (site) => previewSite(pool, scope, site, selection));
}

function finaliseSite({ pool, clock }, scope, { site_id, expected_net }, selection) {
  return runWithLockedSite(pool, scope, site_id, async (client) => {
    const cycle =
      findCycle(await selectSiteCycles(client, scope, site_id), selection) ??
      (await createDraftCycle(client, scope, { site_id, ...selection }));
    if (cycle.status === "draft")
      await finaliseDraftCycle(client, scope, cycle, {
        expectedNet: expected_net,
        now: clock.now(),
      });
    return { cycle_id: cycle.id };
  });
}

/** Returns `{ error }` for any failure of one site. An unavailable database fails the request. */
function convertToSiteFailure({ logger }, error) {
  if (error instanceof ApiError) return { error };
  if (isDatabaseUnavailable(error)) throw error;
  logger.error({ err: error }, "Finalising a site failed");
  return { error: new ApiError(500, "server_error", "Internal server error") };
}

/** Returns `{ site_id, cycle_id }` or `{ site_id, error }` per site. Each is its own transaction. */
export function finaliseSites(context, scope, { sites, ...selection }) {
  return mapSitesWithinTimeLimit(sites, async (site) => ({
    site_id: site.site_id,
    ...(await finaliseSite(context, scope, site, selection).catch((error) =>
      convertToSiteFailure(context, error),
    )),
  }));
}

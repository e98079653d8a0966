import { getToday } from "../../clock.js";
import { lockSites, runWithLockedOrganisation } from "../../db/locks.js";
import {
  createDuplicateCodeError,
  createFieldError,
  mapConstraintError,
  mapReferenceError,
} from "../../http/errors.js";
import { markSitesForRepricing } from "../repricing/queries.js";
import { removeSiteFromUsers } from "../users/queries.js";
import { getSiteInScope } from "./access.js";
import * as queries from "./queries.js";

export function createSite({ pool }, scope, site) {
  return runWithLockedOrganisation(pool, scope, async (client) => {
    if (site.parent_id) await getSiteInScope(client, scope, site.parent_id);
    return mapConstraintError(
      queries.insertSite(client, scope, site),
      "sites_code_key",
      createDuplicateCodeError,
    );
  });
}

async function prepareParentChange(client, scope, site) {
  if (site.parent_id) await getSiteInScope(client, scope, site.parent_id);
  const subtreeIds = await queries.selectDescendantSiteIds(client, scope, [site.id]);
  if (subtreeIds.includes(site.parent_id)) {
    throw createFieldError(
      "parent_id",
      "parent_loop",
      "must not be the site or one of its descendants",
    );
  }
  // Other ancestors can bring other rate charts into force, on any date.
  await lockSites(client, scope, subtreeIds);
  await markSitesForRepricing(client, scope, subtreeIds, "-infinity");
}

export function changeSite({ pool }, scope, siteId, changes) {
  return runWithLockedOrganisation(pool, scope, async (client) => {
    const stored = await getSiteInScope(client, scope, siteId);
    const site = { ...stored, ...changes };
    if (site.parent_id !== stored.parent_id) await prepareParentChange(client, scope, site);
    return mapConstraintError(
      queries.updateSite(client, scope, site),
      "sites_code_key",
      createDuplicateCodeError,
    );
  });
}

export function removeSite({ pool }, scope, siteId) {
  return runWithLockedOrganisation(pool, scope, async (client) => {
    await getSiteInScope(client, scope, siteId);
    await mapReferenceError(queries.deleteSite(client, scope, siteId), "site_in_use");
    await removeSiteFromUsers(client, scope, siteId);
  });
}

/** Returns today's figures of the site and those of its descendants that are in `scope`. */
export async function getSiteSummary({ pool, clock }, scope, siteId) {
  const siteIds = await resolveSiteFilter(pool, scope, siteId);
  return queries.selectSiteSummary(pool, scope, siteIds, getToday(clock, scope.timeZone));
}

/** Returns `siteId` and its descendants within `scope`; without `siteId`, `scope.siteIds`. */
export async function resolveSiteFilter(db, scope, siteId) {
  if (!siteId) return scope.siteIds;
  await getSiteInScope(db, scope, siteId);
  const subtreeIds = await queries.selectDescendantSiteIds(db, scope, [siteId]);
  return subtreeIds.filter((id) => !scope.siteIds || scope.siteIds.includes(id));
}

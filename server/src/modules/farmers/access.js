import { lockSites } from "../../db/locks.js";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError, requireRecord } from "../../http/errors.js";
import { assertFarmerAccess, assertSiteAccess } from "../../http/scope.js";
import { selectFarmer } from "./queries.js";

/** Returns the farmer with a masked account; throws 404 if absent, or 403 if outside `scope`. */
export async function getFarmerInScope(db, scope, farmerId) {
  const farmer = requireRecord(await selectFarmer(db, scope, farmerId), "farmer", farmerId);
  assertSiteAccess(scope, farmer.site_id);
  assertFarmerAccess(scope, farmerId);
  return farmer;
}

/** Runs `callback(client, farmer)` under the lock of the farmer's site and of `otherSiteIds`. */
export async function runWithLockedFarmer(pool, scope, { farmerId, otherSiteIds = [] }, callback) {
  const { site_id } = await getFarmerInScope(pool, scope, farmerId);
  return runInTransaction(pool, async (client) => {
    await lockSites(client, scope, [site_id, ...otherSiteIds]);
    const farmer = await getFarmerInScope(client, scope, farmerId);
    if (farmer.site_id !== site_id) {
      throw new ApiError(
        409,
        "concurrent_change",
        `farmer ${farmerId} moved to another site during the request`,
      );
    }
    return callback(client, farmer);
  });
}

import { requireRecord } from "../../http/errors.js";
import { assertFarmerAccess, assertSiteAccess } from "../../http/scope.js";
import { selectFarmer } from "./queries.js";

/** Returns the farmer with a masked account; throws 404 if absent, or 403 if outside `scope`. */
export async function getFarmerInScope(db, scope, farmerId) {
  const farmer = requireRecord(await selectFarmer(db, scope, farmerId), "farmer", farmerId);
  assertSiteAccess(scope, farmer.site_id);
  assertFarmerAccess(scope, farmerId);
  return farmer;
}

import { getFarmerInScope } from "../modules/farmers/access.js";
import { getSiteInScope } from "../modules/sites/access.js";

/** Throws 404 or 403 unless the optional `site_id` and `farmer_id` filters are in `scope`. */
export async function assertFiltersInScope(db, scope, { site_id, farmer_id }) {
  if (site_id) await getSiteInScope(db, scope, site_id);
  if (farmer_id) await getFarmerInScope(db, scope, farmer_id);
}

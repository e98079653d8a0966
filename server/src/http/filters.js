import { getFarmerInScope } from "../modules/farmers/access.js";
import { getSiteInScope } from "../modules/sites/access.js";
import { resolveSiteFilter } from "../modules/sites/service.js";

/** Throws 404 or 403 unless the optional `site_id` and `farmer_id` filters are in `scope`. */
export async function assertFiltersInScope(db, scope, { site_id, farmer_id }) {
  if (site_id) await getSiteInScope(db, scope, site_id);
  if (farmer_id) await getFarmerInScope(db, scope, farmer_id);
}

/**
 * Checks `filters` against `scope`, and returns them with the `siteIds` and `farmer_id` that
 * restrict a query to the caller's records. `site_id` includes the site's descendants.
 */
export async function resolveRecordFilters(db, scope, filters) {
  if (filters.farmer_id) await getFarmerInScope(db, scope, filters.farmer_id);
  const siteIds = await resolveSiteFilter(db, scope, filters.site_id);
  // A farmer keeps access to their records at a former site.
  if (scope.farmerId)
    return { ...filters, siteIds: filters.site_id ? siteIds : null, farmer_id: scope.farmerId };
  return { ...filters, siteIds };
}

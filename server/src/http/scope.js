// `request.scope` describes the caller:
//   orgId, userId, sessionId, role, language, timeZone, currency
//   siteIds   the sites that the caller may access, or null for every site of the organisation
//   farmerId  the only farmer that the caller may access, or null for staff
import { ApiError, requireRecord } from "./errors.js";

export function assertRole(scope, ...roles) {
  if (!roles.includes(scope.role)) {
    throw new ApiError(403, "forbidden", `Requires role ${roles.join(" or ")}, got ${scope.role}`);
  }
}

export function requireRole(...roles) {
  return function checkRole(request, response, next) {
    assertRole(request.scope, ...roles);
    next();
  };
}

export function assertSiteAccess(scope, siteId) {
  if (scope.siteIds && !scope.siteIds.includes(siteId)) {
    throw new ApiError(403, "forbidden", `site ${siteId} is outside the caller's scope`);
  }
}

export function assertFarmerAccess(scope, farmerId) {
  if (scope.farmerId && scope.farmerId !== farmerId) {
    throw new ApiError(403, "forbidden", `farmer ${farmerId} is outside the caller's scope`);
  }
}

/** Returns `record`; throws 404 if absent, or 403 if its site_id or farmer_id is out of scope. */
export function requireRecordInScope(scope, record, recordType, id) {
  requireRecord(record, recordType, id);
  // A farmer keeps access to their records at a former site.
  if (scope.farmerId) assertFarmerAccess(scope, record.farmer_id);
  else assertSiteAccess(scope, record.site_id);
  return record;
}

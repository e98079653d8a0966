import { requireRecord } from "../../http/errors.js";
import { assertSiteAccess } from "../../http/scope.js";
import { selectSite } from "./queries.js";

/** Returns the site; throws 404 if it is absent, or 403 if it is outside `scope`. */
export async function getSiteInScope(db, scope, siteId) {
  const site = requireRecord(await selectSite(db, scope, siteId), "site", siteId);
  assertSiteAccess(scope, siteId);
  return site;
}

import { ApiError, mapConstraintError } from "../../http/errors.js";
import { getSiteInScope } from "./access.js";
import { insertSite } from "./queries.js";

export async function createSite({ pool }, scope, site) {
  if (site.parent_id) await getSiteInScope(pool, scope, site.parent_id);
  return mapConstraintError(
    insertSite(pool, scope, site),
    "sites_code_key",
    () => new ApiError(409, "duplicate_code", "Code already used", { code: "duplicate_code" }),
  );
}

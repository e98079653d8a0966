import { tzOffset } from "@date-fns/tz";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError, createFieldError, requireRecord } from "../../http/errors.js";
import { assignOrganisation } from "../users/queries.js";
import {
  insertOrganisation,
  selectOrganisation,
  selectSetupProgress,
  updateOrganisation,
} from "./queries.js";

function assertTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
  } catch {
    throw createFieldError("time_zone", "invalid", `must be an IANA time zone, got ${timeZone}`);
  }
}

export async function createOrganisation({ pool }, scope, organisation) {
  assertTimeZone(organisation.time_zone);
  await runInTransaction(pool, async (client) => {
    const orgId = await insertOrganisation(client, organisation);
    if (!(await assignOrganisation(client, scope.userId, orgId))) {
      throw new ApiError(
        409,
        "organisation_exists",
        `user ${scope.userId} already has an organisation`,
      );
    }
  });
}

/** Includes the current UTC offset, because time zone support in Hermes is unreliable. */
export async function getOrganisation({ pool, clock }, orgId) {
  const organisation = await selectOrganisation(pool, orgId);
  return { ...organisation, utc_offset_minutes: tzOffset(organisation.time_zone, clock.now()) };
}

export async function changeOrganisation(context, scope, orgId, changes) {
  requireRecord(orgId === scope.orgId, "organisation", orgId);
  if (changes.time_zone) assertTimeZone(changes.time_zone);
  await updateOrganisation(context.pool, scope, changes);
  return getOrganisation(context, orgId);
}

export function getSetupProgress({ pool }, scope, orgId) {
  requireRecord(orgId === scope.orgId, "organisation", orgId);
  return selectSetupProgress(pool, scope);
}

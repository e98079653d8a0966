import { runWithLockedOrganisation } from "../../db/locks.js";
import { ApiError, mapConstraintError, requireRecord } from "../../http/errors.js";
import { normalisePhone } from "../../http/validation.js";
import { diffFields } from "../audit/diff.js";
import { insertAuditEvents } from "../audit/queries.js";
import { hashPassword } from "../auth/passwords.js";
import { deleteUserCredentials } from "../auth/queries.js";
import { selectOrganisation } from "../organisations/queries.js";
import { selectSiteTree } from "../sites/queries.js";
import * as queries from "./queries.js";

const AUDITED_FIELDS = ["role", "name", "email", "phone", "site_ids", "active"];

export function mapDuplicateEmailError(queryPromise) {
  return mapConstraintError(
    queryPromise,
    "users_email_key",
    () =>
      new ApiError(409, "duplicate_email", "email already has an account", {
        email: "duplicate_email",
      }),
  );
}

export async function getStaffUser(db, scope, userId) {
  return requireRecord(await queries.selectStaffUser(db, scope, userId), "user", userId);
}

async function assertSitesExist(db, scope, siteIds = []) {
  const sitesById = await selectSiteTree(db, scope);
  for (const siteId of siteIds) requireRecord(sitesById.get(siteId), "site", siteId);
}

function auditUser(client, scope, user, action, values) {
  return insertAuditEvents(client, scope, [
    { record_type: "user", record_id: user.id, record_name: user.name, action, ...values },
  ]);
}

export async function createStaffUser({ pool, config }, scope, { password, ...values }) {
  const { default_language } = await selectOrganisation(pool, scope.orgId);
  const row = {
    ...values,
    org_id: scope.orgId,
    language: default_language,
    phone: normalisePhone(values.phone, config),
    password_hash: await hashPassword(password),
  };
  return runWithLockedOrganisation(pool, scope, async (client) => {
    await assertSitesExist(client, scope, row.site_ids);
    const user = await getStaffUser(
      client,
      scope,
      await mapDuplicateEmailError(queries.insertUser(client, row)),
    );
    await auditUser(client, scope, user, "created", diffFields({}, user, AUDITED_FIELDS));
    return user;
  });
}

export async function changeStaffUser({ pool, config }, scope, userId, { password, ...changes }) {
  const passwordHash = password && (await hashPassword(password));
  return runWithLockedOrganisation(pool, scope, async (client) => {
    const stored = await getStaffUser(client, scope, userId);
    const user = { ...stored, ...changes };
    user.phone = normalisePhone(user.phone, config);
    await assertSitesExist(
      client,
      scope,
      user.site_ids.filter((id) => !stored.site_ids.includes(id)),
    );
    await mapDuplicateEmailError(queries.updateUser(client, scope, user));
    if (!(await queries.hasActiveAdmin(client, scope))) {
      throw new ApiError(
        409,
        "last_admin",
        "The last active admin cannot be deactivated or demoted",
      );
    }

    const difference = diffFields(stored, user, AUDITED_FIELDS);
    if (difference) await auditUser(client, scope, user, "updated", difference);
    if (passwordHash) {
      await queries.updatePasswordHash(client, userId, passwordHash);
      await auditUser(client, scope, user, "password_changed");
    }
    // Role and sites are read on every request, so changing them needs no new sign-in.
    if (passwordHash || diffFields(stored, user, ["email", "phone", "active"])) {
      await deleteUserCredentials(client, userId, user.active ? scope.sessionId : null);
    }
    return user;
  });
}

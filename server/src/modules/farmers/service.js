import { randomUUID } from "node:crypto";
import { isValidBranchCode, maskBankAccount } from "@doodhbahi/domain/bankAccounts";
import { runWithLockedSite } from "../../db/locks.js";
import {
  ApiError,
  createDuplicateCodeError,
  createFieldError,
  mapConstraintError,
  mapReferenceError,
} from "../../http/errors.js";
import { normalisePhone } from "../../http/validation.js";
import { diffFields } from "../audit/diff.js";
import { insertAuditEvents } from "../audit/queries.js";
import { createCode } from "../auth/codes.js";
import { deleteUserCredentials } from "../auth/queries.js";
import { decryptBankAccount, encryptBankAccount } from "../encryption/bankAccountCipher.js";
import { insertNotifications } from "../notifications/queries.js";
import { getSiteInScope } from "../sites/access.js";
import { getFarmerInScope, runWithLockedFarmer } from "./access.js";
import * as queries from "./queries.js";

const BANK_FIELDS = ["bank_holder", "bank_account", "bank_branch_code"];
const AUDITED_FIELDS = ["site_id", "code", "name", "phone", "milk_type", "active"];

/** Validates what the schema cannot, and replaces the clear account number by its stored forms. */
export function buildFarmerRow(config, scope, { id = randomUUID(), bank_account, ...farmer }) {
  if (!isValidBranchCode(farmer.bank_branch_code, scope.currency)) {
    throw createFieldError(
      "bank_branch_code",
      "invalid_ifsc",
      "must be an IFSC such as SBIN0001234",
    );
  }
  return {
    active: true,
    user_id: randomUUID(),
    ...farmer,
    id,
    phone: normalisePhone(farmer.phone, config),
    bank_account_enc: bank_account && encryptBankAccount(config.encryptionKeys, id, bank_account),
    bank_account_masked: bank_account && maskBankAccount(bank_account),
  };
}

export function mapDuplicateFarmerCode(queryPromise) {
  return mapConstraintError(queryPromise, "farmers_code_key", createDuplicateCodeError);
}

async function unmaskBankAccount(db, config, scope, farmer) {
  const storedValue = await queries.selectEncryptedBankAccount(db, scope, farmer.id);
  return {
    ...farmer,
    bank_account: storedValue && decryptBankAccount(config.encryptionKeys, farmer.id, storedValue),
  };
}

function auditFarmer(client, scope, farmer, action, values) {
  return insertAuditEvents(client, scope, [
    { record_type: "farmer", record_id: farmer.id, record_name: farmer.name, action, ...values },
  ]);
}

/** Returns the farmer, with the full `bank_account` for an admin and the masked one otherwise. */
export async function getFarmer({ pool, config }, scope, farmerId) {
  const farmer = await getFarmerInScope(pool, scope, farmerId);
  return scope.role === "admin" ? unmaskBankAccount(pool, config, scope, farmer) : farmer;
}

export async function createFarmer(context, scope, farmer) {
  await getSiteInScope(context.pool, scope, farmer.site_id);
  const row = buildFarmerRow(context.config, scope, farmer);
  await runWithLockedSite(context.pool, scope, row.site_id, (client) =>
    mapDuplicateFarmerCode(queries.insertFarmers(client, scope, [row])),
  );
  return getFarmer(context, scope, row.id);
}

function pickMaskedBankDetails({ bank_holder, bank_account, bank_branch_code }) {
  return {
    bank_holder,
    bank_account: bank_account && maskBankAccount(bank_account),
    bank_branch_code,
  };
}

async function reportBankChange(client, scope, stored, farmer) {
  const new_values = pickMaskedBankDetails(farmer);
  await auditFarmer(client, scope, farmer, "bank_changed", {
    old_values: pickMaskedBankDetails(stored),
    new_values,
  });
  await insertNotifications(client, scope, [
    {
      user_id: farmer.user_id,
      event: "bank_changed",
      record_id: farmer.id,
      params: { bank_account: new_values.bank_account },
    },
  ]);
}

async function saveFarmerChanges(client, { config, clock }, scope, stored, changes) {
  const farmer = { ...stored, ...changes };
  const isBankChanged = diffFields(stored, farmer, BANK_FIELDS) !== null;
  const row = {
    ...buildFarmerRow(config, scope, farmer),
    bank_changed_at: isBankChanged ? clock.now() : null,
  };
  await mapDuplicateFarmerCode(queries.updateFarmer(client, scope, row));

  if (isBankChanged) await reportBankChange(client, scope, stored, farmer);
  const difference = diffFields(stored, row, AUDITED_FIELDS);
  if (difference) await auditFarmer(client, scope, farmer, "updated", difference);
  if (row.phone !== stored.phone || !row.active) await deleteUserCredentials(client, row.user_id);
}

export async function changeFarmer(context, scope, farmerId, changes) {
  const { pool, config } = context;
  if (changes.site_id) await getSiteInScope(pool, scope, changes.site_id);
  const otherSiteIds = changes.site_id ? [changes.site_id] : [];
  await runWithLockedFarmer(pool, scope, { farmerId, otherSiteIds }, async (client, farmer) => {
    const stored = await unmaskBankAccount(client, config, scope, farmer);
    await saveFarmerChanges(client, context, scope, stored, changes);
  });
  return getFarmer(context, scope, farmerId);
}

export function removeFarmer({ pool }, scope, farmerId) {
  return runWithLockedFarmer(pool, scope, { farmerId }, async (client, farmer) => {
    await mapReferenceError(queries.deleteFarmer(client, scope, farmerId), "farmer_has_records");
    await auditFarmer(client, scope, farmer, "deleted");
  });
}

/** Returns a sign-in code for staff to hand over in person. */
export function issueLoginCode(context, scope, farmerId) {
  return runWithLockedFarmer(context.pool, scope, { farmerId }, async (client, farmer) => {
    if (!farmer.phone) throw new ApiError(409, "phone_required", `farmer ${farmerId} has no phone`);
    if (!farmer.active)
      throw new ApiError(409, "farmer_inactive", `farmer ${farmerId} is inactive`);
    await auditFarmer(client, scope, farmer, "code_issued");
    return createCode(client, context, farmer.phone, farmer.user_id);
  });
}

import { randomUUID } from "node:crypto";
import { maskBankAccount } from "@doodhbahi/domain/bankAccounts";
import { getFarmerCodeKey } from "@doodhbahi/domain/farmerCodes";
import { ApiError, mapConstraintError } from "../../http/errors.js";
import { normalisePhone } from "../../http/validation.js";
import { decryptBankAccount, encryptBankAccount } from "../encryption/bankAccountCipher.js";
import { getSiteInScope } from "../sites/access.js";
import { getFarmerInScope } from "./access.js";
import { insertFarmers, selectEncryptedBankAccount } from "./queries.js";

function buildFarmerRow(config, { bank_account, ...farmer }) {
  const id = randomUUID();
  return {
    active: true,
    ...farmer,
    id,
    user_id: randomUUID(),
    code_key: getFarmerCodeKey(farmer.code),
    phone: normalisePhone(farmer.phone, config),
    bank_account_enc: bank_account && encryptBankAccount(config.encryptionKeys, id, bank_account),
    bank_account_masked: bank_account && maskBankAccount(bank_account),
  };
}

/** Returns the farmer, with the full `bank_account` for an admin and the masked one otherwise. */
export async function getFarmer({ pool, config }, scope, farmerId) {
  const farmer = await getFarmerInScope(pool, scope, farmerId);
  if (scope.role !== "admin") return farmer;
  const storedValue = await selectEncryptedBankAccount(pool, scope, farmerId);
  return {
    ...farmer,
    bank_account: storedValue && decryptBankAccount(config.encryptionKeys, farmerId, storedValue),
  };
}

export async function createFarmer(context, scope, farmer) {
  await getSiteInScope(context.pool, scope, farmer.site_id);
  const row = buildFarmerRow(context.config, farmer);
  await mapConstraintError(
    insertFarmers(context.pool, scope, [row]),
    "farmers_code_key",
    () => new ApiError(409, "duplicate_code", "Code already used", { code: "duplicate_code" }),
  );
  return getFarmer(context, scope, row.id);
}

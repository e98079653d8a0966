import { isMaskedBankAccount, isValidBranchCode } from "@doodhbahi/domain/bankAccounts";
import { farmerSchema } from "@doodhbahi/domain/schemas/farmers";
import { describeCheck } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";

// An untouched masked number parses to undefined, which leaves the stored number unchanged.
const accountSchema = z
  .preprocess(
    (value) => (isMaskedBankAccount(value) ? undefined : value),
    farmerSchema.shape.bank_account,
  )
  .optional();

/** A new or changed account number must be typed twice. */
export function createFarmerFormSchema({ currency, storedAccount }) {
  return farmerSchema
    .extend({ bank_account: accountSchema, repeated_bank_account: accountSchema })
    .refine(
      ({ bank_account, repeated_bank_account }) =>
        !bank_account || bank_account === storedAccount || bank_account === repeated_bank_account,
      describeCheck("account_mismatch", "must equal bank_account", ["repeated_bank_account"]),
    )
    .refine(
      ({ bank_branch_code }) => isValidBranchCode(bank_branch_code, currency),
      describeCheck("invalid_ifsc", "must be an IFSC", ["bank_branch_code"]),
    );
}

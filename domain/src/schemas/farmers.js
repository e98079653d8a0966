import { z } from "zod";
import { isMaskedBankAccount } from "../bankAccounts.js";
import { LANGUAGES, MILK_TYPES } from "../constants.js";
import { convertDigitsToAscii } from "../decimals.js";
import {
  createTextSchema,
  describeCheck,
  idSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
} from "./fields.js";

// A string only: a JSON number would lose leading zeros and digits past the 15th.
const bankAccountSchema = z
  .string()
  .overwrite((text) => convertDigitsToAscii(text).replace(/[\s-]/g, "").toUpperCase())
  .refine(
    (text) => /^[A-Z\d]{6,34}$/.test(text),
    describeCheck("invalid_bank_account", "must be 6 to 34 digits or letters"),
  );

export const farmerSchema = z.object({
  site_id: idSchema,
  code: createTextSchema(20),
  name: nameSchema,
  milk_type: z.enum(MILK_TYPES),
  phone: makeOptional(phoneSchema),
  village: makeOptional(nameSchema),
  bank_holder: makeOptional(nameSchema),
  bank_account: makeOptional(bankAccountSchema),
  bank_branch_code: makeOptional(createTextSchema(20).toUpperCase()),
  language: z.enum(LANGUAGES).optional(),
  active: z.boolean().optional(),
});

function omitMaskedBankAccount(input) {
  if (!isMaskedBankAccount(input?.bank_account)) return input;
  const { bank_account, ...otherFields } = input;
  return otherFields;
}

/** A form that shows the masked account number sends it back, which means "unchanged". */
export const farmerUpdateSchema = z.preprocess(omitMaskedBankAccount, farmerSchema.partial());

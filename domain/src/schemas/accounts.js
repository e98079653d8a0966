import { z } from "zod";
import { LANGUAGES, STAFF_ROLES } from "../constants.js";
import { convertDigitsToAscii } from "../decimals.js";
import {
  describeCheck,
  emailSchema,
  idSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  storableTextSchema,
} from "./fields.js";

const MAX_PASSWORD_LENGTH = 200;

const newPasswordSchema = storableTextSchema.min(8).max(MAX_PASSWORD_LENGTH);
const signInCodeSchema = z
  .string()
  .trim()
  .overwrite(convertDigitsToAscii)
  .refine((code) => /^\d{6}$/.test(code), describeCheck("invalid_code_format", "must be 6 digits"));

const destinationSchema = z
  .object({ phone: phoneSchema.optional(), email: emailSchema.optional() })
  .refine(
    ({ phone, email }) => Boolean(phone) !== Boolean(email),
    describeCheck("required", "exactly one of phone and email is required", ["phone"]),
  );

export const codeRequestSchema = destinationSchema.safeExtend({
  language: z.enum(LANGUAGES).optional(),
});
export const codeVerificationSchema = destinationSchema.safeExtend({ code: signInCodeSchema });
export const loginSchema = z.object({
  email: emailSchema,
  password: storableTextSchema.min(1).max(MAX_PASSWORD_LENGTH),
});
export const registrationSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  code: signInCodeSchema,
  language: z.enum(LANGUAGES).default("en"),
});
export const passwordResetSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  password: newPasswordSchema,
});
export const passwordChangeSchema = z.object({
  current_password: loginSchema.shape.password,
  password: newPasswordSchema,
});
export const preferencesSchema = z.object({ language: z.enum(LANGUAGES) });

export const userSchema = z.object({
  role: z.enum(STAFF_ROLES),
  name: nameSchema,
  email: emailSchema,
  phone: makeOptional(phoneSchema),
  password: newPasswordSchema,
  site_ids: z
    .array(idSchema)
    .max(1000)
    .overwrite((ids) => [...new Set(ids)])
    .optional(),
  active: z.boolean().optional(),
});
/** A blank `password` keeps the stored one. */
export const userUpdateSchema = userSchema
  .partial()
  .extend({ password: makeOptional(newPasswordSchema) });

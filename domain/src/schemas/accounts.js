import { z } from "zod";
import { LANGUAGES } from "../constants.js";
import { convertDigitsToAscii } from "../decimals.js";
import { describeCheck, emailSchema, nameSchema } from "./fields.js";

const MAX_PASSWORD_LENGTH = 200;

const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
const signInCodeSchema = z
  .string()
  .trim()
  .overwrite(convertDigitsToAscii)
  .refine((code) => /^\d{6}$/.test(code), describeCheck("invalid_code_format", "must be 6 digits"));

export const codeRequestSchema = z.object({ email: emailSchema });
export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export const registrationSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  code: signInCodeSchema,
  language: z.enum(LANGUAGES).default("en"),
});

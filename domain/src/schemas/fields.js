import { z } from "zod";
import { convertDigitsToAscii, parseDecimal, parseMoney, roundDecimal } from "../decimals.js";

/** Returns the options of a `refine` check whose issue has a translatable `code`. */
export function describeCheck(code, message, path) {
  return { params: { code }, message, ...(path && { path }) };
}

function isBlank(value) {
  return value === null || (typeof value === "string" && value.trim() === "");
}

/** An absent value stays undefined (unchanged in a PATCH); null or a blank string becomes null. */
export function makeOptional(schema) {
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();
}

// PostgreSQL text cannot hold NUL, and its JSON cannot hold an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export const storableTextSchema = z
  .string()
  .refine(
    (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    describeCheck("invalid", "must not contain NUL or an unpaired surrogate"),
  );

export function createTextSchema(maxLength) {
  return storableTextSchema.trim().min(1).max(maxLength);
}

function createNumericSchema({ parse, formatCode, formatMessage, min, max }) {
  return z.union([z.string(), z.number()]).transform((input, context) => {
    const addIssue = (params, message) => {
      context.issues.push({ code: "custom", input, params, message });
      return z.NEVER;
    };
    if (isBlank(input)) return addIssue({ code: "required" }, "is required");
    const value = parse(input);
    if (value === null) return addIssue({ code: formatCode }, formatMessage);
    if (Number(value) < Number(min) || Number(value) > Number(max)) {
      return addIssue(
        { code: "out_of_range", min, max },
        `must be between ${min} and ${max}, got ${value}`,
      );
    }
    return value;
  });
}

/** Accepts a string or number and outputs a string rounded half up to `scale` decimals. */
export function createDecimalSchema({ scale, min, max }) {
  const parse = (input) => {
    const decimal = parseDecimal(input);
    return decimal === null ? null : roundDecimal(decimal, scale);
  };
  return createNumericSchema({
    parse,
    formatCode: "invalid_number",
    formatMessage: "must be a decimal number",
    min,
    max,
  });
}

/** Accepts a string or number and outputs a string with two decimals. It never rounds. */
export function createMoneySchema({ min, max }) {
  return createNumericSchema({
    parse: parseMoney,
    formatCode: "invalid_money",
    formatMessage: "must be a number with at most 2 decimals",
    min,
    max,
  });
}

// Lower case, because ids are compared as strings with those that PostgreSQL returns.
export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso
  .date()
  .refine(
    (date) => date >= "2000-01-01" && date <= "2099-12-31",
    describeCheck("invalid", "must be between 2000-01-01 and 2099-12-31"),
  );

export const timestampSchema = z.iso
  .datetime({ offset: true })
  // PostgreSQL refuses some valid UTC offsets, so the output is always in UTC.
  .transform((timestamp) => new Date(timestamp).toISOString())
  .refine(
    (timestamp) => timestamp >= "1970" && timestamp < "9999",
    describeCheck("invalid", "must be in the years 1970 to 9998"),
  );

/** Checks the form only. The server validates the number against its country's numbering plan. */
export const phoneSchema = z
  .string()
  .trim()
  .overwrite(convertDigitsToAscii)
  .refine(
    (phone) => /^\+?[\d ()-]{7,24}$/.test(phone),
    describeCheck("invalid_phone", "must be a phone number"),
  );

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const nameSchema = createTextSchema(100);
export const reasonSchema = createTextSchema(300);
export const searchSchema = makeOptional(createTextSchema(100));

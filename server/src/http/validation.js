import { idSchema } from "@doodhbahi/domain/schemas/fields";
import { classifyIssue } from "@doodhbahi/domain/schemas/issues";
// The default metadata checks little more than the length of a number.
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { z } from "zod";
import { ApiError, createFieldError } from "./errors.js";

const MAX_REPORTED_ISSUES = 20;

const idParamsSchema = z.object({ id: idSchema });

/** Returns `input` parsed by `schema`, or throws 400 naming each invalid field. */
export function parseInput(schema, input = {}) {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (!error) return data;

  const issues = error.issues.slice(0, MAX_REPORTED_ISSUES);
  const getField = (issue) => issue.path.join(".") || "body";
  const message = issues.map((issue) => `${getField(issue)}: ${issue.message}`).join("; ");
  const fields = issues.map((issue) => [getField(issue), classifyIssue(issue).code]);
  throw new ApiError(400, "invalid_input", message, Object.fromEntries(fields));
}

export function parseIdParam(request) {
  return parseInput(idParamsSchema, request.params).id;
}

/** Returns `phone` in E.164 form, or throws 400. Null and undefined pass through. */
export function normalisePhone(phone, { defaultPhoneCountry }) {
  if (!phone) return phone;
  const phoneNumber = parsePhoneNumberFromString(phone, defaultPhoneCountry);
  if (!phoneNumber?.isValid())
    throw createFieldError("phone", "invalid_phone", "must be a valid phone number");
  return phoneNumber.number;
}

export function assertDateNotAfter(date, latestDate) {
  if (date > latestDate)
    throw createFieldError("date", "future_date", `must not be after ${latestDate}, got ${date}`);
}

import { z } from "zod";
import { SHIFTS, SITE_TYPES } from "../constants.js";
import { countDays } from "../dates.js";
import { dateSchema, describeCheck, idSchema } from "./fields.js";

const MAX_REPORT_DAYS = 400;

export const reportFiltersSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    site_id: idSchema.optional(),
    site_type: z.enum(SITE_TYPES).optional(),
    shift: z.enum(SHIFTS).optional(),
  })
  .refine(({ from, to }) => from <= to, describeCheck("invalid", "must not be before from", ["to"]))
  .refine(({ from, to }) => countDays(from, to) <= MAX_REPORT_DAYS, {
    ...describeCheck("range_too_long", `must be within the limit of ${MAX_REPORT_DAYS} days`, [
      "to",
    ]),
    when: ({ issues }) => issues.length === 0,
  });

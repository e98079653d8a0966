import { z } from "zod";
import { CYCLE_TYPES } from "../constants.js";
import { getCycleWindow } from "../cycleWindows.js";
import { createMoneySchema, dateSchema, describeCheck, idSchema, makeOptional } from "./fields.js";

export const MAX_SITES_PER_FINALISE = 10;

export const windowSchema = z
  .object({ type: z.enum(CYCLE_TYPES), start: dateSchema })
  .refine(({ type, start }) => getCycleWindow(type, start).start === start, {
    ...describeCheck("invalid", "must be the first day of a window of this type", ["start"]),
    when: ({ issues }) => issues.length === 0,
  });

export const cycleSchema = windowSchema.safeExtend({ site_id: idSchema });

export const finaliseSchema = z.object({
  expected_net: makeOptional(createMoneySchema({ min: "0", max: "999999999999.99" })),
});

export const paymentRunSchema = windowSchema.safeExtend({
  sites: z
    .array(finaliseSchema.extend({ site_id: idSchema }))
    .min(1)
    .max(MAX_SITES_PER_FINALISE),
});

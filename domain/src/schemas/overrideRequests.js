import { z } from "zod";
import { operationSchema } from "./collections.js";
import { describeCheck, idSchema, makeOptional, reasonSchema } from "./fields.js";

/** The refusals that an admin's approval resolves. */
export const OVERRIDABLE_ERROR_CODES = [
  "duplicate_collection",
  "chart_changed",
  "collection_paid",
  "correction_expired",
  "not_own_collection",
  "farmer_inactive",
  "site_inactive",
];

export const overrideRequestSchema = z.object({
  id: idSchema,
  error_code: z.enum(OVERRIDABLE_ERROR_CODES),
  operations: z
    .array(operationSchema)
    .min(1)
    .max(50)
    .refine(
      (operations) => operations.every(({ id }) => id === operations[0].id),
      describeCheck("invalid", "must all have the same collection id"),
    )
    .refine(
      (operations) => operations.slice(1).every(({ operation_id }) => operation_id),
      describeCheck("invalid", "must hold only updates and voids after the first item"),
    ),
  note: makeOptional(reasonSchema),
});

export const overrideDecisionSchema = z.object({
  resolution: z.enum(["keep_both", "replace"]).optional(),
  note: makeOptional(reasonSchema),
});

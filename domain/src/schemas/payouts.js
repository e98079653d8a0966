import { z } from "zod";
import { createTextSchema, dateSchema, idSchema, makeOptional } from "./fields.js";

export const PAYOUT_METHODS = ["cash", "bank", "upi"];

export const cycleSelectionSchema = z.object({ cycle_ids: z.array(idSchema).min(1).max(2000) });
export const payoutBatchSchema = cycleSelectionSchema.extend({ id: idSchema.optional() });
export const batchCompletionSchema = z.object({
  date: dateSchema,
  reference: makeOptional(createTextSchema(100)),
});
export const payoutSchema = batchCompletionSchema.extend({
  receipt_ids: z.array(idSchema).min(1).max(20_000),
  method: z.enum(PAYOUT_METHODS),
});

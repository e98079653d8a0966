import { z } from "zod";
import { KILOGRAMS_PER_LITRE, MEASUREMENTS } from "../constants.js";
import { createDecimalSchema, createMoneySchema, describeCheck, makeOptional } from "./fields.js";
import { rateSchema } from "./rateCharts.js";

export const LITRE_WEIGHTS = ["1", KILOGRAMS_PER_LITRE];

const fatSchema = createDecimalSchema(MEASUREMENTS.fat);
const snfSchema = createDecimalSchema(MEASUREMENTS.snf);
const incrementSchema = createMoneySchema({ min: "0", max: "100" });

const rangeSchema = z
  .object({
    fat_from: fatSchema,
    fat_to: fatSchema,
    snf_from: snfSchema,
    snf_to: snfSchema,
    step: createDecimalSchema({ scale: 1, min: "0.1", max: "5" }),
  })
  .refine(
    (range) => Number(range.fat_from) <= Number(range.fat_to),
    describeCheck("inverted_band", "must not be below fat_from", ["fat_to"]),
  )
  .refine(
    (range) => Number(range.snf_from) <= Number(range.snf_to),
    describeCheck("inverted_band", "must not be below snf_from", ["snf_to"]),
  );

export const rateFormulaSchema = z.discriminatedUnion("method", [
  // Prices are per kilogram of fat and of SNF.
  rangeSchema.safeExtend({
    method: z.literal("solids"),
    fat_price: rateSchema,
    snf_price: makeOptional(rateSchema),
    kilograms_per_litre: z.enum(LITRE_WEIGHTS),
  }),
  // Increments are per 0.1 above or below the base values.
  rangeSchema.safeExtend({
    method: z.literal("steps"),
    base_rate: rateSchema,
    base_fat: fatSchema,
    base_snf: snfSchema,
    fat_increment: incrementSchema,
    snf_increment: incrementSchema,
  }),
]);

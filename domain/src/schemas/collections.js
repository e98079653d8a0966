import { z } from "zod";
import { MEASUREMENTS, MILK_TYPES, SHIFTS } from "../constants.js";
import {
  createDecimalSchema,
  dateSchema,
  describeCheck,
  idSchema,
  makeOptional,
  reasonSchema,
  timestampSchema,
} from "./fields.js";

const measurementFields = z.object({
  litres: createDecimalSchema(MEASUREMENTS.litres),
  fat: makeOptional(createDecimalSchema(MEASUREMENTS.fat)),
  snf: makeOptional(createDecimalSchema(MEASUREMENTS.snf)),
  clr: makeOptional(createDecimalSchema(MEASUREMENTS.clr)),
  water_pct: makeOptional(createDecimalSchema(MEASUREMENTS.water_pct)),
  reject_reason: makeOptional(reasonSchema),
});

function requireQualityUnlessRejected(schema) {
  const message = "is required without reject_reason";
  return schema
    .refine(
      (values) => values.reject_reason || values.fat,
      describeCheck("required", message, ["fat"]),
    )
    .refine(
      (values) => values.reject_reason || values.snf,
      describeCheck("required", message, ["snf"]),
    );
}

export const measurementsSchema = requireQualityUnlessRejected(measurementFields);

export const collectionSchema = requireQualityUnlessRejected(
  measurementFields.extend({
    id: idSchema,
    site_id: idSchema,
    farmer_id: idSchema,
    date: dateSchema,
    shift: z.enum(SHIFTS),
    source: z.enum(["device", "manual"]),
    milk_type: z.enum(MILK_TYPES).nullish(),
    chart_id: idSchema.nullish(),
    created_at: timestampSchema.nullish(),
    is_override: z.boolean().optional(),
  }),
);

export const collectionUpdateSchema = measurementFields
  .partial()
  .extend({ reason: reasonSchema, is_override: z.boolean().optional() });
export const collectionVoidSchema = z.object({ reason: reasonSchema });

const queuedCorrectionFields = {
  id: idSchema,
  operation_id: idSchema,
  performed_at: timestampSchema,
};

/** One item of `POST /collections/batch`. */
export const operationSchema = z.discriminatedUnion("operation", [
  collectionSchema.safeExtend({ operation: z.literal("create").optional() }),
  collectionUpdateSchema.extend({ operation: z.literal("update"), ...queuedCorrectionFields }),
  collectionVoidSchema.extend({ operation: z.literal("void"), ...queuedCorrectionFields }),
]);

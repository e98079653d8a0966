import { z } from "zod";
import { LANGUAGES } from "../constants.js";
import { createDecimalSchema, createTextSchema, nameSchema } from "./fields.js";

export const organisationSchema = z.object({
  name: nameSchema,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  default_language: z.enum(LANGUAGES),
  time_zone: createTextSchema(64),
});

/** The currency is fixed, because stored amounts carry no unit. */
export const organisationUpdateSchema = organisationSchema
  .omit({ currency: true })
  .extend({
    snf_fat_factor: createDecimalSchema({ scale: 2, min: "0", max: "1" }),
    snf_constant: createDecimalSchema({ scale: 2, min: "0", max: "2" }),
  })
  .partial();

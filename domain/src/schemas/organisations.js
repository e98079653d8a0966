import { z } from "zod";
import { LANGUAGES } from "../constants.js";
import { createTextSchema, nameSchema } from "./fields.js";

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

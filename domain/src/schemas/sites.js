import { z } from "zod";
import { SITE_TYPES } from "../constants.js";
import {
  createDecimalSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  nameSchema,
} from "./fields.js";

export const siteSchema = z.object({
  type: z.enum(SITE_TYPES),
  code: createTextSchema(20),
  name: nameSchema,
  parent_id: makeOptional(idSchema),
  lat: makeOptional(createDecimalSchema({ scale: 6, min: "-90", max: "90" })),
  lng: makeOptional(createDecimalSchema({ scale: 6, min: "-180", max: "180" })),
  active: z.boolean().optional(),
});

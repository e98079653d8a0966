import { z } from "zod";
import { SITE_TYPES } from "../constants.js";
import {
  createDecimalSchema,
  createTextSchema,
  describeCheck,
  idSchema,
  makeOptional,
  nameSchema,
} from "./fields.js";

const siteFields = z.object({
  type: z.enum(SITE_TYPES),
  code: createTextSchema(20),
  name: nameSchema,
  parent_id: makeOptional(idSchema),
  lat: makeOptional(createDecimalSchema({ scale: 6, min: "-90", max: "90" })),
  lng: makeOptional(createDecimalSchema({ scale: 6, min: "-180", max: "180" })),
  active: z.boolean().optional(),
});

function requireBothCoordinates(schema) {
  // typeof distinguishes a value from null (cleared) and from undefined (unchanged).
  return schema.refine(
    ({ lat, lng }) => typeof lat === typeof lng,
    describeCheck("incomplete_position", "lat and lng must be given together", ["lng"]),
  );
}

export const siteSchema = requireBothCoordinates(siteFields);
export const siteUpdateSchema = requireBothCoordinates(siteFields.partial());

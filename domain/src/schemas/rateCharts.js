import { z } from "zod";
import { MAX_CELL_COUNT, MEASUREMENTS, MILK_TYPES } from "../constants.js";
import {
  createDecimalSchema,
  createMoneySchema,
  dateSchema,
  describeCheck,
  idSchema,
  makeOptional,
  nameSchema,
} from "./fields.js";

// Upper bounds are exclusive, so they reach 0.1 past the input limits.
export const fatBoundSchema = createDecimalSchema({ scale: 1, min: "0", max: "15.1" });
export const snfBoundSchema = createDecimalSchema({ scale: 1, min: "0", max: "12.1" });
export const rateSchema = createMoneySchema({ min: "0.01", max: "99999.99" });

const rateCellSchema = z
  .object({
    fat_from: fatBoundSchema,
    fat_to: fatBoundSchema,
    snf_from: snfBoundSchema,
    snf_to: snfBoundSchema,
    rate: rateSchema,
  })
  .refine(
    (cell) =>
      Number(cell.fat_from) < Number(cell.fat_to) && Number(cell.snf_from) < Number(cell.snf_to),
    describeCheck("inverted_band", "fat_from and snf_from must be below fat_to and snf_to"),
  );

function convertToTenths(oneDecimalText) {
  return Number(oneDecimalText.replace(".", ""));
}

/** Visits each 0.1 × 0.1 point at most once, so the cost does not grow with pairs of cells. */
function hasOverlappingCells(cells) {
  const coveredPoints = new Set();
  for (const cell of cells) {
    for (let fat = convertToTenths(cell.fat_from); fat < convertToTenths(cell.fat_to); fat += 1) {
      for (let snf = convertToTenths(cell.snf_from); snf < convertToTenths(cell.snf_to); snf += 1) {
        const point = `${fat}/${snf}`;
        if (coveredPoints.has(point)) return true;
        coveredPoints.add(point);
      }
    }
  }
  return false;
}

export const rateChartSchema = z.object({
  name: nameSchema,
  milk_type: z.enum(MILK_TYPES),
  effective_from: dateSchema,
  min_fat: createDecimalSchema({ ...MEASUREMENTS.fat, min: "0" }),
  min_snf: createDecimalSchema({ ...MEASUREMENTS.snf, min: "0" }),
  max_water_pct: createDecimalSchema(MEASUREMENTS.water_pct),
  site_id: makeOptional(idSchema),
  cells: z
    .array(rateCellSchema)
    .min(1)
    .max(MAX_CELL_COUNT)
    .refine(
      (cells) => !hasOverlappingCells(cells),
      describeCheck("overlapping_cells", "must not overlap"),
    ),
});

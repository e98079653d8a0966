import { MILK_TYPES } from "@doodhbahi/domain/constants";
import { MAX_IMPORT_BYTES } from "@doodhbahi/domain/imports/limits";
import { findRateGrids } from "@doodhbahi/domain/imports/rateChartSheet";
import { idSchema } from "@doodhbahi/domain/schemas/fields";
import express from "express";
import { z } from "zod";
import { createFieldError } from "../../http/errors.js";
import { requireRole } from "../../http/scope.js";
import { parseInput } from "../../http/validation.js";
import { importFarmers } from "./farmerService.js";
import { readSheets } from "./readSheets.js";

const farmerQuerySchema = z.object({
  site_id: idSchema,
  dry_run: z.stringbool().default(false),
  milk_type: z.enum(MILK_TYPES).optional(),
});

function getFileBytes({ body }) {
  if (!Buffer.isBuffer(body) || body.length === 0)
    throw createFieldError("body", "required", "must be a CSV or XLSX file");
  return body;
}

export function addImportRoutes(router, context) {
  const readRawBody = express.raw({ type: () => true, limit: MAX_IMPORT_BYTES });

  router.post(
    "/imports/rate-chart",
    requireRole("admin"),
    readRawBody,
    async (request, response) => {
      response.json(findRateGrids(await readSheets(getFileBytes(request))));
    },
  );

  router.post(
    "/imports/farmers",
    requireRole("admin", "operator"),
    readRawBody,
    async (request, response) => {
      const options = parseInput(farmerQuerySchema, request.query);
      const result = await importFarmers(context, request.scope, getFileBytes(request), options);
      if (options.dry_run || result.errors.length === 0) {
        response.json(result);
      } else {
        const error = {
          code: "invalid_rows",
          message: `${result.errors.length} errors in the rows; nothing was saved`,
        };
        response.status(422).json({ ...result, items: [], error });
      }
    },
  );
}

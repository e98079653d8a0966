import { COLLECTION_STATUSES, SHIFTS } from "@doodhbahi/domain/constants";
import { dateSchema, idSchema, timestampSchema } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";
import { sendCsv } from "../../http/csv.js";
import { resolveRecordFilters } from "../../http/filters.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRecordInScope } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectAuditEvents } from "../audit/queries.js";
import * as queries from "./queries.js";

const MAX_EDIT_COUNT = 200;

const filtersSchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  site_id: idSchema.optional(),
  farmer_id: idSchema.optional(),
  shift: z.enum(SHIFTS).optional(),
  status: z.enum(COLLECTION_STATUSES).optional(),
});
const listQuerySchema = createPageSchema([dateSchema, timestampSchema, idSchema]).extend({
  ...filtersSchema.shape,
  format: z.enum(["json", "csv"]).optional(),
});

export function addHistoryRoutes(router, { pool }) {
  router.get("/collections", async (request, response) => {
    const { scope } = request;
    const query = await resolveRecordFilters(
      pool,
      scope,
      parseInput(listQuerySchema, request.query),
    );
    if (query.format === "csv") {
      await sendCsv(pool, response, {
        fileName: "collections.csv",
        query: queries.buildExportQuery(scope, query),
        columns: Object.keys(queries.EXPORT_COLUMNS),
      });
    } else {
      const collections = await queries.selectCollections(pool, scope, query);
      response.json(
        buildPage(collections, query.limit, ({ date, created_at, id }) => [date, created_at, id]),
      );
    }
  });

  router.get("/collections/totals", async (request, response) => {
    const filters = await resolveRecordFilters(
      pool,
      request.scope,
      parseInput(filtersSchema, request.query),
    );
    response.json(await queries.selectCollectionTotals(pool, request.scope, filters));
  });

  router.get("/collections/:id", async (request, response) => {
    const { scope } = request;
    const id = parseIdParam(request);
    const collection = requireRecordInScope(
      scope,
      await queries.selectCollection(pool, scope, id),
      "collection",
      id,
    );
    const edits = await selectAuditEvents(pool, scope, {
      record_type: "collection",
      record_id: id,
      limit: MAX_EDIT_COUNT,
    });
    response.json({ ...collection, edits });
  });
}

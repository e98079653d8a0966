import { COLLECTION_STATUSES, SHIFTS } from "@doodhbahi/domain/constants";
import { dateSchema, idSchema, timestampSchema } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";
import { assertFiltersInScope } from "../../http/filters.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRecordInScope } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectCollection, selectCollections } from "./queries.js";

const listQuerySchema = createPageSchema([dateSchema, timestampSchema, idSchema]).extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  site_id: idSchema.optional(),
  farmer_id: idSchema.optional(),
  shift: z.enum(SHIFTS).optional(),
  status: z.enum(COLLECTION_STATUSES).optional(),
});

export function addHistoryRoutes(router, { pool }) {
  router.get("/collections", async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    await assertFiltersInScope(pool, request.scope, query);
    const collections = await selectCollections(pool, request.scope, query);
    response.json(
      buildPage(collections, query.limit, ({ date, created_at, id }) => [date, created_at, id]),
    );
  });

  router.get("/collections/:id", async (request, response) => {
    const id = parseIdParam(request);
    const collection = await selectCollection(pool, request.scope, id);
    response.json(requireRecordInScope(request.scope, collection, "collection", id));
  });
}

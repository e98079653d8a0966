import { getFarmerCodeKey } from "@doodhbahi/domain/farmerCodes";
import { farmerSchema } from "@doodhbahi/domain/schemas/farmers";
import { createTextSchema, idSchema, makeOptional } from "@doodhbahi/domain/schemas/fields";
import { assertFiltersInScope } from "../../http/filters.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectFarmers } from "./queries.js";
import { createFarmer, getFarmer } from "./service.js";

const listQuerySchema = createPageSchema([createTextSchema(60), idSchema]).extend({
  site_id: idSchema.optional(),
  search: makeOptional(createTextSchema(100)),
});

export function addFarmerRoutes(router, context) {
  const requireReader = requireRole("admin", "operator", "farmer");
  const requireWriter = requireRole("admin", "operator");

  router.get("/farmers", requireReader, async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    await assertFiltersInScope(context.pool, request.scope, query);
    const farmers = await selectFarmers(context.pool, request.scope, query);
    response.json(buildPage(farmers, query.limit, ({ code, id }) => [getFarmerCodeKey(code), id]));
  });

  router.get("/farmers/:id", requireReader, async (request, response) => {
    response.json(await getFarmer(context, request.scope, parseIdParam(request)));
  });

  router.post("/farmers", requireWriter, async (request, response) => {
    const farmer = parseInput(farmerSchema, request.body);
    response.status(201).json(await createFarmer(context, request.scope, farmer));
  });
}

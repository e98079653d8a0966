import { getFarmerCodeKey } from "@doodhbahi/domain/farmerCodes";
import { farmerSchema, farmerUpdateSchema } from "@doodhbahi/domain/schemas/farmers";
import { createTextSchema, idSchema, searchSchema } from "@doodhbahi/domain/schemas/fields";
import { assertFiltersInScope } from "../../http/filters.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { getSiteInScope } from "../sites/access.js";
import { selectFarmers, selectNextFarmerCode } from "./queries.js";
import { changeFarmer, createFarmer, getFarmer, issueLoginCode, removeFarmer } from "./service.js";

const listQuerySchema = createPageSchema([createTextSchema(60), idSchema]).extend({
  site_id: idSchema.optional(),
  search: searchSchema,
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

  router.patch("/farmers/:id", requireWriter, async (request, response) => {
    const changes = parseInput(farmerUpdateSchema, request.body);
    response.json(await changeFarmer(context, request.scope, parseIdParam(request), changes));
  });

  router.delete("/farmers/:id", requireWriter, async (request, response) => {
    await removeFarmer(context, request.scope, parseIdParam(request));
    response.status(204).end();
  });

  router.post("/farmers/:id/login-code", requireWriter, async (request, response) => {
    response
      .status(201)
      .json({ code: await issueLoginCode(context, request.scope, parseIdParam(request)) });
  });

  router.get("/sites/:id/next-farmer-code", requireWriter, async (request, response) => {
    const site = await getSiteInScope(context.pool, request.scope, parseIdParam(request));
    response.json({ code: await selectNextFarmerCode(context.pool, request.scope, site.id) });
  });
}

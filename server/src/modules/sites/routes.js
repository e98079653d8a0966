import { SITE_TYPES, STAFF_ROLES } from "@doodhbahi/domain/constants";
import { idSchema, nameSchema, searchSchema } from "@doodhbahi/domain/schemas/fields";
import { siteSchema, siteUpdateSchema } from "@doodhbahi/domain/schemas/sites";
import { z } from "zod";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { getSiteInScope } from "./access.js";
import { selectSites } from "./queries.js";
import { changeSite, createSite, getSiteSummary, removeSite } from "./service.js";

const listQuerySchema = createPageSchema([nameSchema, idSchema]).extend({
  type: z.enum(SITE_TYPES).optional(),
  search: searchSchema,
});

export function addSiteRoutes(router, context) {
  router.get("/sites", async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const sites = await selectSites(context.pool, request.scope, query);
    response.json(buildPage(sites, query.limit, (site) => [site.name, site.id]));
  });

  router.get("/sites/:id", async (request, response) => {
    response.json(await getSiteInScope(context.pool, request.scope, parseIdParam(request)));
  });

  router.get("/sites/:id/summary", requireRole(...STAFF_ROLES), async (request, response) => {
    response.json(await getSiteSummary(context, request.scope, parseIdParam(request)));
  });

  router.post("/sites", requireRole("admin"), async (request, response) => {
    const site = parseInput(siteSchema, request.body);
    response.status(201).json(await createSite(context, request.scope, site));
  });

  router.patch("/sites/:id", requireRole("admin"), async (request, response) => {
    const changes = parseInput(siteUpdateSchema, request.body);
    response.json(await changeSite(context, request.scope, parseIdParam(request), changes));
  });

  router.delete("/sites/:id", requireRole("admin"), async (request, response) => {
    await removeSite(context, request.scope, parseIdParam(request));
    response.status(204).end();
  });
}

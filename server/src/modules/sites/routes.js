import { idSchema, nameSchema } from "@doodhbahi/domain/schemas/fields";
import { siteSchema } from "@doodhbahi/domain/schemas/sites";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { getSiteInScope } from "./access.js";
import { selectSites } from "./queries.js";
import { createSite } from "./service.js";

const listQuerySchema = createPageSchema([nameSchema, idSchema]);

export function addSiteRoutes(router, context) {
  router.get("/sites", async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const sites = await selectSites(context.pool, request.scope, query);
    response.json(buildPage(sites, query.limit, (site) => [site.name, site.id]));
  });

  router.get("/sites/:id", async (request, response) => {
    response.json(await getSiteInScope(context.pool, request.scope, parseIdParam(request)));
  });

  router.post("/sites", requireRole("admin"), async (request, response) => {
    const site = parseInput(siteSchema, request.body);
    response.status(201).json(await createSite(context, request.scope, site));
  });
}

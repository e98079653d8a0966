import { paymentRunSchema, windowSchema } from "@doodhbahi/domain/schemas/cycles";
import { idSchema, nameSchema } from "@doodhbahi/domain/schemas/fields";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseInput } from "../../http/validation.js";
import { selectSites } from "../sites/queries.js";
import { finaliseSites, previewSites } from "./service.js";

const previewQuerySchema = windowSchema.safeExtend(createPageSchema([nameSchema, idSchema]).shape);

export function addPaymentRunRoutes(router, context) {
  router.get("/payment-runs/preview", requireRole("admin"), async (request, response) => {
    const { type, start, limit, cursor } = parseInput(previewQuerySchema, request.query);
    const sites = await selectSites(context.pool, request.scope, { limit, cursor });
    const items = await previewSites(context, request.scope, sites.slice(0, limit), {
      type,
      start,
    });
    response.json({ ...buildPage(sites, items.length, (site) => [site.name, site.id]), items });
  });

  router.post("/payment-runs/finalise", requireRole("admin"), async (request, response) => {
    const run = parseInput(paymentRunSchema, request.body);
    response.json({ items: await finaliseSites(context, request.scope, run) });
  });
}

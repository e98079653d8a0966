import { idSchema } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";
import { requireRole } from "../../http/scope.js";
import { parseInput } from "../../http/validation.js";
import { getPlan } from "./service.js";

const querySchema = z.object({ site_id: idSchema.optional() });

export function addPlanningRoutes(router, context) {
  router.get("/planning", requireRole("admin", "processor"), async (request, response) => {
    const { site_id } = parseInput(querySchema, request.query);
    response.json(await getPlan(context, request.scope, site_id));
  });
}

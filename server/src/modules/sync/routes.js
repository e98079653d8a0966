import { dateSchema } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { syncSite } from "./service.js";

const syncSchema = z.object({ date: dateSchema.optional() });

export function addSyncRoutes(router, context) {
  router.post("/sites/:id/sync", requireRole("admin", "operator"), async (request, response) => {
    const { date } = parseInput(syncSchema, request.body);
    response.json(await syncSite(context, request.scope, parseIdParam(request), date));
  });
}

import { requireRole } from "../../http/scope.js";
import { parseIdParam } from "../../http/validation.js";
import { getFarmerSummary } from "./service.js";

export function addFarmerSummaryRoutes(router, context) {
  router.get(
    "/farmers/:id/summary",
    requireRole("admin", "operator", "farmer"),
    async (request, response) => {
      response.json(await getFarmerSummary(context, request.scope, parseIdParam(request)));
    },
  );
}

import { idSchema } from "@doodhbahi/domain/schemas/fields";
import { rateChartSchema } from "@doodhbahi/domain/schemas/rateCharts";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { calculateChartImpact } from "./chartImpact.js";
import { reviewCycle } from "./cycleReview.js";
import { getPayChange } from "./payChange.js";

const impactSchema = rateChartSchema.extend({ replaces_id: idSchema.optional() });

export function addExplanationRoutes(router, context) {
  router.post("/rate-charts/impact", requireRole("admin"), async (request, response) => {
    response.json(
      await calculateChartImpact(context, request.scope, parseInput(impactSchema, request.body)),
    );
  });

  router.get("/receipts/:id/pay-change", async (request, response) => {
    response.json(await getPayChange(context, request.scope, parseIdParam(request)));
  });

  router.get("/cycles/:id/review", requireRole("admin"), async (request, response) => {
    response.json({ items: await reviewCycle(context, request.scope, parseIdParam(request)) });
  });
}

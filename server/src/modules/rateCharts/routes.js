import { dateSchema, idSchema } from "@doodhbahi/domain/schemas/fields";
import { rateChartSchema } from "@doodhbahi/domain/schemas/rateCharts";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import {
  createRateChart,
  deleteRateChart,
  getRateChart,
  listRateCharts,
  replaceRateChart,
} from "./service.js";

const listQuerySchema = createPageSchema([dateSchema, idSchema]);

export function addRateChartRoutes(router, context) {
  const requireReader = requireRole("admin", "operator", "farmer");

  router.get("/rate-charts", requireRole("admin", "operator"), async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const charts = await listRateCharts(context, request.scope, query);
    response.json(buildPage(charts, query.limit, (chart) => [chart.effective_from, chart.id]));
  });

  router.get("/rate-charts/:id", requireReader, async (request, response) => {
    response.json(await getRateChart(context, request.scope, parseIdParam(request)));
  });

  router.post("/rate-charts", requireRole("admin"), async (request, response) => {
    const chart = parseInput(rateChartSchema, request.body);
    response.status(201).json(await createRateChart(context, request.scope, chart));
  });

  router.patch("/rate-charts/:id", requireRole("admin"), async (request, response) => {
    const changes = parseInput(rateChartSchema.partial(), request.body);
    response.json(await replaceRateChart(context, request.scope, parseIdParam(request), changes));
  });

  router.delete("/rate-charts/:id", requireRole("admin"), async (request, response) => {
    await deleteRateChart(context, request.scope, parseIdParam(request));
    response.status(204).end();
  });
}

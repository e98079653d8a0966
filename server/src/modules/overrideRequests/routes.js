import { idSchema, timestampSchema } from "@doodhbahi/domain/schemas/fields";
import {
  overrideDecisionSchema,
  overrideRequestSchema,
} from "@doodhbahi/domain/schemas/overrideRequests";
import { z } from "zod";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectOverrideRequests } from "./queries.js";
import {
  createOverrideRequest,
  decideOverrideRequest,
  getOverrideRequestDetail,
} from "./service.js";

const listQuerySchema = createPageSchema([timestampSchema, idSchema]).extend({
  status: z.enum(["open", "approved", "declined"]).optional(),
});

export function addOverrideRequestRoutes(router, context) {
  const requireRequester = requireRole("admin", "operator");

  const createDecisionHandler = (status) => async (request, response) => {
    const decision = { ...parseInput(overrideDecisionSchema, request.body), status };
    response.json(
      await decideOverrideRequest(context, request.scope, parseIdParam(request), decision),
    );
  };

  router.get("/override-requests", requireRequester, async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const rows = await selectOverrideRequests(context.pool, request.scope, query);
    response.json(buildPage(rows, query.limit, (row) => [row.created_at, row.id]));
  });

  router.get("/override-requests/:id", requireRequester, async (request, response) => {
    response.json(
      await getOverrideRequestDetail(context.pool, request.scope, parseIdParam(request)),
    );
  });

  router.post("/override-requests", requireRequester, async (request, response) => {
    const values = parseInput(overrideRequestSchema, request.body);
    response.status(201).json(await createOverrideRequest(context, request.scope, values));
  });

  router.post(
    "/override-requests/:id/approve",
    requireRole("admin"),
    createDecisionHandler("approved"),
  );
  router.post(
    "/override-requests/:id/decline",
    requireRole("admin"),
    createDecisionHandler("declined"),
  );
}

import { AUDITED_RECORD_TYPES } from "@doodhbahi/domain/constants";
import { z } from "zod";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseInput } from "../../http/validation.js";
import { selectAuditEvents } from "./queries.js";

const listQuerySchema = createPageSchema([z.int()]).extend({
  record_type: z.enum(AUDITED_RECORD_TYPES).optional(),
});

export function addAuditRoutes(router, { pool }) {
  router.get("/audit-events", requireRole("admin"), async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const events = await selectAuditEvents(pool, request.scope, query);
    response.json(buildPage(events, query.limit, ({ id }) => [Number(id)]));
  });
}

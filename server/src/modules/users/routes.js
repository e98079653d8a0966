import { STAFF_ROLES } from "@doodhbahi/domain/constants";
import { userSchema, userUpdateSchema } from "@doodhbahi/domain/schemas/accounts";
import { idSchema, nameSchema, searchSchema } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectStaffUsers } from "./queries.js";
import { changeStaffUser, createStaffUser, getStaffUser } from "./service.js";

const listQuerySchema = createPageSchema([nameSchema, idSchema]).extend({
  role: z.enum(STAFF_ROLES).optional(),
  search: searchSchema,
});

export function addUserRoutes(router, context) {
  const requireAdmin = requireRole("admin");

  router.get("/users", requireAdmin, async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const users = await selectStaffUsers(context.pool, request.scope, query);
    response.json(buildPage(users, query.limit, (user) => [user.name, user.id]));
  });

  router.get("/users/:id", requireAdmin, async (request, response) => {
    response.json(await getStaffUser(context.pool, request.scope, parseIdParam(request)));
  });

  router.post("/users", requireAdmin, async (request, response) => {
    const user = parseInput(userSchema, request.body);
    response.status(201).json(await createStaffUser(context, request.scope, user));
  });

  router.patch("/users/:id", requireAdmin, async (request, response) => {
    const changes = parseInput(userUpdateSchema, request.body);
    response.json(await changeStaffUser(context, request.scope, parseIdParam(request), changes));
  });

  // Collections and audit events reference their user, so deleting deactivates.
  router.delete("/users/:id", requireAdmin, async (request, response) => {
    await changeStaffUser(context, request.scope, parseIdParam(request), { active: false });
    response.status(204).end();
  });
}

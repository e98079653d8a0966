import { createTextSchema } from "@doodhbahi/domain/schemas/fields";
import { z } from "zod";
import { requireRecord } from "../../http/errors.js";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import * as queries from "./queries.js";
import { renderNotification } from "./render.js";

const listQuerySchema = createPageSchema([z.int()]);
const readSchema = z.object({ read: z.boolean() });
const pushTokenSchema = z.object({ token: createTextSchema(2000) });

export function addNotificationRoutes(router, { pool, gateways }) {
  router.get("/notifications", async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    const rows = await queries.selectNotifications(pool, request.scope, query);
    const page = buildPage(rows, query.limit, (row) => [Number(row.sequence_number)]);
    response.json({
      ...page,
      items: page.items.map((row) => renderNotification(row, request.scope)),
    });
  });

  router.get("/notifications/unread-count", async (request, response) => {
    response.json({ count: await queries.selectUnreadCount(pool, request.scope) });
  });

  router.post("/notifications/read", async (request, response) => {
    await queries.markNotificationsRead(pool, request.scope);
    response.status(204).end();
  });

  router.patch("/notifications/:id", async (request, response) => {
    const id = parseIdParam(request);
    const { read } = parseInput(readSchema, request.body);
    const row = await queries.updateNotificationRead(pool, request.scope, id, read);
    response.json(renderNotification(requireRecord(row, "notification", id), request.scope));
  });

  router.post("/push-token", async (request, response) => {
    const { token } = parseInput(pushTokenSchema, request.body);
    await gateways.push?.registerToken(request.scope.userId, token, request.scope.sessionId);
    response.json({ push_enabled: Boolean(gateways.push) });
  });

  router.delete("/push-token", async (request, response) => {
    await queries.deletePushToken(pool, request.scope);
    response.status(204).end();
  });
}

import { STAFF_ROLES } from "@doodhbahi/domain/constants";
import {
  idSchema,
  nameSchema,
  searchSchema,
  timestampSchema,
} from "@doodhbahi/domain/schemas/fields";
import { messageSchema, threadSchema } from "@doodhbahi/domain/schemas/messages";
import { z } from "zod";
import { buildPage, createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseIdParam, parseInput } from "../../http/validation.js";
import { selectStaffUsers } from "../users/queries.js";
import { selectMessages, selectThreads, selectUnreadMessageCount } from "./queries.js";
import { getThread, markThreadRead, openThread, sendMessage } from "./service.js";

const threadsQuerySchema = createPageSchema([timestampSchema, idSchema]);
const messagesQuerySchema = createPageSchema([z.int32()]).extend({ thread_id: idSchema });
const contactsQuerySchema = createPageSchema([nameSchema, idSchema]).extend({
  search: searchSchema,
});
const readSchema = z.object({ sequence_number: z.int32().min(0) });

export function addMessageRoutes(router, context) {
  const { pool } = context;

  router.get("/contacts", requireRole(...STAFF_ROLES), async (request, response) => {
    const query = parseInput(contactsQuerySchema, request.query);
    const users = await selectStaffUsers(pool, request.scope, { ...query, active: true });
    const contacts = users.map(({ id, name, role }) => ({ id, name, role }));
    const page = buildPage(contacts, query.limit, ({ name, id }) => [name, id]);
    response.json({ ...page, items: page.items.filter(({ id }) => id !== request.scope.userId) });
  });

  router.get("/threads", async (request, response) => {
    const query = parseInput(threadsQuerySchema, request.query);
    const threads = await selectThreads(pool, request.scope, query);
    response.json(buildPage(threads, query.limit, (thread) => [thread.last_message_at, thread.id]));
  });

  router.post("/threads", async (request, response) => {
    response.json(await openThread(context, request.scope, parseInput(threadSchema, request.body)));
  });

  router.get("/threads/:id", async (request, response) => {
    response.json(await getThread(pool, request.scope, parseIdParam(request)));
  });

  router.post("/threads/:id/read", async (request, response) => {
    const { sequence_number } = parseInput(readSchema, request.body);
    await markThreadRead(context, request.scope, parseIdParam(request), sequence_number);
    response.status(204).end();
  });

  router.get("/messages", async (request, response) => {
    const query = parseInput(messagesQuerySchema, request.query);
    await getThread(pool, request.scope, query.thread_id);
    const messages = await selectMessages(pool, request.scope, query);
    response.json(buildPage(messages, query.limit, (message) => [message.sequence_number]));
  });

  router.get("/messages/unread-count", async (request, response) => {
    response.json({ count: await selectUnreadMessageCount(pool, request.scope) });
  });

  router.post("/messages", async (request, response) => {
    const { message, isReplay } = await sendMessage(
      context,
      request.scope,
      parseInput(messageSchema, request.body),
    );
    response.status(isReplay ? 200 : 201).json(message);
  });
}

import { randomUUID } from "node:crypto";
import { readBody } from "../fixtures.js";
import { buildForRecord } from "./fixture.js";
import { ADMIN, ADMIN_AND_OPERATOR, ALL_BUT_FARMER, ALL_ROLES } from "./roles.js";

const ARTICLE = { title: "Washing cans", body_markdown: "Rinse with hot water.", language: "en" };

function buildMessage(thread) {
  return { id: randomUUID(), thread_id: thread.id, body: "The tanker is late." };
}

/** Returns a thread in which the user of `role` has received a message. */
async function createThread({ clients }, role) {
  const sender = role === "admin" ? clients.operator : clients.admin;
  const thread = await readBody(sender.post("/threads", { user_id: clients[role].user.id }));
  await readBody(sender.post("/messages", buildMessage(thread)));
  return thread;
}

async function buildInboxRequest(fixture, role) {
  await createThread(fixture, role);
  return { query: { limit: 50 } };
}

async function createNotification(fixture, role) {
  await createThread(fixture, role);
  const { items } = await readBody(fixture.clients[role].get("/notifications"));
  return items[0];
}

function createArticle({ admin }) {
  return readBody(admin.post("/training-articles", ARTICLE));
}

export const COMMUNICATION_ROWS = [
  {
    route: "GET /contacts",
    roles: ALL_BUT_FARMER,
    build: () => ({ query: { limit: 50, search: "Test" } }),
  },
  { route: "GET /threads", roles: ALL_ROLES, build: buildInboxRequest },
  {
    route: "POST /threads",
    variant: "site",
    roles: ALL_ROLES,
    build: ({ site }) => ({ body: { site_id: site.id } }),
  },
  {
    route: "POST /threads",
    variant: "farmer",
    roles: ADMIN_AND_OPERATOR,
    build: ({ farmer }) => ({ body: { user_id: farmer.user_id } }),
  },
  { route: "GET /threads/:id", roles: ALL_ROLES, build: buildForRecord(createThread) },
  {
    route: "POST /threads/:id/read",
    roles: ALL_ROLES,
    build: buildForRecord(createThread, { body: { sequence_number: 1 } }),
  },
  {
    route: "GET /messages",
    roles: ALL_ROLES,
    build: async (fixture, role) => ({
      query: { limit: 50, thread_id: (await createThread(fixture, role)).id },
    }),
  },
  {
    route: "POST /messages",
    roles: ALL_ROLES,
    build: async (fixture, role) => ({ body: buildMessage(await createThread(fixture, role)) }),
  },
  { route: "GET /messages/unread-count", roles: ALL_ROLES },
  { route: "GET /notifications", roles: ALL_ROLES, build: buildInboxRequest },
  { route: "GET /notifications/unread-count", roles: ALL_ROLES },
  { route: "POST /notifications/read", roles: ALL_ROLES },
  {
    route: "PATCH /notifications/:id",
    roles: ALL_ROLES,
    build: buildForRecord(createNotification, { body: { read: true } }),
  },
  {
    route: "POST /push-token",
    roles: ALL_ROLES,
    build: () => ({ body: { token: "device-token" } }),
  },
  { route: "DELETE /push-token", roles: ALL_ROLES },
  {
    route: "GET /training-articles",
    roles: ALL_ROLES,
    build: () => ({ query: { limit: 50, language: "en" } }),
  },
  { route: "POST /training-articles", roles: ADMIN, build: () => ({ body: ARTICLE }) },
  {
    route: "GET /training-articles/:id",
    roles: ALL_ROLES,
    organisationWideFields: ["id"],
    build: buildForRecord(createArticle),
  },
  {
    route: "PATCH /training-articles/:id",
    roles: ADMIN,
    build: buildForRecord(createArticle, { body: ARTICLE }),
  },
  { route: "DELETE /training-articles/:id", roles: ADMIN, build: buildForRecord(createArticle) },
];

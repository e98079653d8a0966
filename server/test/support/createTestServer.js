import express from "express";
import { createScratchDatabase } from "../../../dev/server/database.js";
import { startLocalApi } from "../../../dev/server/localApi.js";
import { startSession } from "../../src/modules/auth/service.js";
import { insertUser } from "../../src/modules/users/queries.js";

/** Follows the system time until `setTime(instant)`; `setTime(null)` resumes it. */
function createFakeClock() {
  let fixedInstant = null;
  return {
    now: () => new Date(fixedInstant ?? Date.now()),
    setTime(instant) {
      fixedInstant = instant;
    },
  };
}

/** Routes that let fixtures in another process read the fake gateways and start sessions. */
function createControlRouter(context) {
  const router = express.Router();
  router.get("/test/sent-messages/:gateway", (request, response) => {
    response.json(context.gateways[request.params.gateway].sentMessages);
  });
  router.post("/test/sessions", express.json(), async (request, response) => {
    const userId = request.body.user_id ?? (await insertUser(context.pool, request.body));
    response.json(await startSession(context, userId));
  });
  return router;
}

/** Serves the real app on a scratch database. `options` are those of startLocalApi. */
export async function createTestServer(options) {
  const database = await createScratchDatabase();
  const api = await startLocalApi({
    databaseUrl: database.url,
    clock: createFakeClock(),
    createMiddleware: createControlRouter,
    ...options,
  });
  async function close() {
    await api.close();
    await database.drop();
  }
  return { ...api, close };
}

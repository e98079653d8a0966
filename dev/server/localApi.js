import { once } from "node:events";
import { createApp } from "@doodhbahi/server/src/app.js";
import { systemClock } from "@doodhbahi/server/src/clock.js";
import { readConfig } from "@doodhbahi/server/src/config.js";
import { runMigrations } from "@doodhbahi/server/src/db/migrate.js";
import { createPool } from "@doodhbahi/server/src/db/pool.js";
import { startHttpServer } from "@doodhbahi/server/src/http/server.js";
import { createLogger } from "@doodhbahi/server/src/logger.js";
import cors from "cors";
import express from "express";
import { DEV_ENVIRONMENT } from "./environment.js";
import { createFakeCodeDeliveryGateway } from "./fakeCodeDelivery.js";
import { createFakePushGateway } from "./fakePush.js";

/**
 * Migrates `databaseUrl` and serves the real app with fake gateways.
 * `createMiddleware(context)` optionally returns middleware that runs before the app.
 */
export async function startLocalApi({
  databaseUrl,
  host = "127.0.0.1",
  port = 0,
  clock = systemClock,
  logger = createLogger({ level: "error" }),
  gateways,
  createMiddleware,
}) {
  await runMigrations(databaseUrl, logger);
  const pool = createPool(databaseUrl, logger);
  const context = {
    pool,
    config: readConfig({ ...DEV_ENVIRONMENT, DATABASE_URL: databaseUrl }),
    gateways: {
      codeDelivery: createFakeCodeDeliveryGateway(),
      push: createFakePushGateway(pool),
      ...gateways,
    },
    clock,
    logger,
  };

  // The browser preview has another origin than the API. A phone needs no CORS.
  const app = express().use(cors());
  if (createMiddleware) app.use(createMiddleware(context));
  const server = await startHttpServer(app.use(createApp(context)), { host, port });

  async function close() {
    server.closeAllConnections();
    await once(server.close(), "close");
    await context.pool.end();
  }
  return { ...context, url: `http://127.0.0.1:${server.address().port}`, close };
}

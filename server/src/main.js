import { once } from "node:events";
import { createApp } from "./app.js";
import { systemClock } from "./clock.js";
import { readConfig } from "./config.js";
import { runMigrations } from "./db/migrate.js";
import { createPool } from "./db/pool.js";
import { createCodeDeliveryGateway } from "./gateways/codeDelivery.js";
import { createWebhookPushGateway } from "./gateways/push.js";
import { startHttpServer, stopHttpServer } from "./http/server.js";
import { startJobs } from "./jobs.js";
import { createLogger } from "./logger.js";
import { verifyEncryptionKeys } from "./modules/encryption/service.js";

// Longer than any query, and than the time that an export waits for a stalled client.
const DATABASE_SOCKET_TIMEOUT_MS = 90_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

const logger = createLogger();

async function createContext() {
  const config = readConfig(process.env);
  await runMigrations(config.databaseUrl, logger);
  const pool = createPool(config.databaseUrl, logger, {
    socketTimeoutMs: DATABASE_SOCKET_TIMEOUT_MS,
  });
  const gateways = {
    codeDelivery: createCodeDeliveryGateway(config),
    push: createWebhookPushGateway(pool, config),
  };
  return { pool, config, gateways, clock: systemClock, logger };
}

function exitWithError(error) {
  logger.fatal({ err: error }, error.message);
  process.exit(1);
}

async function runServer() {
  const context = await createContext();
  await verifyEncryptionKeys(context);
  const server = await startHttpServer(createApp(context), context.config);
  const stopJobs = startJobs(context);
  const stopSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info({ host: context.config.host, port: server.address().port }, "Server listening");

  const [signal] = await stopSignal;
  logger.info({ signal }, "Server stopping");
  const timeoutError = new Error(`Shutdown exceeded the timeout of ${SHUTDOWN_TIMEOUT_MS} ms`);
  setTimeout(() => exitWithError(timeoutError), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([stopHttpServer(server), stopJobs()]);
  await context.pool.end();
}

await runServer().catch(exitWithError);

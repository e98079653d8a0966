import { once } from "node:events";
import { createApp } from "./app.js";
import { systemClock } from "./clock.js";
import { readConfig } from "./config.js";
import { runMigrations } from "./db/migrate.js";
import { createPool } from "./db/pool.js";
import { createCodeDeliveryGateway } from "./gateways/codeDelivery.js";
import { createWebhookPushGateway } from "./gateways/push.js";
import { startJobs } from "./jobs.js";
import { createLogger } from "./logger.js";
import { verifyEncryptionKeys } from "./modules/encryption/service.js";

// Longer than any query, and than the time that an export waits for a stalled client.
const DATABASE_SOCKET_TIMEOUT_MS = 90_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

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

async function startHttpServer(context) {
  const { host, port } = context.config;
  const server = createApp(context).listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${error.code}`);
  }
  return server;
}

/** Refuses new connections, and resolves when the requests in progress have their responses. */
async function stopHttpServer(server) {
  // close() ends only the keep-alive connections that are idle when it is called.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(server.close(), "close");
  clearInterval(timer);
}

function exitWithError(error) {
  logger.fatal({ err: error }, error.message);
  process.exit(1);
}

async function runServer() {
  const context = await createContext();
  await verifyEncryptionKeys(context);
  const server = await startHttpServer(context);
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

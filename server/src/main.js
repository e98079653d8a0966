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

const SHUTDOWN_TIMEOUT_MS = 15_000;

const logger = createLogger();

async function startServer() {
  const config = readConfig(process.env);
  await runMigrations(config.databaseUrl, logger);
  const pool = createPool(config.databaseUrl, logger);
  const gateways = {
    codeDelivery: createCodeDeliveryGateway(config),
    push: createWebhookPushGateway(pool, config),
  };
  const context = { pool, config, gateways, clock: systemClock, logger };

  await verifyEncryptionKeys(context);
  const server = createApp(context).listen(config.port, config.host);
  await once(server, "listening");
  const stopJobs = startJobs(context);
  logger.info({ host: config.host, port: server.address().port }, "Server listening");

  async function stopServer(signal) {
    logger.info({ signal }, "Server stopping");
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([once(server.close(), "close"), stopJobs()]);
    await pool.end();
  }
  process.once("SIGTERM", stopServer);
  process.once("SIGINT", stopServer);
}

try {
  await startServer();
} catch (error) {
  logger.fatal({ err: error }, `Server failed to start: ${error.message}`);
  process.exit(1);
}

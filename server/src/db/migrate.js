import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

/** Applies pending migrations. Concurrent processes wait on an advisory lock. */
export async function runMigrations(databaseUrl, logger) {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  logger.info({ applied: migrations.map(({ name }) => name) }, "Migrations complete");
}

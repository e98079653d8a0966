import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

/** Applies pending migrations. Concurrent processes wait on an advisory lock. */
export async function runMigrations(databaseUrl, logger) {
  try {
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
  } catch (error) {
    // A failure to connect to several addresses has a code and no message.
    const reason = error.message || error.code;
    throw new Error(`Cannot migrate the database of DATABASE_URL: ${reason}`, { cause: error });
  }
}

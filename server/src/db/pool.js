import pg from "pg";

const CONNECTION_TIMEOUT_MS = 5000;

// The default parser would turn a business date into a Date in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection (idle or checked out) would crash the process.
  const logConnectionError = (error) => logger.warn({ err: error }, "Database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

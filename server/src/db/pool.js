import pg from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
// Socket errors, and the SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown).
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT|08|53|57P)/;
// pg reports these connection failures without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)/;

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

export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

import { Socket } from "node:net";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
// Releases the site locks of a process that froze or lost its network inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
// Socket errors, and the SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown).
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT|08|53|57P)/;
// pg reports these connection failures without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)/;

// The default parser would turn a business date into a Date in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

function createSocket(timeoutMs) {
  const socket = new Socket().setTimeout(timeoutMs);
  return socket.on("timeout", () => socket.destroy());
}

/**
 * @param options.socketTimeoutMs closes a connection after this long without traffic, so that a
 *   database host that stops responding cannot hold every connection of the pool; 0 disables it
 */
export function createPool(databaseUrl, logger, { socketTimeoutMs = 0 } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation takes several times longer than the report queries that trigger it.
    options: "-c jit=off",
    stream: () => createSocket(socketTimeoutMs),
  });
  // Without listeners, a dropped connection (idle or checked out) would crash the process.
  const logConnectionError = (error) => logger.warn({ err: error }, "Database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

export function isDatabaseUnavailable({ syscall, code, message }) {
  return (
    syscall === "connect" ||
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message)
  );
}

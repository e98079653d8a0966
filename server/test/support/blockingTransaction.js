import { waitUntil } from "./waitUntil.js";

/** Runs a statement in a transaction that keeps its row locks until `commit`. */
export async function startBlockingTransaction(pool, text, values) {
  const client = await pool.connect();
  await client.query("BEGIN");
  await client.query(text, values);
  const { rows } = await client.query("SELECT pg_backend_pid() AS pid");

  async function isBlockingQuery() {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))",
      [rows[0].pid],
    );
    return rowCount > 0;
  }
  return {
    waitForBlockedQuery: () => waitUntil(isBlockingQuery),
    async commit() {
      await client.query("COMMIT");
      client.release();
    },
  };
}

export function holdSiteLock(pool, site) {
  return startBlockingTransaction(pool, "SELECT FROM sites WHERE id = $1 FOR NO KEY UPDATE", [
    site.id,
  ]);
}

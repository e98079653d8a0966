import { runInTransaction } from "./transaction.js";

/**
 * Runs `callback(client)` unless any process has already completed the run `runName`. The claim
 * commits with the callback's writes, so a failed run is tried again.
 */
export function runOnce(pool, runName, callback) {
  return runInTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      "INSERT INTO job_runs (name) VALUES ($1) ON CONFLICT DO NOTHING",
      [runName],
    );
    if (rowCount === 1) await callback(client);
  });
}

export async function deleteOldJobRuns(db) {
  await db.query("DELETE FROM job_runs WHERE created_at < now() - interval '7 days'");
}

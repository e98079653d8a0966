/** Runs `callback(client)` in a READ COMMITTED transaction and returns its result. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    await client.query("BEGIN ISOLATION LEVEL READ COMMITTED");
    const result = await callback(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys a connection that cannot roll back.
    await client.query("ROLLBACK").then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    throw error;
  }
}

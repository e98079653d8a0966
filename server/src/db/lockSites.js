/**
 * Takes the lock that serialises every write to a site's collections, ledger and cycles, and
 * returns the ids of the sites that exist. Call it first in the transaction, as its own statement:
 * under READ COMMITTED, only later statements see what the previous lock holder committed.
 */
export async function lockSites(client, scope, siteIds) {
  // Lock sites in id order so concurrent batches cannot deadlock.
  const { rows } = await client.query({
    name: "lockSites",
    text: "SELECT id FROM sites WHERE org_id = $1 AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE",
    values: [scope.orgId, siteIds],
  });
  return rows.map(({ id }) => id);
}

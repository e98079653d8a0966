import { requireRecord } from "../http/errors.js";
import { runInTransaction } from "./transaction.js";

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

/** Runs `callback(client)` in a transaction under the lock of `siteId`, or throws 404. */
export function runWithLockedSite(pool, scope, siteId, callback) {
  return runInTransaction(pool, async (client) => {
    const [lockedSiteId] = await lockSites(client, scope, [siteId]);
    requireRecord(lockedSiteId, "site", siteId);
    return callback(client);
  });
}

/**
 * Runs `callback(client)` under the lock that serialises changes across sites: admin roles, the
 * site tree, rate charts and payouts. It is always taken before any site lock.
 */
export function runWithLockedOrganisation(pool, scope, callback) {
  return runInTransaction(pool, async (client) => {
    await client.query("SELECT FROM organisations WHERE id = $1 FOR NO KEY UPDATE", [scope.orgId]);
    return callback(client);
  });
}

// The production process behind a proxy that interrupts its database connections.
import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { createPool, isDatabaseUnavailable } from "../src/db/pool.js";
import { postLogin } from "./support/accountFixtures.js";
import { holdSiteLock } from "./support/blockingTransaction.js";
import { waitForLogEntry } from "./support/deployment.js";
import { buildCollection, createClient, createDairy, createFarmer } from "./support/fixtures.js";
import { startDatabaseProxy } from "./support/loopbackServers.js";
import { startServerProcess } from "./support/serverProcess.js";
import { server } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

const proxy = await startDatabaseProxy(server.config.databaseUrl);
const serverProcess = await startServerProcess(proxy.url);
const dairy = await createDairy(server);
const admin = createClient(serverProcess, dairy.admin);

afterEach(async () => {
  proxy.endOutage();
  await waitUntil(async () => (await admin.get("/health")).ok);
});
after(async () => {
  await serverProcess.stop();
  proxy.close();
});

test("answers 503, never 401 or 500, while the database is down", async () => {
  proxy.startOutage();

  const responses = [
    await admin.get("/health"),
    await admin.get("/me"),
    await admin.get("/collections", { format: "csv" }),
    await admin.post("/collections", buildCollection(dairy.farmer)),
    await postLogin(serverProcess, admin.user.email),
  ];

  for (const { status, body } of responses)
    assert.deepEqual([status, body.error.code], [503, "unavailable"]);
});

test("serves the first request after an outage that failed a background job", async () => {
  proxy.startOutage();
  await waitForLogEntry(serverProcess, "Job failed");

  proxy.endOutage();

  assert.equal((await admin.get("/me")).status, 200);
});

test("stores an upload once when it is repeated after losing its connection", async () => {
  const collection = buildCollection(await createFarmer(admin, dairy.site));
  const siteLock = await holdSiteLock(server.pool, dairy.site);
  const [interruptedResponse] = await Promise.all([
    admin.post("/collections", collection),
    siteLock.waitForBlockedQuery().then(proxy.startOutage).finally(siteLock.commit),
  ]);
  proxy.endOutage();

  const repeatedResponse = await admin.post("/collections", collection);

  assert.deepEqual([interruptedResponse.status, repeatedResponse.status], [503, 201]);
});

test("a pool replaces a connection to a host that stopped responding", async (t) => {
  const stallingProxy = await startDatabaseProxy(server.config.databaseUrl);
  const pool = createPool(stallingProxy.url, server.logger, { socketTimeoutMs: 2000 });
  t.after(() => pool.end().finally(stallingProxy.close));
  await pool.query("SELECT 1");

  stallingProxy.stallConnections();

  await assert.rejects(pool.query("SELECT 1"), (error) => isDatabaseUnavailable(error));
  assert.equal((await pool.query("SELECT 1")).rowCount, 1);
});

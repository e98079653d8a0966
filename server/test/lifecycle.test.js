// Start-up and shutdown of the production process.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createScratchDatabase } from "../../dev/server/database.js";
import { holdSiteLock } from "./support/blockingTransaction.js";
import { closeAfterTest, startProcessForTest, waitForLogEntry } from "./support/deployment.js";
import { buildCollection, createClient, createDairy } from "./support/fixtures.js";
import { startResettingServer } from "./support/loopbackServers.js";
import { server } from "./support/testServer.js";

const { databaseUrl } = server.config;

test("two processes that start together both migrate and serve an empty database", async (t) => {
  const database = await createScratchDatabase();
  t.after(() => database.drop());

  const processes = await Promise.all([
    startProcessForTest(t, database.url),
    startProcessForTest(t, database.url),
  ]);

  for (const serverProcess of processes) {
    assert.deepEqual((await createClient(serverProcess).get("/auth/options")).body, {
      sms_enabled: false,
    });
  }
});

test("exits with the name of a missing variable", async (t) => {
  await assert.rejects(
    startProcessForTest(t, databaseUrl, { TOKEN_SECRET: "" }),
    /exited with code 1: .*"msg":"TOKEN_SECRET is required"/,
  );
});

test("exits naming DATABASE_URL, without its password, when the database is down", async (t) => {
  const { host } = await closeAfterTest(t, startResettingServer());

  const error = await startProcessForTest(
    t,
    `postgres://dairy:secret-password@${host}/dairy`,
  ).catch((rejection) => rejection);

  assert.match(error.message, /exited with code 1: .*Cannot migrate the database of DATABASE_URL/);
  assert.doesNotMatch(error.message, /secret-password/);
});

test("exits naming PORT when the port is in use", async (t) => {
  await assert.rejects(
    startProcessForTest(t, databaseUrl, { PORT: new URL(server.url).port }),
    /Cannot listen on HOST 127.0.0.1 and PORT \d+: EADDRINUSE/,
  );
});

test("logs a request as JSON with its route pattern and user", async (t) => {
  const serverProcess = await startProcessForTest(t, databaseUrl);
  const { admin, farmer } = await createDairy(server);

  await createClient(serverProcess, admin).get(`/farmers/${farmer.id}`);

  const { method, route, status, user_id } = await waitForLogEntry(
    serverProcess,
    "Request complete",
  );
  assert.deepEqual([method, route, status, user_id], ["GET", "/farmers/:id", 200, admin.user.id]);
});

for (const signal of ["SIGTERM", "SIGINT"]) {
  test(`completes an upload in progress before it exits on ${signal}`, async (t) => {
    const serverProcess = await startProcessForTest(t, databaseUrl);
    const { admin, site, farmer } = await createDairy(server);
    const siteLock = await holdSiteLock(server.pool, site);

    const [{ status }, exitCode] = await Promise.all([
      createClient(serverProcess, admin).post("/collections", buildCollection(farmer)),
      siteLock.waitForBlockedQuery().then(() => serverProcess.stop(signal)),
      waitForLogEntry(serverProcess, "Server stopping").finally(siteLock.commit),
    ]);

    assert.deepEqual([status, exitCode], [201, 0]);
  });
}

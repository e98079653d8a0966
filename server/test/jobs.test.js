import assert from "node:assert/strict";
import { test } from "node:test";
import { addDaysToDate } from "@doodhbahi/domain/dates";
import { getToday } from "../src/clock.js";
import { runOnce } from "../src/db/jobRuns.js";
import { deleteExpiredRows } from "../src/jobs.js";
import {
  createAdmin,
  createCollection,
  createFarmer,
  createRateChart,
  createSite,
  readBody,
} from "./support/fixtures.js";
import { createFarmerWithEmptyInbox, uploadDailyCollections } from "./support/inbox.js";
import { pickColumns, readAllItems, readNotifications } from "./support/lists.js";
import { startWebhookServer } from "./support/loopbackServers.js";
import { startServerProcess } from "./support/serverProcess.js";
import { server } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

/** The production process uses the system clock, so this picks the zone where it is noon now. */
function getNoonTimeZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return hoursWest === 0 ? "UTC" : `Etc/GMT${hoursWest > 0 ? "+" : ""}${hoursWest}`;
}

async function createAdminWithDueDigest() {
  const time_zone = getNoonTimeZone();
  const admin = await createAdmin(server, { time_zone });
  const farmer = await createFarmer(admin, await createSite(admin));
  await createRateChart(admin);
  const today = getToday(server.clock, time_zone);
  for (const daysAgo of [1, 2, 3, 4])
    await createCollection(admin, farmer, { date: addDaysToDate(today, -daysAgo) });
  return admin;
}

test("runs a scheduled job once for concurrent claims", async (context) => {
  const job = context.mock.fn();

  await Promise.all(Array.from({ length: 8 }, () => runOnce(server.pool, "concurrent", job)));

  assert.equal(job.mock.callCount(), 1);
});

test("runs a scheduled job again after it failed", async (context) => {
  const job = context.mock.fn();
  await assert.rejects(runOnce(server.pool, "failing", (client) => client.query("SELECT 1 / 0")));

  await runOnce(server.pool, "failing", job);

  assert.equal(job.mock.callCount(), 1);
});

test("stores and pushes one digest with two server processes", async (context) => {
  const webhook = await startWebhookServer();
  context.after(webhook.close);
  const admin = await createAdminWithDueDigest();
  await readBody(admin.post("/push-token", { token: "admin-phone" }));
  const startProcess = () =>
    startServerProcess(server.config.databaseUrl, { PUSH_WEBHOOK_URL: webhook.url });

  const processes = await Promise.all([startProcess(), startProcess()]);
  try {
    await waitUntil(() => webhook.requests.length > 0);
  } finally {
    // A process completes its running jobs before it exits.
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  }

  const digests = await readNotifications(admin, "shift_digest");
  assert.deepEqual([digests.length, webhook.requests.length], [1, 1]);
});

test("deletes only the notifications that are older than 90 days", async () => {
  const dairy = await createFarmerWithEmptyInbox(server);
  const [expiredId, keptId] = await uploadDailyCollections(dairy, 2);
  const setCreatedAt = (recordId, instant) =>
    server.pool.query("UPDATE notifications SET created_at = $2 WHERE record_id = $1", [
      recordId,
      instant,
    ]);
  await setCreatedAt(expiredId, "2025-01-01T11:59:00Z");
  await setCreatedAt(keptId, "2025-01-01T12:01:00Z");

  await deleteExpiredRows({ ...server, clock: { now: () => new Date("2025-04-01T12:00:00Z") } });

  const notifications = await readAllItems(dairy.farmerClient, "/notifications");
  assert.deepEqual(pickColumns(notifications, "record_id"), [[keptId]]);
});

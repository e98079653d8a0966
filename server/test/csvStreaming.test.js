import assert from "node:assert/strict";
import { once } from "node:events";
import { get } from "node:http";
import { finished } from "node:stream/promises";
import { after, afterEach, test } from "node:test";
import { createLogger } from "../src/logger.js";
import { createTestServer } from "./support/createTestServer.js";
import { createDairy } from "./support/fixtures.js";
import { waitUntil } from "./support/waitUntil.js";

// About 20 MB of CSV, which exceeds the socket buffers, so an unread export stays in progress.
const ROW_COUNT = 20_000;

const server = await createTestServer({ logger: createLogger({ level: "silent" }) });
const { pool } = server;
const { admin, farmer } = await createDairy(server);
await pool.query(
  `INSERT INTO collections (org_id, id, site_id, farmer_id, date, shift, milk_type, litres, source,
     rate, amount, status, reject_reason, operator_id, created_at)
   SELECT $1, gen_random_uuid(), $2, $3, '2026-06-05', 'morning', 'cow', 1, 'manual',
     0, 0, 'rejected', repeat('ख', 300), $4, now()
   FROM generate_series(1, $5)`,
  [admin.organisation.id, farmer.site_id, farmer.id, admin.user.id, ROW_COUNT],
);

function countBusyConnections() {
  return pool.totalCount - pool.idleCount;
}

function requestExport() {
  const headers = { Authorization: `Bearer ${admin.token}` };
  return get(`${server.url}/collections?format=csv`, { headers });
}

/** Returns the response without reading its body. */
async function startExport() {
  const [response] = await once(requestExport(), "response");
  return response;
}

async function selectExportBackends() {
  const { rows } = await pool.query(
    `SELECT pid, wait_event_type FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'SELECT c.date AS date%'`,
  );
  return rows;
}

afterEach(() => waitUntil(() => countBusyConnections() === 0));
after(() => server.close());

test("streams every row of a large compressed export", async () => {
  const { headers, text } = await admin.get("/collections", { format: "csv" });

  const lineCount = text.trimEnd().split("\r\n").length;
  assert.deepEqual([headers["content-encoding"], lineCount], ["gzip", 20_001]);
});

test("releases the connection when the client disconnects during the export", async () => {
  const response = await startExport();
  assert.equal(countBusyConnections(), 1);

  response.destroy();

  await waitUntil(() => countBusyConnections() === 0);
});

test("releases the connection when the client disconnects before the first row", async () => {
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query("BEGIN; LOCK TABLE collections");
    const request = requestExport();
    await waitUntil(async () =>
      (await selectExportBackends()).some((backend) => backend.wait_event_type === "Lock"),
    );
    assert.equal(countBusyConnections(), 2);

    await once(request.destroy(), "error");

    await waitUntil(() => countBusyConnections() === 1);
  } finally {
    lockHolder.release(true);
  }
});

test("aborts the download when the database connection is lost", async () => {
  const response = await startExport();

  for (const { pid } of await selectExportBackends())
    await pool.query("SELECT pg_terminate_backend($1)", [pid]);

  await assert.rejects(finished(response.resume()), { code: "ECONNRESET" });
});

test("refuses a fifth concurrent export", async () => {
  const responses = await Promise.all(Array.from({ length: 5 }, startExport));
  for (const response of responses) response.destroy();

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 200, 200, 200, 429]);
});

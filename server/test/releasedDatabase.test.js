import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import pg from "pg";
import { createScratchDatabase } from "../../dev/server/database.js";
import { createClient, createFinalisedCycle, readBody } from "./support/fixtures.js";
import { startServerProcess } from "./support/serverProcess.js";

const DUMP_URL = new URL("releasedFormats/database-1.0.0.sql", import.meta.url);
const DUMP_ENCRYPTION_KEY = Buffer.alloc(32, "development").toString("base64");
const DUMP_LOGIN = { email: "admin@dairy.example", password: "test-password-1" };

async function restoreDump(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFileSync(DUMP_URL, "utf8"));
  await client.end();
}

const database = await createScratchDatabase();
await restoreDump(database.url);
const server = await startServerProcess(database.url, { ENCRYPTION_KEYS: DUMP_ENCRYPTION_KEY });
after(async () => {
  await server.stop();
  await database.drop();
});
const session = await readBody(createClient(server).post("/auth/login", DUMP_LOGIN));
const admin = createClient(server, session);

/** Returns the values of `fields` for each item of the list at `path`. */
async function readListValues(path, ...fields) {
  const { items } = await readBody(admin.get(path));
  return items.map((item) => fields.map((field) => item[field]));
}

test("a database of version 1.0.0 keeps its collections", async () => {
  assert.deepEqual(
    await readListValues("/collections?to=2026-06-10", "litres", "amount", "status"),
    [
      ["6.125", "257.25", "paid"],
      ["10.000", "0.00", "rejected"],
      ["10.000", "420.00", "paid"],
    ],
  );
});

test("a database of version 1.0.0 keeps its receipts", async () => {
  assert.deepEqual(
    await readListValues("/receipts?to=2026-06-10", "number", "farmer_name", "net"),
    [
      ["RMP-1", "Bank Farmer", "320.00"],
      ["RMP-2", "परीक्षण किसान", "257.25"],
    ],
  );
});

test("a database of version 1.0.0 keeps its report totals", async () => {
  const dashboard = await readBody(admin.get("/dashboard?from=2026-06-01&to=2026-06-30"));

  assert.deepEqual([dashboard.total_litres, dashboard.rejection_count], ["26.125", 1]);
});

test("a database of version 1.0.0 keeps its messages", async () => {
  const [[threadId]] = await readListValues("/threads", "id");

  assert.deepEqual(await readListValues(`/messages?thread_id=${threadId}`, "body"), [
    ["Is feed in stock?"],
  ]);
});

test("a bank account of version 1.0.0 decrypts", async () => {
  const [[farmerId]] = await readListValues("/farmers", "id");

  const farmer = await readBody(admin.get(`/farmers/${farmerId}`));

  assert.equal(farmer.bank_account, "000123456789012345");
});

test("an open bank file of version 1.0.0 downloads", async () => {
  const [[batchId]] = await readListValues("/payout-batches", "id");

  const { text } = await admin.get(`/payout-batches/${batchId}/file`);

  assert.match(text, /^Bank Farmer,000123456789012345,SBIN0001234,320\.00,RMP-1/m);
});

test("the next cycle pays what version 1.0.0 left open", async () => {
  const [[requestId, siteId]] = await readListValues(
    "/override-requests?status=open",
    "id",
    "site_id",
  );
  await readBody(
    admin.post(`/override-requests/${requestId}/approve`, { resolution: "keep_both" }),
  );

  const { receipts } = await createFinalisedCycle(admin, { id: siteId }, { start: "2026-06-11" });

  // Unpaid milk of 450.00, the override of 84.00, a correction of 42.00 and an instalment of 100.00.
  assert.deepEqual(
    receipts.map(({ number, gross, additions, deductions }) => [
      number,
      gross,
      additions,
      deductions,
    ]),
    [["RMP-3", "534.00", "42.00", "100.00"]],
  );
});

import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import jwt from "jsonwebtoken";
import { signIn } from "./support/accountFixtures.js";
import {
  createAdmin,
  createClient,
  createCollection,
  createDairy,
  createFarmerClient,
  createStaffClient,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

afterEach(() => server.clock.setTime(null));

async function getStatusAt(instant, client) {
  server.clock.setTime(instant);
  return (await client.get("/me")).status;
}

test("a session expires when it is unused for more than 30 days", async () => {
  server.clock.setTime("2026-06-01T00:00:00Z");
  const admin = await createAdmin(server);

  assert.equal(await getStatusAt("2026-07-01T00:00:01Z", admin), 401);
});

test("each use extends a session by 30 days", async () => {
  server.clock.setTime("2026-06-01T00:00:00Z");
  const admin = await createAdmin(server);
  await getStatusAt("2026-07-01T00:00:00Z", admin);

  assert.equal(await getStatusAt("2026-07-31T00:00:00Z", admin), 200);
});

test("signing out ends only the caller's session", async () => {
  const admin = await createAdmin(server);
  const otherClient = await signIn(server, admin.user);

  await admin.post("/auth/logout");

  assert.deepEqual(
    [(await admin.get("/me")).status, (await otherClient.get("/me")).status],
    [401, 200],
  );
});

test("signing out works from a throttled IP address", async (t) => {
  const admin = await createAdmin(server);
  await server.pool.query("UPDATE rate_limits SET points = 3000 WHERE key LIKE 'address:%'");
  t.after(() => server.pool.query("DELETE FROM rate_limits"));

  const responses = [await admin.get("/auth/options"), await admin.post("/auth/logout")];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [429, 204],
  );
});

test("refuses a token that was signed with another secret", async () => {
  const admin = await createAdmin(server);
  const token = jwt.sign(jwt.decode(admin.token), "the-secret-of-another-deployment");

  assert.equal((await createClient(server, { token }).get("/me")).status, 401);
});

test("refuses a token that is not a JWT", async () => {
  const { status, body } = await createClient(server, { token: "undefined" }).get("/me");

  assert.deepEqual([status, body.error.code], [401, "unauthenticated"]);
});

test("the session, not the request body, decides a collection's server-owned fields", async () => {
  const { admin, site, farmer } = await createDairy(server);
  const operator = await createStaffClient(admin, "operator", [site]);
  const otherAdmin = await createAdmin(server);

  const { org_id, operator_id, status, rate, amount } = await createCollection(operator, farmer, {
    org_id: otherAdmin.organisation.id,
    operator_id: admin.user.id,
    status: "paid",
    rate: "99.00",
    amount: "990.00",
  });

  assert.deepEqual(
    [org_id, operator_id, status, rate, amount],
    [admin.organisation.id, operator.user.id, "accepted", "42.00", "420.00"],
  );
});

test("a farmer's choice of language shows in their profile", async () => {
  const { admin, farmer } = await createDairy(server);
  const farmerClient = await createFarmerClient(admin, farmer);

  await farmerClient.patch("/me", { language: "gu" });

  assert.equal((await admin.get(`/farmers/${farmer.id}`)).body.language, "gu");
});

test("a user cannot change their own role", async () => {
  const operator = await createStaffClient(await createAdmin(server), "operator");

  const { body } = await operator.patch("/me", { language: "hi", role: "admin" });

  assert.equal(body.user.role, "operator");
});

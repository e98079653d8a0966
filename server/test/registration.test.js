import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createNewAdmin,
  getWrongCode,
  postLogin,
  sendConcurrently,
} from "./support/accountFixtures.js";
import {
  createAdmin,
  createClient,
  createDairy,
  generateEmail,
  requestEmailCode,
  TEST_PASSWORD,
} from "./support/fixtures.js";
import { server } from "./support/testServer.js";

const ORGANISATION = {
  name: "Test Dairy",
  currency: "INR",
  default_language: "hi",
  time_zone: "Asia/Kolkata",
};

function postRegistration(values) {
  return createClient(server).post("/auth/register", {
    name: "Test Admin",
    password: TEST_PASSWORD,
    ...values,
  });
}

test("registers an admin without an organisation", async () => {
  const email = generateEmail();

  const { status, body } = await postRegistration({
    email,
    code: await requestEmailCode(server, email),
  });

  assert.deepEqual([status, body.user.role, body.organisation], [201, "admin", null]);
});

test("creates no account for a wrong code", async () => {
  const email = generateEmail();
  const code = getWrongCode(await requestEmailCode(server, email));

  const { body } = await postRegistration({ email, code });

  assert.equal(body.error.code, "invalid_code");
  assert.equal((await postLogin(server, email)).status, 401);
});

test("refuses the code of another email", async () => {
  const code = await requestEmailCode(server, generateEmail());

  const { body } = await postRegistration({ email: generateEmail(), code });

  assert.equal(body.error.code, "invalid_code");
});

test("refuses an email that has an account", async () => {
  const { email } = (await createAdmin(server)).user;

  const { status, body } = await postRegistration({
    email,
    code: await requestEmailCode(server, email),
  });

  assert.deepEqual([status, body.error.code], [409, "duplicate_email"]);
});

test("refuses a password of 7 characters", async () => {
  const { body } = await postRegistration({
    email: generateEmail(),
    code: "123456",
    password: "1234567",
  });

  assert.deepEqual(body.error.fields, { password: "too_short" });
});

test("ignores an org_id in a registration", async () => {
  const { organisation } = await createAdmin(server);
  const email = generateEmail();
  const code = await requestEmailCode(server, email);

  const { body } = await postRegistration({ email, code, org_id: organisation.id });

  assert.equal(body.user.org_id, null);
});

test("refuses organisation routes until the admin creates an organisation", async () => {
  const admin = await createNewAdmin(server);

  assert.equal((await admin.get("/sites")).status, 403);
});

test("returns a new organisation with the UTC offset of its time zone", async () => {
  const admin = await createNewAdmin(server);

  const { status, body } = await admin.post("/organisations", ORGANISATION);

  assert.deepEqual([status, body.organisation.utc_offset_minutes], [201, 330]);
});

test("the UTC offset follows daylight saving time", async (t) => {
  t.after(() => server.clock.setTime(null));
  server.clock.setTime("2026-03-07T12:00:00Z");
  const admin = await createAdmin(server, { time_zone: "America/Los_Angeles" });

  server.clock.setTime("2026-03-09T12:00:00Z");
  const { body } = await admin.get("/me");

  assert.deepEqual(
    [admin.organisation.utc_offset_minutes, body.organisation.utc_offset_minutes],
    [-480, -420],
  );
});

test("refuses an unknown time zone", async () => {
  const admin = await createNewAdmin(server);

  const { body } = await admin.post("/organisations", { ...ORGANISATION, time_zone: "Asia/Anand" });

  assert.deepEqual(body.error.fields, { time_zone: "invalid" });
});

test("creates one organisation for concurrent requests of one admin", async () => {
  const admin = await createNewAdmin(server);

  const statuses = await sendConcurrently(3, () => admin.post("/organisations", ORGANISATION));

  assert.deepEqual(statuses, [201, 409, 409]);
});

test("changes an organisation's settings except its currency", async () => {
  const admin = await createAdmin(server);

  const { body } = await admin.patch(`/organisations/${admin.organisation.id}`, {
    snf_constant: "0,36",
    currency: "NPR",
  });

  assert.deepEqual([body.name, body.snf_constant, body.currency], ["Test Dairy", "0.36", "INR"]);
});

test("reports which setup steps are complete", async () => {
  const { admin } = await createDairy(server);

  const { body } = await admin.get(`/organisations/${admin.organisation.id}/setup`);

  assert.deepEqual(body, {
    has_site: true,
    has_farmer: true,
    has_rate_chart: true,
    has_collection: false,
  });
});
